import {
  createContext,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';

/** Scrolls the row to centre the chip with this layout. Null outside a `ChipRow`. */
export const ChipRowContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** One horizontally scrolling line of chips, which keeps its selected radio chip in view. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollToChip = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scrollRef.current?.scrollTo({
        x: Math.max(0, x + (width - windowWidth) / 2),
        animated: !isMotionReduced,
      }),
    [isMotionReduced, windowWidth],
  );
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <ChipRowContext value={scrollToChip}>{children}</ChipRowContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
