import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import type { DeleteAccountRequest } from '@sunweeks/domain/accountDeletion';
import type { AuthService, AuthUser } from '../backendServices';
import { ServiceError } from '../serviceError';
import { callFunction } from './callFunction';
import { toServiceError, translateErrors } from './firebaseErrors';

const APPLE_PROVIDER_ID = 'apple.com';
const DELETE_ACCOUNT_TIMEOUT_MS = 70_000;

function toAuthUser({ uid, email, providerData }: User): AuthUser {
  const isAppleAccount = providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
  return { uid, email, isAppleAccount };
}

/** Auth copies both from Apple and Google. After a failure, the next start-up tries again. */
function clearNameAndPhoto(user: User): void {
  if (user.displayName || user.photoURL) {
    // The Auth API ignores or rejects null, whereas an empty string clears the field.
    updateProfile(user, { displayName: '', photoURL: '' }).catch(error =>
      console.warn('Could not clear displayName and photoURL', error),
    );
  }
}

async function signInWithProvider(auth: Auth, credential: AuthCredential): Promise<void> {
  try {
    await signInWithCredential(auth, credential);
  } catch (error) {
    const { code, message } = toServiceError(error);
    // A rejected ID token has the same Firebase code as a wrong password.
    throw new ServiceError(code === 'wrong_credentials' ? 'unknown' : code, message);
  }
}

export function createAuthService(auth: Auth, functions: Functions): AuthService {
  return {
    subscribe: listener =>
      onAuthStateChanged(auth, user => {
        if (user) {
          clearNameAndPhoto(user);
        }
        listener(user && toAuthUser(user));
      }),

    async signInWithEmail({ email, password }) {
      await translateErrors(() => signInWithEmailAndPassword(auth, email, password));
    },

    async createAccount({ email, password }) {
      const { user } = await translateErrors(() =>
        createUserWithEmailAndPassword(auth, email, password),
      );
      sendEmailVerification(user).catch(error =>
        console.warn('Could not send the verification email', error),
      );
    },

    async sendPasswordReset(email) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        const serviceError = toServiceError(error);
        // An unknown address is not an error, which would reveal who has an account.
        if (serviceError.code !== 'wrong_credentials') {
          throw serviceError;
        }
      }
    },

    signInWithApple: ({ idToken, rawNonce }) =>
      signInWithProvider(
        auth,
        new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce }),
      ),

    signInWithGoogle: idToken => signInWithProvider(auth, GoogleAuthProvider.credential(idToken)),

    signOut: () => translateErrors(() => signOut(auth)),

    async deleteAccount(appleAuthorizationCode) {
      const request: DeleteAccountRequest = { apple_authorization_code: appleAuthorizationCode };
      await translateErrors(() =>
        callFunction(functions, 'deleteAccount', request, DELETE_ACCOUNT_TIMEOUT_MS),
      );
    },
  };
}
