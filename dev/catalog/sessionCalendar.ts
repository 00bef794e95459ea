import {
  addCalendarDays,
  countDays,
  FRIDAY,
  getIsoWeekday,
  MONDAY,
  SUNDAY,
  type CalendarDate,
  type DateRange,
} from '@sunweeks/domain/calendarDate';
import { getDefaultSummer } from '@sunweeks/domain/summer';
import { DAYS_PER_WEEK, getWeekStart, listWeeks } from '@sunweeks/domain/weeks';

const TUESDAY = 2;
const SATURDAY = 6;
export const WEEKDAY_COUNT = 5;

export interface SessionDates extends DateRange {
  /** The number of weeks that the session's price covers: 0.8 for a four-day week. */
  billedWeekCount: number;
}

/** The dates that sessions can take, computed once for the whole catalog. */
export interface SessionCalendar {
  /** One entry for each summer week: Monday to Friday, shortened around Independence Day. */
  dayWeeks: SessionDates[];
  /** Each schedule divides the summer into consecutive overnight sessions of one length. */
  overnightSchedules: SessionDates[][];
}

function getObservedIndependenceDay(year: number): CalendarDate {
  switch (getIsoWeekday(`${year}-07-04`)) {
    case SATURDAY:
      return `${year}-07-03`;
    case SUNDAY:
      return `${year}-07-05`;
    default:
      return `${year}-07-04`;
  }
}

function getDayWeekDates(weekStart: CalendarDate, holiday: CalendarDate): SessionDates {
  const range = { start_date: weekStart, end_date: addCalendarDays(weekStart, FRIDAY - MONDAY) };
  if (getWeekStart(holiday) === weekStart) {
    if (getIsoWeekday(holiday) <= TUESDAY) {
      range.start_date = addCalendarDays(holiday, 1);
    } else {
      range.end_date = addCalendarDays(holiday, -1);
    }
  }
  return { ...range, billedWeekCount: countDays(range) / WEEKDAY_COUNT };
}

/** Sessions end on a Saturday, and leave out the summer's first and last week. */
function listOvernightDates(
  weeks: DateRange[],
  weekCount: number,
  arrivalWeekday: number,
): SessionDates[] {
  return weeks
    .slice(1, -weekCount)
    .filter((_week, index) => index % weekCount === 0)
    .map(week => ({
      start_date: addCalendarDays(week.start_date, arrivalWeekday === SUNDAY ? -1 : 0),
      end_date: addCalendarDays(
        week.start_date,
        (weekCount - 1) * DAYS_PER_WEEK + SATURDAY - MONDAY,
      ),
      billedWeekCount: weekCount,
    }));
}

export function buildSessionCalendar(year: number): SessionCalendar {
  const weeks = listWeeks(getDefaultSummer(year));
  const holiday = getObservedIndependenceDay(year);
  return {
    dayWeeks: weeks.map(week => getDayWeekDates(week.start_date, holiday)),
    overnightSchedules: [
      listOvernightDates(weeks, 1, SUNDAY),
      listOvernightDates(weeks, 1, MONDAY),
      listOvernightDates(weeks, 2, SUNDAY),
      listOvernightDates(weeks, 2, MONDAY),
      listOvernightDates(weeks, 3, SUNDAY),
    ],
  };
}
