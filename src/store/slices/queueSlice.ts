import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { pendingWriteSchema, type PendingWrite } from '@sunweeks/domain/pendingWrite';
import type { WriteResolution } from '@sunweeks/domain/resolvePendingWrite';
import type { StoredFormat } from '../persistence/persistSlice';
import { sessionStarted } from './sessionActions';

export interface QueueState {
  /** Oldest first. They outlive a revoked session, in case the same user signs in again. */
  writes: PendingWrite[];
}

export const queueStoredFormat: StoredFormat = {
  key: 'queue',
  version: 1,
  schema: z.object({
    // One invalid write does not cost the others.
    writes: z
      .array(pendingWriteSchema.nullable().catch(null))
      .transform(writes => writes.filter(write => write !== null)),
  }),
};

const initialState: QueueState = { writes: [] };

/** Only the oldest write is ever sent, so no other can be acknowledged or discarded. */
function dequeueWrite(state: QueueState, writeId: string): void {
  if (state.writes[0]?.id === writeId) {
    state.writes.shift();
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    writeEnqueued(state, { payload: write }: PayloadAction<PendingWrite>) {
      state.writes.push(write);
    },
    writeAcknowledged(state, action: PayloadAction<WriteResolution & { write: PendingWrite }>) {
      dequeueWrite(state, action.payload.write.id);
    },
    writeDiscarded(state, { payload: writeId }: PayloadAction<string>) {
      dequeueWrite(state, writeId);
    },
    queueCleared: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, (state, { payload: user }) => {
      state.writes = state.writes.filter(write => write.user_id === user.uid);
    });
  },
});

export const { writeEnqueued, writeAcknowledged, writeDiscarded, queueCleared } =
  queueSlice.actions;
