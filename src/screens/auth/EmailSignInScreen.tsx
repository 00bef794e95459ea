import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  accountCreationFormSchema,
  MIN_PASSWORD_LENGTH,
  signInFormSchema,
} from '@sunweeks/domain/credentialForms';
import { getAuthErrorMessage } from '../../components/auth/authMessages';
import { EmailField } from '../../components/auth/EmailField';
import { PasswordField } from '../../components/auth/PasswordField';
import { FormLayout } from '../../components/common/FormLayout';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TextButton } from '../../components/common/TextButton';
import { FormCard } from '../../components/form/FormCard';
import { PrivacyNote } from '../../components/form/PrivacyNote';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/serviceError';
import { createAccount, signInWithEmail } from '../../store/thunks/authThunks';
import { spacing } from '../../theme';

const MODE_OPTIONS = [
  { value: false, label: 'Sign in' },
  { value: true, label: 'Create account' },
];

export function EmailSignInScreen({ navigation }: ScreenProps<'EmailSignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const [isNewAccount, setIsNewAccount] = useState(false);
  const { control, handleSubmit, setError, setFocus, reset, formState } = useForm({
    resolver: zodResolver(isNewAccount ? accountCreationFormSchema : signInFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const emailProps = useTextFieldProps(control, 'email');
  const passwordProps = useTextFieldProps(control, 'password');

  const submitForm = handleSubmit(async credentials => {
    try {
      await dispatch(isNewAccount ? createAccount(credentials) : signInWithEmail(credentials));
    } catch (error) {
      setError('root', { message: getAuthErrorMessage(getErrorCode(error)) });
    }
  });

  function changeMode(isNewAccountSelected: boolean): void {
    setIsNewAccount(isNewAccountSelected);
    reset(undefined, { keepValues: true });
  }

  return (
    <FormLayout
      title="Continue with email"
      footer={
        <SubmitButton
          label={isNewAccount ? 'Create account' : 'Sign in'}
          errorMessage={formState.errors.root?.message}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormCard>
        <SegmentedControl
          label="Sign in or create an account"
          options={MODE_OPTIONS}
          value={isNewAccount}
          onChange={changeMode}
        />
        <EmailField
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
          {...emailProps}
        />
        <PasswordField
          autoComplete={isNewAccount ? 'new-password' : 'current-password'}
          placeholder={isNewAccount ? `${MIN_PASSWORD_LENGTH} or more characters` : undefined}
          enterKeyHint="go"
          onSubmitEditing={() => submitForm()}
          {...passwordProps}
        />
      </FormCard>
      {isNewAccount ? (
        <PrivacyNote>We use your email only for your account.</PrivacyNote>
      ) : (
        <TextButton
          label="Forgot password?"
          onPress={() => navigation.navigate('PasswordReset', { email: emailProps.value })}
          style={styles.resetButton}
        />
      )}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'center', marginTop: -spacing.sm },
});
