import { z } from 'zod';
import type { Camp } from '@sunweeks/domain/camp';
import {
  SEARCH_PAGE_SIZE,
  type FilterRelaxation,
  type SearchResponse,
} from '@sunweeks/domain/search';
import { searchQuerySchema, type SearchQuery } from '@sunweeks/domain/searchQuery';
import { storedCampSchema } from '../slices/campsSlice';

const MAX_STORED_CAMP_COUNT = 100;

/** Characters of JSON. Escaping by redux-persist keeps this well under Android's limit for a value. */
const MAX_STORED_CAMPS_LENGTH = 500_000;

export const storedResultsSchema = z.object({
  query: searchQuerySchema,
  camps: z.array(storedCampSchema),
  totalCount: z.int(),
  isFuzzyMatch: z.boolean(),
});

export type StoredResults = z.output<typeof storedResultsSchema>;

/** The loaded pages of one query. */
export interface SearchResults extends StoredResults {
  /** Null after the last page. */
  nextPage: number | null;
  relaxations: FilterRelaxation[];
}

/** Appends `page` to `earlierCamps`, without the camps that a catalog change made it repeat. */
export function buildSearchResults(
  query: SearchQuery,
  page: number,
  response: SearchResponse,
  earlierCamps: Camp[] = [],
): SearchResults {
  const campsById = new Map([...earlierCamps, ...response.camps].map(camp => [camp.id, camp]));
  return {
    query,
    camps: [...campsById.values()],
    totalCount: response.has_more ? response.total_count : campsById.size,
    isFuzzyMatch: response.is_fuzzy_match,
    nextPage: response.has_more ? page + 1 : null,
    relaxations: response.filter_relaxations ?? [],
  };
}

export function toStoredResults(results: SearchResults): StoredResults {
  const { query, totalCount, isFuzzyMatch } = results;
  const camps: Camp[] = [];
  let storedLength = 0;
  for (const camp of results.camps.slice(0, MAX_STORED_CAMP_COUNT)) {
    storedLength += JSON.stringify(camp).length;
    if (storedLength > MAX_STORED_CAMPS_LENGTH) {
      break;
    }
    camps.push(camp);
  }
  return { query, camps, totalCount, isFuzzyMatch };
}

export function restoreResults(storedResults: StoredResults): SearchResults {
  const { camps, totalCount } = storedResults;
  const fullPageCount = Math.floor(camps.length / SEARCH_PAGE_SIZE);
  return {
    ...storedResults,
    nextPage: camps.length < totalCount ? fullPageCount + 1 : null,
    relaxations: [],
  };
}
