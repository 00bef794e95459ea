import { selectAppPhase } from '../../../src/store/selectors/authSelectors';
import { selectCachedCamp } from '../../../src/store/selectors/campSelectors';
import {
  selectAssignments,
  selectChildren,
  selectDocuments,
  selectIsCampSaved,
  selectSaves,
} from '../../../src/store/selectors/documentSelectors';
import { selectIsSavePending } from '../../../src/store/selectors/syncSelectors';
import { addChild, updateChild } from '../../../src/store/thunks/childThunks';
import { submitFeedback } from '../../../src/store/thunks/feedbackThunks';
import { assignSession, saveCamp, unsaveCamp } from '../../../src/store/thunks/planThunks';
import { getAdminFirestore } from '../../support/adminClient';
import { writeCamps } from '../../support/seedCamps';
import {
  buildFargoCamp,
  listFieldValues,
  startOneDevice,
  synchronizeDevices,
} from '../../support/syncScenario';
import { readServerCollection } from '../../support/testAccount';
import type { TestDevice } from '../../support/testDevice';

const camp = buildFargoCamp({ name: 'Rocket Lab' });

/** Resolves once the server has committed the next write. The app never learns of the commit. */
function dropNextAcknowledgement({ services: { userData } }: TestDevice): Promise<void> {
  const { sendWrite } = userData;
  return new Promise(resolve => {
    jest.spyOn(userData, 'sendWrite').mockImplementationOnce(async write => {
      await sendWrite(write);
      resolve();
      return new Promise(() => {});
    });
  });
}

describe('a restart with pending writes', () => {
  it('shows them as pending while offline', async () => {
    const { device } = await startOneDevice();
    device.goOffline();
    device.dispatch(saveCamp(camp));

    await device.restart();

    expect(device.select(selectIsCampSaved, camp.id)).toBe(true);
    expect(device.select(selectIsSavePending, camp.id)).toBe(true);
  });

  it('sends them in order once online', async () => {
    const { uid, device } = await startOneDevice();
    device.goOffline();
    const childId = device.dispatch(addChild({ first_name: 'Cleo', birth_year: 2020 }));
    device.dispatch(updateChild(childId, { first_name: 'Chloe' }));
    device.dispatch(assignSession({ childId, camp, session: camp.sessions[0] }));

    await device.restart();
    const server = await synchronizeDevices(uid, device);

    expect(server.children[childId].first_name).toBe('Chloe');
    expect(listFieldValues(server.assignments, 'child_id')).toEqual([childId]);
  });

  it('has stored a write before sending it', async () => {
    const { device } = await startOneDevice();
    const { userData, keyValueStorage } = device.services;
    const { sendWrite } = userData;
    let storedQueue;
    jest.spyOn(userData, 'sendWrite').mockImplementationOnce(write => {
      storedQueue = keyValueStorage.entries.get('sunweeks:queue');
      return sendWrite(write);
    });

    device.dispatch(saveCamp(camp));
    await device.waitUntilSynced();

    expect(storedQueue).toContain('Rocket Lab');
  });
});

describe('a restart after the commit but before the acknowledgement', () => {
  it('creates one child', async () => {
    const { uid, device } = await startOneDevice();
    const commit = dropNextAcknowledgement(device);
    device.dispatch(addChild({ first_name: 'Cleo', birth_year: 2020 }));
    await commit;

    await device.restart();
    const server = await synchronizeDevices(uid, device);

    expect(listFieldValues(server.children, 'first_name')).toEqual(['Ava', 'Ben', 'Cleo']);
    expect(server.users[uid].child_ids).toHaveLength(3);
  });

  it('creates one feedback document', async () => {
    const { uid, device } = await startOneDevice();
    const commit = dropNextAcknowledgement(device);
    device.dispatch(submitFeedback({ kind: 'idea', message: 'Carpools', camp_name: undefined }));
    await commit;

    await device.restart();
    await device.waitUntilSynced();

    const feedback = await readServerCollection('feedback', uid);
    expect(listFieldValues(feedback, 'message')).toEqual(['Carpools']);
  });

  it('still applies the unsave that follows a replayed assignment', async () => {
    const { uid, avaId, device } = await startOneDevice();
    const commit = dropNextAcknowledgement(device);
    device.dispatch(assignSession({ childId: avaId, camp, session: camp.sessions[0] }));
    device.dispatch(unsaveCamp(camp.id));
    await commit;

    await device.restart();
    const { saves, assignments } = await synchronizeDevices(uid, device);

    expect({ saves, assignments }).toEqual({ saves: {}, assignments: {} });
  });
});

describe('an offline start', () => {
  it('opens the family, the saves, the plan and their camps from the cache', async () => {
    await writeCamps(getAdminFirestore(), [camp]);
    const { device } = await startOneDevice({ assignments: [{ childIndex: 0, camp }] });
    await device.waitUntil(state => selectCachedCamp(state, camp.id).status === 'loaded');

    device.goOffline();
    await device.restart();
    await device.waitUntil(state => state.auth.hasAuthStarted);

    expect(device.select(selectAppPhase)).toBe('ready');
    expect(listFieldValues(device.select(selectChildren), 'first_name')).toEqual(['Ava', 'Ben']);
    expect(device.select(selectSaves)).toMatchObject([{ camp_name: 'Rocket Lab' }]);
    expect(device.select(selectAssignments)).toMatchObject([{ start_date: '2026-07-06' }]);
    expect(device.select(selectCachedCamp, camp.id)).toEqual({ status: 'loaded', camp });
  });

  it('keeps the cache when Firestore reports its empty offline snapshots', async () => {
    const { uid, device } = await startOneDevice({ savedCamps: [camp] });
    const expectedDocuments = device.select(selectDocuments);
    device.goOffline();
    await device.restart();
    await device.waitUntil(state => state.auth.hasAuthStarted);

    // The SDK answers in order, so the listeners have fired when this read fails.
    await expect(device.services.userData.isAccountDeleted(uid)).rejects.toThrow('offline');

    expect(device.select(selectDocuments)).toEqual(expectedDocuments);
  });

  it('shows the cache while Auth is still starting on a stalled network', async () => {
    const { device } = await startOneDevice();

    device.setNetworkMode('stall');
    await device.restart();

    expect(device.store.getState().auth.hasAuthStarted).toBe(false);
    expect(device.select(selectAppPhase)).toBe('ready');
  });
});
