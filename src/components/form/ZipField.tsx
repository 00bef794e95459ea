import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { normalizeZipInput } from '@sunweeks/domain/zipForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ZipLookup } from '../../hooks/useZipLookup';
import { colors, statusColors } from '../../theme';
import { IconText } from '../common/IconText';
import { TextButton } from '../common/TextButton';
import { TextField, type TextFieldProps } from '../common/TextField';

const LOOKUP_ERROR_MESSAGES: Partial<Record<ZipLookup['status'], string>> = {
  not_found: "We couldn't find that ZIP.",
  failed: "We can't look up ZIP codes right now. Check your connection.",
};

interface ZipFieldProps extends Partial<Omit<TextFieldProps, 'trailing'>> {
  value: string;
  /** Receives at most five digits. */
  onChangeText: (zip: string) => void;
  /** The result of `useZipLookup(value)`. */
  lookup: ZipLookup;
}

export function ZipField({
  label = 'ZIP code',
  onChangeText,
  lookup: { status, location, resolveLocation },
  errorMessage,
  ...textFieldProps
}: ZipFieldProps): ReactElement {
  const townText = location && `${location.town}, ${location.state}`;
  useAnnouncement(townText);
  return (
    <TextField
      label={label}
      inputMode="numeric"
      autoComplete="postal-code"
      onChangeText={text => onChangeText(normalizeZipInput(text))}
      errorMessage={LOOKUP_ERROR_MESSAGES[status] ?? errorMessage}
      trailing={
        <View style={styles.status}>
          {status === 'loading' && (
            <View accessible aria-label="Looking up ZIP">
              <ActivityIndicator color={colors.secondaryText} />
            </View>
          )}
          {townText !== null && (
            <IconText icon="check-circle" text={townText} color={statusColors.success.foreground} />
          )}
          {status === 'failed' && (
            <TextButton label="Retry" accessibilityLabel="Retry ZIP" onPress={resolveLocation} />
          )}
        </View>
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '62%', paddingVertical: 3, paddingRight: 14 },
});
