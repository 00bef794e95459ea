import { formatDateRange } from '@sunweeks/domain/dateFormatting';
import { getWeekStart, listWeeks } from '@sunweeks/domain/weeks';

describe('getWeekStart', () => {
  it.each(['2026-07-06', '2026-07-07', '2026-07-12'])('returns Monday 6 July for %s', date => {
    expect(getWeekStart(date)).toBe('2026-07-06');
  });
});

describe('listWeeks', () => {
  it('lists two weeks for 13 to 26 July 2026', () => {
    expect(listWeeks({ start_date: '2026-07-13', end_date: '2026-07-26' })).toEqual([
      { start_date: '2026-07-13', end_date: '2026-07-19' },
      { start_date: '2026-07-20', end_date: '2026-07-26' },
    ]);
  });

  it('lists three weeks for 13 to 26 July 2027', () => {
    expect(listWeeks({ start_date: '2027-07-13', end_date: '2027-07-26' })).toHaveLength(3);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-06-07', '2027-06-07', 'Jun 7'],
    ['2027-06-14', '2027-06-18', 'Jun 14 – 18'],
    ['2027-06-28', '2027-07-02', 'Jun 28 – Jul 2'],
  ])('formats %s to %s as %s', (start_date, end_date, expectedText) => {
    expect(formatDateRange({ start_date, end_date })).toBe(expectedText);
  });
});
