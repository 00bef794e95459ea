import { waitFor } from '@testing-library/react-native';
import { selectAssignments } from '../../../src/store/selectors/documentSelectors';
import { assignSession, removeAssignment } from '../../../src/store/thunks/planThunks';
import { buildCamp } from '../../support/campBuilders';
import { listFieldValues } from '../../support/syncScenario';
import { createTestAccount } from '../../support/testAccount';
import { createTestDevice } from '../../support/testDevice';

function assignNewCamp(childId: string, name: string) {
  const camp = buildCamp({ name });
  return assignSession({ childId, camp, session: camp.sessions[0] });
}

/** Assigns "Second" after "First", and withholds that snapshot and every later one from the store. */
async function startWithHeldSnapshot() {
  const account = await createTestAccount({
    children: [{ first_name: 'Ava', birth_year: 2016 }],
    assignments: [{ childIndex: 0, camp: buildCamp({ name: 'First' }) }],
  });
  const device = await createTestDevice();
  const subscribe = jest.spyOn(device.services.userData, 'subscribe');
  device.startStore();
  await device.signIn(account);
  await device.waitUntilSynced();

  const [, listener] = subscribe.mock.lastCall;
  const { onSnapshot } = listener;
  const heldSnapshots = [];
  listener.onSnapshot = snapshot =>
    snapshot.collection === 'assignments' ? heldSnapshots.push(snapshot) : onSnapshot(snapshot);
  const [avaId] = account.childIds;
  device.dispatch(assignNewCamp(avaId, 'Second'));
  await waitFor(() => expect(heldSnapshots).not.toEqual([]));
  return { device, avaId, deliverSnapshot: () => onSnapshot(heldSnapshots[0]) };
}

describe('a snapshot from before an acknowledged write', () => {
  it('does not remove the assignment that it created', async () => {
    const { device, avaId, deliverSnapshot } = await startWithHeldSnapshot();
    device.dispatch(assignNewCamp(avaId, 'Third'));
    await device.waitUntilSynced();

    deliverSnapshot();

    const campNames = listFieldValues(device.select(selectAssignments), 'camp_name');
    expect(campNames).toEqual(['First', 'Second', 'Third']);
  });

  it('does not restore the assignment that it removed', async () => {
    const { device, deliverSnapshot } = await startWithHeldSnapshot();
    device.dispatch(removeAssignment(device.select(selectAssignments)[0].id));
    await device.waitUntilSynced();

    deliverSnapshot();

    expect(listFieldValues(device.select(selectAssignments), 'camp_name')).toEqual(['Second']);
  });
});
