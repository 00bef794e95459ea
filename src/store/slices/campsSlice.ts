import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import { parseCampDocument, type Camp } from '@sunweeks/domain/camp';
import type { StoredFormat } from '../persistence/persistSlice';
import { sessionEnded } from './sessionActions';

/** Only a server response sets `removed`, whose `camp` is the last known data, marked inactive. */
export type CachedCamp =
  | { status: 'not_loaded'; camp: null }
  | { status: 'loaded'; camp: Camp }
  | { status: 'removed'; camp: Camp | null };

export interface CampsState {
  /** The camps behind saves and assignments, by id. */
  saved: Record<string, CachedCamp>;
  /** Other camps, by id, oldest first. Not persisted. */
  recent: Record<string, CachedCamp>;
}

const MAX_RECENT_CAMP_COUNT = 300;
export const NOT_LOADED_CAMP: CachedCamp = { status: 'not_loaded', camp: null };

/** Validates a stored `Camp`, and drops any other field, such as those of a search result. */
export const storedCampSchema = z
  .looseObject({ id: z.string() })
  .transform(data => parseCampDocument(data.id, data).camp)
  .pipe(z.custom<Camp>(camp => camp !== null, 'must be a valid camp'));

export const campsStoredFormat: StoredFormat = {
  key: 'camps',
  version: 1,
  schema: z.object({
    saved: z.record(
      z.string(),
      z
        .discriminatedUnion('status', [
          z.object({ status: z.literal('not_loaded'), camp: z.null() }),
          z.object({ status: z.literal('loaded'), camp: storedCampSchema }),
          z.object({ status: z.literal('removed'), camp: storedCampSchema.nullable() }),
        ])
        .catch(NOT_LOADED_CAMP),
    ),
  }),
};

const initialState: CampsState = { saved: {}, recent: {} };

export function getCachedCamp(state: CampsState, campId: string): CachedCamp {
  return state.saved[campId] ?? state.recent[campId] ?? NOT_LOADED_CAMP;
}

function storeCamp(state: CampsState, campId: string, cachedCamp: CachedCamp): void {
  // An unchanged camp keeps its identity, so that it is neither rendered nor stored again.
  if (JSON.stringify(cachedCamp) !== JSON.stringify(getCachedCamp(original(state), campId))) {
    const cache = campId in state.saved ? state.saved : state.recent;
    cache[campId] = cachedCamp;
  }
}

function evictRecentCamps(state: CampsState, retainedIds: readonly string[]): void {
  const recentIds = Object.keys(state.recent);
  const excessCount = Math.max(0, recentIds.length - MAX_RECENT_CAMP_COUNT);
  for (const campId of recentIds.filter(id => !retainedIds.includes(id)).slice(0, excessCount)) {
    delete state.recent[campId];
  }
}

export const campsSlice = createSlice({
  name: 'camps',
  initialState,
  reducers: {
    /** A camp from search results, which may be old and so never replaces a cached camp. */
    campSeen(state, { payload: camp }: PayloadAction<Camp>) {
      if (getCachedCamp(state, camp.id).status === 'not_loaded') {
        storeCamp(state, camp.id, { status: 'loaded', camp });
        evictRecentCamps(state, [camp.id]);
      }
    },
    campsFetched(state, { payload }: PayloadAction<{ campIds: readonly string[]; camps: Camp[] }>) {
      const campsById = new Map(payload.camps.map(camp => [camp.id, camp]));
      for (const campId of payload.campIds) {
        const camp = campsById.get(campId);
        const lastKnownCamp = camp ?? getCachedCamp(original(state), campId).camp;
        const cachedCamp: CachedCamp = camp?.active
          ? { status: 'loaded', camp }
          : { status: 'removed', camp: lastKnownCamp && { ...lastKnownCamp, active: false } };
        storeCamp(state, campId, cachedCamp);
      }
      evictRecentCamps(state, payload.campIds);
    },
    savedCampIdsChanged(state, { payload: campIds }: PayloadAction<readonly string[]>) {
      const previousState = original(state);
      const saved = Object.fromEntries(campIds.map(id => [id, getCachedCamp(previousState, id)]));
      if (shallowEqual(saved, previousState.saved)) {
        return;
      }
      state.saved = saved;
      for (const campId of Object.keys(previousState.recent).filter(id => id in saved)) {
        delete state.recent[campId];
      }
      // An unsaved camp stays in memory, because its detail screen may be open.
      const unsavedIds = Object.keys(previousState.saved).filter(id => !(id in saved));
      for (const campId of unsavedIds) {
        state.recent[campId] = getCachedCamp(previousState, campId);
      }
      evictRecentCamps(state, unsavedIds);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { campSeen, campsFetched, savedCampIdsChanged } = campsSlice.actions;
