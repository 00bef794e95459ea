import { waitFor } from '@testing-library/react-native';
import { getApp } from 'firebase/app';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { getSaveId } from '@sunweeks/domain/userDocuments';
import {
  selectPendingWriteCount,
  selectSyncFailure,
} from '../../../src/store/selectors/syncSelectors';
import { submitFeedback } from '../../../src/store/thunks/feedbackThunks';
import { saveCamp } from '../../../src/store/thunks/planThunks';
import { discardWrite, retrySync } from '../../../src/store/thunks/syncThunks';
import { getAdminFirestore } from '../../support/adminClient';
import { buildCamp } from '../../support/campBuilders';
import {
  listFieldValues,
  silenceConsole,
  startOneDevice,
  synchronizeDevices,
} from '../../support/syncScenario';
import { readServerCollection } from '../../support/testAccount';

const refusedCamp = buildCamp({ name: 'Refused' });
const nextCamp = buildCamp({ name: 'Next' });

silenceConsole('warn');

describe('a refused write with another behind it', () => {
  /** The security rules refuse the first save, because its document belongs to someone else. */
  async function startWithRefusedWrite() {
    const { uid, device } = await startOneDevice();
    const foreignSave = getAdminFirestore().doc(`saves/${getSaveId(uid, refusedCamp.id)}`);
    await foreignSave.set({ user_id: 'another-user' });
    device.dispatch(saveCamp(refusedCamp));
    device.dispatch(saveCamp(nextCamp));
    await device.waitUntil(state => selectSyncFailure(state) !== null);
    return { uid, device, foreignSave };
  }

  it('cannot be discarded after one refusal', async () => {
    const { device } = await startWithRefusedWrite();

    expect(device.select(selectSyncFailure)).toMatchObject({
      reason: 'refused',
      canDiscard: false,
      write: { camp_name: 'Refused' },
    });
  });

  it('stays pending and blocks the next write', async () => {
    const { uid, device } = await startWithRefusedWrite();

    await device.waitUntil(state => selectSyncFailure(state)?.canDiscard === true);

    expect(device.select(selectPendingWriteCount)).toBe(2);
    expect(await readServerCollection('saves', uid)).toEqual({});
  });

  it('is sent with the next write when a retry succeeds', async () => {
    const { uid, device, foreignSave } = await startWithRefusedWrite();
    await foreignSave.delete();

    device.dispatch(retrySync());
    const server = await synchronizeDevices(uid, device);

    expect(listFieldValues(server.saves, 'camp_name')).toEqual(['Next', 'Refused']);
  });

  it('lets the next write through when it is retried and then discarded', async () => {
    const { uid, device } = await startWithRefusedWrite();
    device.dispatch(retrySync());
    await device.waitUntil(state => selectSyncFailure(state)?.canDiscard === true);

    device.dispatch(discardWrite(device.select(selectSyncFailure).write.id));
    const server = await synchronizeDevices(uid, device);

    expect(listFieldValues(server.saves, 'camp_name')).toEqual(['Next']);
    expect(device.select(selectSyncFailure)).toBeNull();
  });
});

describe('an unreachable write', () => {
  async function startWithUnreachableWrite() {
    const { uid, device } = await startOneDevice();
    device.setNetworkMode('reset');
    device.dispatch(saveCamp(nextCamp));
    await device.waitUntil(state => selectSyncFailure(state) !== null);
    return { uid, device };
  }

  it('is shown as a failure that cannot be discarded', async () => {
    const { device } = await startWithUnreachableWrite();

    expect(device.select(selectSyncFailure)).toMatchObject({
      reason: 'unreachable',
      canDiscard: false,
    });
  });

  it('is not shown as a failure once the device knows that it is offline', async () => {
    const { device } = await startWithUnreachableWrite();

    device.goOffline();

    expect(device.select(selectSyncFailure)).toBeNull();
  });

  it('is sent without any action when the server becomes reachable', async () => {
    const { uid, device } = await startWithUnreachableWrite();

    device.setNetworkMode('forward');
    await device.waitUntilSynced();

    const saves = await readServerCollection('saves', uid);
    expect(listFieldValues(saves, 'camp_name')).toEqual(['Next']);
  });

  it('reopens a connection that Firestore does not reopen by itself', async () => {
    const { uid, device } = await startOneDevice();
    await disableNetwork(getFirestore(getApp(device.appName)));

    device.dispatch(saveCamp(nextCamp));
    const server = await synchronizeDevices(uid, device);

    expect(listFieldValues(server.saves, 'camp_name')).toEqual(['Next']);
  });
});

describe('an unsettled write', () => {
  async function startWithUnsettledWrite() {
    const { device } = await startOneDevice();
    const sendWrite = jest.spyOn(device.services.userData, 'sendWrite');
    sendWrite.mockReturnValue(new Promise(() => {}));
    device.dispatch(submitFeedback({ kind: 'idea', message: 'Carpools' }));
    await waitFor(() => expect(sendWrite).toHaveBeenCalled());
    jest.useFakeTimers();
    device.dispatch(retrySync());
    return { device, sendWrite };
  }

  it('is shown as unreachable after 10 s', async () => {
    const { device } = await startWithUnsettledWrite();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(device.select(selectSyncFailure)).toMatchObject({ reason: 'unreachable' });
  });

  it('is never sent a second time', async () => {
    const { sendWrite } = await startWithUnsettledWrite();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(sendWrite).toHaveBeenCalledTimes(1);
  });
});
