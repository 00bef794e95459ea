import { shallowEqual } from 'react-redux';
import { getCachedCamp, type CachedCamp } from '../slices/campsSlice';
import type { RootState } from '../storeTypes';
import { createStableSelector } from './createStableSelector';
import { selectDocuments } from './documentSelectors';

export function selectCachedCamp(state: RootState, campId: string): CachedCamp {
  return getCachedCamp(state.camps, campId);
}

/** The camps behind saves and assignments. Treat a missing entry as `not_loaded`. */
export function selectSavedCampsById(state: RootState): Record<string, CachedCamp> {
  return state.camps.saved;
}

export const selectSavedCampIds = createStableSelector(
  selectDocuments,
  ({ saves, assignments }) => {
    const documents = [...Object.values(saves), ...Object.values(assignments)];
    return [...new Set(documents.map(document => document.camp_id))];
  },
  shallowEqual,
);
