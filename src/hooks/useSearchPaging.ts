import { useEffect, useState } from 'react';
import {
  selectExtendableResults,
  selectHasRequestFailed,
} from '../store/selectors/searchSelectors';
import { loadNextPage } from '../store/thunks/searchThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/**
 * Returns the `onEndReached` handler of a list of `campCount` results. A list reports its end only
 * once, so an end reached offline or during a refresh is remembered until the page can load.
 */
export function useSearchPaging(campCount: number): () => void {
  const dispatch = useAppDispatch();
  const [campCountAtEnd, setCampCountAtEnd] = useState<number | null>(null);
  const results = useAppSelector(selectExtendableResults);
  const hasFailed = useAppSelector(state => selectHasRequestFailed(state, 'nextPage'));

  useEffect(() => {
    if (results?.camps.length === campCountAtEnd && !hasFailed) {
      void dispatch(loadNextPage());
    }
  }, [campCountAtEnd, dispatch, hasFailed, results]);

  return () => setCampCountAtEnd(campCount);
}
