import { useCallback, useEffect } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { selectIsOnline } from '../store/selectors/deviceSelectors';
import {
  selectCurrentResults,
  selectHasSearchFailed,
  selectSearchQuery,
} from '../store/selectors/searchSelectors';
import { loadChangedQuery, loadFirstPage } from '../store/thunks/searchThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useSnackbar } from './useSnackbar';

/**
 * Searches whenever the query changes or the connection returns. A failure that leaves the same
 * query's results on screen is reported in a snackbar.
 */
export function useAutomaticSearch(): void {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const query = useAppSelector(selectSearchQuery);
  const isOnline = useAppSelector(selectIsOnline);
  const hasRefreshFailed = useAppSelector(
    state => selectHasSearchFailed(state) && selectCurrentResults(state) !== null,
  );

  useEffect(() => {
    void dispatch(loadChangedQuery());
  }, [dispatch, isOnline, query]);

  useFocusEffect(
    useCallback(() => {
      if (hasRefreshFailed) {
        showSnackbar({
          message: "Couldn't refresh these results.",
          action: { label: 'Retry', onPress: () => void dispatch(loadFirstPage()) },
        });
      }
    }, [dispatch, hasRefreshFailed, showSnackbar]),
  );
}
