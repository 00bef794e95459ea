import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  colors,
  CONTROL_HEIGHT,
  MIN_TOUCH_TARGET_SIZE,
  radii,
  spacing,
  statusColors,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { content: colors.inverseText, fill: colors.primary, border: colors.primary },
  secondary: { content: colors.text, fill: colors.surface, border: colors.inputBorder },
  danger: {
    content: colors.inverseText,
    fill: statusColors.danger.foreground,
    border: statusColors.danger.foreground,
  },
};

/** A labelled handler, for components that render their own button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  /** Replaces the variant's colours, for a sign-in provider's button. */
  brandColors?: Record<'content' | 'fill' | 'border', string>;
  icon?: IconName;
  /** A logo, shown in the position of `icon`. */
  leading?: ReactElement;
  trailingIcon?: IconName;
  /** A 44-point pill instead of the full-height button. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  brandColors,
  icon,
  leading,
  trailingIcon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { content, fill, border } = brandColors ?? VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) {
          onPress();
        }
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && leading}
      {!isBusy && icon !== undefined && <Icon name={icon} color={content} />}
      <AppText
        variant="cardTitle"
        color={content}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
      {trailingIcon !== undefined && <Icon name={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  compact: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  compactLabel: { fontSize: 14 },
});
