const WEB_SCHEME_PATTERN = /^https?:\/\//i;
// A dotted host name, then an optional port and path. Excludes email addresses and other schemes.
const SCHEMELESS_URL_PATTERN = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#]|$)/u;
// Labels of hyperlinks that resemble an address: a file name, or an address that is cut short.
const LINK_LABEL_PATTERN = /^[^/?#]+\.(?:pdf|docx?|xlsx?|jpe?g|png|html?)$|(?:\.{3}|…)$/i;

/** Returns an http or https URL, or undefined when `text` is not one web address. */
export function parseWebUrl(text: string): string | undefined {
  if (LINK_LABEL_PATTERN.test(text)) {
    return undefined;
  }
  const url = SCHEMELESS_URL_PATTERN.test(text) ? `https://${text}` : text;
  if (!WEB_SCHEME_PATTERN.test(url) || url.includes(' ') || !URL.canParse(url)) {
    return undefined;
  }
  // Android matches a scheme case-sensitively.
  return url.replace(WEB_SCHEME_PATTERN, scheme => scheme.toLowerCase());
}
