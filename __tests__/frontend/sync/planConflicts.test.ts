import { selectAssignments, selectSaves } from '../../../src/store/selectors/documentSelectors';
import { selectSyncNotice } from '../../../src/store/selectors/syncSelectors';
import type { RootState } from '../../../src/store/storeTypes';
import {
  assignSession,
  removeAssignment,
  saveCamp,
  unsaveCamp,
} from '../../../src/store/thunks/planThunks';
import { buildCamp } from '../../support/campBuilders';
import {
  listFieldValues,
  silenceConsole,
  startOneDevice,
  startTwoDevices,
  synchronizeDevices,
} from '../../support/syncScenario';

const HOUR_MS = 3_600_000;
const camp = buildCamp({ name: 'Rocket Lab' });
const [session] = camp.sessions;

silenceConsole('warn');

it('shows a save from one phone on the other', async () => {
  const { uid, device, otherDevice } = await startTwoDevices();

  device.dispatch(saveCamp(camp));
  await synchronizeDevices(uid, device, otherDevice);

  expect(otherDevice.select(selectSaves)).toMatchObject([{ camp_name: 'Rocket Lab' }]);
});

describe('an unsave', () => {
  it('deletes the assignments that the parent agreed to lose', async () => {
    const { uid, device } = await startOneDevice({ assignments: [{ childIndex: 0, camp }] });

    device.dispatch(unsaveCamp(camp.id));
    const { saves, assignments } = await synchronizeDevices(uid, device);

    expect({ saves, assignments }).toEqual({ saves: {}, assignments: {} });
  });

  it('keeps the save and an assignment that its phone had not seen, with a notice', async () => {
    const { uid, benId, device, otherDevice } = await startTwoDevices({
      assignments: [{ childIndex: 0, camp }],
    });
    device.goOffline();
    otherDevice.dispatch(assignSession({ childId: benId, camp, session }));
    await otherDevice.waitUntilSynced();

    device.dispatch(unsaveCamp(camp.id));
    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(listFieldValues(server.saves, 'camp_name')).toEqual(['Rocket Lab']);
    expect(listFieldValues(server.assignments, 'child_id')).toEqual([benId]);
    expect(device.select(selectSyncNotice)).toMatchObject({ kind: 'save_has_assignments' });
  });

  it('wins over a save that it had seen, although its clock is slow', async () => {
    const { uid, device, otherDevice } = await startTwoDevices();
    device.services.clock.advanceTime(-HOUR_MS);
    otherDevice.dispatch(saveCamp(camp));
    await synchronizeDevices(uid, device, otherDevice);

    device.dispatch(unsaveCamp(camp.id));
    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(server.saves).toEqual({});
  });
});

describe('an offline assignment', () => {
  it('is kept after another phone assigned the same camp to a sibling', async () => {
    const { uid, avaId, benId, device, otherDevice } = await startTwoDevices();
    device.goOffline();
    device.dispatch(assignSession({ childId: avaId, camp, session }));
    otherDevice.services.clock.advanceTime(HOUR_MS);
    otherDevice.dispatch(assignSession({ childId: benId, camp, session }));
    await otherDevice.waitUntilSynced();

    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(listFieldValues(server.assignments, 'child_id')).toEqual([avaId, benId].sort());
  });

  it('saves the camp again after another phone unsaved it', async () => {
    const { uid, avaId, device, otherDevice } = await startTwoDevices({ savedCamps: [camp] });
    device.goOffline();
    device.dispatch(assignSession({ childId: avaId, camp, session }));
    otherDevice.dispatch(unsaveCamp(camp.id));
    await otherDevice.waitUntilSynced();

    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(listFieldValues(server.saves, 'camp_name')).toEqual(['Rocket Lab']);
    expect(listFieldValues(server.assignments, 'child_id')).toEqual([avaId]);
  });
});

it('creates one document for the same assignment from two phones', async () => {
  const { uid, avaId, device, otherDevice } = await startTwoDevices();

  device.dispatch(assignSession({ childId: avaId, camp, session }));
  otherDevice.dispatch(assignSession({ childId: avaId, camp, session }));
  const server = await synchronizeDevices(uid, device, otherDevice);

  expect(listFieldValues(server.assignments, 'child_id')).toEqual([avaId]);
});

describe('the removal of an assignment', () => {
  it('keeps the save', async () => {
    const { uid, device } = await startOneDevice({ assignments: [{ childIndex: 0, camp }] });

    device.dispatch(removeAssignment(device.select(selectAssignments)[0].id));
    const server = await synchronizeDevices(uid, device);

    expect(server.assignments).toEqual({});
    expect(listFieldValues(server.saves, 'camp_name')).toEqual(['Rocket Lab']);
  });

  it('loses to a later assignment of the same session', async () => {
    const { uid, avaId, device, otherDevice } = await startTwoDevices({
      assignments: [{ childIndex: 0, camp }],
    });
    const [{ id: assignmentId }] = device.select(selectAssignments);
    device.goOffline();
    device.dispatch(removeAssignment(assignmentId));
    otherDevice.services.clock.advanceTime(HOUR_MS);
    otherDevice.dispatch(removeAssignment(assignmentId));
    otherDevice.dispatch(assignSession({ childId: avaId, camp, session }));
    await otherDevice.waitUntilSynced();

    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(Object.keys(server.assignments)).toEqual([assignmentId]);
  });

  it('is not undone by a late acknowledgement of that assignment', async () => {
    const { avaId, device, otherDevice } = await startTwoDevices();
    const { userData } = device.services;
    const { sendWrite } = userData;
    const countConfirmed = (state: RootState) =>
      Object.keys(state.documents.confirmed.assignments).length;
    jest.spyOn(userData, 'sendWrite').mockImplementationOnce(async write => {
      const resolution = await sendWrite(write);
      await device.waitUntil(state => countConfirmed(state) === 1);
      await otherDevice.waitUntil(state => countConfirmed(state) === 1);
      otherDevice.dispatch(removeAssignment(assignmentId));
      await device.waitUntil(state => countConfirmed(state) === 0);
      return resolution;
    });

    const assignmentId = device.dispatch(assignSession({ childId: avaId, camp, session }));
    await device.waitUntilSynced();

    expect(device.select(selectAssignments)).toEqual([]);
  });
});
