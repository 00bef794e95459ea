// Excludes exactly 3 decimals: in "1.040" the point may separate thousands.
const AMOUNT_PATTERN = /^\$? ?(?:\d{1,7}|\d{1,3},\d{3})(?:\.(?:\d\d?|\d{4,}))?$/;

const DOLLAR_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  trailingZeroDisplay: 'stripIfInteger',
});

/** Formats a plain amount, so that 1040 is "$1,040" whatever its cell format. Keeps other text. */
export function normalizePrice(text: string): string {
  return AMOUNT_PATTERN.test(text) ? DOLLAR_FORMAT.format(Number(text.replace(/[$,]/g, ''))) : text;
}
