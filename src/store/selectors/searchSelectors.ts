import { createSelector } from '@reduxjs/toolkit';
import { getAgeInYear } from '@sunweeks/domain/ages';
import type { Camp } from '@sunweeks/domain/camp';
import type { CampPin } from '@sunweeks/domain/search';
import {
  areQueriesEqual,
  resolveSearchQuery,
  type SearchContext,
  type SearchQuery,
} from '@sunweeks/domain/searchQuery';
import type { SearchResults } from '../search/searchResults';
import type { SearchRequestStatus, SearchRequestType, SearchViewMode } from '../slices/searchSlice';
import type { RootState } from '../storeTypes';
import { selectCachedCamp } from './campSelectors';
import { createStableSelector } from './createStableSelector';
import { selectIsOnline } from './deviceSelectors';
import { selectChildren, selectPlannedSummer, selectProfile } from './documentSelectors';
import { selectSummerYear } from './summerSelectors';

export function selectSearchResults(state: RootState): SearchResults | null {
  return state.search.results;
}

export function selectSearchPins(state: RootState): CampPin[] | null {
  return state.search.pins;
}

export function selectSearchViewMode(state: RootState): SearchViewMode {
  return state.search.viewMode;
}

export function selectRequestStatus(
  state: RootState,
  type: SearchRequestType,
): SearchRequestStatus | 'idle' {
  return state.search.requests[type]?.status ?? 'idle';
}

export function selectHasRequestFailed(state: RootState, type: SearchRequestType): boolean {
  const status = selectRequestStatus(state, type);
  return status === 'failed' || status === 'timed_out';
}

/** Null until the profile has loaded. */
export const selectSearchContext = createSelector(
  [selectProfile, selectChildren, selectPlannedSummer],
  (home, children, summer): SearchContext | null => home && { home, children, summer },
);

/** The query of the current filters. Null until the profile has loaded. */
export const selectSearchQuery = createStableSelector(
  createSelector(
    [(state: RootState) => state.search.filters, selectSearchContext],
    (filters, context) => ({ filters, context }),
  ),
  ({ filters, context }) => context && resolveSearchQuery(filters, context),
  areQueriesEqual,
);

/** The query that the controls show. Offline it is that of the last results, so that they agree. */
export function selectDisplayedQuery(state: RootState): SearchQuery | null {
  const results = selectSearchResults(state);
  return results === null || selectIsOnline(state) ? selectSearchQuery(state) : results.query;
}

/** True once the first page of the current query has been requested. */
export const selectIsQueryRequested = createSelector(
  [(state: RootState) => state.search.requests.firstPage?.query ?? null, selectSearchQuery],
  areQueriesEqual,
);

export function selectHasSearchFailed(state: RootState): boolean {
  return selectIsQueryRequested(state) && selectHasRequestFailed(state, 'firstPage');
}

/** The results, unless they belong to an earlier query. */
export const selectCurrentResults = createSelector(
  [selectSearchResults, selectSearchQuery],
  (results, query) => (results !== null && areQueriesEqual(results.query, query) ? results : null),
);

/** The results, while a next page or pins can be requested for them. */
export function selectExtendableResults(state: RootState): SearchResults | null {
  const isFirstPageSettled =
    selectIsQueryRequested(state) && selectRequestStatus(state, 'firstPage') !== 'loading';
  return selectIsOnline(state) && isFirstPageSettled ? selectCurrentResults(state) : null;
}

/** The children whom the results are for. One deleted or edited since is labelled "age 11". */
export const selectResultChildren = createSelector(
  [(state: RootState) => selectSearchResults(state)?.query, selectChildren, selectSummerYear],
  (query, children, summerYear) =>
    (query?.children ?? []).map(({ id, age }) => {
      const child = children.find(
        candidate => candidate.id === id && getAgeInYear(candidate.birth_year, summerYear) === age,
      );
      return { age, label: child?.first_name ?? `age ${age}` };
    }),
);

/** Returns the camp of a pin from the loaded pages or the camp cache. */
export function selectPinCamp(state: RootState, campId: string): Camp | null {
  const resultCamp = selectSearchResults(state)?.camps.find(camp => camp.id === campId);
  const cachedCamp = selectCachedCamp(state, campId);
  return resultCamp ?? (cachedCamp.status === 'loaded' ? cachedCamp.camp : null);
}
