import { getSessionPriceDollars, formatDollars } from './prices';
import type { ResolvedAssignment } from './resolvedAssignment';
import { formatCount, formatList } from './textFormatting';

export interface CostEstimate {
  /** The sum of the prices with a single reading. Null when there is none. */
  totalDollars: number | null;
  unclearPriceCount: number;
  /** Assignments whose camp has not loaded, so that their price is still unknown. */
  unloadedCount: number;
}

export function estimateCost(assignments: readonly ResolvedAssignment[]): CostEstimate {
  const listedAssignments = assignments.filter(assignment => !assignment.isWithdrawn);
  const loadedAssignments = listedAssignments.filter(({ format }) => format !== undefined);
  const prices = loadedAssignments.map(getSessionPriceDollars).filter(price => price !== null);
  return {
    totalDollars: prices.length === 0 ? null : prices.reduce((sum, price) => sum + price),
    unclearPriceCount: loadedAssignments.length - prices.length,
    unloadedCount: listedAssignments.length - loadedAssignments.length,
  };
}

/** Returns "About $2,140, plus 2 without a clear price", or null when nothing is assigned. */
export function formatCostEstimate(estimate: CostEstimate): string | null {
  const omissions = [
    { count: estimate.unclearPriceCount, reason: 'without a clear price' },
    { count: estimate.unloadedCount, reason: 'not loaded yet' },
  ].filter(({ count }) => count > 0);
  if (estimate.totalDollars === null) {
    const texts = omissions.map(({ count, reason }) => `${formatCount(count, 'camp')} ${reason}`);
    return formatList(texts) || null;
  }
  const totalText = `About ${formatDollars(Math.round(estimate.totalDollars))}`;
  const omissionText = formatList(omissions.map(({ count, reason }) => `${count} ${reason}`));
  return omissionText === '' ? totalText : `${totalText}, plus ${omissionText}`;
}
