import { v4 as createUuid } from 'uuid';
import { pendingWriteSchema, type PendingWrite } from '@sunweeks/domain/pendingWrite';
import { selectUser } from '../selectors/authSelectors';
import { writeEnqueued } from '../slices/queueSlice';
import type { AppThunk } from '../storeTypes';

type WriteContent<Write = PendingWrite> = Write extends PendingWrite
  ? Omit<Write, 'id' | 'user_id' | 'updated_at'>
  : never;

/**
 * Appends one pending write. Its `updated_at` is the device's time, or 1 ms after the latest of
 * `knownTimes` if that is later, so that a slow clock never loses to a version the parent has seen.
 */
export function enqueueWrite(content: WriteContent, knownTimes: number[] = []): AppThunk {
  return (dispatch, getState, { clock }) => {
    const user = selectUser(getState());
    // A press can arrive just after the session has ended.
    if (user === null) {
      return;
    }
    const updated_at = Math.max(clock.getTime(), ...knownTimes.map(time => Math.floor(time) + 1));
    // Parsing drops any field that the security rules would refuse.
    const write = pendingWriteSchema.parse({
      ...content,
      id: createUuid(),
      user_id: user.uid,
      updated_at,
    });
    dispatch(writeEnqueued(write));
  };
}

/** Returns the `updated_at` of each document that exists. */
export function listUpdateTimes(
  ...documents: ({ updated_at: number } | null | undefined)[]
): number[] {
  return documents.flatMap(document => document?.updated_at ?? []);
}
