import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PendingWrite, WriteConflict } from '@sunweeks/domain/pendingWrite';
import { writeAcknowledged, writeDiscarded } from './queueSlice';
import { sessionEnded } from './sessionActions';

export type WriteFailureReason = 'unreachable' | 'refused';

/** Something to tell the parent once. `storage_failed`: the queue could not be stored. */
export type SyncNotice =
  { id: string; kind: WriteConflict; write: PendingWrite } | { id: string; kind: 'storage_failed' };

export interface SyncStatusState {
  hasListenerFailure: boolean;
  /** Why the last attempt at the oldest pending write failed. */
  failureReason: WriteFailureReason | null;
  refusalCount: number;
  isFailureDismissed: boolean;
  notices: SyncNotice[];
}

/** Contention can cause one refusal, so only a second one lets the parent discard the write. */
export const DISCARD_REFUSAL_COUNT = 2;

const initialState: SyncStatusState = {
  hasListenerFailure: false,
  failureReason: null,
  refusalCount: 0,
  isFailureDismissed: false,
  notices: [],
};

function clearWriteFailure(state: SyncStatusState): void {
  state.failureReason = null;
  state.refusalCount = 0;
  state.isFailureDismissed = false;
}

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    listenersFailed(state) {
      state.hasListenerFailure = true;
    },
    listenersSynced(state) {
      state.hasListenerFailure = false;
    },
    writeFailed(state, { payload: reason }: PayloadAction<WriteFailureReason>) {
      state.failureReason = reason;
      if (reason === 'refused') {
        state.refusalCount += 1;
        // A refused write blocks the queue until the parent acts, so it is shown again.
        state.isFailureDismissed = false;
      }
    },
    retryStarted(state) {
      state.hasListenerFailure = false;
      state.failureReason = null;
      state.isFailureDismissed = false;
    },
    syncFailureDismissed(state) {
      state.isFailureDismissed = true;
    },
    queueStorageFailed(state) {
      if (!state.notices.some(notice => notice.kind === 'storage_failed')) {
        state.notices.push({ id: 'storage_failed', kind: 'storage_failed' });
      }
    },
    syncNoticeDismissed(state, { payload: noticeId }: PayloadAction<string>) {
      state.notices = state.notices.filter(notice => notice.id !== noticeId);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(writeAcknowledged, (state, { payload: { write, result } }) => {
        clearWriteFailure(state);
        if (result !== 'applied' && result !== 'superseded') {
          state.notices.push({ id: write.id, kind: result, write });
        }
      })
      .addCase(writeDiscarded, clearWriteFailure)
      .addCase(sessionEnded, () => initialState);
  },
});

export const {
  listenersFailed,
  listenersSynced,
  writeFailed,
  retryStarted,
  syncFailureDismissed,
  queueStorageFailed,
  syncNoticeDismissed,
} = syncStatusSlice.actions;
