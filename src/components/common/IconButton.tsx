import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_TARGET_SIZE, radii, shadows } from '../../theme';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  color?: string;
  /** Draws a white circle with a shadow behind the icon. */
  isElevated?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  onPress,
  icon,
  color = colors.text,
  isElevated = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isElevated && styles.elevated, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  elevated: { backgroundColor: colors.surface, boxShadow: shadows.floating },
});
