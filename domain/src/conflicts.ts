import { doRangesOverlap, type DateRange } from './calendarDate';
import type { CampFormat } from './camp';
import { parseHours } from './hours';
import { getWeekStart } from './weeks';

export interface ScheduledSession extends DateRange {
  /** Undefined until the camp has loaded. */
  format: CampFormat | undefined;
  hours_text?: string;
}

export type ConflictKind = 'overlap' | 'different_hours' | 'different_days' | 'same_week';
export type ConflictSeverity = 'clash' | 'possible_clash';

function areHoursDisjoint(left: ScheduledSession, right: ScheduledSession): boolean {
  const leftHours = parseHours(left.hours_text);
  const rightHours = parseHours(right.hours_text);
  if (leftHours === null || rightHours === null) {
    return false;
  }
  return leftHours.end_time <= rightHours.start_time || rightHours.end_time <= leftHours.start_time;
}

/** Classifies two sessions of one child. Returns null when they share no week. */
export function classifyConflict(
  left: ScheduledSession,
  right: ScheduledSession,
): ConflictKind | null {
  const areDayCamps = left.format === 'day' && right.format === 'day';
  if (doRangesOverlap(left, right)) {
    return areDayCamps && areHoursDisjoint(left, right) ? 'different_hours' : 'overlap';
  }
  const [earlier, later] = left.start_date < right.start_date ? [left, right] : [right, left];
  if (earlier.end_date < getWeekStart(later.start_date)) {
    return null;
  }
  return areDayCamps ? 'different_days' : 'same_week';
}

/** Returns the highest severity among `kinds`. `same_week` has none: it is only a notice. */
export function getConflictSeverity(kinds: readonly ConflictKind[]): ConflictSeverity | null {
  if (kinds.includes('overlap')) {
    return 'clash';
  }
  return kinds.some(kind => kind !== 'same_week') ? 'possible_clash' : null;
}
