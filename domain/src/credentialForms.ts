import { z } from 'zod';
import { formatLengthLimit } from './formMessages';

export const MIN_PASSWORD_LENGTH = 8;
export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com';

/** The limit of Firebase Authentication. */
const MAX_PASSWORD_LENGTH = 4096;

/** Zod's default pattern rejects deliverable addresses, such as those with `&` or an accent. */
const EMAIL_PATTERN = /^[^\s@]{1,64}@[^\s@.]+(?:\.[^\s@.]+)+$/;

export const passwordResetFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your email address')
    .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

/** Accepts a short password, because Firebase's reset page does not apply `MIN_PASSWORD_LENGTH`. */
export const signInFormSchema = passwordResetFormSchema.extend({
  password: z.string().min(1, 'Enter your password'),
});

export const accountCreationFormSchema = passwordResetFormSchema.extend({
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, formatLengthLimit(MAX_PASSWORD_LENGTH)),
});
