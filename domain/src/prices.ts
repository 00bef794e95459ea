import { countDays, type DateRange } from './calendarDate';
import type { Session } from './camp';
import { formatInteger } from './textFormatting';
import { listCoveredWeekStarts } from './weekCoverage';
import { DAYS_PER_WEEK } from './weeks';

// At most five digits, so that a phone number is not read as a price.
const PRICE_PATTERN =
  /^\$?\s*((?:\d{1,2},\d{3}|\d{1,5})(?:\.\d{1,2})?)\s*(?:(?:\/|per\s|a\s)\s*(week|wk|session|child|camper))?$/;
const WEEKLY_UNITS = ['week', 'wk'];

/**
 * Returns the total that `priceText` states, or null when it has no single reading.
 * `getWeekCount` is called only for a weekly price.
 */
export function parsePriceDollars(
  priceText: string | undefined,
  getWeekCount: () => number | null,
): number | null {
  const normalizedText = (priceText ?? '').trim().toLowerCase();
  if (normalizedText === 'free') {
    return 0;
  }
  const [, amountText, unit = 'session'] = PRICE_PATTERN.exec(normalizedText) ?? [];
  if (amountText === undefined) {
    return null;
  }
  const multiplier = WEEKLY_UNITS.includes(unit) ? getWeekCount() : 1;
  return multiplier === null ? null : Number(amountText.replace(/,/g, '')) * multiplier;
}

/** Returns null when the length of `range` and the weeks that it has weekdays in disagree. */
function countBilledWeeks(range: DateRange): number | null {
  const weekCountByLength = Math.max(1, Math.round(countDays(range) / DAYS_PER_WEEK));
  const weekCountByCalendar = listCoveredWeekStarts(range).length;
  return weekCountByLength === weekCountByCalendar ? weekCountByLength : null;
}

export function getSessionPriceDollars(
  session: DateRange & Pick<Session, 'price_text'>,
): number | null {
  return parsePriceDollars(session.price_text, () => countBilledWeeks(session));
}

/** Returns "$1,795" or "$176.80". */
export function formatDollars(dollars: number): string {
  const [wholeText, centsText] = dollars.toFixed(2).split('.');
  return `$${formatInteger(Number(wholeText))}${centsText === '00' ? '' : `.${centsText}`}`;
}

/**
 * Returns "$325", "From $325" or "Free". Returns null when no session has a price, or when a price
 * has no single reading and could therefore be the lowest.
 */
export function summarizePrices(sessions: readonly Session[]): string | null {
  const pricedSessions = sessions.filter(session => Boolean(session.price_text?.trim()));
  const prices = pricedSessions.map(getSessionPriceDollars).filter(price => price !== null);
  if (prices.length === 0 || prices.length < pricedSessions.length) {
    return null;
  }
  const lowestPrice = Math.min(...prices);
  if (prices.length < sessions.length || lowestPrice < Math.max(...prices)) {
    return `From ${formatDollars(lowestPrice)}`;
  }
  return lowestPrice === 0 ? 'Free' : formatDollars(lowestPrice);
}
