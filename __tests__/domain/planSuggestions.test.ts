import { listSessionSuggestions } from '@sunweeks/domain/planSuggestions';
import { buildCamp, buildSession } from '../support/campBuilders';
import { buildAssignment, buildPlan, SUMMER_WEEKS } from '../support/planBuilders';

/** Ava is 10 in the week of July 6, 2026. */
function listSuggestions(camps, ...assignments) {
  return listSessionSuggestions(camps, buildPlan(...assignments), SUMMER_WEEKS[0]);
}

function buildCampWithDates(start_date, end_date, name = 'Long Camp') {
  return buildCamp({ name, sessions: [buildSession({ start_date, end_date })] });
}

describe('listSessionSuggestions', () => {
  it('offers each session of a camp in the week', () => {
    const sessions = [
      buildSession({ id: 'morning' }),
      buildSession({ id: 'afternoon' }),
      buildSession({ id: 'later', start_date: '2026-07-13', end_date: '2026-07-17' }),
    ];

    const suggestions = listSuggestions([buildCamp({ sessions })]);

    expect(suggestions.map(({ session }) => session.id)).toEqual(['morning', 'afternoon']);
  });

  it('omits a session with no weekday in the week', () => {
    expect(listSuggestions([buildCampWithDates('2026-07-12', '2026-07-17')])).toEqual([]);
  });

  it('flags a camp one year from the age as approximate', () => {
    expect(listSuggestions([buildCamp({ min_age: 11 })])).toMatchObject([
      { isAgeApproximate: true },
    ]);
  });

  it('omits a camp two years from the age', () => {
    expect(listSuggestions([buildCamp({ min_age: 12 })])).toEqual([]);
  });

  it.each([
    ['a later summer week', buildAssignment('2026-07-13', '2026-07-17'), 1],
    ['a week before the summer', buildAssignment('2026-06-29', '2026-07-03'), 1],
    ['a withdrawn session', buildAssignment('2026-07-13', '2026-07-17', { isWithdrawn: true }), 0],
  ])(
    'counts the conflicts of a long session with %s',
    (_description, assignment, expectedCount) => {
      const [suggestion] = listSuggestions(
        [buildCampWithDates('2026-06-29', '2026-07-17')],
        assignment,
      );

      expect(suggestion.conflicts).toHaveLength(expectedCount);
    },
  );

  it('reports no conflict with an overnight camp that starts on the Sunday', () => {
    const assignment = buildAssignment('2026-07-12', '2026-07-17', { format: 'overnight' });

    expect(listSuggestions([buildCamp()], assignment)).toMatchObject([{ conflicts: [] }]);
  });

  it('orders exact ages before approximate ages, and clashes last', () => {
    const camps = [
      buildCampWithDates('2026-07-06', '2026-07-17', 'Clashing'),
      buildCamp({ name: 'Approximate', min_age: 11 }),
      buildCamp({ name: 'Exact' }),
    ];

    const suggestions = listSuggestions(camps, buildAssignment('2026-07-13', '2026-07-17'));

    expect(suggestions.map(({ camp }) => camp.name)).toEqual(['Exact', 'Approximate', 'Clashing']);
  });
});
