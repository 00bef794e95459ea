import { describeEntry, formatMark, formatWeeks } from '@sunweeks/domain/planFormatting';
import { buildAssignment, buildPlan, SUMMER_WEEKS } from '../support/planBuilders';

function describeFirstEntry(...assignments) {
  const { entries, outsideEntries } = buildPlan(...assignments);
  return describeEntry(entries[0] ?? outsideEntries[0]);
}

describe('schedule texts', () => {
  it.each([
    ['2026-07-06', '2026-07-10', []],
    ['2026-07-13', '2026-07-26', []],
    ['2026-07-08', '2026-07-10', ['Wed–Fri only']],
    ['2026-07-12', '2026-07-12', ['Sun only']],
    ['2026-07-12', '2026-07-21', ['First week: Sun only', 'Last week: Mon–Tue only']],
    ['2026-06-29', '2026-07-06', ['Last week: Mon only']],
  ])('describes the partial weeks of %s to %s as %j', (startDate, endDate, expectedTexts) => {
    expect(describeFirstEntry(buildAssignment(startDate, endDate)).scheduleTexts).toEqual(
      expectedTexts,
    );
  });

  it.each([
    ['9:00 AM - 3:00 PM', '9 am – 3 pm'],
    ['Varies by day', 'Varies by day'],
  ])('shows the hours "%s" as "%s"', (hours_text, expectedText) => {
    const assignment = buildAssignment('2026-07-06', '2026-07-10', { hours_text });

    expect(describeFirstEntry(assignment).scheduleTexts).toEqual([expectedText]);
  });
});

describe('date text', () => {
  it.each([
    ['a one-week day camp', buildAssignment('2026-07-06', '2026-07-10'), null],
    ['a two-week session', buildAssignment('2026-07-13', '2026-07-26'), 'Jul 13 – 26'],
    [
      'a session that outlasts the summer',
      buildAssignment('2026-07-27', '2026-08-07'),
      'Jul 27 – Aug 7',
    ],
    [
      'changed dates',
      buildAssignment('2026-07-06', '2026-07-10', { hasChangedDates: true }),
      'Jul 6 – 10',
    ],
    ['an earlier summer', buildAssignment('2025-07-07', '2025-07-11'), 'Jul 7 – 11, 2025'],
  ])('states only what the row does not imply for %s', (_description, assignment, expectedText) => {
    expect(describeFirstEntry(assignment).dateText).toBe(expectedText);
  });
});

describe('marks', () => {
  const morning = buildAssignment('2026-07-06', '2026-07-07', { hours_text: '9am-noon' });
  const afternoon = buildAssignment('2026-07-06', '2026-07-07', { hours_text: '1-4pm' });
  const fullDay = buildAssignment('2026-07-07', '2026-07-07');
  const laterDays = buildAssignment('2026-07-09', '2026-07-10');

  it.each([
    [['Clash'], [morning, afternoon, fullDay]],
    [['Possible clash (different hours)'], [morning, afternoon]],
    [['Possible clash (different days)'], [morning, laterDays]],
    [['Possible clash (different days and hours)'], [morning, afternoon, laterDays]],
    [['Session no longer listed'], [{ ...morning, isWithdrawn: true }, fullDay]],
    [
      ['Clash', 'Dates changed'],
      [{ ...morning, hasChangedDates: true }, fullDay],
    ],
  ])('marks an entry with %j', (expectedTexts, assignments) => {
    expect(describeFirstEntry(...assignments).marks.map(formatMark)).toEqual(expectedTexts);
  });

  it('does not mark a day camp that shares only a week with an overnight camp', () => {
    expect(describeFirstEntry(morning, { ...laterDays, format: 'overnight' }).marks).toEqual([]);
  });
});

describe('formatWeeks', () => {
  it.each([
    [1, 'week of Jul 6'],
    [2, 'weeks of Jul 6 and Jul 13'],
    [4, 'weeks of Jul 6 to Jul 27'],
  ])('formats %i as "%s"', (weekCount, expectedText) => {
    expect(formatWeeks(SUMMER_WEEKS.slice(0, weekCount))).toBe(expectedText);
  });
});
