import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, CONTROL_HEIGHT, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface FilterButtonProps {
  activeFilterCount: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function FilterButton({
  activeFilterCount,
  ...buttonProps
}: FilterButtonProps): ReactElement {
  return (
    <View>
      <IconButton
        isElevated
        label="Filters"
        icon="tune-variant"
        style={styles.button}
        {...buttonProps}
      />
      {activeFilterCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tag" color={colors.inverseText} allowFontScaling={false}>
            {activeFilterCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
