import { getAgeInYear, getAgeMatch } from './ages';
import { doRangesOverlap, getCalendarYear, type DateRange } from './calendarDate';
import type { Camp, Session } from './camp';
import { classifyConflict, getConflictSeverity, type ConflictSeverity } from './conflicts';
import type { ChildPlan, PlanEntry } from './plan';
import { doesCoverWeek } from './weekCoverage';

export interface SuggestionConflict {
  entry: PlanEntry;
  severity: ConflictSeverity;
}

/** A session that could fill an open week. */
export interface SessionSuggestion {
  camp: Camp;
  session: Session;
  isAgeApproximate: boolean;
  conflicts: SuggestionConflict[];
}

function listConflicts(camp: Camp, session: Session, plan: ChildPlan): SuggestionConflict[] {
  const scheduledSession = { ...session, format: camp.format };
  return [...plan.entries, ...plan.outsideEntries].flatMap(entry => {
    const kind = entry.isWithdrawn ? null : classifyConflict(scheduledSession, entry);
    const severity = kind && getConflictSeverity([kind]);
    return severity === null ? [] : { entry, severity };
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
        const conflicts = listConflicts(camp, session, plan);
        return { camp, session, isAgeApproximate: ageMatch === 'approximate', conflicts };
      }),
  );
  return suggestions.sort(compareSuggestions);
}
