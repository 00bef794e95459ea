import { z } from 'zod';

const MAX_AUTHORIZATION_CODE_LENGTH = 1000;

export const deleteAccountRequestSchema = z.object(
  {
    // The callable protocol encodes undefined as null.
    apple_authorization_code: z
      .string(`must be a string of at most ${MAX_AUTHORIZATION_CODE_LENGTH} characters`)
      .max(MAX_AUTHORIZATION_CODE_LENGTH)
      .nullish(),
  },
  'must be an object',
);

export type DeleteAccountRequest = z.output<typeof deleteAccountRequestSchema>;
