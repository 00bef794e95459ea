// Hermes has no Intl.PluralRules or Intl.ListFormat.

/** Returns "1,795" for 1795. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(?:\d{3})+$)/g, ',');
}

/** Returns "1 camp" or "1,200 camps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "Ava", "Ava and Leo" or "Ava, Leo and Mia". */
export function formatList(items: readonly string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Joins the non-empty `parts` with middle dots. */
export function joinMetadata(parts: readonly (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of an accessibility label with commas. */
export function joinLabelParts(parts: readonly (string | false | null)[]): string {
  return parts.filter(Boolean).join(', ');
}
