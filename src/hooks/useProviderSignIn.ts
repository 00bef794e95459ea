import { useState } from 'react';
import { getErrorCode, type ServiceErrorCode } from '../services/serviceError';
import { selectIsOnline } from '../store/selectors/deviceSelectors';
import { signInWithApple, signInWithGoogle } from '../store/thunks/authThunks';
import { useAppStore } from './useAppStore';

const SIGN_IN_THUNKS = { apple: signInWithApple, google: signInWithGoogle };

export type SignInProvider = keyof typeof SIGN_IN_THUNKS;

interface ProviderSignIn {
  /** The provider whose sign-in is in progress. */
  activeProvider: SignInProvider | null;
  /** The failure of the last sign-in. A cancellation is not a failure. */
  errorCode: ServiceErrorCode | null;
  startSignIn: (provider: SignInProvider) => Promise<void>;
}

export function useProviderSignIn(): ProviderSignIn {
  const store = useAppStore();
  const [activeProvider, setActiveProvider] = useState<SignInProvider | null>(null);
  const [errorCode, setErrorCode] = useState<ServiceErrorCode | null>(null);

  async function startSignIn(provider: SignInProvider): Promise<void> {
    if (activeProvider !== null) {
      return;
    }
    setActiveProvider(provider);
    setErrorCode(null);
    try {
      await store.dispatch(SIGN_IN_THUNKS[provider]());
    } catch (error) {
      console.warn(`Sign-in with provider ${provider} failed`, error);
      // The native SDKs have no common error code for a missing connection.
      setErrorCode(selectIsOnline(store.getState()) ? getErrorCode(error) : 'network');
    }
    setActiveProvider(null);
  }

  return { activeProvider, errorCode, startSignIn };
}
