import {
  addCalendarDays,
  getCalendarYear,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
import { getWeekStart } from './weeks';

export const MAX_SUMMER_WEEK_COUNT = 16;

/** Returns the first Monday of June through the last Sunday of August. */
export function getDefaultSummer(year: number): DateRange {
  return {
    start_date: getWeekStart(`${year}-06-07`),
    end_date: addCalendarDays(getWeekStart(`${year}-09-01`), -1),
  };
}

/**
 * Returns the summer that the family is planning on `currentDate`. `storedSummer` applies until
 * both it and its year's default summer have ended; then the next default summer applies.
 */
export function getPlannedSummer(
  storedSummer: DateRange | null,
  currentDate: CalendarDate,
): DateRange {
  if (storedSummer !== null) {
    const defaultSummer = getDefaultSummer(getCalendarYear(storedSummer.start_date));
    if (currentDate <= storedSummer.end_date || currentDate <= defaultSummer.end_date) {
      return storedSummer;
    }
  }
  const currentYear = getCalendarYear(currentDate);
  const currentYearSummer = getDefaultSummer(currentYear);
  return currentDate <= currentYearSummer.end_date
    ? currentYearSummer
    : getDefaultSummer(currentYear + 1);
}
