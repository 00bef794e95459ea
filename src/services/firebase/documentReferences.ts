import {
  collection,
  doc,
  query,
  where,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import type { UserCollection } from '@sunweeks/domain/documentChanges';
import { getSaveId } from '@sunweeks/domain/userDocuments';

export function getProfileReference(
  firestore: Firestore,
  { user_id }: { user_id: string },
): DocumentReference {
  return doc(firestore, 'users', user_id);
}

export function getChildReference(
  firestore: Firestore,
  { child_id }: { child_id: string },
): DocumentReference {
  return doc(firestore, 'children', child_id);
}

export function getSaveReference(
  firestore: Firestore,
  { user_id, camp_id }: { user_id: string; camp_id: string },
): DocumentReference {
  return doc(firestore, 'saves', getSaveId(user_id, camp_id));
}

/** The security rules refuse a list without this filter. */
export function buildOwnerQuery(
  firestore: Firestore,
  collectionId: UserCollection,
  userId: string,
): Query {
  return query(collection(firestore, collectionId), where('user_id', '==', userId));
}
