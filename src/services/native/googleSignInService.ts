import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { AppConfig } from '../../config/appConfig';
import type { GoogleSignInService } from '../deviceServices';

export function createGoogleSignInService(config: AppConfig['google']): GoogleSignInService {
  return {
    async requestIdToken() {
      GoogleSignin.configure(config);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }

      // Only Firebase keeps a session. Google's would outlive the app's sign-out, with the parent's
      // profile, and would skip the account chooser at the next sign-in.
      await GoogleSignin.signOut().catch((error: unknown) => {
        console.warn('GoogleSignin.signOut failed', error);
      });

      if (!response.data.idToken) {
        throw new Error('The Google sign-in response has no ID token; check GOOGLE_WEB_CLIENT_ID');
      }
      return response.data.idToken;
    },
  };
}
