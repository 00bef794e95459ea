import { resolveAssignment } from '@sunweeks/domain/resolvedAssignment';
import { buildCamp, buildSession } from '../support/campBuilders';

const assignment = {
  session_id: 'session-1',
  camp_name: 'Stored name',
  start_date: '2026-07-06',
  end_date: '2026-07-10',
};

describe('resolveAssignment', () => {
  it('takes changed dates from the catalog and flags them', () => {
    const sessions = [buildSession({ id: 'session-1', end_date: '2026-07-09' })];

    expect(resolveAssignment(assignment, buildCamp({ sessions }), false)).toMatchObject({
      end_date: '2026-07-09',
      hasChangedDates: true,
    });
  });

  it('withdraws a session that its camp no longer lists, keeping the stored dates', () => {
    expect(resolveAssignment(assignment, buildCamp({ sessions: [] }), false)).toMatchObject({
      start_date: '2026-07-06',
      isWithdrawn: true,
    });
  });

  it('withdraws a listed session of a removed camp', () => {
    const camp = buildCamp({ sessions: [buildSession({ id: 'session-1' })] });

    expect(resolveAssignment(assignment, camp, true).isWithdrawn).toBe(true);
  });

  it('does not withdraw a session whose camp has not loaded', () => {
    expect(resolveAssignment(assignment, null, false).isWithdrawn).toBe(false);
  });
});
