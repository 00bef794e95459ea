import { z } from 'zod';

/** The variables of `.env`, as react-native-config exposes them. */
type ConfigVariables = Record<string, string | undefined>;

const requiredVariableSchema = z.string().trim().min(1);

const firebaseConfigSchema = z
  .object({
    FIREBASE_API_KEY: requiredVariableSchema,
    FIREBASE_PROJECT_ID: requiredVariableSchema,
    FIREBASE_APP_ID: requiredVariableSchema,
  })
  .transform(variables => ({
    apiKey: variables.FIREBASE_API_KEY,
    projectId: variables.FIREBASE_PROJECT_ID,
    appId: variables.FIREBASE_APP_ID,
  }));

export const googleConfigSchema = z
  .object({
    GOOGLE_WEB_CLIENT_ID: requiredVariableSchema,
    GOOGLE_IOS_CLIENT_ID: requiredVariableSchema,
    GOOGLE_IOS_URL_SCHEME: requiredVariableSchema,
  })
  // Google's iOS SDK crashes at sign-in unless Info.plist declares the reversed client id.
  .refine(
    variables =>
      variables.GOOGLE_IOS_URL_SCHEME ===
      variables.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.'),
    { path: ['GOOGLE_IOS_URL_SCHEME'] },
  )
  .transform(variables => ({
    webClientId: variables.GOOGLE_WEB_CLIENT_ID,
    iosClientId: variables.GOOGLE_IOS_CLIENT_ID,
  }));

export const appleConfigSchema = z
  .object({
    APPLE_SERVICES_ID: requiredVariableSchema,
    FIREBASE_PROJECT_ID: requiredVariableSchema,
  })
  .transform(variables => ({
    servicesId: variables.APPLE_SERVICES_ID,
    redirectUri: `https://${variables.FIREBASE_PROJECT_ID}.firebaseapp.com/__/auth/handler`,
  }));

export const mapboxConfigSchema = z
  .object({
    MAPBOX_ACCESS_TOKEN: z
      .string()
      .trim()
      .refine(token => token === '' || token.startsWith('pk.'), 'must start with "pk."')
      .optional(),
  })
  .transform(variables => ({ accessToken: variables.MAPBOX_ACCESS_TOKEN || null }));

const appConfigSchema = z.object({
  firebase: firebaseConfigSchema,
  google: googleConfigSchema,
  apple: appleConfigSchema,
  mapbox: mapboxConfigSchema,
});

export type AppConfig = z.output<typeof appConfigSchema>;

type AppConfigResult =
  { isValid: true; config: AppConfig } | { isValid: false; variableNames: string[] };

/** Returns the configuration of a release build, or the names of its missing and invalid variables. */
export function parseAppConfig(variables: ConfigVariables): AppConfigResult {
  const result = appConfigSchema.safeParse({
    firebase: variables,
    google: variables,
    apple: variables,
    mapbox: variables,
  });
  if (result.success) {
    return { isValid: true, config: result.data };
  }
  const variableNames = result.error.issues.map(({ path: [, variableName] }) =>
    String(variableName),
  );
  return { isValid: false, variableNames: [...new Set(variableNames)] };
}
