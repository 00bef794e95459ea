import type { AppleSignInService, GoogleSignInService } from '../../src/services/deviceServices';

/** The Auth emulator accepts these claims, as plain JSON, in place of a signed ID token. */
export interface IdTokenClaims {
  sub: string;
  email?: string;
  name?: string;
  picture?: string;
}

/** Assign to either field to change what the next native flow does. */
export interface FakeSignInSettings {
  claims: IdTokenClaims;
  outcome: 'success' | 'cancel' | 'failure';
}

export type FakeAppleSignIn = AppleSignInService & FakeSignInSettings;
export type FakeGoogleSignIn = GoogleSignInService & FakeSignInSettings;

function createIdToken({ claims, outcome }: FakeSignInSettings): string | null {
  if (outcome === 'failure') {
    throw new Error('The fake sign-in failed because its outcome is "failure"');
  }
  return outcome === 'cancel' ? null : JSON.stringify({ email_verified: true, ...claims });
}

export function createFakeAppleSignIn(
  claims: IdTokenClaims = { sub: 'apple-parent', email: 'apple-parent@example.com' },
): FakeAppleSignIn {
  const signIn: FakeAppleSignIn = {
    claims,
    outcome: 'success',
    async requestCredential() {
      const idToken = createIdToken(signIn);
      // Without an authorization code, deleting the account sends no request to Apple.
      return idToken === null ? null : { idToken, rawNonce: 'fake-nonce', authorizationCode: null };
    },
  };
  return signIn;
}

export function createFakeGoogleSignIn(
  claims: IdTokenClaims = { sub: 'google-parent', email: 'google-parent@example.com' },
): FakeGoogleSignIn {
  const signIn: FakeGoogleSignIn = {
    claims,
    outcome: 'success',
    requestIdToken: async () => createIdToken(signIn),
  };
  return signIn;
}
