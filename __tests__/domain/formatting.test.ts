import { formatDistance } from '@sunweeks/domain/distance';
import { formatCount, formatList } from '@sunweeks/domain/textFormatting';

describe('formatDistance', () => {
  it.each([
    [0.62, false, '0.6 mi'],
    [9.97, false, '10 mi'],
    [1204.4, false, '1,204 mi'],
    [2.6, true, 'about 3 mi'],
    [0, true, 'about 1 mi'],
  ])('formats %d miles with isApproximate %s as "%s"', (miles, isApproximate, expectedText) => {
    expect(formatDistance(miles, isApproximate)).toBe(expectedText);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 camps'],
    [1, '1 camp'],
    [1791, '1,791 camps'],
  ])('formats %i as "%s"', (count, expectedText) => {
    expect(formatCount(count, 'camp')).toBe(expectedText);
  });
});

describe('formatList', () => {
  it.each([
    [['Ava'], 'Ava'],
    [['Ava', 'Leo'], 'Ava and Leo'],
    [['Ava', 'Leo', 'Mia'], 'Ava, Leo and Mia'],
  ])('formats %j as "%s"', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
  });
});
