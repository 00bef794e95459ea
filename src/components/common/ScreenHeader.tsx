import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_SIZE, REDUCED_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactElement;
  /** A control before the title, such as the back button. It makes the title smaller. */
  leading?: ReactElement;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={leading === undefined ? 'title' : 'heading'}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, minHeight: MIN_TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
