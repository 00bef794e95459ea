export type AgeMatch = 'exact' | 'approximate' | 'none';

export interface AgeRange {
  min_age: number;
  max_age: number;
}

/** The `max_age` of a camp that has no upper age limit. */
export const UNLIMITED_MAX_AGE = 99;

/** Only a birth year is stored, so an age is uncertain by this many years. */
const AGE_TOLERANCE_YEARS = 1;

export function getAgeInYear(birthYear: number, year: number): number {
  return year - birthYear;
}

export function getAgeMatch({ min_age, max_age }: AgeRange, age: number): AgeMatch {
  if (age >= min_age && age <= max_age) {
    return 'exact';
  }
  const isWithinTolerance =
    age >= min_age - AGE_TOLERANCE_YEARS && age <= max_age + AGE_TOLERANCE_YEARS;
  return isWithinTolerance ? 'approximate' : 'none';
}

/** Returns the weakest match among `ages`, because the camp must take every child. */
export function getCombinedAgeMatch(ageRange: AgeRange, ages: readonly number[]): AgeMatch {
  const matches = ages.map(age => getAgeMatch(ageRange, age));
  if (matches.includes('none')) {
    return 'none';
  }
  return matches.includes('approximate') ? 'approximate' : 'exact';
}

/** Returns "Ages 8–12", "Ages 10+", "Age 5" or "All ages". */
export function formatAgeRange({ min_age, max_age }: AgeRange): string {
  if (max_age === UNLIMITED_MAX_AGE) {
    return min_age === 0 ? 'All ages' : `Ages ${min_age}+`;
  }
  return min_age === max_age ? `Age ${min_age}` : `Ages ${min_age}–${max_age}`;
}
