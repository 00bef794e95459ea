import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface BlockDetailProps {
  text: string;
  color: string;
  icon?: IconName;
  isEmphasized?: boolean;
}

/** One line under the camp name in a block. */
export function BlockDetail({
  text,
  color,
  icon,
  isEmphasized = false,
}: BlockDetailProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon !== undefined && <Icon name={icon} size={14} color={color} />}
      <AppText variant="tag" color={color} style={[styles.text, !isEmphasized && styles.regular]}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
  regular: { fontWeight: '400' },
});
