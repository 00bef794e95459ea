import { isConnectionError } from '../../services/serviceError';
import { selectUser } from '../selectors/authSelectors';
import { selectSavedCampIds } from '../selectors/campSelectors';
import { selectIsOnline } from '../selectors/deviceSelectors';
import { campsFetched } from '../slices/campsSlice';
import type { AppThunk } from '../storeTypes';

/**
 * Reads `campIds` from the server into the cache. It never rejects: offline or after a failure it
 * resolves with false and leaves the cache as it is.
 */
export function loadCamps(campIds: readonly string[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { catalog }) => {
    const userId = selectUser(getState())?.uid;
    if (userId === undefined || !selectIsOnline(getState())) {
      return false;
    }
    const isSameUser = (): boolean => selectUser(getState())?.uid === userId;
    try {
      const camps = await catalog.fetchCamps(campIds);
      if (isSameUser()) {
        dispatch(campsFetched({ campIds, camps }));
      }
      return true;
    } catch (error) {
      if (isSameUser() && !isConnectionError(error)) {
        console.warn(`Could not load ${campIds.length} camps`, error);
      }
      return false;
    }
  };
}

/** Reads the camps behind saves and assignments again. Resolves like `loadCamps`. */
export function refreshSavedCamps(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => dispatch(loadCamps(selectSavedCampIds(getState())));
}
