import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from '../common/TextField';

export function PasswordField(textFieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={isRevealed ? 'Hide password' : 'Show password'}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color={colors.secondaryText}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: spacing.xs },
});
