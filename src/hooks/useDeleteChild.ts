import { formatCount } from '@sunweeks/domain/textFormatting';
import type { Child } from '@sunweeks/domain/userDocuments';
import { selectAssignments } from '../store/selectors/documentSelectors';
import { deleteChild } from '../store/thunks/childThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useConfirmation } from './useConfirmation';

/** Returns a function that deletes `child` after a confirmation that counts their assignments. */
export function useDeleteChild({ id, first_name }: Child): () => Promise<void> {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const assignmentCount = useAppSelector(
    state => selectAssignments(state).filter(assignment => assignment.child_id === id).length,
  );

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${first_name}?`,
      message:
        assignmentCount === 0
          ? `${first_name} has no camps in your plan.`
          : `This also removes ${formatCount(assignmentCount, 'assignment')} from your plan. Your saved camps stay saved.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      dispatch(deleteChild(id));
    }
  };
}
