import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Child } from '@sunweeks/domain/userDocuments';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectDocumentsStatus } from '../../store/selectors/syncSelectors';
import { retrySync } from '../../store/thunks/syncThunks';
import { spacing } from '../../theme';
import { CampCardSkeleton } from '../camp/CampCard';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { SkeletonGroup } from '../common/Skeleton';

interface SavedEmptyStateProps {
  /** The child whose filter has emptied the list. */
  child: Child | null;
  onClearFilter: () => void;
}

/** Says why the Saved list has no rows. */
export function SavedEmptyState({ child, onClearFilter }: SavedEmptyStateProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(selectDocumentsStatus);

  if (status === 'loading') {
    return (
      <SkeletonGroup label="Loading saved camps" style={styles.skeletons}>
        <CampCardSkeleton />
        <CampCardSkeleton />
        <CampCardSkeleton />
      </SkeletonGroup>
    );
  }
  if (status === 'failed') {
    return (
      <ErrorState title="We couldn't load your saved camps" onRetry={() => dispatch(retrySync())} />
    );
  }
  if (child === null) {
    return (
      <EmptyState
        artwork="outdoor"
        timeOfDay="sunset"
        title="Tap the heart on any camp to save it."
        actions={[
          { label: 'Find camps', onPress: () => navigation.navigate('Tabs', { screen: 'Search' }) },
        ]}
      />
    );
  }
  return (
    <EmptyState
      artwork="other"
      title={`No camps are assigned to ${child.first_name} yet.`}
      actions={[
        { label: 'Show all saved camps', onPress: onClearFilter },
        {
          label: `Find camps for ${child.first_name}`,
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Search', params: { childId: child.id } }),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
