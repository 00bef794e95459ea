import { z } from 'zod';

export const APPLE_SIGN_IN_SECRET_NAME = 'APPLE_SIGN_IN';

/** The JSON value of the Functions secret. */
export const appleSignInSecretSchema = z.object({
  team_id: z.string(),
  key_id: z.string(),
  /** The contents of the key's .p8 file. */
  private_key: z.string(),
  /** The client id of authorization codes from iOS. */
  bundle_id: z.string(),
  /** The client id of authorization codes from Android. */
  services_id: z.string(),
  /** The return URL that Android sends with `services_id`. */
  redirect_uri: z.string(),
});

export type AppleSignInSecret = z.output<typeof appleSignInSecretSchema>;
