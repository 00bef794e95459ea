import { nanoid } from '@reduxjs/toolkit';
import type { Camp } from '@sunweeks/domain/camp';
import { buildSearchRequest, type SearchQuery } from '@sunweeks/domain/searchQuery';
import type { CatalogService } from '../../services/backendServices';
import { getErrorCode } from '../../services/serviceError';
import { buildSearchResults } from '../search/searchResults';
import { selectIsOnline } from '../selectors/deviceSelectors';
import {
  selectExtendableResults,
  selectIsQueryRequested,
  selectPinCamp,
  selectRequestStatus,
  selectSearchQuery,
  selectSearchViewMode,
} from '../selectors/searchSelectors';
import {
  requestSettled,
  requestStarted,
  type SearchRequestType,
  type SearchUpdate,
} from '../slices/searchSlice';
import type { AppThunk } from '../storeTypes';
import { loadCamps } from './campThunks';

// These thunks never reject. A failure is recorded as the status of its request.

function sendRequest(
  type: SearchRequestType,
  query: SearchQuery,
  fetchUpdate: () => Promise<SearchUpdate>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const id = nanoid();
    dispatch(requestStarted({ id, type, query }));
    try {
      dispatch(requestSettled({ id, status: 'succeeded', update: await fetchUpdate() }));
    } catch (error) {
      const status = getErrorCode(error) === 'timeout' ? 'timed_out' : 'failed';
      dispatch(requestSettled({ id, status }));
    }
  };
}

/** Replaces the results with the first page of the current query. */
export function loadFirstPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { catalog }) => {
    const query = selectSearchQuery(getState());
    if (query === null || !selectIsOnline(getState())) {
      return;
    }
    const request = {
      ...buildSearchRequest(query, 1),
      include_pins: selectSearchViewMode(getState()) === 'map',
    };
    await dispatch(
      sendRequest('firstPage', query, async () => {
        const response = await catalog.searchCamps(request);
        return { results: buildSearchResults(query, 1, response), pins: response.pins ?? null };
      }),
    );
  };
}

/** Loads the first page, unless it has already been requested for the current query. */
export function loadChangedQuery(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsQueryRequested(getState())) {
      await dispatch(loadFirstPage());
    }
  };
}

async function fetchFirstPages(
  catalog: CatalogService,
  query: SearchQuery,
  pageCount: number,
): Promise<Camp[]> {
  const responses = await Promise.all(
    Array.from({ length: pageCount }, (_value, index) =>
      catalog.searchCamps(buildSearchRequest(query, index + 1)),
    ),
  );
  return responses.flatMap(response => response.camps);
}

export function loadNextPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { catalog }) => {
    const results = selectExtendableResults(getState());
    if (!results?.nextPage || selectRequestStatus(getState(), 'nextPage') === 'loading') {
      return;
    }
    const { query, nextPage, camps, totalCount } = results;
    await dispatch(
      sendRequest('nextPage', query, async () => {
        const response = await catalog.searchCamps(buildSearchRequest(query, nextPage));
        // A changed total has moved the page boundaries, so appending could skip a camp.
        const earlierCamps =
          response.total_count === totalCount
            ? camps
            : await fetchFirstPages(catalog, query, nextPage - 1);
        return { results: buildSearchResults(query, nextPage, response, earlierCamps) };
      }),
    );
  };
}

/** Loads the pins of the current results, and keeps their pages. */
export function loadPins(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { catalog }) => {
    const results = selectExtendableResults(getState());
    if (results === null) {
      return;
    }
    const request = { ...buildSearchRequest(results.query, 1), include_pins: true };
    await dispatch(
      sendRequest('pins', results.query, async () => {
        const { pins = [] } = await catalog.searchCamps(request);
        return { pins };
      }),
    );
  };
}

/** Loads those of `campIds` that `selectPinCamp` lacks. Resolves with false after a failure. */
export function loadPinCamps(campIds: readonly string[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const missingIds = campIds.filter(campId => selectPinCamp(getState(), campId) === null);
    return missingIds.length === 0 || dispatch(loadCamps(missingIds));
  };
}

/** Resolves with the number of matches of `query`, or with null after a failure. */
export function countMatches(query: SearchQuery): AppThunk<Promise<number | null>> {
  return (_dispatch, _getState, { catalog }) =>
    catalog.searchCamps(buildSearchRequest(query, 1)).then(
      response => response.total_count,
      () => null,
    );
}
