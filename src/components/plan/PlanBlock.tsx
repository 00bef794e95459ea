import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, radii } from '../../theme';
import { Touchable } from '../common/Touchable';

const BORDER_WIDTH = 1;

export interface PlanBlockProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  /** Reports the height that `children` need, which `style` may exceed. */
  onContentHeightChange?: (height: number) => void;
  children: ReactNode;
}

export type BlockLayoutProps = Pick<PlanBlockProps, 'style' | 'onContentHeightChange'>;

/** The rounded control behind an assignment or an open week. */
export function PlanBlock({
  onContentHeightChange,
  style,
  children,
  ...touchableProps
}: PlanBlockProps): ReactElement {
  function reportHeight({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen measures 0, which would collapse the grid and lose its scroll position.
    if (nativeEvent.layout.height > 0) {
      onContentHeightChange?.(nativeEvent.layout.height + 2 * BORDER_WIDTH);
    }
  }

  return (
    <Touchable style={[styles.block, style]} {...touchableProps}>
      <View style={styles.content} onLayout={reportHeight}>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { minHeight: MIN_TOUCH_TARGET_SIZE, borderWidth: BORDER_WIDTH, borderRadius: radii.cell },
  content: { gap: 1, paddingHorizontal: 7, paddingVertical: 7 },
});
