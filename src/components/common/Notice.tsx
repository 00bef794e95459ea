import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, statusColors, type StatusVariant } from '../../theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

const DEFAULT_ICONS: Record<StatusVariant, IconName> = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  neutral: 'information-outline',
};

interface NoticeProps extends PropsWithChildren {
  variant: StatusVariant;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. `children` is its text. */
export function Notice({
  variant,
  icon = DEFAULT_ICONS[variant],
  action,
  style,
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = statusColors[variant];
  const isUrgent = variant === 'danger' || variant === 'warning';
  useAnnouncement(isUrgent ? Children.toArray(children).join('') : null);
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon name={icon} color={foreground} />
      <AppText role="alert" variant="control" color={foreground} style={styles.text}>
        {children}
      </AppText>
      {action !== undefined && <TextButton color={foreground} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.cell,
  },
  text: { flex: 1, paddingVertical: 10, fontWeight: '400' },
});
