import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import { buildChildPlan, type ChildPlan } from '@sunweeks/domain/plan';
import { listSessionSuggestions } from '@sunweeks/domain/planSuggestions';
import { NOT_LOADED_CAMP } from '../slices/campsSlice';
import type { RootState } from '../storeTypes';
import { selectResolvedAssignments } from './assignmentSelectors';
import { selectSavedCampsById } from './campSelectors';
import { createStableSelector } from './createStableSelector';
import { selectChildren, selectSaves } from './documentSelectors';
import { selectSummerWeeks } from './summerSelectors';

// Saving a camp resolves every assignment again, which must not render the plan again.
const selectStableAssignments = createStableSelector(
  selectResolvedAssignments,
  assignments => assignments,
  (left, right) =>
    left.length === right.length &&
    left.every((assignment, index) => shallowEqual(assignment, right[index])),
);

/** One plan for each child, in the order of `selectChildren`. */
export const selectChildPlans = createSelector(
  [selectChildren, selectStableAssignments, selectSummerWeeks],
  (children, assignments, summerWeeks) =>
    children.map(child => buildChildPlan(child, assignments, summerWeeks)),
);

export function selectChildPlan(state: RootState, childId: string): ChildPlan | undefined {
  return selectChildPlans(state).find(plan => plan.child.id === childId);
}

const selectCachedSavedCamps = createSelector(
  [selectSaves, selectSavedCampsById],
  (saves, campsById) => saves.map(save => campsById[save.camp_id] ?? NOT_LOADED_CAMP),
);

export const selectUnloadedSavedCampCount = createSelector(
  [selectCachedSavedCamps],
  cachedCamps => cachedCamps.filter(({ status }) => status === 'not_loaded').length,
);

/** The sessions of saved camps that could fill `week` for one child. */
export const selectSessionSuggestions = createSelector(
  [
    (state: RootState) => selectCachedSavedCamps(state),
    selectChildPlan,
    (_state: RootState, _childId: string, week: DateRange) => week,
  ],
  (cachedCamps, plan, week) => {
    const camps = cachedCamps.flatMap(({ status, camp }) => (status === 'loaded' ? camp : []));
    return plan === undefined ? [] : listSessionSuggestions(camps, plan, week);
  },
);
