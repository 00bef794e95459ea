import { compareDateRanges, doRangesOverlap, type DateRange } from './calendarDate';
import {
  classifyConflict,
  getConflictSeverity,
  type ConflictKind,
  type ConflictSeverity,
} from './conflicts';
import { compareStartTimes } from './hours';
import type { ResolvedAssignment } from './resolvedAssignment';
import type { Child } from './userDocuments';
import { doesCoverWeek } from './weekCoverage';

export interface PlanEntry extends ResolvedAssignment {
  /** The summer weeks that the session overlaps. Empty for a session outside the summer. */
  weeks: DateRange[];
  /** One for each of the child's other sessions that shares a week with this one. */
  conflictKinds: ConflictKind[];
}

export interface ChildPlan {
  child: Child;
  /** The entries that overlap the summer, in chronological order. */
  entries: PlanEntry[];
  /** The remaining entries, in chronological order. */
  outsideEntries: PlanEntry[];
  /** The summer weeks in which a listed session has a weekday. */
  plannedWeeks: DateRange[];
  openWeeks: DateRange[];
  /** Pairs of conflicting sessions, at least one of which overlaps the summer. */
  conflictCounts: Record<ConflictSeverity, number>;
}

function compareAssignments(left: ResolvedAssignment, right: ResolvedAssignment): number {
  return compareDateRanges(left, right) || compareStartTimes(left.hours_text, right.hours_text);
}

function isInSummer(entry: PlanEntry): boolean {
  return entry.weeks.length > 0;
}

/** Fills in the `conflictKinds` of `sortedEntries` and returns the number of conflicting pairs. */
function recordConflicts(sortedEntries: readonly PlanEntry[]): ChildPlan['conflictCounts'] {
  const conflictCounts = { clash: 0, possible_clash: 0 };
  sortedEntries.forEach((entry, index) => {
    for (const laterEntry of sortedEntries.slice(index + 1)) {
      const kind = classifyConflict(entry, laterEntry);
      if (kind === null) {
        // Every remaining entry also starts after the last week of `entry`.
        break;
      }
      entry.conflictKinds.push(kind);
      laterEntry.conflictKinds.push(kind);
      const severity = getConflictSeverity([kind]);
      if (severity !== null && (isInSummer(entry) || isInSummer(laterEntry))) {
        conflictCounts[severity] += 1;
      }
    }
  });
  return conflictCounts;
}

/** `assignments` may include those of other children. */
export function buildChildPlan(
  child: Child,
  assignments: readonly ResolvedAssignment[],
  summerWeeks: readonly DateRange[],
): ChildPlan {
  const childAssignments = assignments.filter(assignment => assignment.child_id === child.id);
  const allEntries = childAssignments.sort(compareAssignments).map((assignment): PlanEntry => ({
    ...assignment,
    weeks: summerWeeks.filter(week => doRangesOverlap(assignment, week)),
    conflictKinds: [],
  }));
  const listedEntries = allEntries.filter(entry => !entry.isWithdrawn);
  const conflictCounts = recordConflicts(listedEntries);
  const coveredWeeks = new Set(
    listedEntries.flatMap(entry =>
      entry.weeks.filter(week => doesCoverWeek(entry, week.start_date)),
    ),
  );
  return {
    child,
    entries: allEntries.filter(isInSummer),
    outsideEntries: allEntries.filter(entry => !isInSummer(entry)),
    plannedWeeks: summerWeeks.filter(week => coveredWeeks.has(week)),
    openWeeks: summerWeeks.filter(week => !coveredWeeks.has(week)),
    conflictCounts,
  };
}
