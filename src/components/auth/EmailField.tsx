import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../common/TextField';

export function EmailField(textFieldProps: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field whose content type is username.
      textContentType="username"
      {...textFieldProps}
    />
  );
}
