import { formatDollars } from '@sunweeks/domain/prices';
import { memoizeParser } from './memoizeParser';

// Excludes exactly 3 decimals: in "1.040" the point may separate thousands.
const AMOUNT_PATTERN = /^\$? ?(?:\d{1,7}|\d{1,3},\d{3})(?:\.(?:\d\d?|\d{4,}))?$/;

/** Formats a plain amount, so that 1040 is "$1,040" whatever its cell format. Keeps other text. */
export const normalizePrice = memoizeParser((text): string =>
  AMOUNT_PATTERN.test(text) ? formatDollars(Number(text.replace(/[$,]/g, ''))) : text,
);
