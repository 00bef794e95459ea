import type { UserDocuments } from '@sunweeks/domain/documentChanges';
import type { PendingWrite } from '@sunweeks/domain/pendingWrite';
import { getSaveId } from '@sunweeks/domain/userDocuments';

// The oracle of the convergence test. It shares no logic with `resolvePendingWrite`.

export interface RecordedWrite {
  write: PendingWrite;
  deviceIndex: number;
  /** How many times both devices had fully synchronized before the write was made. */
  syncCount: number;
}

export interface ServerState extends UserDocuments {
  feedback: Record<string, unknown>;
}

function hasWrite(records: RecordedWrite[], fields: Partial<PendingWrite>): boolean {
  return records.some(({ write }) =>
    Object.entries(fields).every(([field, value]) => write[field] === value),
  );
}

/** Returns true when the server shows `record`, or another write was entitled to replace it. */
function isWriteAccountedFor(record: RecordedWrite, history: RecordedWrite[], server: ServerState) {
  const { write } = record;
  const profile = server.users[write.user_id];
  const laterRecords = history.filter(
    other => other !== record && other.write.updated_at >= write.updated_at,
  );
  // A deletion or a ZIP leaves no updated_at, so any write that it had not seen can replace it.
  const unseenRecords = history.filter(
    (other, index) =>
      index > history.indexOf(record) ||
      (other.deviceIndex !== record.deviceIndex && other.syncCount === record.syncCount),
  );
  const wasChildDeleted = (child_id: string) =>
    !(child_id in server.children) && hasWrite(history, { type: 'delete_child', child_id });

  switch (write.type) {
    case 'complete_onboarding':
    case 'change_zip':
      return profile.zip === write.zip || hasWrite(unseenRecords, { type: 'change_zip' });
    case 'change_summer_range':
      return (
        profile.summer_start === write.summer_start || hasWrite(laterRecords, { type: write.type })
      );
    case 'add_child':
      return write.child_id in server.children || wasChildDeleted(write.child_id);
    case 'update_child':
      return (
        server.children[write.child_id]?.first_name === write.fields.first_name ||
        hasWrite(laterRecords, { type: write.type, child_id: write.child_id }) ||
        wasChildDeleted(write.child_id)
      );
    case 'delete_child':
      return (
        !(write.child_id in server.children) ||
        hasWrite(laterRecords, { type: 'update_child', child_id: write.child_id })
      );
    case 'save_camp':
      return (
        getSaveId(write.user_id, write.camp_id) in server.saves ||
        hasWrite(laterRecords, { type: 'unsave_camp', camp_id: write.camp_id })
      );
    case 'unsave_camp':
      return (
        !(getSaveId(write.user_id, write.camp_id) in server.saves) ||
        hasWrite(unseenRecords, { type: 'save_camp', camp_id: write.camp_id }) ||
        hasWrite(unseenRecords, { type: 'assign_session', camp_id: write.camp_id }) ||
        // A pending child deletion hides assignments, which return if it loses to a later edit.
        Object.values(server.assignments).some(
          ({ id, camp_id }) => camp_id === write.camp_id && !write.assignment_ids.includes(id),
        )
      );
    case 'assign_session':
      return (
        write.assignment_id in server.assignments ||
        hasWrite(laterRecords, { type: 'remove_assignment', assignment_id: write.assignment_id }) ||
        laterRecords.some(
          ({ write: other }) =>
            other.type === 'unsave_camp' && other.assignment_ids.includes(write.assignment_id),
        ) ||
        wasChildDeleted(write.child_id)
      );
    case 'remove_assignment':
      return (
        !(write.assignment_id in server.assignments) ||
        hasWrite(unseenRecords, { type: 'assign_session', assignment_id: write.assignment_id })
      );
    case 'submit_feedback':
      return write.feedback_id in server.feedback;
  }
}

export function listLostWrites(history: RecordedWrite[], server: ServerState): RecordedWrite[] {
  return history.filter(record => !isWriteAccountedFor(record, history, server));
}
