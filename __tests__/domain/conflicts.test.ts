import { classifyConflict, getConflictSeverity } from '@sunweeks/domain/conflicts';

function buildJulySession(startDay, endDay, overrides = {}) {
  return {
    start_date: `2026-07-${startDay}`,
    end_date: `2026-07-${endDay}`,
    format: 'day',
    hours_text: '9am-noon',
    ...overrides,
  };
}

describe('classifyConflict with a Monday to Wednesday morning day camp', () => {
  const session = buildJulySession(13, 15);

  it.each([
    ['overlapping hours on one shared date', buildJulySession(15, 17), 'overlap'],
    [
      'hours that start as it ends',
      buildJulySession(13, 17, { hours_text: '12-4pm' }),
      'different_hours',
    ],
    ['hours with no single reading', buildJulySession(13, 17, { hours_text: 'Varies' }), 'overlap'],
    [
      'an overnight camp with other hours',
      buildJulySession(13, 17, { format: 'overnight', hours_text: '1-4pm' }),
      'overlap',
    ],
    ['a day camp later in the week', buildJulySession(16, 17), 'different_days'],
    [
      'an overnight camp from Sunday',
      buildJulySession(19, 25, { format: 'overnight' }),
      'same_week',
    ],
    ['a day camp in the next week', buildJulySession(20, 24), null],
  ])('classifies %s in either order', (_description, otherSession, expectedKind) => {
    expect([
      classifyConflict(session, otherSession),
      classifyConflict(otherSession, session),
    ]).toEqual([expectedKind, expectedKind]);
  });
});

describe('getConflictSeverity', () => {
  it.each([
    [['different_days', 'overlap'], 'clash'],
    [['same_week', 'different_hours'], 'possible_clash'],
    [['same_week'], null],
    [[], null],
  ])('rates %j as %s', (kinds, expectedSeverity) => {
    expect(getConflictSeverity(kinds)).toBe(expectedSeverity);
  });
});
