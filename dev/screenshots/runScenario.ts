import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { Browser } from 'playwright-core';
import { PreviewPage, type DeviceName, type PreviewParameters } from '../browser/PreviewPage';
import { BUILD_DIRECTORY } from '../projectPaths';
import { seedAccount, type AccountSeed } from '../seed/seedAccount';
import { buildTestAccountSeed } from '../seed/testLogin';
import { auditControls } from './auditControls';
import { SCREENSHOT_DATE, SCREENSHOT_YEAR, type Scenario } from './scenario';

export const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');

/** react-native-dialog fades in for 300 ms, also with reduced motion. */
const ANIMATION_DELAY_MS = 400;

/** Runs `scenario` in a new browser profile and returns its error messages. */
export async function runScenario(
  scenario: Scenario,
  deviceName: DeviceName,
  browser: Browser,
  adminApp: App,
): Promise<string[]> {
  const preview = await PreviewPage.createPage(browser, deviceName);
  const errorMessages: string[] = [];

  async function openApp(parameters: PreviewParameters = {}): Promise<void> {
    await preview.openApp({ current_date: SCREENSHOT_DATE, ...parameters });
  }

  async function openAccount(
    overrides: Partial<AccountSeed> = {},
    parameters: PreviewParameters = {},
  ): Promise<void> {
    const email = `parent-${randomUUID().slice(0, 6)}@example.com`;
    const seed = { ...buildTestAccountSeed(SCREENSHOT_YEAR), email, ...overrides };
    await seedAccount(adminApp, seed);
    await openApp({ email: seed.email, password: seed.password, ...parameters });
  }

  async function captureScreen(stateName: string): Promise<void> {
    const deviceSuffix = deviceName === 'standard' ? '' : `-${deviceName}`;
    const fileName = `${scenario.name}-${stateName}${deviceSuffix}.png`;
    await preview.page.waitForTimeout(ANIMATION_DELAY_MS);
    await preview.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    errorMessages.push(...(await auditControls(preview.page)));
  }

  try {
    await scenario.run({
      preview,
      firestore: getFirestore(adminApp),
      openApp,
      openAccount,
      captureScreen,
    });
  } catch (error) {
    errorMessages.push(String(error));
    await captureScreen('FAILED');
  }
  await preview.page.close();
  return [...new Set([...errorMessages, ...preview.errorMessages])];
}
