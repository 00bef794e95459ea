import uFuzzy from '@leeoniya/ufuzzy';
import type { Camp } from '@sunweeks/domain/camp';
import type { NearbyCamp } from './nearbyCamps';
import { isUnspacedTerm, listKeywordTerms, listSearchableWords } from './words';

/** uFuzzy treats an underscore as a word boundary in any script, and a space only in ASCII text. */
const WORD_SEPARATOR = '_';

/** uFuzzy's regular expression grows with the square of the term's length. */
const MAX_FUZZY_TERM_LENGTH = 24;

const typoMatcher = new uFuzzy({
  // One substitution, transposition, insertion or deletion a term.
  intraMode: 1,
  // A term must match at the start of a word.
  interLft: 2,
  intraChars: `[^${WORD_SEPARATOR}]`,
  interSplit: '[+#&]+',
  // Results are not ranked, so this avoids the start-up cost of the default `Intl.Collator`.
  compare: () => 0,
});

/** Computed at a camp's first keyword search, and released with its cached cell. */
const searchTextByCamp = new WeakMap<Camp, string>();

export interface KeywordResult {
  matches: NearbyCamp[];
  /** True when no camp matched exactly, so `matches` allows typos. */
  isFuzzy: boolean;
}

/** Returns the camp's words, each preceded by `WORD_SEPARATOR`. */
function getSearchText({ camp }: NearbyCamp): string {
  let searchText = searchTextByCamp.get(camp);
  if (searchText === undefined) {
    // The ZIP table spells DeKalb as "De Kalb".
    const unspacedTown = camp.town.replaceAll(' ', '');
    const text = [camp.name, ...camp.activities, camp.town, unspacedTown, camp.description].join(
      ' ',
    );
    searchText = ['', ...listSearchableWords(text)].join(WORD_SEPARATOR);
    searchTextByCamp.set(camp, searchText);
  }
  return searchText;
}

function filterByExactTerm(candidates: NearbyCamp[], term: string): NearbyCamp[] {
  const substring = isUnspacedTerm(term) ? term : WORD_SEPARATOR + term;
  return candidates.filter(candidate => getSearchText(candidate).includes(substring));
}

function canHaveTypo(term: string): boolean {
  // uFuzzy puts a term in a regular expression unescaped, so it gets only terms that it keeps whole.
  const isKeptWhole = typoMatcher.split(term)[0] === term;
  return isKeptWhole && term.length <= MAX_FUZZY_TERM_LENGTH && !isUnspacedTerm(term);
}

function filterByFuzzyTerm(candidates: NearbyCamp[], term: string): NearbyCamp[] {
  if (!canHaveTypo(term)) {
    return filterByExactTerm(candidates, term);
  }
  const matchIndexes = new Set(typoMatcher.filter(candidates.map(getSearchText), term));
  return candidates.filter((_candidate, index) => matchIndexes.has(index));
}

/**
 * Returns the camps in which every term of `keyword` starts a word. When there is none, allows one
 * typo a term. `nearbyCamps` must not be filtered yet: if the only chess camp is for other ages,
 * "chess" must not fall back to "chefs".
 */
export function matchKeyword(nearbyCamps: NearbyCamp[], keyword: string): KeywordResult {
  const terms = listKeywordTerms(keyword);
  const exactMatches = terms.reduce(filterByExactTerm, nearbyCamps);
  if (exactMatches.length > 0) {
    return { matches: exactMatches, isFuzzy: false };
  }
  return { matches: terms.reduce(filterByFuzzyTerm, nearbyCamps), isFuzzy: true };
}
