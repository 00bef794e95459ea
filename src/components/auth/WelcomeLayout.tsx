import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Illustration } from '../../assets/illustrations/Illustration';
import { Logo } from '../../assets/illustrations/Logo';
import { colors, radii, spacing } from '../../theme';

const LOGO_SIZE = 64;
const MIN_ILLUSTRATION_HEIGHT = 110;

/** A panel for `children`, under an illustration that takes the remaining height. */
export function WelcomeLayout({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <Illustration
        artwork="welcome"
        timeOfDay="sunset"
        style={[styles.illustration, { minHeight: insets.top + MIN_ILLUSTRATION_HEIGHT }]}
      />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
        <View style={styles.logo}>
          <Logo size={LOGO_SIZE} />
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  illustration: { flexGrow: 1 },
  panel: {
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  logo: {
    alignSelf: 'center',
    marginTop: -LOGO_SIZE / 2,
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
