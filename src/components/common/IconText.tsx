import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: string;
  iconColor?: string;
}

/** One item of metadata: a small icon and its text. */
export function IconText({
  icon,
  text,
  color = colors.secondaryText,
  iconColor = color,
}: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={iconColor} />
      <AppText variant="metadata" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
