import type { Scenario } from '../scenario';
import { TEN_CHILDREN } from '../worstContent';
import { restartWithProfileOnly } from './restartWithProfileOnly';

export const familyScenarios: Scenario[] = [
  {
    name: 'family',
    deviceNames: ['standard', 'small', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Family');
      await preview.waitForText('weeks planned');
      await captureScreen('list');
      await preview.pressControl('Delete Ava');
      await captureScreen('delete-confirmation');
      await preview.pressControl('Cancel');

      await preview.setOffline(true);
      await preview.pressControl('Edit Leo');
      await captureScreen('edit-child');
      await preview.fillField('First name', 'Leonardo');
      await preview.pressControl('Back');
      await captureScreen('discard-confirmation');
      await preview.pressControl('Keep editing');
      await preview.pressControl('Save');
      await preview.waitForText('Pending');
      await captureScreen('offline-pending');
    },
  },
  {
    name: 'family-empty',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ children: [] });
      await preview.openTab('Family');
      await preview.waitForText("Who's going to camp?");
      await captureScreen('list');
      await preview.pressControl('Add child');
      await captureScreen('add-child');
      await preview.getControl('Birth year', 'combobox').selectOption('2000');
      await preview.pressControl('Save');
      await captureScreen('inline-errors');

      await restartWithProfileOnly(preview);
      await preview.openTab('Family');
      await preview.getControl('Loading your family', 'progressbar').waitFor();
      await captureScreen('loading');
      await preview.setOffline(true);
      await preview.waitForText("We couldn't load your family");
      await captureScreen('error');
    },
  },
  {
    name: 'family-ten-children',
    deviceNames: ['standard', 'small', 'large', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ children: TEN_CHILDREN });
      await preview.openTab('Family');
      await preview.waitForText('up to 10 children');
      await captureScreen('list');
      await preview.pressControl(/^Delete Maximiliana/);
      await captureScreen('delete-confirmation');
    },
  },
];
