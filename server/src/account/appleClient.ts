import { SignJWT } from 'jose/jwt/sign';
import { importPKCS8 } from 'jose/key/import';
import { z } from 'zod';
import { appleSignInSecretSchema, type AppleSignInSecret } from './appleSignInSecret';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const CLIENT_SECRET_LIFETIME = '5 minutes';
const DEFAULT_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export interface AppleClient {
  /** Exchanges `authorizationCode` for the user's refresh token, and revokes that token. */
  revokeAuthorization(authorizationCode: string): Promise<void>;
}

export interface AppleClientOptions {
  /** Returns the secret's JSON value, which is available only while a function runs. */
  readSecret: () => unknown;
  origin?: string;
  /** Bounds all the requests of one revocation together. */
  timeoutMs?: number;
}

interface OAuthClient {
  client_id: string;
  redirect_uri?: string;
}

/**
 * A code is valid only for the client that requested it, and does not say which one that was. iOS
 * comes first, because the App Store requires the revocation.
 */
function listOAuthClients(secret: AppleSignInSecret): OAuthClient[] {
  return [
    { client_id: secret.bundle_id },
    { client_id: secret.services_id, redirect_uri: secret.redirect_uri },
  ];
}

async function signClientSecret(secret: AppleSignInSecret, clientId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: secret.key_id })
    .setIssuer(secret.team_id)
    .setSubject(clientId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime(CLIENT_SECRET_LIFETIME)
    .sign(await importPKCS8(secret.private_key, 'ES256'));
}

/** Returns the response body. */
async function postForm(
  url: string,
  fields: Record<string, string>,
  signal: AbortSignal,
): Promise<string> {
  const response = await fetch(url, { method: 'POST', body: new URLSearchParams(fields), signal });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}: ${body}`);
  }
  return body;
}

/** Creates a client of the Sign in with Apple REST API. */
export function createAppleClient({
  readSecret,
  origin = APPLE_ORIGIN,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: AppleClientOptions): AppleClient {
  async function revokeAsClient(
    secret: AppleSignInSecret,
    client: OAuthClient,
    code: string,
    signal: AbortSignal,
  ): Promise<void> {
    const credentials = {
      client_id: client.client_id,
      client_secret: await signClientSecret(secret, client.client_id),
    };
    const tokenBody = await postForm(
      `${origin}/auth/token`,
      { ...client, ...credentials, grant_type: 'authorization_code', code },
      signal,
    );
    const { refresh_token } = tokenResponseSchema.parse(JSON.parse(tokenBody));
    await postForm(
      `${origin}/auth/revoke`,
      { ...credentials, token: refresh_token, token_type_hint: 'refresh_token' },
      signal,
    );
  }

  return {
    async revokeAuthorization(authorizationCode) {
      const secret = appleSignInSecretSchema.parse(readSecret());
      const signal = AbortSignal.timeout(timeoutMs);
      const errorMessages: string[] = [];
      for (const client of listOAuthClients(secret)) {
        try {
          return await revokeAsClient(secret, client, authorizationCode, signal);
        } catch (error) {
          errorMessages.push(`client_id ${client.client_id}: ${String(error)}`);
        }
      }
      throw new Error(errorMessages.join('; '));
    },
  };
}
