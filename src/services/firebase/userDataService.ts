import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import type { UserDataService } from '../backendServices';
import { translateErrors } from './firebaseErrors';
import type { FirestoreClient } from './firestoreClient';
import { sendWrite } from './sendWrite';
import { subscribeToUserData } from './subscribeToUserData';

export function createUserDataService(client: FirestoreClient): UserDataService {
  return {
    subscribe: (userId, listener) => subscribeToUserData(client.getInstance(), userId, listener),

    sendWrite: write => translateErrors(() => sendWrite(client.getInstance(), write)),

    isAccountDeleted: userId =>
      translateErrors(async () => {
        const marker = await getDocFromServer(doc(client.getInstance(), 'deleted_users', userId));
        return marker.exists();
      }),

    reconnect: () =>
      translateErrors(async () => {
        // The SDK runs operations in call order, so no read can fall between these two and fail.
        const firestore = client.getInstance();
        await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
      }),

    terminate: () => translateErrors(() => client.terminate()),
  };
}
