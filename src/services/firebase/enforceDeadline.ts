import { ServiceError } from '../serviceError';

/** Rejects with a `timeout` error after `timeoutMs`. It does not cancel `operation`. */
export function enforceDeadline<Result>(
  operation: Promise<Result>,
  operationName: string,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ServiceError('timeout', `${operationName} timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
