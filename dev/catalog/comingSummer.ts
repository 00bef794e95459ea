import { getCalendarYear, toCalendarDate } from '@sunweeks/domain/calendarDate';
import { getPlannedSummer } from '@sunweeks/domain/summer';

/** Returns the current year until its summer ends, and then the next year. */
export function getComingSummerYear(): number {
  return getCalendarYear(getPlannedSummer(null, toCalendarDate(Date.now())).start_date);
}
