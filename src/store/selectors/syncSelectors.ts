import { createSelector } from '@reduxjs/toolkit';
import { USER_COLLECTIONS } from '@sunweeks/domain/documentChanges';
import type { PendingWrite } from '@sunweeks/domain/pendingWrite';
import {
  DISCARD_REFUSAL_COUNT,
  type SyncNotice,
  type WriteFailureReason,
} from '../slices/syncStatusSlice';
import type { RootState } from '../storeTypes';
import { selectIsOnline } from './deviceSelectors';
import { selectPendingWrites } from './documentSelectors';

export type DocumentsStatus = 'loading' | 'loaded' | 'failed';

export interface SyncFailure {
  reason: WriteFailureReason;
  canDiscard: boolean;
  write: PendingWrite;
}

export function selectIsServerUnreachable(state: RootState): boolean {
  return !selectIsOnline(state) || state.syncStatus.hasListenerFailure;
}

export function selectIsConnectionStalled(state: RootState): boolean {
  const { hasListenerFailure, failureReason } = state.syncStatus;
  return selectIsOnline(state) && (hasListenerFailure || failureReason === 'unreachable');
}

/** Cached documents count as loaded, so `failed` means that there is nothing complete to show. */
export function selectDocumentsStatus(state: RootState): DocumentsStatus {
  if (state.documents.loadedCollections.length === USER_COLLECTIONS.length) {
    return 'loaded';
  }
  return selectIsServerUnreachable(state) ? 'failed' : 'loading';
}

export function selectPendingWriteCount(state: RootState): number {
  return selectPendingWrites(state).length;
}

function listPendingKeys(write: PendingWrite): string[] {
  switch (write.type) {
    case 'complete_onboarding':
    case 'change_zip':
    case 'change_summer_range':
      return ['profile'];
    case 'add_child':
    case 'update_child':
    case 'delete_child':
      return [`child:${write.child_id}`];
    case 'save_camp':
    case 'unsave_camp':
      return [`save:${write.camp_id}`];
    case 'assign_session':
      return [`save:${write.camp_id}`, `assignment:${write.assignment_id}`];
    case 'remove_assignment':
      return [`assignment:${write.assignment_id}`];
    case 'submit_feedback':
      return [`feedback:${write.feedback_id}`];
  }
}

const selectPendingKeys = createSelector(
  [selectPendingWrites],
  writes => new Set(writes.flatMap(listPendingKeys)),
);

export function selectIsProfilePending(state: RootState): boolean {
  return selectPendingKeys(state).has('profile');
}

export function selectIsChildPending(state: RootState, childId: string): boolean {
  return selectPendingKeys(state).has(`child:${childId}`);
}

export function selectIsSavePending(state: RootState, campId: string): boolean {
  return selectPendingKeys(state).has(`save:${campId}`);
}

export function selectIsAssignmentPending(state: RootState, assignmentId: string): boolean {
  return selectPendingKeys(state).has(`assignment:${assignmentId}`);
}

export function selectIsFeedbackPending(state: RootState, feedbackId: string): boolean {
  return selectPendingKeys(state).has(`feedback:${feedbackId}`);
}

/** The failure for the retry snackbar. It is null offline, where pending writes are expected. */
export const selectSyncFailure = createSelector(
  [
    (state: RootState) => selectPendingWrites(state)[0],
    (state: RootState) => state.syncStatus,
    selectIsOnline,
  ],
  (write, status, isOnline): SyncFailure | null => {
    // The replay waits for the listeners, so their failure also blocks the write.
    const reason = status.failureReason ?? (status.hasListenerFailure ? 'unreachable' : null);
    if (!write || reason === null || !isOnline || status.isFailureDismissed) {
      return null;
    }
    const canDiscard = reason === 'refused' && status.refusalCount >= DISCARD_REFUSAL_COUNT;
    return { reason, canDiscard, write };
  },
);

/** The oldest notice that has not been dismissed. */
export function selectSyncNotice(state: RootState): SyncNotice | null {
  return state.syncStatus.notices[0] ?? null;
}
