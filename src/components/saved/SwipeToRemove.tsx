import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, radii, REDUCED_MAX_FONT_SCALE, spacing, statusColors } from '../../theme';
import { AppText } from '../common/AppText';
import type { ButtonAction } from '../common/Button';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const BUTTON_WIDTH = 88;

function RemoveButton({
  label,
  onPress,
  progress,
}: ButtonAction & { progress: SharedValue<number> }): ReactElement {
  // Invisible at rest, or its edge would show at the card's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.value > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.background, visibilityStyle]}>
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <Icon name="trash-can-outline" size={24} color={colors.inverseText} />
        <AppText
          variant="label"
          color={colors.inverseText}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          Remove
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

interface SwipeToRemoveProps extends PropsWithChildren {
  label: string;
  onRemove: () => void;
  /** Called with true as soon as a swipe starts, and with false once the row has closed. */
  onOpenChange: (isOpen: boolean) => void;
}

/** Screen readers cannot swipe, so `children` must offer `onRemove` as an accessibility action. */
export function SwipeToRemove({
  label,
  onRemove,
  onOpenChange,
  children,
}: SwipeToRemoveProps): ReactElement {
  return (
    <ReanimatedSwipeable
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(progress, _translation, swipeable) => (
        <RemoveButton
          label={label}
          progress={progress}
          onPress={() => {
            swipeable.close();
            onRemove();
          }}
        />
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  background: {
    marginLeft: -2 * radii.card,
    paddingLeft: 2 * radii.card,
    borderRadius: radii.card,
    backgroundColor: statusColors.danger.foreground,
  },
  button: {
    flex: 1,
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
