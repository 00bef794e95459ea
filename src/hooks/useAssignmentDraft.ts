import { useState } from 'react';
import { getAgeInYear, getAgeMatch, type AgeMatch } from '@sunweeks/domain/ages';
import { getCalendarYear } from '@sunweeks/domain/calendarDate';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { getSessionFit, type SessionFit } from '@sunweeks/domain/sessionFit';
import type { Child } from '@sunweeks/domain/userDocuments';
import { selectResolvedAssignments } from '../store/selectors/assignmentSelectors';
import { selectChildren, selectPlannedSummer } from '../store/selectors/documentSelectors';
import { useAppSelector } from './useAppStore';
import { useSelectedSession } from './useSelectedSession';

export interface AssignmentSelection {
  childId?: string;
  sessionId?: string;
}

interface AssignmentDraft {
  /** Undefined only when the family has no children. */
  child: Child | undefined;
  session: Session | undefined;
  /** The year in which ages are counted. */
  year: number;
  getFit: (session: Session) => SessionFit;
  selectChild: (childId: string) => void;
  selectSession: (sessionId: string) => void;
}

/** Holds the assign sheet's choices. The default child is the first whose age fits best. */
export function useAssignmentDraft(
  camp: Camp,
  initialSelection: AssignmentSelection,
): AssignmentDraft {
  const children = useAppSelector(selectChildren);
  const assignments = useAppSelector(selectResolvedAssignments);
  const summer = useAppSelector(selectPlannedSummer);
  const [childId, selectChild] = useState(initialSelection.childId);
  const [session, selectSession] = useSelectedSession(camp, initialSelection.sessionId);
  const year = getCalendarYear((session ?? summer).start_date);

  function findChild(ageMatch: AgeMatch): Child | undefined {
    return children.find(
      ({ birth_year }) => getAgeMatch(camp, getAgeInYear(birth_year, year)) === ageMatch,
    );
  }

  const child =
    children.find(({ id }) => id === childId) ??
    findChild('exact') ??
    findChild('approximate') ??
    children[0];
  const childAssignments = assignments.filter(assignment => assignment.child_id === child?.id);

  return {
    child,
    session,
    year,
    getFit: candidate => getSessionFit(camp, candidate, childAssignments, summer),
    selectChild,
    selectSession,
  };
}
