import {
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
  setDoc,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type SetOptions,
} from 'firebase/firestore';
import {
  applyDocumentChange,
  createEmptyDocuments,
  type DocumentChange,
  type UserCollection,
  type UserDocuments,
} from '@sunweeks/domain/documentChanges';
import type { PendingWrite, PendingWriteOf } from '@sunweeks/domain/pendingWrite';
import { resolvePendingWrite, type WriteResolution } from '@sunweeks/domain/resolvePendingWrite';
import { parseUserDocument, toFirestoreData } from './documentConversion';
import {
  buildOwnerQuery,
  getChildReference,
  getProfileReference,
  getSaveReference,
} from './documentReferences';

// The queue retries with its own backoff, which a restored connection interrupts.
const TRANSACTION_OPTIONS = { maxAttempts: 1 };

function getSetOptions({ updatedFields }: DocumentChange): SetOptions {
  return updatedFields ? { mergeFields: updatedFields } : {};
}

function collectDocuments(snapshots: DocumentSnapshot[]): UserDocuments {
  const documents = createEmptyDocuments();
  for (const snapshot of snapshots) {
    const collection = snapshot.ref.parent.id as UserCollection;
    const document = parseUserDocument(collection, snapshot);
    applyDocumentChange(documents, { collection, id: snapshot.id, document });
  }
  return documents;
}

async function fetchAssignments(
  firestore: Firestore,
  userId: string,
  field: 'camp_id' | 'child_id',
  value: string,
): Promise<DocumentSnapshot[]> {
  const ownerQuery = buildOwnerQuery(firestore, 'assignments', userId);
  const snapshot = await getDocsFromServer(query(ownerQuery, where(field, '==', value)));
  return snapshot.docs;
}

/** Creates or updates one document. The security rules refuse it if a later write lands first. */
async function writeDocument(
  firestore: Firestore,
  write: PendingWrite,
  reference: DocumentReference,
): Promise<WriteResolution> {
  const documents = collectDocuments([await getDocFromServer(reference)]);
  const resolution = resolvePendingWrite(documents, write);
  for (const change of resolution.changes) {
    if (change.document !== null) {
      await setDoc(reference, toFirestoreData(change.document), getSetOptions(change));
    }
  }
  return resolution;
}

/**
 * Fails if one of `references` changes before the commit. A deletion needs this even for one
 * document, because it carries no `updated_at` for the security rules to compare.
 */
function writeInTransaction(
  firestore: Firestore,
  write: PendingWrite,
  references: DocumentReference[],
  fetchDependents: () => Promise<DocumentSnapshot[]> = async () => [],
): Promise<WriteResolution> {
  return runTransaction(
    firestore,
    async transaction => {
      const snapshots = await Promise.all(references.map(reference => transaction.get(reference)));
      const documents = collectDocuments([...snapshots, ...(await fetchDependents())]);
      const resolution = resolvePendingWrite(documents, write);
      for (const change of resolution.changes) {
        const reference = doc(firestore, change.collection, change.id);
        if (change.document === null) {
          transaction.delete(reference);
        } else {
          transaction.set(reference, toFirestoreData(change.document), getSetOptions(change));
        }
      }
      return resolution;
    },
    TRANSACTION_OPTIONS,
  );
}

function unsaveCamp(
  firestore: Firestore,
  write: PendingWriteOf<'unsave_camp'>,
): Promise<WriteResolution> {
  // A client transaction cannot lock a query. Every assignment updates its save, however, so one
  // that is created after the save was read fails this transaction.
  return writeInTransaction(firestore, write, [getSaveReference(firestore, write)], () =>
    fetchAssignments(firestore, write.user_id, 'camp_id', write.camp_id),
  );
}

/** The child goes first, because the security rules then refuse any new assignment for it. */
async function deleteChild(
  firestore: Firestore,
  write: PendingWriteOf<'delete_child'>,
): Promise<WriteResolution> {
  const references = [getProfileReference(firestore, write), getChildReference(firestore, write)];
  const { result, changes } = await writeInTransaction(firestore, write, references);
  while (result === 'applied') {
    const snapshots = await fetchAssignments(firestore, write.user_id, 'child_id', write.child_id);
    if (snapshots.length === 0) {
      break;
    }
    await Promise.all(snapshots.map(snapshot => deleteDoc(snapshot.ref)));
    for (const { id } of snapshots) {
      changes.push({ collection: 'assignments', id, document: null });
    }
  }
  return { result, changes };
}

/** Feedback is not readable. The security rules accept an identical replay instead. */
async function submitFeedback(
  firestore: Firestore,
  { feedback_id, user_id, fields, updated_at }: PendingWriteOf<'submit_feedback'>,
): Promise<WriteResolution> {
  const feedback = { id: feedback_id, user_id, ...fields, created_at: updated_at };
  await setDoc(doc(firestore, 'feedback', feedback_id), toFirestoreData(feedback));
  return { result: 'applied', changes: [] };
}

export function sendWrite(firestore: Firestore, write: PendingWrite): Promise<WriteResolution> {
  switch (write.type) {
    case 'complete_onboarding':
    case 'change_zip':
    case 'change_summer_range':
      return writeDocument(firestore, write, getProfileReference(firestore, write));
    case 'add_child':
      return writeInTransaction(firestore, write, [
        getProfileReference(firestore, write),
        getChildReference(firestore, write),
      ]);
    case 'update_child':
      return writeDocument(firestore, write, getChildReference(firestore, write));
    case 'delete_child':
      return deleteChild(firestore, write);
    case 'save_camp':
      return writeDocument(firestore, write, getSaveReference(firestore, write));
    case 'unsave_camp':
      return unsaveCamp(firestore, write);
    case 'assign_session':
      return writeInTransaction(firestore, write, [
        getChildReference(firestore, write),
        getSaveReference(firestore, write),
        doc(firestore, 'assignments', write.assignment_id),
      ]);
    case 'remove_assignment':
      return writeInTransaction(firestore, write, [
        doc(firestore, 'assignments', write.assignment_id),
      ]);
    case 'submit_feedback':
      return submitFeedback(firestore, write);
  }
}
