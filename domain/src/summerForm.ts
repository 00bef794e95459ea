import { z } from 'zod';
import {
  addCalendarDays,
  calendarDateSchema,
  countDays,
  getCalendarYear,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
import { formatDateRange } from './dateFormatting';
import { getPlannedSummer, MAX_SUMMER_WEEK_COUNT } from './summer';
import { DAYS_PER_WEEK, getWeekRange, getWeekStart } from './weeks';

const MAX_SUMMER_DAY_COUNT = MAX_SUMMER_WEEK_COUNT * DAYS_PER_WEEK;

/**
 * Starts `summer` on the Monday of `date`'s week. The end stays where that leaves 1 to 16 weeks;
 * otherwise it moves too, and the summer keeps its length.
 */
export function setSummerStart(summer: DateRange, date: CalendarDate): DateRange {
  const start_date = getWeekStart(date);
  const remainingDayCount = countDays({ ...summer, start_date });
  if (remainingDayCount > 0 && remainingDayCount <= MAX_SUMMER_DAY_COUNT) {
    return { ...summer, start_date };
  }
  const dayCount = Math.min(countDays(summer), MAX_SUMMER_DAY_COUNT);
  return { start_date, end_date: addCalendarDays(start_date, dayCount - 1) };
}

/** Ends `summer` on the Sunday of `date`'s week. `date` must not precede `summer.start_date`. */
export function setSummerEnd(summer: DateRange, date: CalendarDate): DateRange {
  return { ...summer, end_date: getWeekRange(getWeekStart(date)).end_date };
}

/** Rejects a summer that is too long, or that `getPlannedSummer` would ignore on `currentDate`. */
export function createSummerFormSchema(
  currentDate: CalendarDate,
): z.ZodType<{ summer: DateRange }, { summer: DateRange }> {
  return z.object({
    summer: z
      .object({ start_date: calendarDateSchema, end_date: calendarDateSchema })
      .refine(
        summer => countDays(summer) <= MAX_SUMMER_DAY_COUNT,
        `A summer can be up to ${MAX_SUMMER_WEEK_COUNT} weeks long.`,
      )
      .refine(
        summer => getPlannedSummer(summer, currentDate) === summer,
        'That summer is over. Choose later dates.',
      ),
  });
}

/** Returns "Jun 7 – Aug 29", followed by the year unless it is `currentYear`. */
export function formatSummer(summer: DateRange, currentYear: number): string {
  const year = getCalendarYear(summer.end_date);
  return year === currentYear ? formatDateRange(summer) : `${formatDateRange(summer)}, ${year}`;
}
