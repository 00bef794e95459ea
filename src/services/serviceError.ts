export type ServiceErrorCode =
  | 'wrong_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'invalid_email'
  | 'too_many_attempts'
  | 'account_exists_with_other_provider'
  | 'network'
  | 'timeout'
  | 'zip_not_found'
  | 'unknown';

/** The only error that a backend service rejects with. Its `message` is for developers. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'unknown';
}

/** Returns true when the server gave no response, as opposed to a refusal. */
export function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'network' || code === 'timeout';
}
