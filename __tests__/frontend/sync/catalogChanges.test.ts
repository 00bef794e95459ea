import { selectCachedCamp, selectSavedCampsById } from '../../../src/store/selectors/campSelectors';
import { selectAssignments } from '../../../src/store/selectors/documentSelectors';
import { campSeen } from '../../../src/store/slices/campsSlice';
import type { RootState } from '../../../src/store/storeTypes';
import { refreshSavedCamps } from '../../../src/store/thunks/campThunks';
import { assignSession } from '../../../src/store/thunks/planThunks';
import { handleAppForeground } from '../../../src/store/thunks/syncThunks';
import { getAdminFirestore } from '../../support/adminClient';
import { buildSession } from '../../support/campBuilders';
import { writeCamps } from '../../support/seedCamps';
import {
  buildFargoCamp,
  listFieldValues,
  silenceConsole,
  startOneDevice,
} from '../../support/syncScenario';
import { startSignedInDevice } from '../../support/testDevice';

const firestore = getAdminFirestore();

silenceConsole('warn');

async function startWithAssignedCamp() {
  const camp = buildFargoCamp({ name: 'Rocket Lab' });
  await writeCamps(firestore, [camp]);
  const scenario = await startOneDevice({ assignments: [{ childIndex: 0, camp }] });
  await scenario.device.dispatch(refreshSavedCamps());
  return { ...scenario, camp };
}

it('keeps the assignment of a withdrawn session, with its name and dates', async () => {
  const { device, camp } = await startWithAssignedCamp();
  await writeCamps(firestore, [{ ...camp, sessions: [] }]);

  await device.dispatch(refreshSavedCamps());

  expect(device.select(selectCachedCamp, camp.id).camp.sessions).toEqual([]);
  expect(device.select(selectAssignments)).toMatchObject([
    { camp_name: 'Rocket Lab', start_date: '2026-07-06', end_date: '2026-07-10' },
  ]);
});

it('holds both the new and the assigned dates of a session whose dates changed', async () => {
  const { device, camp } = await startWithAssignedCamp();
  const movedSession = { ...camp.sessions[0], start_date: '2026-07-13', end_date: '2026-07-17' };
  await writeCamps(firestore, [{ ...camp, sessions: [movedSession] }]);
  const cachedCamp = device.select(selectCachedCamp, camp.id);

  device.dispatch(handleAppForeground());
  await device.waitUntil(state => selectCachedCamp(state, camp.id) !== cachedCamp);

  expect(device.select(selectCachedCamp, camp.id).camp.sessions).toEqual([movedSession]);
  expect(device.select(selectAssignments)).toMatchObject([{ start_date: '2026-07-06' }]);
});

it('reloads a camp when another phone assigns a session that the cached camp lacks', async () => {
  const { account, benId, device, camp } = await startWithAssignedCamp();
  const session = buildSession({ start_date: '2026-08-03', end_date: '2026-08-07' });
  await writeCamps(firestore, [{ ...camp, sessions: [...camp.sessions, session] }]);
  const otherDevice = await startSignedInDevice(account);

  otherDevice.dispatch(assignSession({ childId: benId, camp, session }));
  await device.waitUntil(state => selectCachedCamp(state, camp.id).camp.sessions.length > 1);

  expect(device.select(selectCachedCamp, camp.id).camp.sessions[1]).toEqual(session);
});

it.each([
  ['inactive', camp => writeCamps(firestore, [{ ...camp, active: false }])],
  ['invalid', camp => writeCamps(firestore, [{ ...camp, format: 'weekly' }])],
  ['deleted', camp => firestore.doc(`camps/${camp.id}`).delete()],
])('marks a camp that is now %s as removed, with its last known data', async (_, changeCamp) => {
  const { device, camp } = await startWithAssignedCamp();
  await changeCamp(camp);

  await device.dispatch(refreshSavedCamps());

  expect(device.select(selectCachedCamp, camp.id)).toEqual({
    status: 'removed',
    camp: { ...camp, active: false },
  });
});

it('does not mark a camp as removed when the server is unreachable', async () => {
  const { device, camp } = await startWithAssignedCamp();
  device.setNetworkMode('reset');

  expect(await device.dispatch(refreshSavedCamps())).toBe(false);
  expect(device.select(selectCachedCamp, camp.id).status).toBe('loaded');
});

it('does not replace a fetched camp with an older search result', async () => {
  const { device, camp } = await startWithAssignedCamp();

  device.dispatch(campSeen({ ...camp, name: 'Old Name' }));

  expect(device.select(selectCachedCamp, camp.id).camp.name).toBe('Rocket Lab');
});

it('loads more saved camps than one query allows', async () => {
  const savedCamps = Array.from({ length: 31 }, () => buildFargoCamp());
  await writeCamps(firestore, savedCamps);
  const listStatuses = (state: RootState) => listFieldValues(selectSavedCampsById(state), 'status');

  const { device } = await startOneDevice({ savedCamps });
  await device.waitUntil(state => !listStatuses(state).includes('not_loaded'));

  expect(device.select(listStatuses)).toEqual(Array(31).fill('loaded'));
});
