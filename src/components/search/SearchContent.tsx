import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { getQueryKey } from '@sunweeks/domain/searchQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import {
  selectCurrentResults,
  selectHasSearchFailed,
  selectRequestStatus,
  selectSearchResults,
  selectSearchViewMode,
} from '../../store/selectors/searchSelectors';
import { loadFirstPage } from '../../store/thunks/searchThunks';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { ResultsMap } from '../map/ResultsMap';
import { NoMatchState } from './NoMatchState';
import { ResultsList } from './ResultsList';
import { ResultsSkeleton } from './ResultsSkeleton';
import { ScrollableState } from './ScrollableState';

/** The results as a list or a map, or the state that replaces them. */
export function SearchContent({ onOpenFilters }: { onOpenFilters: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const results = useAppSelector(selectSearchResults);
  const isOnline = useAppSelector(selectIsOnline);
  const isMapMode = useAppSelector(selectSearchViewMode) === 'map';
  const hasFailed = useAppSelector(
    state => selectHasSearchFailed(state) && selectCurrentResults(state) === null,
  );
  const hasTimedOut = useAppSelector(
    state => selectRequestStatus(state, 'firstPage') === 'timed_out',
  );

  if (hasFailed) {
    return (
      <ScrollableState>
        <ErrorState
          title={hasTimedOut ? 'The search took too long' : "We couldn't load camps"}
          onRetry={() => void dispatch(loadFirstPage())}
        />
      </ScrollableState>
    );
  }
  if (results === null && isOnline) {
    return <ResultsSkeleton />;
  }
  if (results === null) {
    return (
      <ScrollableState>
        <EmptyState
          artwork="outdoor"
          timeOfDay="sunset"
          title="Search needs a connection"
          message="Camps will load when you're back online. Saved camps and your plan still work."
          actions={[
            {
              label: 'See saved camps',
              onPress: () => navigation.navigate('Tabs', { screen: 'Saved' }),
            },
          ]}
        />
      </ScrollableState>
    );
  }
  if (results.totalCount === 0) {
    return (
      <ScrollableState>
        <NoMatchState results={results} onOpenFilters={onOpenFilters} />
      </ScrollableState>
    );
  }
  // The list keeps its position by staying mounted under the map. Its key resets it for a new query.
  return (
    <View style={styles.layer}>
      <View
        collapsable={false}
        aria-hidden={isMapMode}
        style={[styles.layer, isMapMode && styles.hiddenLayer]}
      >
        <ResultsList key={getQueryKey(results.query)} results={results} />
      </View>
      {isMapMode && (
        <View style={StyleSheet.absoluteFill}>
          <ResultsMap results={results} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  hiddenLayer: { opacity: 0, pointerEvents: 'none' },
});
