import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import type { AppConfig } from '../../config/appConfig';
import type { AppleSignInService } from '../deviceServices';

interface AppleResponse {
  idToken: string | null | undefined;
  authorizationCode: string | null;
}

async function runIosFlow(rawNonce: string): Promise<AppleResponse> {
  const response = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce: rawNonce,
  });
  return { idToken: response.identityToken, authorizationCode: response.authorizationCode };
}

async function runAndroidFlow(
  rawNonce: string,
  config: AppConfig['apple'],
): Promise<AppleResponse> {
  appleAuthAndroid.configure({
    clientId: config.servicesId,
    redirectUri: config.redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce: rawNonce,
  });
  const response = await appleAuthAndroid.signIn();
  // The Android module returns an empty string for an absent field.
  return { idToken: response.id_token, authorizationCode: response.code || null };
}

/** The library identifies a cancellation by `message` on Android and by `code` on iOS. */
function isCancellationError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return Platform.OS === 'android'
    ? error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED
    : 'code' in error && error.code === appleAuth.Error.CANCELED;
}

export function createAppleSignInService(config: AppConfig['apple']): AppleSignInService {
  return {
    async requestCredential() {
      // The library sends Apple the SHA-256 hash of the nonce; Firebase needs the raw value.
      const rawNonce = generateUuid();
      try {
        const { idToken, authorizationCode } =
          Platform.OS === 'android'
            ? await runAndroidFlow(rawNonce, config)
            : await runIosFlow(rawNonce);
        if (!idToken) {
          throw new Error('The Apple sign-in response has no ID token');
        }
        return { idToken, rawNonce, authorizationCode };
      } catch (error) {
        if (isCancellationError(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
