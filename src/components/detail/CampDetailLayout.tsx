import type { PropsWithChildren, ReactElement } from 'react';
import { Animated, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFocused } from '@react-navigation/native';
import type { Camp } from '@sunweeks/domain/camp';
import { colors, MIN_TOUCH_TARGET_SIZE, radii, shadows, spacing } from '../../theme';
import { CampCover } from '../camp/CampCover';
import { SaveButton } from '../camp/SaveButton';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { useTitleBarFade } from './useTitleBarFade';

const COVER_ASPECT_RATIO = 1.6;
const HEADER_HEIGHT = MIN_TOUCH_TARGET_SIZE + spacing.md;

interface CampDetailLayoutProps extends PropsWithChildren {
  /** Null while the camp loads. */
  camp: Camp | null;
}

/** Scrolls `children` below the cover. A title bar fades in as the cover leaves the screen. */
export function CampDetailLayout({ camp, children }: CampDetailLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const coverHeight = useWindowDimensions().width / COVER_ASPECT_RATIO;
  const titleBar = useTitleBarFade(coverHeight - radii.sheet - insets.top - HEADER_HEIGHT / 2);
  const isNightCoverOnTop = useIsFocused() && camp?.format === 'overnight' && !titleBar.isVisible;
  const headerStyle = [
    styles.header,
    { height: insets.top + HEADER_HEIGHT, paddingTop: insets.top },
  ];

  return (
    <View style={styles.screen}>
      {isNightCoverOnTop && <StatusBar animated barStyle="light-content" />}
      <Animated.View
        aria-hidden
        style={[headerStyle, styles.titleBar, { opacity: titleBar.opacity }]}
      >
        <AppText variant="cardTitle" numberOfLines={1}>
          {camp?.name}
        </AppText>
      </Animated.View>
      <View style={[headerStyle, styles.buttons]}>
        <BackButton />
        {camp !== null && <SaveButton camp={camp} isElevated />}
      </View>
      <Animated.ScrollView scrollEventThrottle={16} onScroll={titleBar.handleScroll}>
        <View style={[styles.cover, { height: coverHeight }]}>
          {camp !== null && <CampCover camp={camp} style={StyleSheet.absoluteFill} />}
        </View>
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titleBar: {
    justifyContent: 'center',
    paddingHorizontal: MIN_TOUCH_TARGET_SIZE + spacing.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  buttons: { justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  cover: { backgroundColor: colors.skeleton },
  content: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
