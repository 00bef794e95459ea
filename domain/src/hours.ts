import { compareText } from './compareText';

/** Daily hours as `HH:MM` on a 24-hour clock. String comparison orders these chronologically. */
export interface Hours {
  start_time: string;
  end_time: string;
}

const MINUTES_PER_HOUR = 60;
const HALF_DAY_MINUTES = 12 * MINUTES_PER_HOUR;

// A time without am or pm is read as falling between these limits.
const EARLIEST_IMPLICIT_MINUTE = 6 * MINUTES_PER_HOUR;
const LATEST_IMPLICIT_MINUTE = 21 * MINUTES_PER_HOUR;

const MIN_INFERRED_DURATION_MINUTES = MINUTES_PER_HOUR;

const RANGE_SEPARATOR_PATTERN = /[-–—]|\bto\b/;
const TIME_PATTERN = /^([01]?\d|2[0-3])(?::([0-5]\d))?\s*(?:([ap])m?)?$/;
const TWENTY_FOUR_HOUR_PATTERN = /^(?:0?0|1[3-9]|2[0-3])(?::\d\d)?$/;
const EVERY_WEEKDAY_PATTERN =
  /\b(?:(?:m|mon|monday)\s*(?:[-–—]|to|through)\s*(?:f|fri|friday)|weekdays|daily)\b:?/;

/** Returns every minute of the day that `timeText` can mean. */
function listTimeCandidates(timeText: string, is24HourClock: boolean): number[] {
  const match = TIME_PATTERN.exec(timeText);
  if (match === null) {
    return [];
  }
  const [, hourText, minuteText = '0', meridiem] = match;
  const minuteOfDay = Number(hourText) * MINUTES_PER_HOUR + Number(minuteText);
  if (Number(hourText) > 12) {
    return meridiem === 'a' ? [] : [minuteOfDay];
  }
  const morningMinute = minuteOfDay % HALF_DAY_MINUTES;
  const afternoonMinute = morningMinute + HALF_DAY_MINUTES;
  if (meridiem !== undefined) {
    return [meridiem === 'a' ? morningMinute : afternoonMinute];
  }
  return (is24HourClock ? [minuteOfDay] : [morningMinute, afternoonMinute]).filter(
    minute => minute >= EARLIEST_IMPLICIT_MINUTE && minute <= LATEST_IMPLICIT_MINUTE,
  );
}

/** "6-8pm" means two hours and not fourteen, but "7am-7:30" need not mean half an hour. */
function isPlausibleDuration(durationMinutes: number): boolean {
  return durationMinutes >= MIN_INFERRED_DURATION_MINUTES && durationMinutes <= HALF_DAY_MINUTES;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns the hours that `hoursText` states, or null when it has no single reading. */
export function parseHours(hoursText: string | undefined): Hours | null {
  const timeTexts = (hoursText ?? '')
    .toLowerCase()
    .replace(/[.,()]/g, '')
    .replace(EVERY_WEEKDAY_PATTERN, '')
    .replace(/(?:12\s*)?noon/, '12pm')
    .split(RANGE_SEPARATOR_PATTERN)
    .map(timeText => timeText.trim());
  if (timeTexts.length !== 2) {
    return null;
  }
  const is24HourClock = timeTexts.some(timeText => TWENTY_FOUR_HOUR_PATTERN.test(timeText));
  const [startMinutes = [], endMinutes = []] = timeTexts.map(timeText =>
    listTimeCandidates(timeText, is24HourClock),
  );
  const candidates = startMinutes.flatMap(start =>
    endMinutes.filter(end => end > start).map(end => ({ start, end })),
  );
  const plausibleCandidates =
    candidates.length > 1
      ? candidates.filter(({ start, end }) => isPlausibleDuration(end - start))
      : candidates;
  const [candidate] = plausibleCandidates;
  if (candidate === undefined || plausibleCandidates.length > 1) {
    return null;
  }
  return {
    start_time: formatMinuteOfDay(candidate.start),
    end_time: formatMinuteOfDay(candidate.end),
  };
}

function getStartTime(hoursText: string | undefined): string {
  return parseHours(hoursText)?.start_time ?? '';
}

/** Orders two hours texts by their start. A text with no single reading comes first. */
export function compareStartTimes(left: string | undefined, right: string | undefined): number {
  return compareText(getStartTime(left), getStartTime(right));
}

function formatTime(time: string): string {
  if (time === '12:00') {
    return 'noon';
  }
  const hour = Number(time.slice(0, 2));
  const minuteSuffix = time.endsWith(':00') ? '' : time.slice(2);
  return `${hour % 12 || 12}${minuteSuffix} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Returns "9 am – 3 pm", or `hoursText` as typed when it has no single reading. */
export function formatHoursText(hoursText: string | undefined): string {
  const hours = parseHours(hoursText);
  return hours === null
    ? (hoursText ?? '').trim()
    : `${formatTime(hours.start_time)} – ${formatTime(hours.end_time)}`;
}
