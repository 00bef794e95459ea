import type { EmailCredentials } from '../../services/backendServices';
import { ServiceError } from '../../services/serviceError';
import { selectUser } from '../selectors/authSelectors';
import { selectIsOnline } from '../selectors/deviceSelectors';
import type { AppThunk } from '../storeTypes';

// These thunks reject on failure; `getErrorCode` classifies the error.

export type NativeFlowResult = 'completed' | 'cancelled';

export function signInWithEmail(credentials: EmailCredentials): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { auth }) => auth.signInWithEmail(credentials);
}

export function createAccount(credentials: EmailCredentials): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { auth }) => auth.createAccount(credentials);
}

export function sendPasswordReset(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { auth }) => auth.sendPasswordReset(email);
}

export function signInWithApple(): AppThunk<Promise<NativeFlowResult>> {
  return async (_dispatch, _getState, { auth, appleSignIn }) => {
    const credential = await appleSignIn.requestCredential();
    if (credential === null) {
      return 'cancelled';
    }
    await auth.signInWithApple(credential);
    return 'completed';
  };
}

export function signInWithGoogle(): AppThunk<Promise<NativeFlowResult>> {
  return async (_dispatch, _getState, { auth, googleSignIn }) => {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken === null) {
      return 'cancelled';
    }
    await auth.signInWithGoogle(idToken);
    return 'completed';
  };
}

/** Discards the pending writes, so the caller runs `flushPendingWrites` and asks first. */
export function signOut(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { getSyncEngine }) => getSyncEngine().signOut();
}

export function deleteAccount(): AppThunk<Promise<NativeFlowResult>> {
  return async (_dispatch, getState, { appleSignIn, getSyncEngine }) => {
    if (!selectIsOnline(getState())) {
      throw new ServiceError('network', 'deleteAccount requires a connection');
    }
    let appleAuthorizationCode: string | null = null;
    // The server needs a fresh authorization code to revoke the Apple token.
    if (selectUser(getState())?.isAppleAccount) {
      const credential = await appleSignIn.requestCredential();
      if (credential === null) {
        return 'cancelled';
      }
      appleAuthorizationCode = credential.authorizationCode;
    }
    await getSyncEngine().deleteAccount(appleAuthorizationCode);
    return 'completed';
  };
}
