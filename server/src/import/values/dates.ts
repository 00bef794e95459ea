import type { CalendarDate, DateRange } from '@sunweeks/domain/calendarDate';
import { isSessionLengthValid, MAX_SESSION_DAY_COUNT } from '@sunweeks/domain/camp';
import { millisecondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';
import { InvalidValueError } from '../errors';
import { memoizeParser } from './memoizeParser';
import { normalizeDashes } from './text';

/** One end of a range may omit what the other end states, as in "July 11-24, 2027". */
interface DateParts {
  year?: string;
  month?: string;
  day?: string;
}

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTH_SPELLINGS = [...MONTH_NAMES, 'sept', ...MONTH_NAMES.map(name => name.slice(0, 3))];

const DAY = String.raw`(?<day>\d\d?)`;
const MONTH = String.raw`(?<month>\d\d?)`;
const MONTH_NAME = `(?<month>${MONTH_SPELLINGS.join('|')})`;
const YEAR = String.raw`(?<year>\d{4})`;
const SHORT_OR_FULL_YEAR = String.raw`(?<year>\d\d|\d{4})`;

// No pattern has a 2-digit year after a month name and a day: "July 11-24" is a range, not 2024.
const DATE_PATTERNS = [
  `${YEAR}[-/.]${MONTH}[-/.]${DAY}`,
  `${MONTH}/${DAY}(?:/${SHORT_OR_FULL_YEAR})?`,
  `${MONTH}/${DAY} ${YEAR}`,
  `${MONTH}-${DAY}-${SHORT_OR_FULL_YEAR}`,
  `${MONTH_NAME}[- ]?${DAY}(?:[- ]${YEAR})?`,
  `${DAY} (?:of )?${MONTH_NAME}(?: ${YEAR})?`,
  `${DAY}[-/]${MONTH_NAME}(?:[-/]${SHORT_OR_FULL_YEAR})?`,
  `${DAY}(?:[ /]${YEAR})?`,
  String.raw`${YEAR}(?<month>\d\d)(?<day>\d\d)`,
].map(pattern => new RegExp(`^${pattern}$`));

const WEEKDAY_PATTERN = /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b\.?/g;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(?:st|nd|rd|th)\b/g;
const RANGE_SEPARATOR_PATTERN = /-+|\b(?:to|through|thru|until)\b/g;
// "Week 1:" and "Mon-Fri" add nothing to the dates. Other weekday ranges restrict them, so they stay.
const LABEL_PATTERN = /^(?:week|session) \d+:|\bm(?:on(?:day)?)?\.? ?- ?f(?:ri(?:day)?)?\b\.?/g;

const MERIDIEM = String.raw` ?[ap]\.?(?:m\.?)?`;
const TIME = String.raw`(?<time>\d\d?(?::\d\d){1,2}(?:${MERIDIEM})?|\d\d?${MERIDIEM})`;
const ZONE = String.raw`(?<zone>z| utc|[+-]\d\d:?\d\d)`;
const TIME_PATTERN = new RegExp(String.raw`(?: at | |t)${TIME}(?:\.\d+)?${ZONE}?$`, 'i');
const MIDNIGHT_PATTERN = /^0?0:00|^12(?::00)* ?a/i;

function normalizeDateText(text: string): string {
  return normalizeDashes(text.toLowerCase())
    .replace(TIME_PATTERN, '')
    .replace(LABEL_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '')
    .replace(/(?:[ ,()]|(?<=[a-z])\.)+/g, ' ')
    .trim();
}

function matchDateParts(dateText: string): DateParts | undefined {
  // A date cell that lost its format holds the number of days since Excel's epoch.
  if (/^\d{5}(?:\.\d+)?$/.test(dateText)) {
    const date = new Date(EXCEL_EPOCH_MS + Number(dateText) * millisecondsInDay);
    return matchDateParts(date.toISOString().slice(0, 10));
  }
  return DATE_PATTERNS.find(pattern => pattern.test(dateText))?.exec(dateText)?.groups;
}

function buildDate({ year, month, day }: DateParts = {}): CalendarDate {
  if (month === undefined || day === undefined) {
    throw new InvalidValueError(
      'must be written like "2027-06-21", "6/21/2027" or "June 21, 2027"',
    );
  }
  if (year === undefined) {
    throw new InvalidValueError('must include a year');
  }
  const fullYear = Number(year) + (year.length === 2 ? MIN_YEAR : 0);
  if (fullYear < MIN_YEAR || fullYear > MAX_YEAR) {
    throw new InvalidValueError(`must have a year from ${MIN_YEAR} to ${MAX_YEAR}`);
  }
  const monthNumber = Number(month) || MONTH_NAMES.findIndex(name => name.startsWith(month)) + 1;
  if (!isExists(fullYear, monthNumber - 1, Number(day))) {
    throw new InvalidValueError(
      `must be a date that exists; ${fullYear} has no month ${monthNumber}, day ${Number(day)}`,
    );
  }
  return `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Reads numeric dates in US order, month first. Ignores a time of day. */
export const parseDate = memoizeParser((text): CalendarDate =>
  buildDate(matchDateParts(normalizeDateText(text))),
);

/** Returns the "9:00 AM" of "6/21/2027 9:00 AM", or '' for midnight or a time with a zone. */
export function extractLocalTime(text: string): string {
  const { time = '', zone } = TIME_PATTERN.exec(text)?.groups ?? {};
  return zone || MIDNIGHT_PATTERN.test(time) ? '' : time;
}

export function createDateRange(startDate: CalendarDate, endDate: CalendarDate): DateRange {
  if (endDate < startDate) {
    throw new InvalidValueError(`must not end before the start date, ${startDate}`);
  }
  const range = { start_date: startDate, end_date: endDate };
  if (!isSessionLengthValid(range)) {
    throw new InvalidValueError(
      `must span at most ${MAX_SESSION_DAY_COUNT} days from ${startDate}`,
    );
  }
  return range;
}

/** Reads a range, or a single date as a range of one day. */
export function parseDateRange(text: string): DateRange {
  const rangeText = normalizeDateText(text);
  const singleDateParts = matchDateParts(rangeText);
  if (singleDateParts) {
    const date = buildDate(singleDateParts);
    return createDateRange(date, date);
  }
  // A hyphen also occurs inside dates, so the separator is the one with a date on each side.
  for (const { 0: separator, index } of rangeText.matchAll(RANGE_SEPARATOR_PATTERN)) {
    const start = matchDateParts(rangeText.slice(0, index).trim());
    const end = matchDateParts(rangeText.slice(index + separator.length).trim());
    // The end of "7/6/2027 - 8/2027" may be a month.
    const isEndAmbiguous = start?.year && end?.year && !end.month;
    if (start && end && !isEndAmbiguous) {
      return createDateRange(
        buildDate({
          year: start.year ?? end.year,
          month: start.month ?? end.month,
          day: start.day,
        }),
        buildDate({ year: end.year ?? start.year, month: end.month ?? start.month, day: end.day }),
      );
    }
  }
  throw new InvalidValueError(
    'must be one date or one range, written like "6/21/2027 - 6/25/2027" or "June 21-25, 2027"',
  );
}
