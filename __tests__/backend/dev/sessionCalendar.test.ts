import { buildSessionCalendar } from '../../../dev/catalog/sessionCalendar';

describe('buildSessionCalendar', () => {
  it.each([
    ['Saturday', 2026, { start_date: '2026-06-29', end_date: '2026-07-02', billedWeekCount: 0.8 }],
    ['Sunday', 2027, { start_date: '2027-07-06', end_date: '2027-07-09', billedWeekCount: 0.8 }],
    ['Tuesday', 2028, { start_date: '2028-07-05', end_date: '2028-07-07', billedWeekCount: 0.6 }],
    ['Thursday', 2030, { start_date: '2030-07-01', end_date: '2030-07-03', billedWeekCount: 0.6 }],
  ])('shortens one week when July 4 is a %s', (_weekday, year, expectedDates) => {
    const { dayWeeks } = buildSessionCalendar(year);

    expect(dayWeeks.filter(week => week.billedWeekCount < 1)).toEqual([expectedDates]);
  });
});
