import type { PreviewPage } from '../../browser/PreviewPage';
import type { Scenario } from '../scenario';
import { restartWithProfileOnly } from './restartWithProfileOnly';

const CAMPS_STORAGE_KEY_PREFIX = 'sunweeks:camps';

/** Reproduces a connection that stalls after the saves have loaded, but before their camps. */
async function restartWithoutCamps(preview: PreviewPage): Promise<void> {
  await preview.page.addInitScript(keyPrefix => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(keyPrefix)) {
        localStorage.removeItem(key);
      }
    }
  }, CAMPS_STORAGE_KEY_PREFIX);
  await preview.stallRequests(/google\.firestore|searchCamps/);
  await preview.page.reload();
}

export const campLoadingScenarios: Scenario[] = [
  {
    name: 'camp-loading',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await preview.openTab('Saved');
      await preview.getControl(/^Riverfront Rocket Lab.*Ava · Jun/).waitFor();
      await restartWithoutCamps(preview);
      await preview.openTab('Saved');
      await preview.waitForText("Details haven't loaded yet");
      await captureScreen('saved-names');

      await preview.openTab('Plan');
      await preview.pressControl(/^Ava, week of Jun 7/);
      await preview.getControl('Loading camp', 'progressbar').waitFor();
      await captureScreen('detail-skeleton');
      await preview.setOffline(true);
      await preview.waitForText("We couldn't load this camp");
      await captureScreen('detail-error');
    },
  },
  {
    name: 'saved-loading',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ savedCamps: [], children: [] });
      await preview.openTab('Saved');
      await preview.waitForText('Tap the heart on any camp to save it.');
      await restartWithProfileOnly(preview);
      await preview.openTab('Saved');
      await preview.getControl('Loading saved camps', 'progressbar').waitFor();
      await captureScreen('skeleton');
      await preview.setOffline(true);
      await preview.waitForText("We couldn't load your saved camps");
      await captureScreen('error');
    },
  },
];
