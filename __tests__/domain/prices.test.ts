import {
  formatDollars,
  getSessionPriceDollars,
  parsePriceDollars,
  summarizePrices,
} from '@sunweeks/domain/prices';
import { buildSession } from '../support/campBuilders';
import textCases from './fixtures/textCases.json';

describe('parsePriceDollars', () => {
  // The expected values in textCases.json are model-labelled.
  it.each(textCases.prices)(
    'reads "$price_text" for $week_count weeks as $expected_dollars',
    ({ price_text, week_count, expected_dollars }) => {
      expect(parsePriceDollars(price_text, () => week_count)).toBe(expected_dollars);
    },
  );

  it.each(['6125550142', '$1,250,000'])('does not read "%s" as a price', priceText => {
    expect(parsePriceDollars(priceText, () => 1)).toBeNull();
  });
});

describe('getSessionPriceDollars at $250 a week', () => {
  it.each([
    ['Monday to Friday', '2026-07-06', '2026-07-10', 250],
    ['Sunday to the second Saturday', '2026-07-05', '2026-07-18', 500],
    ['Sunday to Sunday', '2026-07-05', '2026-07-12', 250],
    ['Wednesday to Tuesday', '2026-07-08', '2026-07-14', null],
  ])('prices %s', (_description, start_date, end_date, expectedDollars) => {
    const session = buildSession({ start_date, end_date, price_text: '$250/week' });

    expect(getSessionPriceDollars(session)).toBe(expectedDollars);
  });
});

describe('formatDollars', () => {
  it.each([
    [325, '$325'],
    [1795, '$1,795'],
    [1176.8, '$1,176.80'],
  ])('formats %d as %s', (dollars, expectedText) => {
    expect(formatDollars(dollars)).toBe(expectedText);
  });
});

describe('summarizePrices', () => {
  it.each([
    [['$325', '$325'], '$325'],
    [['$340', '$325'], 'From $325'],
    [['Free'], 'Free'],
    [['Free', undefined], 'From $0'],
    [['$300', '$225-$325'], null],
    [[undefined], null],
    [[], null],
  ])('summarizes %j as %s', (priceTexts, expectedText) => {
    const sessions = priceTexts.map(price_text => buildSession({ price_text }));

    expect(summarizePrices(sessions)).toBe(expectedText);
  });
});
