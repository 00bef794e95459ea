import type { FirebaseApp } from 'firebase/app';
import { initializeFirestore, terminate, type Firestore } from 'firebase/firestore';

/** A terminated Firestore instance is unusable, so each signed-in session gets its own. */
export interface FirestoreClient {
  getInstance(): Firestore;
  terminate(): Promise<void>;
}

export function createFirestoreClient(
  app: FirebaseApp,
  configureFirestore?: (firestore: Firestore) => void,
): FirestoreClient {
  let instance: Firestore | null = null;
  return {
    getInstance() {
      if (instance === null) {
        instance = initializeFirestore(app, { ignoreUndefinedProperties: true });
        configureFirestore?.(instance);
      }
      return instance;
    },

    async terminate() {
      const previousInstance = instance;
      instance = null;
      if (previousInstance !== null) {
        await terminate(previousInstance);
      }
    },
  };
}
