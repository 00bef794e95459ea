import { UNLIMITED_MAX_AGE, type AgeRange } from '@sunweeks/domain/ages';
import { InvalidValueError } from '../errors';
import { memoizeParser } from './memoizeParser';
import { normalizeDashes } from './text';

const GRADE_PATTERN = /grade|\bgr\b|kinder|\b(?:pre|p|t)?k\b|\d(?:st|nd|rd|th)\b/;
// A spreadsheet program converts a typed "6-12" to 12 June.
const DATE_PATTERN = /^\d{4}-\d\d-\d\d|^\d+\/\d+\/\d+$|^\d+-[a-z]{3}$|^[a-z]{3}-\d+$/;

const YEARS = String.raw`(?<years>\d{1,3})(?:\.\d+| ?[¼½¾]| 1/2)?(?: ?(?:years?|yrs?|y|y/?o))?`;
const MONTHS = String.raw`(?<months>\d{1,3}) ?(?:months?|mos?|m)`;
const YEARS_PATTERN = new RegExp(`^${YEARS}(?:,? (?:and )?${MONTHS})?$`);
const MONTHS_PATTERN = new RegExp(`^${MONTHS}$`);

const NO_MAXIMUM_PATTERN = / ?\+(?: ?(?:years?|yrs?))?$| ?(?:and|&|or|-) ?(?:up|older|over|above)$/;
const NO_MINIMUM_PATTERN = /^up to | ?(?:and|&|or) (?:under|younger)$/;
const RANGE_SEPARATOR_PATTERN = / ?- ?| (?:to|through|thru) /;

function normalizeAgeText(text: string): string {
  const ageText = normalizeDashes(text.toLowerCase());
  if (GRADE_PATTERN.test(ageText)) {
    throw new InvalidValueError('must be an age in years, not a school grade');
  }
  if (DATE_PATTERN.test(ageText)) {
    throw new InvalidValueError(
      'must be an age, not a date; format the column as text and retype it',
    );
  }
  return ageText.replace(/^age[sd]?:? ?| olds?\b|(?<=[a-z])\./g, '');
}

function parseCompletedYears(ageText: string): number {
  const groups = (YEARS_PATTERN.exec(ageText) ?? MONTHS_PATTERN.exec(ageText))?.groups;
  if (!groups) {
    throw new InvalidValueError('must be in years, such as "7", "6-12" or "7+"');
  }
  const age = Number(groups.years ?? 0) + Math.floor(Number(groups.months ?? 0) / 12);
  if (age > UNLIMITED_MAX_AGE) {
    throw new InvalidValueError(`must be at most ${UNLIMITED_MAX_AGE}`);
  }
  return age;
}

/** Returns completed years: "5 Years 6 Months" is 5. */
export const parseAge = memoizeParser((text): number =>
  parseCompletedYears(normalizeAgeText(text)),
);

/** Reads "18+" as no upper limit. */
export function parseMaxAge(text: string): number {
  return NO_MAXIMUM_PATTERN.test(normalizeAgeText(text))
    ? parseAgeRange(text).max_age
    : parseAge(text);
}

export function createAgeRange(minAge: number, maxAge: number): AgeRange {
  // Exports write 0 for a limit that is not set.
  if (maxAge === 0) {
    throw new InvalidValueError(
      `must have a maximum above 0; ${UNLIMITED_MAX_AGE} means no upper limit`,
    );
  }
  if (maxAge < minAge) {
    throw new InvalidValueError(`must not have a maximum below the minimum age, ${minAge}`);
  }
  return { min_age: minAge, max_age: maxAge };
}

export function parseAgeRange(text: string): AgeRange {
  const ageText = normalizeAgeText(text);
  if (ageText === 'all' || ageText === 'all ages') {
    return createAgeRange(0, UNLIMITED_MAX_AGE);
  }
  if (NO_MAXIMUM_PATTERN.test(ageText)) {
    const { min_age } = parseAgeRange(ageText.replace(NO_MAXIMUM_PATTERN, ''));
    return createAgeRange(min_age, UNLIMITED_MAX_AGE);
  }
  if (NO_MINIMUM_PATTERN.test(ageText)) {
    return createAgeRange(0, parseCompletedYears(ageText.replace(NO_MINIMUM_PATTERN, '')));
  }
  const [minText = '', maxText = minText, ...extraTexts] = ageText.split(RANGE_SEPARATOR_PATTERN);
  if (extraTexts.length > 0) {
    throw new InvalidValueError('must be one age range; give each age group its own row');
  }
  // In "18-36 months", the unit applies to both numbers.
  const minUnit = /^\d+$/.test(minText) && MONTHS_PATTERN.test(maxText) ? ' months' : '';
  return createAgeRange(parseCompletedYears(minText + minUnit), parseCompletedYears(maxText));
}
