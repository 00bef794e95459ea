import { estimateCost, formatCostEstimate } from '@sunweeks/domain/planCost';
import { buildAssignment } from '../support/planBuilders';

function formatCost(...overrideList) {
  const assignments = overrideList.map(overrides =>
    buildAssignment('2026-07-06', '2026-07-10', overrides),
  );
  return formatCostEstimate(estimateCost(assignments));
}

describe('the cost estimate', () => {
  it('is absent for an empty plan', () => {
    expect(formatCost()).toBeNull();
  });

  it('rounds the sum to whole dollars', () => {
    expect(formatCost({ price_text: '$1,795' }, { price_text: '$176.80' })).toBe('About $1,972');
  });

  it('multiplies a weekly price by the weeks of the session', () => {
    expect(formatCost({ price_text: '$200/week', end_date: '2026-07-17' })).toBe('About $400');
  });

  it('counts ambiguous and absent prices separately from the sum', () => {
    expect(formatCost({ price_text: '$2,140' }, { price_text: '$200-$300' }, {})).toBe(
      'About $2,140, plus 2 without a clear price',
    );
  });

  it('does not present an absent price as free', () => {
    expect(formatCost({})).toBe('1 camp without a clear price');
  });

  it('omits a withdrawn session', () => {
    expect(formatCost({ price_text: '$100' }, { isWithdrawn: true })).toBe('About $100');
  });

  it('distinguishes a camp that has not loaded from one without a price', () => {
    expect(formatCost({ price_text: '$100' }, {}, { format: undefined })).toBe(
      'About $100, plus 1 without a clear price and 1 not loaded yet',
    );
  });
});
