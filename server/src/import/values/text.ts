export function collapseWhitespace(text: string): string {
  // Does not match a single space, so that clean text is returned without a copy.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Returns a key that is equal for texts that differ only in case and whitespace. */
export function toComparisonKey(text: string): string {
  return collapseWhitespace(text).toLowerCase();
}

/** Replaces typographic hyphens, dashes and minus signs with the ASCII hyphen. */
export function normalizeDashes(text: string): string {
  return text.replace(/[\u2010-\u2015\u2212]/g, '-');
}

export function quoteAll(texts: string[]): string {
  return texts.map(text => JSON.stringify(text)).join(', ');
}
