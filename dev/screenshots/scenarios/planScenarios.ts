import type { PreviewPage } from '../../browser/PreviewPage';
import { SCREENSHOT_YEAR, type Scenario } from '../scenario';
import { MARKED_CHILDREN, PLAN_CAMPS, WORST_CHILDREN } from './planContent';
import { restartWithProfileOnly } from './restartWithProfileOnly';

const LONG_PRESS_DURATION_MS = 800;

/** Opens the plan and waits until the cost estimate includes every camp. */
async function openPlan(preview: PreviewPage): Promise<void> {
  await preview.openTab('Plan');
  await preview.waitForText(/About \$(?!.*not loaded)/);
}

async function scrollToBlock(preview: PreviewPage, name: RegExp): Promise<void> {
  await preview.getControl(name).scrollIntoViewIfNeeded();
}

export const planScenarios: Scenario[] = [
  {
    name: 'plan-family',
    deviceNames: ['standard', 'small', 'large', 'large-text'],
    async run({ preview, openAccount, captureScreen }) {
      await openAccount();
      await openPlan(preview);
      await captureScreen('grid');
      await preview.pressControl('Ava, week of Jun 14: Open');
      await captureScreen('open-week');
      await preview.setOffline(true);
      await preview.pressControl(/^Assign Garage Band Week/);
      await preview.waitForText('Pending');
      await captureScreen('offline-pending');
      await preview.pressControl('Leo', 'radio');
      await captureScreen('one-child');
      await preview.getControl(/^Leo, week of Jun 7/).click({ delay: LONG_PRESS_DURATION_MS });
      await captureScreen('remove');
    },
  },
  {
    name: 'plan-marks',
    deviceNames: ['standard', 'small', 'large-text'],
    camps: PLAN_CAMPS,
    async run({ preview, openAccount, captureScreen }) {
      await openAccount(
        { children: MARKED_CHILDREN, savedCamps: PLAN_CAMPS },
        { current_date: `${SCREENSHOT_YEAR}-06-08` },
      );
      await openPlan(preview);
      await captureScreen('top');
      await scrollToBlock(preview, /^Ava, week of Jul 19/);
      await captureScreen('middle');
      await preview.pressControl('Ava, week of Jul 19: Open');
      await captureScreen('open-week-clash');
      await preview.pressControl('Close');
      await scrollToBlock(preview, /Prairie Explorers/);
      await captureScreen('outside-summer');
      await preview.pressControl('Leo, week of Aug 23: Open');
      await captureScreen('open-week-empty');
    },
  },
  {
    name: 'plan-worst',
    deviceNames: ['standard', 'small', 'large-text'],
    camps: PLAN_CAMPS,
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ children: WORST_CHILDREN, savedCamps: [] });
      await openPlan(preview);
      await captureScreen('grid');
      await scrollToBlock(preview, /^Bo, week of Aug 16/);
      await captureScreen('scrolled');
      await preview.pressControl(/^Maximiliana.*Jun 21: Open/);
      await captureScreen('open-week');
    },
  },
  {
    name: 'plan-empty',
    async run({ preview, openAccount, captureScreen }) {
      await openAccount({ children: [] });
      await preview.openTab('Plan');
      await preview.waitForText('Add a child to start planning.');
      await captureScreen('no-children');
      await restartWithProfileOnly(preview);
      await preview.openTab('Plan');
      await preview.getControl('Loading your plan', 'progressbar').waitFor();
      await captureScreen('loading');
      await preview.setOffline(true);
      await preview.waitForText("We couldn't load your plan");
      await captureScreen('error');
    },
  },
];
