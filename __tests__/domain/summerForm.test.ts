import {
  createSummerFormSchema,
  formatSummer,
  setSummerEnd,
  setSummerStart,
} from '@sunweeks/domain/summerForm';

const SUMMER = { start_date: '2026-06-01', end_date: '2026-08-30' };

describe('setSummerStart', () => {
  it.each([
    ['snaps to Monday', '2026-06-14', '2026-06-08', '2026-08-30'],
    ['keeps the end at 1 week', '2026-08-30', '2026-08-24', '2026-08-30'],
    ['keeps the end at 16 weeks', '2026-05-11', '2026-05-11', '2026-08-30'],
    ['keeps the length instead of reaching 17 weeks', '2026-05-04', '2026-05-04', '2026-08-02'],
    ['keeps the length when the start passes the end', '2027-06-09', '2027-06-07', '2027-09-05'],
  ])('%s', (_behaviour, date, start_date, end_date) => {
    expect(setSummerStart(SUMMER, date)).toEqual({ start_date, end_date });
  });

  it('shortens a summer that was already too long to 16 weeks', () => {
    const summer = { start_date: '2026-06-01', end_date: '2026-11-01' };

    expect(setSummerStart(summer, '2026-06-01').end_date).toBe('2026-09-20');
  });
});

describe('setSummerEnd', () => {
  it.each(['2026-06-01', '2026-06-07'])('snaps %s to Sunday', date => {
    expect(setSummerEnd(SUMMER, date)).toEqual({
      start_date: '2026-06-01',
      end_date: '2026-06-07',
    });
  });
});

describe('the summer form', () => {
  function getErrorMessage(end_date, currentDate) {
    const summer = { ...SUMMER, end_date };
    return createSummerFormSchema(currentDate).safeParse({ summer }).error?.issues[0].message;
  }

  it('accepts 16 weeks', () => {
    expect(getErrorMessage('2026-09-20', '2026-03-01')).toBeUndefined();
  });

  it('rejects 17 weeks', () => {
    expect(getErrorMessage('2026-09-27', '2026-03-01')).toBe(
      'A summer can be up to 16 weeks long.',
    );
  });

  it('accepts an ended range until the default summer ends', () => {
    expect(getErrorMessage('2026-06-28', '2026-08-30')).toBeUndefined();
  });

  it('rejects a range that getPlannedSummer would ignore', () => {
    expect(getErrorMessage('2026-06-28', '2026-08-31')).toBe(
      'That summer is over. Choose later dates.',
    );
  });
});

describe('formatSummer', () => {
  it.each([
    [2026, 'Jun 1 – Aug 30'],
    [2025, 'Jun 1 – Aug 30, 2026'],
  ])('formats the summer of 2026 in %i as "%s"', (currentYear, expectedText) => {
    expect(formatSummer(SUMMER, currentYear)).toBe(expectedText);
  });
});
