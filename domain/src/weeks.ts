import {
  addCalendarDays,
  FRIDAY,
  getIsoWeekday,
  MONDAY,
  type CalendarDate,
  type DateRange,
} from './calendarDate';

export const DAYS_PER_WEEK = 7;

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, MONDAY - getIsoWeekday(date));
}

/** Returns Monday to Sunday of the week that begins on `weekStart`. */
export function getWeekRange(weekStart: CalendarDate): DateRange {
  return { start_date: weekStart, end_date: addCalendarDays(weekStart, DAYS_PER_WEEK - 1) };
}

/** Returns Monday to Friday of the week that begins on `weekStart`. */
export function getWeekdayRange(weekStart: CalendarDate): DateRange {
  return { start_date: weekStart, end_date: addCalendarDays(weekStart, FRIDAY - MONDAY) };
}

/** Returns every Monday-to-Sunday week that `range` overlaps, in order. */
export function listWeeks(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  let weekStart = getWeekStart(range.start_date);
  while (weekStart <= range.end_date) {
    weeks.push(getWeekRange(weekStart));
    weekStart = addCalendarDays(weekStart, DAYS_PER_WEEK);
  }
  return weeks;
}
