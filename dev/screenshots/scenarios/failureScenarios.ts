import type { Scenario } from '../scenario';

/** A card throws when it renders this camp. */
const MALFORMED_SEARCH_RESPONSE = { camps: [{ id: 'malformed' }], total_count: 1 };

export const failureScenarios: Scenario[] = [
  {
    name: 'failure-configuration',
    deviceNames: ['standard', 'small'],
    async run({ preview, openApp, captureScreen }) {
      await openApp({ missing_variable: 'FIREBASE_API_KEY' });
      await preview.waitForText("Sunweeks can't start");
      await captureScreen('missing');
    },
  },
  {
    name: 'failure-render',
    async run({ preview, openAccount, captureScreen }) {
      await preview.page.route(/searchCamps/, route =>
        route.fulfill({ json: { result: MALFORMED_SEARCH_RESPONSE } }),
      );
      await openAccount();
      await preview.waitForText('Something went wrong');
      await captureScreen('error-boundary');
      // React logs the error that this scenario causes on purpose.
      preview.errorMessages.length = 0;
    },
  },
];
