import { buildChildPlan } from '@sunweeks/domain/plan';
import { formatSharedPlan } from '@sunweeks/domain/planSharing';
import { AVA, buildAssignment, buildPlan, SUMMER, SUMMER_WEEKS } from '../support/planBuilders';

function listSharedLines(...assignments) {
  return formatSharedPlan([buildPlan(...assignments)], SUMMER).message.split('\n');
}

describe('formatSharedPlan', () => {
  it("lists each child's sessions and open weeks in order", () => {
    const assignments = [
      buildAssignment('2026-07-22', '2026-07-24', { camp_name: 'Clay Club' }),
      buildAssignment('2026-07-13', '2026-07-24', { hours_text: '9am-4pm', price_text: '$790' }),
      buildAssignment('2026-07-06', '2026-07-31', { child_id: 'leo', price_text: 'free' }),
    ];
    const plans = [AVA, { ...AVA, id: 'leo', first_name: 'Leo' }].map(child =>
      buildChildPlan(child, assignments, SUMMER_WEEKS),
    );

    expect(formatSharedPlan(plans, SUMMER)).toEqual({
      title: 'Summer 2026 for Ava and Leo',
      message: `Summer 2026 for Ava and Leo
Jul 6 – Aug 2 · About $790, plus 1 without a clear price

Ava (2 open weeks)
• Week of Jul 6: Open
• Jul 13 – 24: Code Cabin · 9 am – 4 pm · $790 · Clash
• Jul 22 – 24: Clay Club · Wed–Fri only · Clash
• Week of Jul 27: Open

Leo (every week planned)
• Jul 6 – 31: Code Cabin · Free`,
    });
  });

  it("appends the year's other sessions and omits earlier summers", () => {
    const lines = listSharedLines(
      buildAssignment('2025-07-07', '2025-07-11'),
      buildAssignment('2026-08-03', '2026-08-07'),
    );

    expect(lines.slice(-2)).toEqual(['Also in 2026:', '• Aug 3 – 7: Code Cabin']);
  });

  it('keeps catalog text with line breaks on one line', () => {
    const assignment = buildAssignment('2026-07-06', '2026-07-10', {
      hours_text: 'Mon 9-3\nFri 9-1',
    });

    expect(listSharedLines(assignment)).toContain('• Jul 6 – 10: Code Cabin · Mon 9-3 Fri 9-1');
  });
});
