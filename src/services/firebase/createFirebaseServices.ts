import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '@sunweeks/domain/callables';
import type { BackendServices } from '../backendServices';
import { createAuthService } from './authService';
import { createCatalogService } from './catalogService';
import { createFirestoreClient } from './firestoreClient';
import { createUserDataService } from './userDataService';

export interface FirebaseServicesOptions {
  firebaseOptions: FirebaseOptions;
  /** On a phone, `createAuthPersistence(secureStorage)`. */
  authPersistence: Persistence;
  appName?: string;
  // Each hook runs before the first use of its instance.
  configureAuth?: (auth: Auth) => void;
  configureFunctions?: (functions: Functions) => void;
  /** Runs again for the new instance that follows a sign-out. */
  configureFirestore?: (firestore: Firestore) => void;
}

export function createFirebaseServices(options: FirebaseServicesOptions): BackendServices {
  const app = initializeApp(options.firebaseOptions, options.appName);
  const auth = initializeAuth(app, { persistence: options.authPersistence });
  options.configureAuth?.(auth);
  // The SDK recognises a region only if `new URL(region)` throws, which React Native's URL does not.
  const functionsOrigin = `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net`;
  const functions = getFunctions(app, functionsOrigin);
  options.configureFunctions?.(functions);
  const firestoreClient = createFirestoreClient(app, options.configureFirestore);
  return {
    auth: createAuthService(auth, functions),
    catalog: createCatalogService(firestoreClient, functions),
    userData: createUserDataService(firestoreClient),
  };
}
