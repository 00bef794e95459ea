import {
  applyDocumentChange,
  type DocumentChange,
  type DocumentKey,
  type UserDocument,
  type UserDocuments,
} from './documentChanges';
import type { PendingWrite, PendingWriteOf, WriteResult } from './pendingWrite';
import { getSaveId, MAX_CHILD_COUNT, type Assignment } from './userDocuments';

export interface WriteResolution {
  result: WriteResult;
  changes: DocumentChange[];
}

function acceptWrite(...changes: DocumentChange[]): WriteResolution {
  return { result: 'applied', changes };
}

function skipWrite(result: WriteResult): WriteResolution {
  return { result, changes: [] };
}

function buildUpdate<Document extends UserDocument>(
  key: DocumentKey,
  document: Document,
  fields: Partial<Document>,
): DocumentChange {
  return { ...key, document: { ...document, ...fields }, updatedFields: Object.keys(fields) };
}

function buildAssignmentDeletion({ id }: Assignment): DocumentChange {
  return { collection: 'assignments', id, document: null };
}

/** A write wins a tie, because it reaches the server later. */
function isSuperseded(write: PendingWrite, document: UserDocument): boolean {
  return document.updated_at > write.updated_at;
}

function resolveZipChange(
  documents: UserDocuments,
  { user_id, zip, lat, lng }: PendingWriteOf<'change_zip' | 'complete_onboarding'>,
): WriteResolution {
  const profile = documents.users[user_id];
  return profile
    ? acceptWrite(buildUpdate({ collection: 'users', id: user_id }, profile, { zip, lat, lng }))
    : skipWrite('superseded');
}

function resolveOnboarding(
  documents: UserDocuments,
  write: PendingWriteOf<'complete_onboarding'>,
): WriteResolution {
  if (documents.users[write.user_id]) {
    return resolveZipChange(documents, write);
  }
  const { id, type, ...fields } = write;
  const profile = { ...fields, child_ids: [], deleted_child_ids: [], created_at: write.updated_at };
  return acceptWrite({ collection: 'users', id: write.user_id, document: profile });
}

function resolveSummerRangeChange(
  documents: UserDocuments,
  write: PendingWriteOf<'change_summer_range'>,
): WriteResolution {
  const { user_id, summer_start, summer_end, updated_at } = write;
  const profile = documents.users[user_id];
  if (!profile || isSuperseded(write, profile)) {
    return skipWrite('superseded');
  }
  const fields = { summer_start, summer_end, updated_at };
  return acceptWrite(buildUpdate({ collection: 'users', id: user_id }, profile, fields));
}

function resolveChildAddition(
  documents: UserDocuments,
  { user_id, child_id, fields, updated_at }: PendingWriteOf<'add_child'>,
): WriteResolution {
  const profile = documents.users[user_id];
  if (!profile || documents.children[child_id]) {
    return skipWrite('superseded');
  }
  if (profile.deleted_child_ids.includes(child_id)) {
    return skipWrite('child_deleted');
  }
  // In the cache, the profile can list the child before the child's own document arrives.
  const child_ids = [...profile.child_ids.filter(id => id !== child_id), child_id];
  if (child_ids.length > MAX_CHILD_COUNT) {
    return skipWrite('child_limit_reached');
  }
  const child = { id: child_id, user_id, ...fields, created_at: updated_at, updated_at };
  return acceptWrite(
    { collection: 'children', id: child_id, document: child },
    buildUpdate({ collection: 'users', id: user_id }, profile, { child_ids }),
  );
}

function resolveChildUpdate(
  documents: UserDocuments,
  write: PendingWriteOf<'update_child'>,
): WriteResolution {
  const child = documents.children[write.child_id];
  if (!child) {
    return skipWrite('child_deleted');
  }
  if (isSuperseded(write, child)) {
    return skipWrite('superseded');
  }
  const fields = { ...write.fields, updated_at: write.updated_at };
  return acceptWrite(buildUpdate({ collection: 'children', id: child.id }, child, fields));
}

function resolveChildDeletion(
  documents: UserDocuments,
  write: PendingWriteOf<'delete_child'>,
): WriteResolution {
  const profile = documents.users[write.user_id];
  const child = documents.children[write.child_id];
  if (child && isSuperseded(write, child)) {
    return skipWrite('superseded');
  }
  const assignmentDeletions = Object.values(documents.assignments)
    .filter(assignment => assignment.child_id === write.child_id)
    .map(buildAssignmentDeletion);
  if (!profile || !child) {
    return acceptWrite(...assignmentDeletions);
  }
  return acceptWrite(
    { collection: 'children', id: child.id, document: null },
    buildUpdate({ collection: 'users', id: write.user_id }, profile, {
      child_ids: profile.child_ids.filter(id => id !== child.id),
      deleted_child_ids: [...profile.deleted_child_ids, child.id],
    }),
    ...assignmentDeletions,
  );
}

