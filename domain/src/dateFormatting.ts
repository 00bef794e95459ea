import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate, DateRange } from './calendarDate';

/** Formats `date` with a date-fns `pattern`. */
export function formatCalendarDate(date: CalendarDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Returns "Jun 7". */
export function formatMonthDay(date: CalendarDate): string {
  return formatCalendarDate(date, 'MMM d');
}

/** Returns "Jun 7", "Jun 14 – 18" or "Jun 28 – Jul 2". */
export function formatDateRange({ start_date, end_date }: DateRange): string {
  if (start_date === end_date) {
    return formatMonthDay(start_date);
  }
  const isSameMonth = start_date.slice(0, 7) === end_date.slice(0, 7);
  const endText = isSameMonth ? formatCalendarDate(end_date, 'd') : formatMonthDay(end_date);
  return `${formatMonthDay(start_date)} – ${endText}`;
}

/** Returns "Wed–Fri", or "Sun" for a single date. */
export function formatWeekdayRange({ start_date, end_date }: DateRange): string {
  const startText = formatCalendarDate(start_date, 'EEE');
  return start_date === end_date
    ? startText
    : `${startText}–${formatCalendarDate(end_date, 'EEE')}`;
}
