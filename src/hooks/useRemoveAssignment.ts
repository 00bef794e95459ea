import { useCallback } from 'react';
import { formatDateRange } from '@sunweeks/domain/dateFormatting';
import type { Assignment, Child } from '@sunweeks/domain/userDocuments';
import { removeAssignment } from '../store/thunks/planThunks';
import { useAppDispatch } from './useAppStore';
import { useConfirmation } from './useConfirmation';

/** Returns a function that removes an assignment after a confirmation. */
export function useRemoveAssignment(): (assignment: Assignment, child: Child) => Promise<void> {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  return useCallback(
    async (assignment, child) => {
      const isConfirmed = await requestConfirmation({
        title: 'Remove from the plan?',
        message: `${child.first_name} will no longer have ${assignment.camp_name} on ${formatDateRange(assignment)}. The camp stays in Saved.`,
        confirmLabel: 'Remove assignment',
      });
      if (isConfirmed) {
        dispatch(removeAssignment(assignment.id));
      }
    },
    [dispatch, requestConfirmation],
  );
}
