import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PIN_COUNT } from '@sunweeks/domain/search';
import { formatCount, formatInteger } from '@sunweeks/domain/textFormatting';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import type { SearchResults } from '../../store/search/searchResults';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import {
  selectExtendableResults,
  selectHasRequestFailed,
  selectRequestStatus,
  selectSearchPins,
} from '../../store/selectors/searchSelectors';
import { viewModeChanged } from '../../store/slices/searchSlice';
import { loadPins } from '../../store/thunks/searchThunks';
import { colors, shadows, spacing } from '../../theme';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { FuzzyMatchNotice } from '../search/FuzzyMatchNotice';
import { ScrollableState } from '../search/ScrollableState';
import { ClusteredMap } from './ClusteredMap';

/** Loads the pins of `results`, and renders the map or its unavailable state. */
export function ResultsMap({ results }: { results: SearchResults }): ReactElement {
  const dispatch = useAppDispatch();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const isOnline = useAppSelector(selectIsOnline);
  const pins = useAppSelector(selectSearchPins);
  const hasFailed = useAppSelector(state => selectHasRequestFailed(state, 'pins'));
  const canLoadPins = useAppSelector(
    state =>
      selectExtendableResults(state) !== null && selectRequestStatus(state, 'pins') === 'idle',
  );

  useEffect(() => {
    if (pins === null && canLoadPins) {
      void dispatch(loadPins());
    }
  }, [canLoadPins, dispatch, pins]);

  // A change of `isOnline` remounts an unavailable map, which retries its tiles.
  useEffect(() => () => setIsUnavailable(false), [isOnline]);

  function showList(): void {
    dispatch(viewModeChanged('list'));
  }

  useBackButton(showList);

  if (isUnavailable || (!isOnline && pins === null)) {
    return (
      <ScrollableState>
        <EmptyState
          artwork="outdoor"
          title={isOnline ? "The map isn't available right now" : 'The map needs a connection'}
          message="Your results are in the list, nearest first."
          actions={[{ label: 'Show the list', onPress: showList }]}
        />
      </ScrollableState>
    );
  }
  return (
    <View style={styles.container}>
      <ClusteredMap
        query={results.query}
        pins={pins}
        onUnavailable={() => setIsUnavailable(true)}
      />
      <View style={styles.notices}>
        {hasFailed && (
          <Notice
            variant="danger"
            action={{ label: 'Try again', onPress: () => void dispatch(loadPins()) }}
          >
            We couldn't load the pins.
          </Notice>
        )}
        {pins === null && !hasFailed && (
          <Notice variant="neutral" icon="map-search-outline" style={styles.neutralNotice}>
            Putting camps on the map…
          </Notice>
        )}
        {pins !== null && results.totalCount > MAX_PIN_COUNT && (
          <Notice variant="neutral" style={styles.neutralNotice}>
            {`Showing the nearest ${formatInteger(MAX_PIN_COUNT)} of ${formatCount(results.totalCount, 'camp')}. Add a filter to see the rest.`}
          </Notice>
        )}
        {results.isFuzzyMatch && <FuzzyMatchNotice />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.xs },
  notices: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  neutralNotice: { backgroundColor: colors.surface, boxShadow: shadows.floating },
});
