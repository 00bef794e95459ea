import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSuggestCampAction } from '../../hooks/useSuggestCampAction';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { selectHasRequestFailed } from '../../store/selectors/searchSelectors';
import { loadNextPage } from '../../store/thunks/searchThunks';
import { colors, spacing } from '../../theme';
import { CampCardSkeleton } from '../camp/CampCard';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { SkeletonGroup } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';

export function ResultsFooter({ hasMore }: { hasMore: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const suggestCampAction = useSuggestCampAction();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector(state => selectHasRequestFailed(state, 'nextPage'));

  if (!hasMore) {
    return (
      <View style={styles.end}>
        <AppText variant="metadata" color={colors.secondaryText} style={styles.endText}>
          That's every match. Know one we're missing?
        </AppText>
        <TextButton {...suggestCampAction} />
      </View>
    );
  }
  if (!isOnline) {
    return <Notice variant="neutral">More camps will load when you're back online.</Notice>;
  }
  if (hasFailed) {
    return (
      <Notice
        variant="danger"
        action={{ label: 'Try again', onPress: () => void dispatch(loadNextPage()) }}
      >
        We couldn't load more camps.
      </Notice>
    );
  }
  return (
    <SkeletonGroup label="Loading more camps">
      <CampCardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingTop: spacing.sm },
  endText: { textAlign: 'center' },
});
