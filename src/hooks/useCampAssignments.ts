import { compareDateRanges } from '@sunweeks/domain/calendarDate';
import type { ResolvedAssignment } from '@sunweeks/domain/resolvedAssignment';
import type { Child } from '@sunweeks/domain/userDocuments';
import { selectResolvedAssignments } from '../store/selectors/assignmentSelectors';
import { selectChildren } from '../store/selectors/documentSelectors';
import { getChildColors, type ColorPair } from '../theme';
import { useAppSelector } from './useAppStore';

export interface CampAssignment {
  assignment: ResolvedAssignment;
  child: Child;
  colorPair: ColorPair;
}

/** Returns the camp's assignments, ordered by child and then by date. */
export function useCampAssignments(campId: string): CampAssignment[] {
  const children = useAppSelector(selectChildren);
  const assignments = useAppSelector(selectResolvedAssignments)
    .filter(assignment => assignment.camp_id === campId)
    .sort(compareDateRanges);
  return children.flatMap((child, index) =>
    assignments
      .filter(assignment => assignment.child_id === child.id)
      .map(assignment => ({ assignment, child, colorPair: getChildColors(index) })),
  );
}
