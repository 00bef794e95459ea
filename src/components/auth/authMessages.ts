import { INVALID_EMAIL_MESSAGE } from '@sunweeks/domain/credentialForms';
import type { ServiceErrorCode } from '../../services/serviceError';

export function getAuthErrorMessage(errorCode: ServiceErrorCode): string {
  switch (errorCode) {
    case 'wrong_credentials':
      return 'Wrong email or password';
    case 'network':
    case 'timeout':
      return "Can't reach sign-in, try again";
    case 'email_in_use':
      return 'That email already has an account. Sign in instead.';
    case 'account_exists_with_other_provider':
      return 'That email already has an account. Sign in the way you did before.';
    case 'invalid_email':
      return INVALID_EMAIL_MESSAGE;
    case 'weak_password':
      return 'Choose a stronger password';
    case 'too_many_attempts':
      return 'Too many tries. Wait a few minutes and try again.';
    default:
      return 'Something went wrong. Please try again.';
  }
}
