import { getDefaultSummer, getPlannedSummer } from '@sunweeks/domain/summer';

describe('getDefaultSummer', () => {
  it.each([
    [2025, '2025-06-02', '2025-08-31'],
    [2026, '2026-06-01', '2026-08-30'],
    [2027, '2027-06-07', '2027-08-29'],
    [2030, '2030-06-03', '2030-08-25'],
  ])('runs in %i from %s to %s', (year, start_date, end_date) => {
    expect(getDefaultSummer(year)).toEqual({ start_date, end_date });
  });
});

describe('getPlannedSummer', () => {
  const shortSummer = { start_date: '2026-06-15', end_date: '2026-07-26' };
  const lateSummer = { start_date: '2026-06-22', end_date: '2026-09-13' };

  it('returns this year on the last Sunday of August', () => {
    expect(getPlannedSummer(null, '2026-08-30').start_date).toBe('2026-06-01');
  });

  it('returns next year after the last Sunday of August', () => {
    expect(getPlannedSummer(null, '2026-08-31').start_date).toBe('2027-06-07');
  });

  it('keeps an ended stored range until the default summer ends', () => {
    expect(getPlannedSummer(shortSummer, '2026-08-30')).toEqual(shortSummer);
  });

  it('keeps a stored range that outlasts the default summer', () => {
    expect(getPlannedSummer(lateSummer, '2026-09-13')).toEqual(lateSummer);
  });

  it('returns the next default summer once both have ended', () => {
    expect(getPlannedSummer(lateSummer, '2026-09-14').start_date).toBe('2027-06-07');
  });
});
