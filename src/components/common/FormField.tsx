import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, CONTROL_HEIGHT, radii, spacing, statusColors } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FormFieldProps extends PropsWithChildren {
  label: string;
  errorMessage?: string;
  isFocused?: boolean;
}

/** The label, outline and inline error around an input. The input carries its own accessible name. */
export function FormField({
  label,
  errorMessage,
  isFocused = false,
  children,
}: FormFieldProps): ReactElement {
  const hasError = errorMessage !== undefined;
  useAnnouncement(hasError ? `${label}: ${errorMessage}` : null);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color={colors.secondaryText}>
        {label}
      </AppText>
      <View
        style={[
          styles.outline,
          isFocused && styles.focusedOutline,
          hasError && styles.errorOutline,
        ]}
      >
        {children}
      </View>
      {hasError && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color={statusColors.danger.foreground} />
          <AppText
            role="alert"
            variant="metadata"
            color={statusColors.danger.foreground}
            style={styles.errorText}
          >
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedOutline: { borderColor: colors.text },
  errorOutline: { borderColor: statusColors.danger.foreground },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  errorText: { flex: 1 },
});
