import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { TextButton } from './TextButton';

interface SnackbarProps {
  message: string;
  actions: ButtonAction[];
}

export function Snackbar({ message, actions }: SnackbarProps): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.snackbar}>
      <AppText variant="control" color={colors.inverseText} style={styles.message}>
        {message}
      </AppText>
      {actions.map(action => (
        <TextButton key={action.label} color={colors.inverseAccent} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14, fontWeight: '400' },
});
