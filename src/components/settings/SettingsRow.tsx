import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, CONTROL_HEIGHT, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  value?: string;
  /** Omit it for a read-only row. */
  onPress?: () => void;
  /** Presents the row as an action: its icon and label take this colour, and it has no chevron. */
  actionColor?: string;
  isBusy?: boolean;
}

export function SettingsRow({
  icon,
  label,
  value,
  onPress,
  actionColor,
  isBusy = false,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} size={22} color={actionColor ?? colors.primary} />
      <View style={styles.texts}>
        <AppText color={actionColor} style={styles.text}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color={colors.secondaryText} style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={value === undefined ? label : `${label}, ${value}`}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isBusy && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      {actionColor === undefined && <Icon name="chevron-right" color={colors.secondaryText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
