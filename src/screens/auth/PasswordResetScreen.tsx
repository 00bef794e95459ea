import { useState, type ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { passwordResetFormSchema } from '@sunweeks/domain/credentialForms';
import { getAuthErrorMessage } from '../../components/auth/authMessages';
import { EmailField } from '../../components/auth/EmailField';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FormLayout } from '../../components/common/FormLayout';
import { FormCard } from '../../components/form/FormCard';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorCode } from '../../services/serviceError';
import { sendPasswordReset } from '../../store/thunks/authThunks';
import { colors } from '../../theme';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const dispatch = useAppDispatch();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordResetFormSchema),
    defaultValues: { email: route.params.email },
  });
  const emailProps = useTextFieldProps(control, 'email');

  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await dispatch(sendPasswordReset(email));
      setSubmittedEmail(email);
    } catch (error) {
      setError('root', { message: getAuthErrorMessage(getErrorCode(error)) });
    }
  });

  if (submittedEmail !== null) {
    return (
      <FormLayout footer={<Button label="Back to sign in" onPress={navigation.goBack} />}>
        <EmptyState
          artwork="other"
          title="Check your email"
          message={`If ${submittedEmail} has an account, a link to reset its password is on the way.`}
        />
      </FormLayout>
    );
  }
  return (
    <FormLayout
      title="Reset your password"
      footer={
        <SubmitButton
          label="Send reset link"
          errorMessage={formState.errors.root?.message}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormCard>
        <AppText color={colors.secondaryText}>
          We'll email you a link to choose a new password.
        </AppText>
        <EmailField enterKeyHint="send" onSubmitEditing={() => submitForm()} {...emailProps} />
      </FormCard>
    </FormLayout>
  );
}
