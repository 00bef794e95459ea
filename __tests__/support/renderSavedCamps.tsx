import type { Camp } from '@sunweeks/domain/camp';
import { getAdminFirestore } from './adminClient';
import { buildCamp } from './campBuilders';
import { openTab, pressControl, renderSignedInApp } from './renderApp';
import { writeCamps } from './seedCamps';
import type { TestAccountOptions } from './testAccount';
import type { TestDeviceOptions } from './testDevice';

/** No test searches here, so any test file can add camps. */
const UNSEARCHED_LOCATION = { zip: '68102', lat: 41.259, lng: -95.9409 };

export const AVA = { first_name: 'Ava', birth_year: 2016 };
export const LEO = { first_name: 'Leo', birth_year: 2019 };

export function buildSavedCamp(overrides: Partial<Camp> = {}): Camp {
  return buildCamp({
    name: 'Rocket Lab',
    town: 'Omaha',
    state: 'NE',
    ...UNSEARCHED_LOCATION,
    ...overrides,
  });
}

/** Puts the account's camps in the catalog and opens Saved. The default family is Ava alone. */
export async function renderSavedCamps(
  options: TestAccountOptions,
  deviceOptions?: TestDeviceOptions,
) {
  const { savedCamps = [], assignments = [] } = options;
  await writeCamps(getAdminFirestore(), [...savedCamps, ...assignments.map(({ camp }) => camp)]);
  // The family lives 70 miles from the camps, so that the Search tab renders no cards.
  const location = { ...UNSEARCHED_LOCATION, lat: UNSEARCHED_LOCATION.lat + 1 };
  const app = await renderSignedInApp({ location, children: [AVA], ...options }, deviceOptions);
  await openTab('Saved');
  return app;
}

/** Saves `camp` and opens its detail screen. */
export async function renderCampDetail(
  camp: Camp,
  options: TestAccountOptions = {},
  deviceOptions?: TestDeviceOptions,
) {
  const app = await renderSavedCamps({ savedCamps: [camp], ...options }, deviceOptions);
  await pressControl(new RegExp(`^${camp.name},`));
  return app;
}
