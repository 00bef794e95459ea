import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';
import { CampCardSkeleton } from '../camp/CampCard';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';

const CARD_COUNT = 5;

export function ResultsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading camps" style={styles.list}>
      <SkeletonBlock width={110} height={typography.metadata.lineHeight} />
      {Array.from({ length: CARD_COUNT }, (_value, index) => (
        <CampCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
});
