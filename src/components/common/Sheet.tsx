import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { ActionBar } from './ActionBar';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ANIMATION_DURATION_MS = 220;

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Stays visible above the scrolling `children`. */
  toolbar?: ReactElement;
  /** Stays visible below the scrolling `children`. */
  footer?: ReactElement;
  scrollRef?: Ref<ScrollView>;
  onClose: () => void;
  /** Called after the closing animation. iOS shows one modal at a time: open the next from here. */
  onHidden?: () => void;
}

export function Sheet({
  isVisible,
  title,
  subtitle,
  headerAction,
  toolbar,
  footer,
  scrollRef,
  onClose,
  onHidden,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-animatable replaces a duration of 0 with its default of one second.
  const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // Screen readers stop on the default backdrop, which has no label.
      customBackdrop={
        <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.backdrop} />
      }
      backdropOpacity={0.5}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="metadata" color={colors.secondaryText} numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </View>
            {headerAction}
            <IconButton label="Close" icon="close" color={colors.secondaryText} onPress={onClose} />
          </View>
          {toolbar !== undefined && <View style={styles.toolbar}>{toolbar}</View>}
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              footer === undefined && { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </ScrollView>
          {footer !== undefined && <ActionBar>{footer}</ActionBar>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.inverseSurface },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1 },
  toolbar: {
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
