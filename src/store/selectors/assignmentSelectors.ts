import { createSelector } from '@reduxjs/toolkit';
import { resolveAssignment } from '@sunweeks/domain/resolvedAssignment';
import { NOT_LOADED_CAMP } from '../slices/campsSlice';
import { selectSavedCampsById } from './campSelectors';
import { selectAssignments } from './documentSelectors';

export const selectResolvedAssignments = createSelector(
  [selectAssignments, selectSavedCampsById],
  (assignments, campsById) =>
    assignments.map(assignment => {
      const { camp, status } = campsById[assignment.camp_id] ?? NOT_LOADED_CAMP;
      return resolveAssignment(assignment, camp, status === 'removed');
    }),
);
