import { FUNCTIONS_REGION } from '@sunweeks/domain/callables';
import { validateInput } from '@sunweeks/domain/validation';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import type { z } from 'zod';

/** Bounds the cost of a traffic spike. Each instance serves up to 80 requests at once. */
const DEFAULT_MAX_INSTANCES = 10;

export type Caller = NonNullable<CallableRequest['auth']>;

/**
 * Defines a callable that rejects a signed-out caller with `unauthenticated`, and data that fails
 * `requestSchema` with `invalid-argument` and the name of the field.
 */
export function defineCallable<Schema extends z.ZodType, Response>(
  requestSchema: Schema,
  handleRequest: (request: z.output<Schema>, caller: Caller) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall<unknown, Promise<Response>>(
    { region: FUNCTIONS_REGION, maxInstances: DEFAULT_MAX_INSTANCES, ...options },
    async ({ auth, data }) => {
      if (auth === undefined) {
        throw new HttpsError('unauthenticated', 'caller must be signed in');
      }
      const result = validateInput(requestSchema, data, 'request');
      if (!result.isValid) {
        throw new HttpsError('invalid-argument', result.errorMessage);
      }
      return handleRequest(result.value, auth);
    },
  );
}
