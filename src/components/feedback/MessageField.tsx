import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countMessageCharacters } from '@sunweeks/domain/feedbackForm';
import { formatInteger } from '@sunweeks/domain/textFormatting';
import { MAX_FEEDBACK_MESSAGE_LENGTH } from '@sunweeks/domain/userDocuments';
import { colors, spacing, statusColors } from '../../theme';
import { AppText } from '../common/AppText';
import { TextField, type TextFieldProps } from '../common/TextField';

/** A multiline field with a counter. It has no `maxLength`, which would silently cut pasted text. */
export function MessageField(textFieldProps: TextFieldProps & { value: string }): ReactElement {
  const characterCount = countMessageCharacters(textFieldProps.value);
  const isTooLong = characterCount > MAX_FEEDBACK_MESSAGE_LENGTH;
  const countText = formatInteger(characterCount);
  const limitText = formatInteger(MAX_FEEDBACK_MESSAGE_LENGTH);
  return (
    <View>
      <TextField multiline {...textFieldProps} />
      <AppText
        aria-label={`${countText} of ${limitText} characters`}
        variant={isTooLong ? 'label' : 'metadata'}
        color={isTooLong ? statusColors.danger.foreground : colors.secondaryText}
        style={styles.counter}
      >
        {countText} / {limitText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end', marginTop: spacing.xs },
});
