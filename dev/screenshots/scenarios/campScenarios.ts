import type { Scenario } from '../scenario';

export const campScenarios: Scenario[] = [
  {
    name: 'saved',
    deviceNames: ['standard', 'small', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Saved');
      await preview.waitForText('Garage Band Week');
      await captureScreen('list');
      await preview.pressControl('Unsave Riverfront Rocket Lab');
      await captureScreen('confirmation');
    },
  },
];
