import { getAgeInYear, getAgeMatch } from './ages';
import { doRangesOverlap, getCalendarYear, type DateRange } from './calendarDate';
import type { Camp, Session } from './camp';
import { getConflictSeverity, type ConflictSeverity } from './conflicts';
import type { ChildPlan } from './plan';
import type { ResolvedAssignment } from './resolvedAssignment';
import { getSessionFit } from './sessionFit';
import { doesCoverWeek } from './weekCoverage';
import { listWeeks } from './weeks';

export interface SuggestionConflict {
  assignment: ResolvedAssignment;
  severity: ConflictSeverity;
}

/** A session that could fill an open week. */
export interface SessionSuggestion {
  camp: Camp;
  session: Session;
  isAgeApproximate: boolean;
  conflicts: SuggestionConflict[];
}

function listConflicts(
  camp: Camp,
  session: Session,
  plan: ChildPlan,
  week: DateRange,
): SuggestionConflict[] {
  const sessionWeeks = listWeeks(session);
  // Only an entry in one of these weeks can conflict, and classifying all of them is slow.
  const entries = [...plan.entries, ...plan.outsideEntries].filter(entry =>
    sessionWeeks.some(sessionWeek => doRangesOverlap(entry, sessionWeek)),
  );
  return getSessionFit(camp, session, entries, week).conflicts.flatMap(({ kind, assignment }) => {
    const severity = getConflictSeverity([kind]);
    return severity === null ? [] : { assignment, severity };
  });
}

function compareSuggestions(left: SessionSuggestion, right: SessionSuggestion): number {
  return (
    left.conflicts.length - right.conflicts.length ||
    Number(left.isAgeApproximate) - Number(right.isAgeApproximate)
  );
}

/**
 * Returns the sessions of `camps` that cover `week` and take the child of `plan`: those with the
 * fewest conflicts first, then exact ages, then in the order of `camps`.
 */
export function listSessionSuggestions(
  camps: readonly Camp[],
  plan: ChildPlan,
  week: DateRange,
): SessionSuggestion[] {
  const suggestions = camps.flatMap(camp =>
    camp.sessions
      // The overlap test spares most sessions the slower date arithmetic.
      .filter(session => doRangesOverlap(session, week) && doesCoverWeek(session, week.start_date))
      .flatMap(session => {
        const age = getAgeInYear(plan.child.birth_year, getCalendarYear(session.start_date));
        const ageMatch = getAgeMatch(camp, age);
        if (ageMatch === 'none') {
          return [];
        }
        const conflicts = listConflicts(camp, session, plan, week);
        return { camp, session, isAgeApproximate: ageMatch === 'approximate', conflicts };
      }),
  );
  return suggestions.sort(compareSuggestions);
}
