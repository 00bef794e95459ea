/** Lowercase letters whose Unicode decomposition does not give the letter that people type. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Scripts that put no space between words. */
const UNSPACED_TEXT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]+/gu;

/** Matches the apostrophe of "kid's", and not that of "O'Fallon", which is also spelled "O Fallon". */
const INNER_APOSTROPHE = /(?<=\p{L}{2})['‘’]/gu;

const WORD = new RegExp(
  [
    String.raw`\p{L}[+#]+(?![\p{L}+#])`, // C++, C#
    String.raw`\p{L}&\p{L}(?!\p{L})`, // D&D, R&B
    String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`,
  ].join('|'),
  'gu',
);

const COMPOUND_PUNCTUATION = /[-.'‘’]/g;

function normalizeText(text: string): string {
  return (
    text
      // Symbols are removed first, because NFKD turns "™" into the letters "TM".
      .replace(/\p{Other_Symbol}/gu, ' ')
      .normalize('NFKD')
      .replace(/[\p{Diacritic}\p{Default_Ignorable_Code_Point}]/gu, '')
      .toLowerCase()
      .replace(REPLACED_LETTER, letter => LETTER_REPLACEMENTS[letter] ?? letter)
      .replace(INNER_APOSTROPHE, '')
      .replace(UNSPACED_TEXT, ' $& ')
  );
}

function listUniqueWords(normalizedText: string): string[] {
  return [...new Set(normalizedText.match(WORD))];
}

/** Splits a keyword into lowercase terms without accents or punctuation. */
export function listKeywordTerms(keyword: string): string[] {
  return listUniqueWords(normalizeText(keyword));
}

/**
 * Returns the words that terms are compared with: the words of `text`, its compounds without their
 * punctuation ("t-ball" as "tball"), and "and" for an ampersand.
 */
export function listSearchableWords(text: string): string[] {
  const normalizedText = normalizeText(text);
  const alternativeText = normalizedText.replace(COMPOUND_PUNCTUATION, '').replaceAll('&', ' and ');
  return listUniqueWords(`${normalizedText} ${alternativeText}`);
}

/** Returns true when `term` is in a script whose word boundaries are not written. */
export function isUnspacedTerm(term: string): boolean {
  return term.search(UNSPACED_TEXT) === 0;
}
