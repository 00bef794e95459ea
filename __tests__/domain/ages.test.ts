import { formatAgeRange, getAgeMatch, getCombinedAgeMatch } from '@sunweeks/domain/ages';

const ageRange = { min_age: 8, max_age: 12 };

describe('getAgeMatch for ages 8 to 12', () => {
  it.each([
    [6, 'none'],
    [7, 'approximate'],
    [8, 'exact'],
    [12, 'exact'],
    [13, 'approximate'],
    [14, 'none'],
  ])('classifies age %i as %s', (age, expectedMatch) => {
    expect(getAgeMatch(ageRange, age)).toBe(expectedMatch);
  });
});

describe('getCombinedAgeMatch', () => {
  it('returns exact when every age is in range', () => {
    expect(getCombinedAgeMatch(ageRange, [8, 12])).toBe('exact');
  });

  it('returns approximate when one age is a year outside', () => {
    expect(getCombinedAgeMatch(ageRange, [7, 10])).toBe('approximate');
  });

  it('returns none when one age is two years outside', () => {
    expect(getCombinedAgeMatch(ageRange, [7, 10, 14])).toBe('none');
  });
});

describe('formatAgeRange', () => {
  it.each([
    [8, 12, 'Ages 8–12'],
    [10, 99, 'Ages 10+'],
    [5, 5, 'Age 5'],
    [0, 99, 'All ages'],
  ])('formats %i to %i as %s', (min_age, max_age, expectedText) => {
    expect(formatAgeRange({ min_age, max_age })).toBe(expectedText);
  });
});
