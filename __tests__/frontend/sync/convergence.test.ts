import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { addCalendarDays } from '@sunweeks/domain/calendarDate';
import { getSaveId } from '@sunweeks/domain/userDocuments';
import {
  selectAssignments,
  selectChildren,
  selectPendingWrites,
  selectSaves,
} from '../../../src/store/selectors/documentSelectors';
import { selectPendingWriteCount } from '../../../src/store/selectors/syncSelectors';
import { type AppThunk, type RootState } from '../../../src/store/storeTypes';
import { addChild, deleteChild, updateChild } from '../../../src/store/thunks/childThunks';
import { submitFeedback } from '../../../src/store/thunks/feedbackThunks';
import {
  assignSession,
  removeAssignment,
  saveCamp,
  unsaveCamp,
} from '../../../src/store/thunks/planThunks';
import { changeSummerRange, changeZip } from '../../../src/store/thunks/profileThunks';
import { buildCamp } from '../../support/campBuilders';
import {
  FARGO,
  silenceConsole,
  startTwoDevices,
  synchronizeDevices,
} from '../../support/syncScenario';
import { readServerCollection } from '../../support/testAccount';
import type { TestDevice } from '../../support/testDevice';
import { listLostWrites, type RecordedWrite } from './lostWrites';

const SEED = 20260601;
const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 6);
const MAX_CLOCK_SKEW_MS = 3_600_000;
const CAMPS = [buildCamp(), buildCamp()];

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** Each edit turns a random `choice` into a thunk, or into undefined when it has no target. */
const EDITS: Record<string, (state: RootState, choice: number) => AppThunk<unknown> | undefined> = {
  saveCamp: (_state, choice) => saveCamp(pickItem(CAMPS, choice)),
  unsaveCamp(state, choice) {
    const save = pickItem(selectSaves(state), choice);
    return save && unsaveCamp(save.camp_id);
  },
  assignSession(state, choice) {
    const camp = pickItem(CAMPS, choice);
    const child = pickItem(selectChildren(state), Math.floor(choice / CAMPS.length));
    return child && assignSession({ childId: child.id, camp, session: camp.sessions[0] });
  },
  removeAssignment(state, choice) {
    const assignment = pickItem(selectAssignments(state), choice);
    return assignment && removeAssignment(assignment.id);
  },
  // At most four on each device, so that the limit of ten never drops a child.
  addChild: state =>
    selectChildren(state).length < 4
      ? addChild({ first_name: 'Cleo', birth_year: 2020 })
      : undefined,
  updateChild(state, choice) {
    const child = pickItem(selectChildren(state), choice);
    return child && updateChild(child.id, { first_name: 'A'.repeat(choice + 1) });
  },
  deleteChild(state, choice) {
    const child = pickItem(selectChildren(state), choice);
    return child && deleteChild(child.id);
  },
  changeZip: (_state, choice) => changeZip({ ...FARGO, zip: String(58102 + choice) }),
  changeSummerRange: (_state, choice) =>
    changeSummerRange({
      start_date: addCalendarDays('2026-06-01', 7 * choice),
      end_date: '2026-08-30',
    }),
  submitFeedback: () => submitFeedback({ kind: 'idea', message: 'Carpools' }),
};

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 10, arbitrary: fc.constantFrom(...Object.keys(EDITS)) },
    { weight: 5, arbitrary: fc.constantFrom('assignSession', 'assignSession', 'unsaveCamp') },
    { weight: 5, arbitrary: fc.constantFrom('goOffline', 'goOnline', 'restart') },
    { weight: 1, arbitrary: fc.constant('synchronize') },
  ),
  choice: fc.nat(11),
  // Varies how far the writes in flight get before the next step.
  delayMs: fc.nat(30),
});
const clockSkewArbitrary = fc.integer({ min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS });
const sequenceArbitrary = fc.record({
  clockSkewsMs: fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
  steps: fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
});

async function runSteps(uid: string, devices: TestDevice[], steps): Promise<RecordedWrite[]> {
  const history: RecordedWrite[] = [];
  let syncCount = 0;
  for (const { deviceIndex, action, choice, delayMs } of steps) {
    const device = devices[deviceIndex];
    if (action in EDITS) {
      const previousWriteCount = device.select(selectPendingWriteCount);
      const thunk = device.select(EDITS[action], choice);
      if (thunk) {
        device.dispatch(thunk);
      }
      const newWrites = device.select(selectPendingWrites).slice(previousWriteCount);
      history.push(...newWrites.map(write => ({ write, deviceIndex, syncCount })));
    } else if (action === 'synchronize') {
      await synchronizeDevices(uid, ...devices);
      syncCount += 1;
    } else {
      await device[action]();
    }
    await sleep(delayMs);
  }
  return history;
}

silenceConsole('warn');

// Sampled instead of shrunk, because a failure also depends on network timing.
it.each(fc.sample(sequenceArbitrary, { seed: SEED, numRuns: SEQUENCE_COUNT }))(
  'converges on two devices with no orphan assignment and no lost write: sequence %#',
  async ({ clockSkewsMs, steps }) => {
    const { uid, device, otherDevice } = await startTwoDevices({
      assignments: [{ childIndex: 0, camp: CAMPS[0] }],
    });
    const devices = [device, otherDevice];
    devices.forEach(({ services }, index) => services.clock.advanceTime(clockSkewsMs[index]));

    const history = await runSteps(uid, devices, steps);
    const server = await synchronizeDevices(uid, ...devices);

    const orphanAssignments = Object.values(server.assignments).filter(
      ({ child_id, camp_id }) =>
        !(child_id in server.children && getSaveId(uid, camp_id) in server.saves),
    );
    const feedback = await readServerCollection('feedback', uid);
    expect(orphanAssignments).toEqual([]);
    expect(listLostWrites(history, { ...server, feedback })).toEqual([]);
  },
);
