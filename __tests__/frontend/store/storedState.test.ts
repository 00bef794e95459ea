import { waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createGuardedStorage } from '../../../src/store/persistence/guardedStorage';
import { selectCachedCamp } from '../../../src/store/selectors/campSelectors';
import {
  selectAssignments,
  selectChildren,
  selectPendingWrites,
  selectProfile,
  selectSaves,
} from '../../../src/store/selectors/documentSelectors';
import {
  selectPendingWriteCount,
  selectSyncNotice,
} from '../../../src/store/selectors/syncSelectors';
import type { RootState } from '../../../src/store/storeTypes';
import { signOut } from '../../../src/store/thunks/authThunks';
import { saveCamp, unsaveCamp } from '../../../src/store/thunks/planThunks';
import { buildCamp } from '../../support/campBuilders';
import { silenceConsole } from '../../support/syncScenario';
import { createCachedDevice, rehydrateDevice, startCachedDevice } from './cachedDevice';
import storedVersion1 from './storedVersion1.json';

silenceConsole('warn');
silenceConsole('error');

function listCampStatuses(state: RootState) {
  return selectSaves(state).map(({ camp_id }) => [
    camp_id,
    selectCachedCamp(state, camp_id).status,
  ]);
}

// storedVersion1.json is what phones hold. Never edit it: add a migration and another fixture.
describe('version 1 of the stored formats', () => {
  it('opens with every type of pending write', async () => {
    const device = await startCachedDevice();

    expect(device.select(selectPendingWrites).map(write => write.type)).toEqual([
      'complete_onboarding',
      'change_zip',
      'change_summer_range',
      'add_child',
      'update_child',
      'remove_assignment',
      'delete_child',
      'save_camp',
      'unsave_camp',
      'assign_session',
      'submit_feedback',
    ]);
  });

  it('opens with its profile, children and assignments', async () => {
    const device = await startCachedDevice();

    expect(device.select(selectProfile)).toMatchObject({ zip: '58102', summer_end: '2026-08-02' });
    expect(device.select(selectChildren)).toMatchObject([
      { first_name: 'Avery', birth_year: 2016 },
      { first_name: 'Cléo', birth_year: 2020 },
    ]);
    expect(device.select(selectAssignments)).toMatchObject([
      { camp_name: 'Rocket Lab', start_date: '2026-07-06' },
      { camp_name: 'Clay Studio', start_date: '2026-07-06' },
    ]);
  });

  it('opens with its saved camps', async () => {
    const device = await startCachedDevice();

    expect(device.select(listCampStatuses)).toEqual([
      ['clay', 'loaded'],
      ['rocket', 'loaded'],
      ['sailing', 'removed'],
    ]);
  });
});

describe('unreadable stored data', () => {
  it.each([
    ['sunweeks:search', '{"truncated'],
    ['sunweeks:documents', '{"truncated'],
    ['sunweeks:documents', '{"confirmed":"7"}'],
    ['sunweeks:camps:0', '{"truncated'],
    ['sunweeks:camps:0', 'null'],
  ])('keeps the queue when %s holds %s', async (key, value) => {
    const device = await startCachedDevice({ [key]: value });

    expect(device.select(selectPendingWriteCount)).toBe(11);
  });

  it('keeps the other writes when one is invalid', async () => {
    const storedQueue = storedVersion1['sunweeks:queue'].replace('change_zip', 'unknown_type');

    const device = await startCachedDevice({ 'sunweeks:queue': storedQueue });

    expect(device.select(selectPendingWriteCount)).toBe(10);
  });

  it('keeps the other camps when one is invalid', async () => {
    const storedShard = storedVersion1['sunweeks:camps:8'].replace('"day"', '"weekly"');

    const device = await startCachedDevice({ 'sunweeks:camps:8': storedShard });

    expect(device.select(listCampStatuses)).toEqual([
      ['clay', 'loaded'],
      ['rocket', 'not_loaded'],
      ['sailing', 'removed'],
    ]);
  });
});

describe('a failed read of the queue', () => {
  async function startWithFailedReads(failureCount: number) {
    const device = await createCachedDevice();
    const { keyValueStorage } = device.services;
    const { getItem } = keyValueStorage;
    let readCount = 0;
    jest.spyOn(keyValueStorage, 'getItem').mockImplementation(async key => {
      if (key === 'sunweeks:queue' && readCount++ < failureCount) {
        throw new Error('The database is locked');
      }
      return getItem(key);
    });
    return rehydrateDevice(device);
  }

  it('is repeated', async () => {
    const device = await startWithFailedReads(2);

    expect(device.select(selectPendingWriteCount)).toBe(11);
  });

  it('leaves the stored queue for the next start when every attempt fails', async () => {
    const device = await startWithFailedReads(Infinity);

    await device.restart();

    expect(device.store.getState().queue.writes).toHaveLength(11);
  });

  it('does not keep the stored queue after a sign-out', async () => {
    const device = await startWithFailedReads(Infinity);

    await device.dispatch(signOut());

    expect(device.services.keyValueStorage.entries.has('sunweeks:queue')).toBe(false);
  });
});

describe('storage limits', () => {
  it('tells the parent when the queue cannot be stored', async () => {
    const device = await startCachedDevice();
    jest
      .spyOn(device.services.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));

    device.dispatch(saveCamp(buildCamp()));
    await device.waitUntil(state => selectSyncNotice(state) !== null);

    expect(device.select(selectSyncNotice).kind).toBe('storage_failed');
  });

  it('does not replace a stored value with one that Android cannot read', async () => {
    const storage = createGuardedStorage(createMemoryStorage([['key', 'readable']]));

    await expect(storage.setItem('key', 'x'.repeat(2_000_000))).rejects.toThrow('at most 1800000');
    expect(await storage.getItem('key')).toBe('readable');
  });

  it('reopens 500 saved camps that total more than 2 MB', async () => {
    const device = await startCachedDevice();
    const { entries } = device.services.keyValueStorage;
    const camps = Array.from({ length: 500 }, () => buildCamp({ description: 'x'.repeat(8000) }));
    camps.forEach(camp => device.dispatch(saveCamp(camp)));
    await waitFor(() => expect([...entries.values()].join().length).toBeGreaterThan(4_000_000));

    const reopenedDevice = await startCachedDevice(Object.fromEntries(entries));

    expect(camps.map(({ id }) => reopenedDevice.select(selectCachedCamp, id).camp)).toEqual(camps);
  });

  it('no longer stores a camp after it is unsaved', async () => {
    const device = await startCachedDevice();
    const { entries } = device.services.keyValueStorage;

    device.dispatch(unsaveCamp('rocket'));

    await waitFor(() => expect(entries.has('sunweeks:camps:8')).toBe(false));
  });
});
