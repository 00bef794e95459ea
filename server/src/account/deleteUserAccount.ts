import type { DeleteAccountRequest } from '@sunweeks/domain/accountDeletion';
import { addDays } from 'date-fns/addDays';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import type { AppleClient } from './appleClient';

/** The collections whose documents name their owner in `user_id`, apart from `users`. */
const OWNED_COLLECTION_IDS = ['children', 'saves', 'assignments', 'feedback'];
const DELETE_BATCH_SIZE = 500;

/** Outlasts every ID token, and gives a phone time to resume a deletion that failed partway. */
const MARKER_LIFETIME_DAYS = 30;

export interface AccountServices {
  firestore: Firestore;
  auth: Pick<Auth, 'deleteUser'>;
  appleClient: AppleClient;
}

async function deleteOwnedDocuments(
  firestore: Firestore,
  collectionId: string,
  userId: string,
): Promise<void> {
  const query = firestore
    .collection(collectionId)
    .where('user_id', '==', userId)
    .select()
    .limit(DELETE_BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = firestore.batch();
    page.docs.forEach(document => batch.delete(document.ref));
    await batch.commit();
  }
}

async function deleteAuthUser(auth: AccountServices['auth'], userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) {
      throw error;
    }
  }
}

/** Never rejects, because a failure at Apple must not block the deletion. */
async function revokeAppleToken(
  appleClient: AppleClient,
  authorizationCode: string,
): Promise<void> {
  try {
    await appleClient.revokeAuthorization(authorizationCode);
  } catch (error) {
    logger.error('Apple token revocation failed', error);
  }
}

/** Deletes every document of `userId` and then the Auth user. Idempotent. */
export async function deleteUserAccount(
  { firestore, auth, appleClient }: AccountServices,
  userId: string,
  { apple_authorization_code: authorizationCode }: DeleteAccountRequest,
): Promise<void> {
  // The security rules refuse the user's writes from here on, so no document can reappear.
  await firestore
    .collection('deleted_users')
    .doc(userId)
    .set({ expires_at: addDays(Date.now(), MARKER_LIFETIME_DAYS) });
  await Promise.all([
    firestore.collection('users').doc(userId).delete(),
    ...OWNED_COLLECTION_IDS.map(collectionId =>
      deleteOwnedDocuments(firestore, collectionId, userId),
    ),
    ...(authorizationCode ? [revokeAppleToken(appleClient, authorizationCode)] : []),
  ]);
  // Last, so that the user can still sign in and retry after a failure above.
  await deleteAuthUser(auth, userId);
}
