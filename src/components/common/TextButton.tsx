import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

interface TextButtonProps extends ButtonAction {
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = colors.primary,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={[styles.button, style]}>
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontWeight: '600' },
});
