import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import type { Camp } from '@sunweeks/domain/camp';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useSearchPaging } from '../../hooks/useSearchPaging';
import type { SearchResults } from '../../store/search/searchResults';
import { loadFirstPage } from '../../store/thunks/searchThunks';
import { spacing } from '../../theme';
import { ResultsFooter } from './ResultsFooter';
import { ResultsSummary } from './ResultsSummary';
import { SearchResultCard } from './SearchResultCard';

/** Fills the tallest phone. */
const INITIAL_CARD_COUNT = 5;

/** The mounted cards cover this many list heights. */
const WINDOW_SIZE = 9;

export const ResultsList = memo(function ResultsList({
  results,
}: {
  results: SearchResults;
}): ReactElement {
  const { camps, query, nextPage } = results;
  const dispatch = useAppDispatch();
  const listRef = useRef<FlatList<Camp>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const handleEndReached = useSearchPaging(camps.length);
  useScrollToTop(listRef);

  const renderCamp: ListRenderItem<Camp> = useCallback(
    ({ item: camp }) => (
      <View style={styles.item}>
        <SearchResultCard camp={camp} query={query} />
      </View>
    ),
    [query],
  );

  async function refreshResults(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(loadFirstPage());
    setIsRefreshing(false);
  }

  return (
    <FlatList
      ref={listRef}
      aria-label="Search results"
      data={camps}
      renderItem={renderCamp}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={WINDOW_SIZE}
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<ResultsSummary results={results} />}
      ListFooterComponent={<ResultsFooter hasMore={nextPage !== null} />}
      refreshing={isRefreshing}
      onRefresh={refreshResults}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.md },
});
