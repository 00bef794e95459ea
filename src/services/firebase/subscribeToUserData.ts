import { doc, onSnapshot, type Firestore } from 'firebase/firestore';
import {
  USER_COLLECTIONS,
  type UserCollection,
  type UserDocument,
} from '@sunweeks/domain/documentChanges';
import type { UserDataListener } from '../backendServices';
import type { Unsubscribe } from '../deviceServices';
import { parseUserDocument } from './documentConversion';
import { buildOwnerQuery } from './documentReferences';
import { toServiceError } from './firebaseErrors';

// Offline, the SDK emits an empty `fromCache` snapshot, which must not replace the app's cache.
// Without metadata changes, it would not report that an equal snapshot later came from the server.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function subscribeToProfile(
  firestore: Firestore,
  userId: string,
  listener: UserDataListener,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, 'users', userId),
    LISTEN_OPTIONS,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        const profile = parseUserDocument('users', snapshot);
        const documentsById = profile ? { [userId]: profile } : {};
        listener.onSnapshot({ collection: 'users', documentsById });
      }
    },
    error => listener.onError(toServiceError(error)),
  );
}

function subscribeToCollection(
  firestore: Firestore,
  collection: UserCollection,
  userId: string,
  listener: UserDataListener,
): Unsubscribe {
  // Kept between snapshots, so that only changed documents are parsed.
  const documentsById: Record<string, UserDocument> = {};
  let wasFromCache = true;
  return onSnapshot(
    buildOwnerQuery(firestore, collection, userId),
    LISTEN_OPTIONS,
    snapshot => {
      const changes = snapshot.docChanges();
      for (const change of changes) {
        const document = change.type !== 'removed' && parseUserDocument(collection, change.doc);
        if (document) {
          documentsById[change.doc.id] = document;
        } else {
          delete documentsById[change.doc.id];
        }
      }
      if (!snapshot.metadata.fromCache) {
        const changedIds = wasFromCache ? undefined : changes.map(change => change.doc.id);
        listener.onSnapshot({ collection, documentsById: { ...documentsById }, changedIds });
      }
      wasFromCache = snapshot.metadata.fromCache;
    },
    error => listener.onError(toServiceError(error)),
  );
}

/** Opens one listener for each collection, however many documents the parent has. */
export function subscribeToUserData(
  firestore: Firestore,
  userId: string,
  listener: UserDataListener,
): Unsubscribe {
  const subscriptions = USER_COLLECTIONS.map(collection =>
    collection === 'users'
      ? subscribeToProfile(firestore, userId, listener)
      : subscribeToCollection(firestore, collection, userId, listener),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
