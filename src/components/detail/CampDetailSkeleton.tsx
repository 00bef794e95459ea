import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';
import { CampDetailLayout } from './CampDetailLayout';

export function CampDetailSkeleton(): ReactElement {
  return (
    <CampDetailLayout camp={null}>
      <SkeletonGroup label="Loading camp" style={styles.blocks}>
        <SkeletonBlock width="75%" height={28} />
        <SkeletonBlock width="55%" />
        <SkeletonBlock />
        <SkeletonBlock height={104} borderRadius={radii.input} />
        <SkeletonBlock width="30%" height={20} />
        <SkeletonBlock height={64} borderRadius={radii.input} />
        <SkeletonBlock height={64} borderRadius={radii.input} />
      </SkeletonGroup>
    </CampDetailLayout>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
});
