import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, statusColors } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** A sentence about what the app collects. `children` is its text. */
export function PrivacyNote({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="shield-check-outline" size={22} color={statusColors.success.foreground} />
      <AppText variant="control" color={colors.secondaryText} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, fontWeight: '400' },
});
