import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Illustration, type ArtworkName } from '../../assets/illustrations/Illustration';
import type { TimeOfDay } from '../../assets/illustrations/Landscape';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

const SHORT_WINDOW_HEIGHT = 700;

const MAX_CONTENT_WIDTH = 300;

interface EmptyStateProps {
  artwork: ArtworkName;
  timeOfDay?: TimeOfDay;
  title: string;
  message?: string;
  /** The next steps. The first is the primary button. */
  actions?: ButtonAction[];
}

/** Fills its parent, which must scroll, because large text can make it taller than the screen. */
export function EmptyState({
  artwork,
  timeOfDay = 'morning',
  title,
  message,
  actions = [],
}: EmptyStateProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <Illustration
        artwork={artwork}
        timeOfDay={timeOfDay}
        style={[styles.illustration, isShortWindow && styles.smallIllustration]}
      />
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.secondaryText} style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  illustration: {
    width: 176,
    height: 176,
    alignSelf: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  smallIllustration: { width: 104, height: 104, marginBottom: spacing.xs },
  text: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', textAlign: 'center' },
  actions: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
});
