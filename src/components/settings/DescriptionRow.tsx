import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface DescriptionRowProps {
  icon: IconName;
  title: string;
  description: string;
}

/** A read-only row of a `SettingsSection`, with a paragraph under its title. */
export function DescriptionRow({ icon, title, description }: DescriptionRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={22} color={colors.primary} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText color={colors.secondaryText}>{description}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
