import { useContext, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { colors, MIN_TOUCH_TARGET_SIZE, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { ChipRowContext } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ChipProps extends ButtonAction {
  /** `radio` for one of several, `checkbox` for any of several, `button` for an action. */
  role: 'radio' | 'checkbox' | 'button';
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  avatar?: ReactElement;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role,
  isSelected = false,
  isDisabled = false,
  avatar,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const scrollToChip = useContext(ChipRowContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const isRowRadio = role === 'radio' && scrollToChip !== null;
  useEffect(() => {
    if (isSelected && layout !== null) {
      scrollToChip?.(layout);
    }
  }, [isSelected, layout, scrollToChip]);

  const color = isSelected ? colors.primary : colors.text;
  return (
    <Touchable
      role={role}
      label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={isRowRadio ? event => setLayout(event.nativeEvent.layout) : undefined}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.pill,
          avatar !== undefined && styles.pillWithAvatar,
          isSelected && styles.selectedPill,
        ]}
      >
        {avatar}
        {icon !== undefined && <Icon name={icon} size={17} color={color} />}
        <AppText
          variant="control"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon !== undefined && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_TARGET_SIZE, maxWidth: 260, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  pillWithAvatar: { paddingLeft: spacing.xs },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.selectedFill },
  label: { flexShrink: 1 },
});
