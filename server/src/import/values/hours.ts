import { minutesInDay } from 'date-fns/constants';

const TWELVE_HOUR_PATTERN = /^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d))?(?::\d\d)? ?([ap])\.?(?:m\.?)?$/i;
// Excludes 1:00 to 7:59, which without AM or PM may be in the afternoon or evening.
const TWENTY_FOUR_HOUR_PATTERN = /^(0[6-9]|[89]|1\d|2[0-3]):([0-5]\d)(?::\d\d)?$/;
const NOON_PATTERN = /^(?:12(?::00)? ?)?noon$/i;
// A time cell that lost its format holds a fraction of a day.
const DAY_FRACTION_PATTERN = /^0[.,](\d+)$/;

export function formatTime(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minuteText = String(minuteOfDay % 60).padStart(2, '0');
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

function parseMinuteOfDay(text: string): number | undefined {
  if (NOON_PATTERN.test(text)) {
    return minutesInDay / 2;
  }
  const [, fractionDigits] = DAY_FRACTION_PATTERN.exec(text) ?? [];
  if (fractionDigits) {
    return Math.round(Number(`0.${fractionDigits}`) * minutesInDay);
  }
  const match = TWELVE_HOUR_PATTERN.exec(text) ?? TWENTY_FOUR_HOUR_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, hourText, minuteText = '0', meridiem] = match;
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + meridiemOffset : Number(hourText);
  return hour * 60 + Number(minuteText);
}

function normalizeTime(text: string): string {
  const minuteOfDay = parseMinuteOfDay(text);
  return minuteOfDay === undefined ? text : formatTime(minuteOfDay);
}

/** Returns "9:00 AM - 4:00 PM". If either time has no single reading, both stay as typed. */
export function joinTimes(startText: string, endText: string): string {
  if (!startText) {
    return endText && `Ends ${normalizeTime(endText)}`;
  }
  if (!endText) {
    return `Starts ${normalizeTime(startText)}`;
  }
  const startMinute = parseMinuteOfDay(startText);
  const endMinute = parseMinuteOfDay(endText);
  if (
    startMinute === undefined ||
    endMinute === undefined ||
    // After "6:00 PM", "8:30" is not on a 24-hour clock.
    (endMinute <= startMinute && TWENTY_FOUR_HOUR_PATTERN.test(endText))
  ) {
    return `${startText} - ${endText}`;
  }
  return `${formatTime(startMinute)} - ${formatTime(endMinute)}`;
}
