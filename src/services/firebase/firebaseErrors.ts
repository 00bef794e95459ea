import { FirebaseError } from 'firebase/app';
import { ServiceError, type ServiceErrorCode } from '../serviceError';

const SERVICE_ERROR_CODES: Record<string, ServiceErrorCode> = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-login-credentials': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/missing-password': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/invalid-email': 'invalid_email',
  'auth/missing-email': 'invalid_email',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/account-exists-with-different-credential': 'account_exists_with_other_provider',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'timeout',
  'functions/unavailable': 'network',
  'functions/deadline-exceeded': 'timeout',
  // The SDK sends a call without its ID token when the token refresh cannot reach the server.
  'functions/unauthenticated': 'network',
  // Firestore's codes have no prefix.
  unavailable: 'network',
  aborted: 'network',
  cancelled: 'network',
  unauthenticated: 'network',
  'deadline-exceeded': 'timeout',
};

/** The message of a callable's error ends with the HTTP status, which is 0 without a response. */
function isUnansweredCall(error: FirebaseError): boolean {
  return error.code === 'functions/internal' && error.message.endsWith('[0]');
}

export function toServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) {
    return error;
  }
  if (!(error instanceof FirebaseError)) {
    return new ServiceError('unknown', String(error));
  }
  const code = isUnansweredCall(error) ? 'network' : SERVICE_ERROR_CODES[error.code];
  return new ServiceError(code ?? 'unknown', `${error.code}: ${error.message}`);
}

/** Runs `operation` and converts whatever it throws to a `ServiceError`. */
export async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw toServiceError(error);
  }
}
