import type { Assignment, Child, Profile, Save } from './userDocuments';

export const USER_COLLECTIONS = ['users', 'children', 'saves', 'assignments'] as const;

export type UserCollection = (typeof USER_COLLECTIONS)[number];
export type UserDocument = Profile | Child | Save | Assignment;

/** The documents of one parent, by Firestore collection and document id. */
export interface UserDocuments {
  users: Record<string, Profile>;
  children: Record<string, Child>;
  saves: Record<string, Save>;
  assignments: Record<string, Assignment>;
}

export interface DocumentKey {
  collection: UserCollection;
  id: string;
}

export interface DocumentChange extends DocumentKey {
  /** The document after the change, or null for a deletion. */
  document: UserDocument | null;
  /** Present for an update, which must leave every other stored field as it is. */
  updatedFields?: string[];
}

export function createEmptyDocuments(): UserDocuments {
  return { users: {}, children: {}, saves: {}, assignments: {} };
}

/** Mutates `documents`. */
export function applyDocumentChange(documents: UserDocuments, change: DocumentChange): void {
  const documentsById: Record<string, UserDocument> = documents[change.collection];
  if (change.document === null) {
    delete documentsById[change.id];
  } else {
    documentsById[change.id] = change.document;
  }
}

/** Compares two documents of one collection by value. Two missing documents are equal. */
export function areDocumentsEqual(
  left: UserDocument | null | undefined,
  right: UserDocument | null | undefined,
): boolean {
  if (left === right || !left || !right) {
    return !left === !right;
  }
  const rightFields: Record<string, unknown> = right;
  return Object.entries(left).every(([field, value]) =>
    Array.isArray(value)
      ? JSON.stringify(value) === JSON.stringify(rightFields[field])
      : value === rightFields[field],
  );
}
