import { doRangesOverlap, type DateRange } from './calendarDate';
import type { Camp, Session } from './camp';
import {
  classifyConflict,
  getConflictSeverity,
  type ConflictKind,
  type ConflictSeverity,
} from './conflicts';
import type { ResolvedAssignment } from './resolvedAssignment';
import { doesCoverWeek, listCoveredWeekStarts } from './weekCoverage';

export interface SessionConflict {
  kind: ConflictKind;
  assignment: ResolvedAssignment;
}

/** What assigning a session would do to one child's plan. */
export interface SessionFit {
  status: 'assigned' | ConflictSeverity | 'open_week' | 'outside_summer' | null;
  /** The most serious first. */
  conflicts: SessionConflict[];
}

const KINDS_BY_SERIOUSNESS: ConflictKind[] = [
  'overlap',
  'different_hours',
  'different_days',
  'same_week',
];

function listConflicts(
  camp: Camp,
  session: Session,
  assignments: ResolvedAssignment[],
): SessionConflict[] {
  return assignments
    .flatMap(assignment => {
      const kind = classifyConflict({ ...session, format: camp.format }, assignment);
      return kind === null ? [] : [{ kind, assignment }];
    })
    .sort(
      (left, right) =>
        KINDS_BY_SERIOUSNESS.indexOf(left.kind) - KINDS_BY_SERIOUSNESS.indexOf(right.kind),
    );
}

export function getSessionFit(
  camp: Camp,
  session: Session,
  childAssignments: ResolvedAssignment[],
  summer: DateRange,
): SessionFit {
  const assignments = childAssignments.filter(assignment => !assignment.isWithdrawn);
  if (
    assignments.some(({ camp_id, session_id }) => camp_id === camp.id && session_id === session.id)
  ) {
    return { status: 'assigned', conflicts: [] };
  }
  const conflicts = listConflicts(camp, session, assignments);
  const severity = getConflictSeverity(conflicts.map(conflict => conflict.kind));
  if (severity !== null) {
    return { status: severity, conflicts };
  }
  if (!doRangesOverlap(session, summer)) {
    return { status: 'outside_summer', conflicts };
  }
  const fillsOpenWeek = listCoveredWeekStarts(session).some(
    weekStart =>
      doesCoverWeek(summer, weekStart) &&
      !assignments.some(assignment => doesCoverWeek(assignment, weekStart)),
  );
  return { status: fillsOpenWeek ? 'open_week' : null, conflicts };
}
