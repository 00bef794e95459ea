import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { SkeletonBlock, SkeletonGroup } from '../common/Skeleton';
import { GRID_GAP, MIN_ROW_HEIGHT } from './gridLayout';

const CHIP_COUNT = 3;
const ROW_COUNT = 9;
const COLUMN_COUNT = 2;

export function PlanSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your plan" style={styles.skeleton}>
      <View style={[styles.row, styles.chips]}>
        {Array.from({ length: CHIP_COUNT }, (_chip, chipIndex) => (
          <SkeletonBlock key={chipIndex} width={76} height={36} borderRadius={radii.pill} />
        ))}
      </View>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={32} height={32} />
          {Array.from({ length: COLUMN_COUNT }, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <SkeletonBlock height={MIN_ROW_HEIGHT} borderRadius={radii.cell} />
            </View>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: GRID_GAP, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: GRID_GAP },
  chips: { marginBottom: spacing.lg },
  cell: { flex: 1 },
});
