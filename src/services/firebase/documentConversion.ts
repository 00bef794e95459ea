import { Timestamp, type DocumentData, type DocumentSnapshot } from 'firebase/firestore';
import type { UserCollection, UserDocument } from '@sunweeks/domain/documentChanges';
import {
  assignmentSchema,
  childSchema,
  profileSchema,
  saveSchema,
  type Feedback,
} from '@sunweeks/domain/userDocuments';
import { validateInput } from '@sunweeks/domain/validation';

const DOCUMENT_SCHEMAS = {
  users: profileSchema,
  children: childSchema,
  saves: saveSchema,
  assignments: assignmentSchema,
};

/** Returns null for a missing or invalid document. */
export function parseUserDocument(
  collectionId: UserCollection,
  snapshot: DocumentSnapshot,
): UserDocument | null {
  if (!snapshot.exists()) {
    return null;
  }
  const fields = Object.entries(snapshot.data()).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  const input = { ...Object.fromEntries(fields), id: snapshot.id };
  const result = validateInput(DOCUMENT_SCHEMAS[collectionId], input, 'document');
  if (!result.isValid) {
    console.warn(`Skipped ${snapshot.ref.path}: ${result.errorMessage}`);
    return null;
  }
  return result.value;
}

export function toFirestoreData(document: UserDocument | Feedback): DocumentData {
  const fields = Object.entries(document)
    .filter(([field]) => field !== 'id')
    .map(([field, value]) => [
      field,
      field.endsWith('_at') ? Timestamp.fromMillis(Number(value)) : value,
    ]);
  return Object.fromEntries(fields);
}
