import { doRangesOverlap, type CalendarDate, type DateRange } from './calendarDate';
import { getWeekdayRange, listWeeks } from './weeks';

/** Only a session with a weekday in a week counts toward that week being planned. */
export function doesCoverWeek(range: DateRange, weekStart: CalendarDate): boolean {
  return doRangesOverlap(range, getWeekdayRange(weekStart));
}

/** Returns the Monday of each week that `range` covers. */
export function listCoveredWeekStarts(range: DateRange): CalendarDate[] {
  return listWeeks(range)
    .map(week => week.start_date)
    .filter(weekStart => doesCoverWeek(range, weekStart));
}
