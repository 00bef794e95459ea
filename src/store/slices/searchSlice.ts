import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { z } from 'zod';
import type { CampPin } from '@sunweeks/domain/search';
import {
  DEFAULT_SEARCH_FILTERS,
  type SearchFilters,
  type SearchQuery,
} from '@sunweeks/domain/searchQuery';
import type { StoredFormat } from '../persistence/persistSlice';
import {
  restoreResults,
  storedResultsSchema,
  toStoredResults,
  type SearchResults,
  type StoredResults,
} from '../search/searchResults';
import { connectivityChanged } from './deviceSlice';
import { sessionEnded } from './sessionActions';

const REQUEST_TYPES = ['firstPage', 'nextPage', 'pins'] as const;

export type SearchRequestType = (typeof REQUEST_TYPES)[number];
export type SearchViewMode = 'list' | 'map';

interface TrackedRequest {
  id: string;
  type: SearchRequestType;
  query: SearchQuery;
}

export type SearchRequestStatus = 'loading' | 'succeeded' | 'failed' | 'timed_out';

export interface SearchState {
  filters: SearchFilters;
  viewMode: SearchViewMode;
  /** They stay while the first page of a different query loads. */
  results: SearchResults | null;
  /** The pins of `results`, once the map has needed them. */
  pins: CampPin[] | null;
  /** The latest request of each type. The response to any other request is dropped. */
  requests: Partial<Record<SearchRequestType, TrackedRequest & { status: SearchRequestStatus }>>;
  /** The bounded part of `results` that is persisted. Its query restores `filters`. */
  storedResults: StoredResults | null;
}

export type SearchUpdate = Partial<Pick<SearchState, 'results' | 'pins'>>;

export const searchStoredFormat: StoredFormat = {
  key: 'search',
  version: 1,
  schema: z.object({ storedResults: storedResultsSchema.nullable() }),
};

const initialState: SearchState = {
  filters: DEFAULT_SEARCH_FILTERS,
  viewMode: 'list',
  results: null,
  pins: null,
  requests: {},
  storedResults: null,
};

function isSearchRehydration(
  action: UnknownAction,
): action is PayloadAction<Pick<SearchState, 'storedResults'> | undefined> {
  return action.type === REHYDRATE && action.key === searchStoredFormat.key;
}

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    filtersChanged(state, { payload: changes }: PayloadAction<Partial<SearchFilters>>) {
      state.filters = { ...state.filters, ...changes };
    },
    viewModeChanged(state, { payload: viewMode }: PayloadAction<SearchViewMode>) {
      state.viewMode = viewMode;
    },
    requestStarted(state, { payload: request }: PayloadAction<TrackedRequest>) {
      if (request.type === 'firstPage') {
        state.filters = request.query.filters;
        state.requests = {};
      }
      state.requests[request.type] = { ...request, status: 'loading' };
    },
    requestSettled(
      state,
      action: PayloadAction<{ id: string; status: SearchRequestStatus; update?: SearchUpdate }>,
    ) {
      const { id, status, update } = action.payload;
      const request = Object.values(state.requests).find(candidate => candidate.id === id);
      if (request === undefined) {
        return;
      }
      request.status = status;
      Object.assign(state, update);
      if (update?.results) {
        state.storedResults = toStoredResults(update.results);
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, () => initialState)
      // Forgetting an unfinished or failed request makes the screen send it again when online.
      .addCase(connectivityChanged, (state, { payload: isOnline }) => {
        for (const type of REQUEST_TYPES) {
          if (!isOnline && state.requests[type]?.status !== 'succeeded') {
            delete state.requests[type];
          }
        }
      })
      .addMatcher(isSearchRehydration, (state, { payload }) => {
        if (payload?.storedResults) {
          state.results = restoreResults(payload.storedResults);
          state.filters = payload.storedResults.query.filters;
        }
      });
  },
});

export const { filtersChanged, viewModeChanged, requestStarted, requestSettled } =
  searchSlice.actions;
