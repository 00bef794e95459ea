import { selectCachedCamp } from '../../../src/store/selectors/campSelectors';
import {
  selectAssignments,
  selectCampAssignments,
  selectChildren,
  selectPendingWrites,
  selectPlannedSummer,
  selectProfile,
  selectSaves,
} from '../../../src/store/selectors/documentSelectors';
import {
  selectIsSavePending,
  selectPendingWriteCount,
} from '../../../src/store/selectors/syncSelectors';
import { campSeen } from '../../../src/store/slices/campsSlice';
import { addChild, updateChild } from '../../../src/store/thunks/childThunks';
import { assignSession, saveCamp, unsaveCamp } from '../../../src/store/thunks/planThunks';
import { handleAppForeground } from '../../../src/store/thunks/syncThunks';
import { buildCamp } from '../../support/campBuilders';
import type { TestDevice } from '../../support/testDevice';
import { startCachedDevice } from './cachedDevice';

const camp = buildCamp({ id: 'drama', name: 'Drama Club' });

let device: TestDevice;

beforeEach(async () => {
  device = await startCachedDevice();
});

describe('saving a camp', () => {
  it('lists it first, although the clock was set back', () => {
    device.services.clock.setDate('2026-01-01');

    device.dispatch(saveCamp(camp));

    const campIds = device.select(selectSaves).map(save => save.camp_id);
    expect(campIds).toEqual(['drama', 'clay', 'rocket', 'sailing']);
  });

  it('marks only that save as pending', () => {
    device.dispatch(saveCamp(camp));

    expect(device.select(selectIsSavePending, 'drama')).toBe(true);
    expect(device.select(selectIsSavePending, 'rocket')).toBe(false);
  });

  it.each([
    ['the profile', selectProfile],
    ['the planned summer', selectPlannedSummer],
    ['the children', selectChildren],
    ['the assignments', selectAssignments],
    ["another camp's assignments", state => selectCampAssignments(state, 'clay')],
    ['another cached camp', state => selectCachedCamp(state, 'clay')],
  ])('keeps the identity of %s', (_, selector) => {
    const expectedValue = device.select(selector);

    device.dispatch(saveCamp(camp));

    expect(device.select(selector)).toBe(expectedValue);
  });
});

it('queues one write for a repeated assignment', () => {
  const [child] = device.select(selectChildren);
  const previousWriteCount = device.select(selectPendingWriteCount);

  device.dispatch(assignSession({ childId: child.id, camp, session: camp.sessions[0] }));
  device.dispatch(assignSession({ childId: child.id, camp, session: camp.sessions[0] }));

  expect(device.select(selectPendingWriteCount) - previousWriteCount).toBe(1);
});

it("queues only a child's changed fields", () => {
  const [child] = device.select(selectChildren);

  device.dispatch(updateChild(child.id, { first_name: 'Avery', birth_year: 2015 }));

  expect(device.select(selectPendingWrites).at(-1).fields).toEqual({ birth_year: 2015 });
});

it('lists a new child last, although the clock was set back', () => {
  device.services.clock.setDate('2026-01-01');

  device.dispatch(addChild({ first_name: 'Dev', birth_year: 2021 }));

  const names = device.select(selectChildren).map(child => child.first_name);
  expect(names).toEqual(['Avery', 'Cléo', 'Dev']);
});

it('keeps an assignment that arrived while the parent was confirming an unsave', () => {
  const [avery, cleo] = device.select(selectChildren);
  device.dispatch(assignSession({ childId: avery.id, camp, session: camp.sessions[0] }));
  const agreedAssignments = device.select(selectCampAssignments, 'drama');
  device.dispatch(assignSession({ childId: cleo.id, camp, session: camp.sessions[0] }));

  device.dispatch(unsaveCamp('drama', agreedAssignments));

  expect(device.select(selectCampAssignments, 'drama')).toMatchObject([{ child_id: cleo.id }]);
});

it('keeps an unsaved camp in memory for its open detail screen', () => {
  device.dispatch(unsaveCamp('rocket'));

  expect(device.select(selectCachedCamp, 'rocket').camp.name).toBe('Rocket Lab');
});

it('evicts the oldest of 301 unsaved camps', () => {
  for (let index = 0; index <= 300; index++) {
    device.dispatch(campSeen(buildCamp({ id: `camp-${index}` })));
  }

  expect(device.select(selectCachedCamp, 'camp-0').status).toBe('not_loaded');
  expect(device.select(selectCachedCamp, 'camp-1').status).toBe('loaded');
});

it('plans the next summer after a return to the foreground in September', () => {
  device.services.clock.setDate('2026-09-01');

  device.dispatch(handleAppForeground());

  expect(device.select(selectPlannedSummer)).toEqual({
    start_date: '2027-06-07',
    end_date: '2027-08-29',
  });
});
