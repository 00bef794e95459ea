import type { Scenario } from '../scenario';
import { MAXIMAL_CAMP } from '../worstContent';

export const settingsScenarios: Scenario[] = [
  {
    name: 'settings',
    deviceNames: ['standard', 'small', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Settings');
      await captureScreen('list');

      await preview.pressControl(/^ZIP code/);
      await preview.fillField('ZIP code', '92688');
      await preview.waitForText('Rancho Santa Margarita, CA');
      await captureScreen('zip');
      await preview.failRequests(/google\.firestore|\/documents/);
      await preview.pressControl('Save');
      await preview.waitForText("Couldn't sync your changes.");
      await captureScreen('sync-failure');

      await preview.setOffline(true);
      await captureScreen('offline-pending');
      await preview.pressControl('Sign out');
      await preview.waitForText('Sign out without syncing?');
      await captureScreen('sign-out-confirmation');
    },
  },
  {
    name: 'summer',
    deviceNames: ['standard', 'small', 'large', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Settings');
      await preview.pressControl(/^Summer, /);
      await captureScreen('default');
      await preview.pressControl('Wednesday, June 9, 2027');
      await preview.pressControl('Thursday, June 24, 2027');
      await captureScreen('changed');
      for (let monthCount = 0; monthCount < 3; monthCount++) {
        await preview.pressControl('Next month');
      }
      await preview.pressControl('Tuesday, September 28, 2027');
      await captureScreen('too-long');
    },
  },
  {
    name: 'delete-account',
    deviceNames: ['standard', 'small'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Settings');
      await preview.pressControl('Delete account');
      await captureScreen('summary');
      await preview.setOffline(true);
      await captureScreen('offline');
      await preview.setOffline(false);

      await preview.failRequests(/deleteAccount/);
      await preview.pressControl('Delete my account');
      await captureScreen('confirmation');
      await preview.pressControl('Delete forever');
      await preview.waitForText("We couldn't finish");
      await captureScreen('error');
      await preview.stallRequests(/deleteAccount/);
      await preview.pressControl('Delete my account');
      await preview.pressControl('Delete forever');
      await captureScreen('busy');
    },
  },
  {
    name: 'feedback',
    deviceNames: ['standard', 'small', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Settings');
      await preview.pressControl('Send feedback');
      await captureScreen('empty');
      await preview.fillField('Message', 'The week view saved our July. '.repeat(70));
      await preview.pressControl('Send');
      await captureScreen('too-long');
      await preview.fillField('Message', 'The week view saved our July.');
      await preview.pressControl('Send');
      await captureScreen('thanks');
      await preview.pressControl('Done');

      await preview.pressControl('Suggest a camp');
      await preview.pressControl('Send');
      await captureScreen('suggestion-error');
      await preview.fillField('Camp name', 'Lakeside Sailing School');
      await preview.setOffline(true);
      await preview.pressControl('Send');
      await captureScreen('queued');
    },
  },
  {
    name: 'feedback-report',
    deviceNames: ['standard', 'small'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ savedCamps: [MAXIMAL_CAMP], children: [] });
      await preview.openTab('Saved');
      await preview.pressControl(/^Advanced Engineering/);
      await preview.pressControl('Report a problem');
      await captureScreen('empty');
    },
  },
];
