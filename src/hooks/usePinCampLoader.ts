import { useEffect, useState } from 'react';
import { selectIsOnline } from '../store/selectors/deviceSelectors';
import { loadPinCamps } from '../store/thunks/searchThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

const BATCH_SIZE = 10;

/** The number of camps that are prefetched on each side of a batch. */
const BATCH_OVERLAP = 2;

/** Loads the camps around `activeIndex`, so that a venue costs reads only for the cards reached. */
export function usePinCampLoader(
  campIds: string[],
  activeIndex: number,
): { hasFailed: boolean; retryLoad: () => void } {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const batchStart = activeIndex - (activeIndex % BATCH_SIZE);

  useEffect(() => {
    let isCurrent = true;
    const batchIds = campIds.slice(
      Math.max(0, batchStart - BATCH_OVERLAP),
      batchStart + BATCH_SIZE + BATCH_OVERLAP,
    );
    setHasFailed(false);
    void dispatch(loadPinCamps(batchIds)).then(isLoaded => isCurrent && setHasFailed(!isLoaded));
    return () => {
      isCurrent = false;
    };
  }, [batchStart, campIds, dispatch, isOnline, retryCount]);

  return { hasFailed, retryLoad: () => setRetryCount(retryCount + 1) };
}
