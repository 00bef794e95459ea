import { useCallback } from 'react';
import { formatCount, formatList } from '@sunweeks/domain/textFormatting';
import { selectCampAssignments, selectChildren } from '../store/selectors/documentSelectors';
import { unsaveCamp } from '../store/thunks/planThunks';
import { useAppStore } from './useAppStore';
import { useConfirmation } from './useConfirmation';

type UnsaveCamp = (camp: { id: string; name: string }) => Promise<void>;

/** Returns a function that unsaves a camp, after a confirmation if it has assignments. */
export function useUnsaveCamp(): UnsaveCamp {
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  return useCallback(
    async camp => {
      const assignments = selectCampAssignments(store.getState(), camp.id);
      if (assignments.length > 0) {
        const childNames = selectChildren(store.getState())
          .filter(child => assignments.some(assignment => assignment.child_id === child.id))
          .map(child => child.first_name);
        const isConfirmed = await requestConfirmation({
          title: 'Remove from Saved?',
          message: `${camp.name} is in the plan for ${formatList(childNames)}. Removing it also removes ${formatCount(assignments.length, 'assignment')}.`,
          confirmLabel: 'Remove',
        });
        if (!isConfirmed) {
          return;
        }
      }
      store.dispatch(unsaveCamp(camp.id, assignments));
    },
    [requestConfirmation, store],
  );
}
