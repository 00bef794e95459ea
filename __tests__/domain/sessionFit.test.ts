import { getSessionFit } from '@sunweeks/domain/sessionFit';
import { buildCamp, buildSession } from '../support/campBuilders';

const summer = { start_date: '2026-06-01', end_date: '2026-08-30' };
const camp = buildCamp({ id: 'camp-1' });
const session = buildSession({ id: 'session-1' });

function buildAssignment(overrides = {}) {
  return {
    ...buildSession(),
    camp_id: 'camp-2',
    session_id: 'session-2',
    format: 'day',
    isWithdrawn: false,
    ...overrides,
  };
}

describe('getSessionFit', () => {
  it.each([
    ['no assignment', [], 'open_week'],
    ['the same session', [{ camp_id: 'camp-1', session_id: 'session-1' }], 'assigned'],
    ['an overlapping session', [{}], 'clash'],
    ['a session at other hours', [{ hours_text: '4-6pm' }], 'possible_clash'],
    ['a withdrawn overlapping session', [{ isWithdrawn: true }], 'open_week'],
  ])('rates a session against %s', (_description, overridesList, expectedStatus) => {
    const assignments = overridesList.map(buildAssignment);

    expect(getSessionFit(camp, session, assignments, summer).status).toBe(expectedStatus);
  });

  it('does not fill an open week with a weekend session', () => {
    const weekend = buildSession({ start_date: '2026-07-11', end_date: '2026-07-12' });

    expect(getSessionFit(camp, weekend, [], summer).status).toBeNull();
  });

  it('marks a spring session as outside the summer', () => {
    const spring = buildSession({ start_date: '2026-03-30', end_date: '2026-04-03' });

    expect(getSessionFit(camp, spring, [], summer).status).toBe('outside_summer');
  });

  it('lists the most serious conflict first', () => {
    const assignments = [buildAssignment({ hours_text: '4-6pm' }), buildAssignment()];

    const { conflicts } = getSessionFit(camp, session, assignments, summer);

    expect(conflicts.map(conflict => conflict.kind)).toEqual(['overlap', 'different_hours']);
  });
});
