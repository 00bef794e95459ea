import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Illustration } from '../../assets/illustrations/Illustration';
import { radii } from '../../theme';

const MIN_WINDOW_HEIGHT = 740;

/** The illustration above a form. A short window omits it, so that the fields stay in view. */
export function FormBanner(
  illustrationProps: Omit<ComponentProps<typeof Illustration>, 'style'>,
): ReactElement | null {
  const { height } = useWindowDimensions();
  return height < MIN_WINDOW_HEIGHT ? null : (
    <Illustration {...illustrationProps} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: { height: 190, borderRadius: radii.card },
});
