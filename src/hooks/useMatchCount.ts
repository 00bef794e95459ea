import { useEffect, useState } from 'react';
import { areQueriesEqual, type SearchQuery } from '@sunweeks/domain/searchQuery';
import { selectSearchResults } from '../store/selectors/searchSelectors';
import { countMatches } from '../store/thunks/searchThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Returns the number of matches of the memoised `query`, or null while it is unknown. */
export function useMatchCount(query: SearchQuery | null): number | null {
  const dispatch = useAppDispatch();
  const [response, setResponse] = useState<{ query: SearchQuery; count: number | null }>();
  const results = useAppSelector(selectSearchResults);
  const loadedCount = results && areQueriesEqual(results.query, query) ? results.totalCount : null;

  useEffect(() => {
    if (query === null || loadedCount !== null) {
      return undefined;
    }
    let isCurrent = true;
    void dispatch(countMatches(query)).then(count => isCurrent && setResponse({ query, count }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, loadedCount, query]);

  return loadedCount ?? (response?.query === query ? response.count : null);
}
