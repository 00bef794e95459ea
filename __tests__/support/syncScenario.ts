import { waitFor } from '@testing-library/react-native';
import type { Camp } from '@sunweeks/domain/camp';
import type { UserDocuments } from '@sunweeks/domain/documentChanges';
import { selectDocuments } from '../../src/store/selectors/documentSelectors';
import { buildCamp } from './campBuilders';
import { createTestAccount, readServerDocuments, type TestAccountOptions } from './testAccount';
import { startSignedInDevice, type TestDevice } from './testDevice';

const CHILDREN = [
  { first_name: 'Ava', birth_year: 2016 },
  { first_name: 'Ben', birth_year: 2018 },
];

export const FARGO = { zip: '58102', lat: 46.9209, lng: -96.8318 };

/** Builds a camp that can be written to the catalog without appearing in another test's search. */
export function buildFargoCamp(overrides: Partial<Camp> = {}): Camp {
  return buildCamp({ ...FARGO, town: 'Fargo', state: 'ND', ...overrides });
}

/** Creates an account with the children Ava and Ben, and one device that is signed in to it. */
export async function startOneDevice(options: TestAccountOptions = {}) {
  const account = await createTestAccount({ children: CHILDREN, ...options });
  const [avaId, benId] = account.childIds;
  return { account, uid: account.uid, avaId, benId, device: await startSignedInDevice(account) };
}

export async function startTwoDevices(options: TestAccountOptions = {}) {
  const scenario = await startOneDevice(options);
  return { ...scenario, otherDevice: await startSignedInDevice(scenario.account) };
}

/** Brings `devices` online, waits until each shows the server's documents, and returns those. */
export async function synchronizeDevices(
  uid: string,
  ...devices: TestDevice[]
): Promise<UserDocuments> {
  devices.forEach(device => device.goOnline());
  await Promise.all(devices.map(device => device.waitUntilSynced()));
  const serverDocuments = await readServerDocuments(uid);
  for (const device of devices) {
    await waitFor(() => expect(device.select(selectDocuments)).toEqual(serverDocuments));
  }
  return serverDocuments;
}

/** Returns one field of each document, sorted. */
export function listFieldValues<Document, Field extends keyof Document>(
  documents: Record<string, Document> | Document[],
  field: Field,
): Document[Field][] {
  return Object.values(documents)
    .map(document => document[field])
    .sort();
}

/** For a test file that causes failures which the app logs. */
export function silenceConsole(method: 'warn' | 'error'): void {
  beforeEach(() => {
    jest.spyOn(console, method).mockImplementation(() => {});
  });
}