/** Creates the save, or advances its `updated_at`, which fails a concurrent unsave transaction. */
function buildSaveChange(
  documents: UserDocuments,
  { user_id, camp_id, camp_name, updated_at }: PendingWriteOf<'save_camp' | 'assign_session'>,
): DocumentChange {
  const key: DocumentKey = { collection: 'saves', id: getSaveId(user_id, camp_id) };
  const save = documents.saves[key.id];
  return save
    ? buildUpdate(key, save, { camp_name, updated_at: Math.max(updated_at, save.updated_at + 1) })
    : { ...key, document: { user_id, camp_id, camp_name, saved_at: updated_at, updated_at } };
}

function resolveSave(
  documents: UserDocuments,
  write: PendingWriteOf<'save_camp'>,
): WriteResolution {
  const save = documents.saves[getSaveId(write.user_id, write.camp_id)];
  return save && save.updated_at >= write.updated_at
    ? skipWrite('superseded')
    : acceptWrite(buildSaveChange(documents, write));
}

function resolveUnsave(
  documents: UserDocuments,
  write: PendingWriteOf<'unsave_camp'>,
): WriteResolution {
  const saveId = getSaveId(write.user_id, write.camp_id);
  const save = documents.saves[saveId];
  const campAssignments = Object.values(documents.assignments).filter(
    assignment => assignment.camp_id === write.camp_id,
  );
  const changes = campAssignments
    .filter(assignment => write.assignment_ids.includes(assignment.id))
    .filter(assignment => !isSuperseded(write, assignment))
    .map(buildAssignmentDeletion);
  if (changes.length < campAssignments.length) {
    return { result: 'save_has_assignments', changes };
  }
  if (!save || isSuperseded(write, save)) {
    return { result: 'superseded', changes };
  }
  return acceptWrite(...changes, { collection: 'saves', id: saveId, document: null });
}

function resolveSessionAssignment(
  documents: UserDocuments,
  write: PendingWriteOf<'assign_session'>,
): WriteResolution {
  if (!documents.children[write.child_id]) {
    return skipWrite('child_deleted');
  }
  const { id, type, assignment_id, ...fields } = write;
  const key: DocumentKey = { collection: 'assignments', id: assignment_id };
  const assignment = documents.assignments[assignment_id];
  // In the cache, an assignment can arrive before its save.
  const hasSave = getSaveId(write.user_id, write.camp_id) in documents.saves;
  if (assignment && hasSave && assignment.updated_at >= write.updated_at) {
    return skipWrite('superseded');
  }
  return acceptWrite(
    buildSaveChange(documents, write),
    assignment
      ? buildUpdate(key, assignment, fields)
      : { ...key, document: { ...fields, id: assignment_id, created_at: write.updated_at } },
  );
}

function resolveAssignmentRemoval(
  documents: UserDocuments,
  write: PendingWriteOf<'remove_assignment'>,
): WriteResolution {
  const assignment = documents.assignments[write.assignment_id];
  return !assignment || isSuperseded(write, assignment)
    ? skipWrite('superseded')
    : acceptWrite(buildAssignmentDeletion(assignment));
}

/**
 * Decides what `write` does to `documents`. Selectors call it on the cache and the replay calls it
 * on documents read from the server, so both follow the same rules.
 */
export function resolvePendingWrite(
  documents: UserDocuments,
  write: PendingWrite,
): WriteResolution {
  switch (write.type) {
    case 'complete_onboarding':
      return resolveOnboarding(documents, write);
    case 'change_zip':
      return resolveZipChange(documents, write);
    case 'change_summer_range':
      return resolveSummerRangeChange(documents, write);
    case 'add_child':
      return resolveChildAddition(documents, write);
    case 'update_child':
      return resolveChildUpdate(documents, write);
    case 'delete_child':
      return resolveChildDeletion(documents, write);
    case 'save_camp':
      return resolveSave(documents, write);
    case 'unsave_camp':
      return resolveUnsave(documents, write);
    case 'assign_session':
      return resolveSessionAssignment(documents, write);
    case 'remove_assignment':
      return resolveAssignmentRemoval(documents, write);
    case 'submit_feedback':
      return acceptWrite();
  }
}

/** Returns `documents` as they will be after `writes`. Untouched documents keep their identity. */
export function applyPendingWrites(
  documents: UserDocuments,
  writes: readonly PendingWrite[],
): UserDocuments {
  const updatedDocuments = {
    users: { ...documents.users },
    children: { ...documents.children },
    saves: { ...documents.saves },
    assignments: { ...documents.assignments },
  };
  for (const write of writes) {
    for (const change of resolvePendingWrite(updatedDocuments, write).changes) {
      applyDocumentChange(updatedDocuments, change);
    }
  }
  return updatedDocuments;
}
