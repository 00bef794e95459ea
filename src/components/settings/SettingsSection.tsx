import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface SettingsSectionProps extends PropsWithChildren {
  title?: string;
  /** Shown after `title`. */
  trailing?: ReactNode;
}

/** A card with a divider between each two of its `children`. */
export function SettingsSection({ title, trailing, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText role="heading" variant="label" color={colors.secondaryText} style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
      )}
      <Card>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  // As tall as a tag, so that the rows stay still when `trailing` appears.
  header: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
});
