import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

interface ChipRowProps extends PropsWithChildren {
  /** Set inside a container with the screen's padding, so that chips scroll to the screen's edge. */
  isInsidePadding?: boolean;
}

/** One horizontally scrolling line of chips. */
export function ChipRow({ isInsidePadding = false, children }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInsidePadding && styles.fullWidth]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  fullWidth: { marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
