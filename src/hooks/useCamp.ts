import { useCallback, useEffect, useState } from 'react';
import { selectCachedCamp } from '../store/selectors/campSelectors';
import { selectIsOnline } from '../store/selectors/deviceSelectors';
import type { CachedCamp } from '../store/slices/campsSlice';
import { loadCamps } from '../store/thunks/campThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

type CampState = CachedCamp & { hasLoadFailed: boolean; reloadCamp: () => Promise<void> };

/** Returns the cached camp at once, and reads it from the server whenever the device is online. */
export function useCamp(campId: string): CampState {
  const dispatch = useAppDispatch();
  const cachedCamp = useAppSelector(state => selectCachedCamp(state, campId));
  const isOnline = useAppSelector(selectIsOnline);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const reloadCamp = useCallback(async () => {
    setHasLoadFailed(false);
    setHasLoadFailed(!(await dispatch(loadCamps([campId]))));
  }, [campId, dispatch]);

  useEffect(() => {
    void reloadCamp();
  }, [reloadCamp, isOnline]);

  return { ...cachedCamp, hasLoadFailed, reloadCamp };
}
