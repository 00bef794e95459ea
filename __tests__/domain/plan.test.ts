import fc from 'fast-check';
import { addCalendarDays } from '@sunweeks/domain/calendarDate';
import { classifyConflict } from '@sunweeks/domain/conflicts';
import { buildAssignment, buildPlan } from '../support/planBuilders';

const listStartDates = ranges => ranges.map(range => range.start_date);

describe('coverage', () => {
  it('plans each week of a two-week session', () => {
    const plan = buildPlan(buildAssignment('2026-07-13', '2026-07-26'));

    expect(listStartDates(plan.plannedWeeks)).toEqual(['2026-07-13', '2026-07-20']);
    expect(listStartDates(plan.openWeeks)).toEqual(['2026-07-06', '2026-07-27']);
  });

  it('occupies but does not plan the week of a Sunday arrival', () => {
    const plan = buildPlan(buildAssignment('2026-07-12', '2026-07-17'));

    expect(listStartDates(plan.entries[0].weeks)).toEqual(['2026-07-06', '2026-07-13']);
    expect(listStartDates(plan.plannedWeeks)).toEqual(['2026-07-13']);
  });

  it('keeps a withdrawn session without planning its week', () => {
    const plan = buildPlan(buildAssignment('2026-07-06', '2026-07-10', { isWithdrawn: true }));

    expect(plan.entries).toHaveLength(1);
    expect(plan.plannedWeeks).toEqual([]);
  });

  it("ignores a sibling's assignment", () => {
    const plan = buildPlan(buildAssignment('2026-07-06', '2026-07-10', { child_id: 'leo' }));

    expect(plan.entries).toEqual([]);
  });
});

describe('entries', () => {
  it('limits a session that starts before the summer to the summer weeks', () => {
    const plan = buildPlan(buildAssignment('2026-06-22', '2026-07-10'));

    expect(listStartDates(plan.entries[0].weeks)).toEqual(['2026-07-06']);
  });

  it('lists sessions before and after the summer as outside it', () => {
    const plan = buildPlan(
      buildAssignment('2026-08-03', '2026-08-07'),
      buildAssignment('2026-06-29', '2026-07-05'),
    );

    expect(listStartDates(plan.outsideEntries)).toEqual(['2026-06-29', '2026-08-03']);
  });

  it('orders a morning session before an afternoon session', () => {
    const plan = buildPlan(
      buildAssignment('2026-07-06', '2026-07-10', { hours_text: '1-4pm' }),
      buildAssignment('2026-07-06', '2026-07-10', { hours_text: '9am-noon' }),
    );

    expect(plan.entries.map(entry => entry.hours_text)).toEqual(['9am-noon', '1-4pm']);
  });
});

describe('conflicts', () => {
  it.each([
    ['overlapping sessions as one clash', {}, { clash: 1, possible_clash: 0 }],
    [
      'disjoint hours as one possible clash',
      { hours_text: '1-4pm' },
      { clash: 0, possible_clash: 1 },
    ],
    [
      'no conflict with a withdrawn session',
      { isWithdrawn: true },
      { clash: 0, possible_clash: 0 },
    ],
  ])('counts %s', (_description, overrides, expectedCounts) => {
    const plan = buildPlan(
      buildAssignment('2026-07-06', '2026-07-10', { hours_text: '9am-noon' }),
      buildAssignment('2026-07-08', '2026-07-10', overrides),
    );

    expect(plan.conflictCounts).toEqual(expectedCounts);
  });

  it('does not count a clash of an earlier summer', () => {
    const plan = buildPlan(
      buildAssignment('2025-07-07', '2025-07-11'),
      buildAssignment('2025-07-07', '2025-07-11'),
    );

    expect(plan.conflictCounts.clash).toBe(0);
  });

  it('finds the same conflicts as a comparison of every pair', () => {
    const assignmentArbitrary = fc.tuple(fc.nat(27), fc.nat(20)).map(([dayOffset, nightCount]) => {
      const startDate = addCalendarDays('2026-07-06', dayOffset);
      return buildAssignment(startDate, addCalendarDays(startDate, nightCount));
    });

    fc.assert(
      fc.property(fc.array(assignmentArbitrary), assignments => {
        const { entries } = buildPlan(...assignments);
        for (const entry of entries) {
          const otherEntries = entries.filter(other => other !== entry);
          const expectedKinds = otherEntries.flatMap(other => classifyConflict(entry, other) ?? []);
          expect(entry.conflictKinds).toEqual(expectedKinds);
        }
      }),
      { seed: 1 },
    );
  });
});
