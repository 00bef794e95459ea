import { selectPlannedSummer } from '../../../src/store/selectors/documentSelectors';
import { selectSyncNotice } from '../../../src/store/selectors/syncSelectors';
import { addChild, deleteChild, updateChild } from '../../../src/store/thunks/childThunks';
import { assignSession } from '../../../src/store/thunks/planThunks';
import {
  changeSummerRange,
  changeZip,
  completeOnboarding,
} from '../../../src/store/thunks/profileThunks';
import { getAdminFirestore } from '../../support/adminClient';
import { buildCamp } from '../../support/campBuilders';
import {
  FARGO,
  listFieldValues,
  silenceConsole,
  startOneDevice,
  startTwoDevices,
  synchronizeDevices,
} from '../../support/syncScenario';
import { createTestUser, readServerDocuments } from '../../support/testAccount';
import { startSignedInDevice, type TestDevice } from '../../support/testDevice';

const HOUR_MS = 3_600_000;
const JULY = { start_date: '2026-07-06', end_date: '2026-08-02' };
const CLEO = { first_name: 'Cleo', birth_year: 2020 };
const DEV = { first_name: 'Dev', birth_year: 2021 };
const camp = buildCamp();
const [session] = camp.sessions;

silenceConsole('warn');

describe('an older edit that arrives after a newer one', () => {
  it("does not replace the child's name", async () => {
    const { uid, avaId, device, otherDevice } = await startTwoDevices();
    device.goOffline();
    device.dispatch(updateChild(avaId, { first_name: 'Older' }));
    otherDevice.services.clock.advanceTime(HOUR_MS);
    otherDevice.dispatch(updateChild(avaId, { first_name: 'Newer' }));
    await otherDevice.waitUntilSynced();

    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(server.children[avaId].first_name).toBe('Newer');
  });

  it('does not replace the summer range', async () => {
    const { uid, device, otherDevice } = await startTwoDevices();
    device.goOffline();
    device.dispatch(changeSummerRange({ start_date: '2026-06-08', end_date: '2026-06-28' }));
    otherDevice.services.clock.advanceTime(HOUR_MS);
    otherDevice.dispatch(changeSummerRange(JULY));
    await otherDevice.waitUntilSynced();

    await synchronizeDevices(uid, device, otherDevice);

    expect(device.select(selectPlannedSummer)).toEqual(JULY);
  });
});

describe('after another phone changed the profile', () => {
  async function changeProfile(device: TestDevice) {
    device.services.clock.advanceTime(HOUR_MS);
    device.dispatch(changeZip(FARGO));
    device.dispatch(addChild(DEV));
    await device.waitUntilSynced();
  }

  it('adds an offline new child and keeps those changes', async () => {
    const { uid, device, otherDevice } = await startTwoDevices();
    device.goOffline();
    device.dispatch(addChild(CLEO));
    await changeProfile(otherDevice);

    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(listFieldValues(server.children, 'first_name')).toEqual(['Ava', 'Ben', 'Cleo', 'Dev']);
    expect(server.users[uid].zip).toBe('58102');
  });

  it('applies an offline summer range and keeps those changes', async () => {
    const { uid, device, otherDevice } = await startTwoDevices();
    device.goOffline();
    device.dispatch(changeSummerRange(JULY));
    await changeProfile(otherDevice);

    const server = await synchronizeDevices(uid, device, otherDevice);

    expect(server.users[uid]).toMatchObject({ zip: '58102', summer_start: '2026-07-06' });
    expect(server.users[uid].child_ids).toHaveLength(3);
  });

  it('merges a second onboarding into it', async () => {
    const user = await createTestUser();
    const device = await startSignedInDevice(user);
    const otherDevice = await startSignedInDevice(user);
    device.goOffline();
    otherDevice.dispatch(completeOnboarding({ zip: '55401', lat: 44.9835, lng: -93.2683 }, DEV));
    otherDevice.dispatch(changeSummerRange(JULY));
    await otherDevice.waitUntilSynced();

    device.dispatch(completeOnboarding(FARGO, CLEO));
    const server = await synchronizeDevices(user.uid, device, otherDevice);

    expect(server.users[user.uid]).toMatchObject({ zip: '58102', summer_start: '2026-07-06' });
    expect(listFieldValues(server.children, 'first_name')).toEqual(['Cleo', 'Dev']);
  });
});

it('keeps a profile field that only the server writes', async () => {
  const { uid, device } = await startOneDevice();
  await getAdminFirestore().doc(`users/${uid}`).update({ role: 'curator' });

  device.dispatch(changeZip(FARGO));
  await device.waitUntilSynced();

  const server = await readServerDocuments(uid);
  expect(server.users[uid]).toMatchObject({ zip: '58102', role: 'curator' });
});

describe('for a child that another phone deleted', () => {
  async function startAfterUnseenDeletion() {
    const scenario = await startTwoDevices();
    scenario.device.goOffline();
    scenario.otherDevice.dispatch(deleteChild(scenario.avaId));
    await scenario.otherDevice.waitUntilSynced();
    return scenario;
  }

  it('drops an edit, with a notice', async () => {
    const { uid, avaId, device } = await startAfterUnseenDeletion();

    device.dispatch(updateChild(avaId, { first_name: 'Avery' }));
    const server = await synchronizeDevices(uid, device);

    expect(listFieldValues(server.children, 'first_name')).toEqual(['Ben']);
    expect(device.select(selectSyncNotice)).toMatchObject({ kind: 'child_deleted' });
  });

  it('drops an assignment, with a notice', async () => {
    const { uid, avaId, device } = await startAfterUnseenDeletion();

    device.dispatch(assignSession({ childId: avaId, camp, session }));
    const server = await synchronizeDevices(uid, device);

    expect(server.assignments).toEqual({});
    expect(device.select(selectSyncNotice)).toMatchObject({ kind: 'child_deleted' });
  });
});

it('deletes with a child the assignments that its phone had not seen, but no save', async () => {
  const { uid, avaId, device, otherDevice } = await startTwoDevices();
  device.goOffline();
  device.dispatch(deleteChild(avaId));
  otherDevice.dispatch(assignSession({ childId: avaId, camp, session }));
  await otherDevice.waitUntilSynced();

  const server = await synchronizeDevices(uid, device, otherDevice);

  expect(server.assignments).toEqual({});
  expect(listFieldValues(server.saves, 'camp_id')).toEqual([camp.id]);
});

it('drops an eleventh child, with a notice', async () => {
  const { uid, device, otherDevice } = await startTwoDevices({ children: Array(9).fill(DEV) });
  device.goOffline();
  device.dispatch(addChild(CLEO));
  otherDevice.dispatch(addChild(DEV));
  await otherDevice.waitUntilSynced();

  const server = await synchronizeDevices(uid, device, otherDevice);

  expect(listFieldValues(server.children, 'first_name')).toEqual(Array(10).fill('Dev'));
  expect(device.select(selectSyncNotice)).toMatchObject({ kind: 'child_limit_reached' });
});
