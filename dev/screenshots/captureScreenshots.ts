import { rm } from 'node:fs/promises';
import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';
import { getDistanceMiles } from '@sunweeks/domain/distance';
import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { launchChromium } from '../browser/launchChromium';
import { startPreviewServer } from '../browser/startPreviewServer';
import { generateFictionalCatalog } from '../catalog/generateFictionalCatalog';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulators/emulatorSettings';
import { TEST_PORTS } from '../emulators/testPorts';
import { seedCatalog } from '../seed/seedCatalog';
import { buildTestAccountSeed } from '../seed/testLogin';
import { runScenario, SCREENSHOT_DIRECTORY } from './runScenario';
import { SCREENSHOT_YEAR, type Scenario } from './scenario';
import { accountScenarios } from './scenarios/accountScenarios';
import { campScenarios } from './scenarios/campScenarios';
import { failureScenarios } from './scenarios/failureScenarios';
import { planScenarios } from './scenarios/planScenarios';
import { searchScenarios } from './scenarios/searchScenarios';
import { MAXIMAL_CAMP, MINIMAL_CAMP } from './worstContent';

// Usage: npm run screenshots [-- NAME_PREFIX...]

const ALL_SCENARIOS = [
  ...searchScenarios,
  ...campScenarios,
  ...planScenarios,
  ...accountScenarios,
  ...failureScenarios,
];
const CATALOG_RADIUS_MILES = 50;
const CONCURRENT_PAGE_COUNT = 2;

async function seedScreenshotCatalog(adminApp: App, scenarios: Scenario[]): Promise<void> {
  const { location } = buildTestAccountSeed(SCREENSHOT_YEAR);
  const nearbyCamps = generateFictionalCatalog({ year: SCREENSHOT_YEAR }).filter(
    camp => getDistanceMiles(location, camp) <= CATALOG_RADIUS_MILES,
  );
  const camps = [
    ...nearbyCamps,
    MAXIMAL_CAMP,
    MINIMAL_CAMP,
    ...scenarios.flatMap(scenario => scenario.camps ?? []),
  ];
  await withFunctionTriggersDisabled({ host: LOOPBACK_HOST, port: TEST_PORTS.hub }, () =>
    seedCatalog(getFirestore(adminApp), camps),
  );
}

async function captureScreenshots(namePrefixes: string[]): Promise<number> {
  const scenarios = ALL_SCENARIOS.filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some(prefix => name.startsWith(prefix)),
  );
  if (scenarios.length === 0) {
    throw new Error(`No scenario name starts with ${namePrefixes.join(' or ')}`);
  }
  await rm(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID });
  getFirestore(adminApp).settings({ ignoreUndefinedProperties: true });
  const [browser] = await Promise.all([
    launchChromium(),
    startPreviewServer({
      port: TEST_PORTS.preview,
      emulatorPorts: TEST_PORTS,
      shouldWatchFiles: false,
    }),
    seedScreenshotCatalog(adminApp, scenarios),
  ]);

  const runs = scenarios.flatMap(scenario =>
    (scenario.deviceNames ?? ['standard' as const]).map(deviceName => ({ scenario, deviceName })),
  );
  const errorLists = await pMap(
    runs,
    async ({ scenario, deviceName }) => {
      const errorMessages = await runScenario(scenario, deviceName, browser, adminApp);
      const status = errorMessages.length === 0 ? 'ok' : 'FAILED';
      console.log([`${status} ${scenario.name} (${deviceName})`, ...errorMessages].join('\n  '));
      return errorMessages;
    },
    { concurrency: CONCURRENT_PAGE_COUNT },
  );
  await browser.close();
  console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
  return errorLists.flat().length === 0 ? 0 : 1;
}

// Metro's workers would keep the process alive.
void captureScreenshots(process.argv.slice(2)).then(exitCode => process.exit(exitCode));
