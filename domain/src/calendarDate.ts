import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { compareText } from './compareText';

/** A `YYYY-MM-DD` date with no time zone. String comparison orders these chronologically. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  start_date: CalendarDate;
  end_date: CalendarDate;
}

export const MONDAY = 1;
export const FRIDAY = 5;
export const SUNDAY = 7;

export const calendarDateSchema = z.iso.date('must be a date in YYYY-MM-DD form');

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return getISODay(parseISO(date));
}

export function getCalendarYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function countDays(range: DateRange): number {
  return differenceInCalendarDays(parseISO(range.end_date), parseISO(range.start_date)) + 1;
}

/** Returns true when the ranges share at least one date. */
export function doRangesOverlap(left: DateRange, right: DateRange): boolean {
  return left.start_date <= right.end_date && right.start_date <= left.end_date;
}

/** Orders by `start_date`, then `end_date`. */
export function compareDateRanges(left: DateRange, right: DateRange): number {
  return (
    compareText(left.start_date, right.start_date) || compareText(left.end_date, right.end_date)
  );
}
