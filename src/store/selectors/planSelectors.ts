import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { buildChildPlan, type ChildPlan } from '@sunweeks/domain/plan';
import type { RootState } from '../storeTypes';
import { selectResolvedAssignments } from './assignmentSelectors';
import { createStableSelector } from './createStableSelector';
import { selectChildren } from './documentSelectors';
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
