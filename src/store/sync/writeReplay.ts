import {
  areDocumentsEqual,
  type DocumentChange,
  type UserDocuments,
} from '@sunweeks/domain/documentChanges';
import type { PendingWrite } from '@sunweeks/domain/pendingWrite';
import type { WriteResolution } from '@sunweeks/domain/resolvePendingWrite';
import { isConnectionError } from '../../services/serviceError';
import { selectIsOnline } from '../selectors/deviceSelectors';
import { selectPendingWrites } from '../selectors/documentSelectors';
import { writeAcknowledged } from '../slices/queueSlice';
import { writeFailed } from '../slices/syncStatusSlice';
import { createBackoffTimer } from './backoffTimer';
import { observeStore } from './observeStore';
import type { SyncContext, SyncTask } from './syncContext';

/** After this long, an unsettled write is shown as unreachable. It is never sent a second time. */
const WRITE_TIMEOUT_MS = 10_000;

interface ReplayOptions {
  /** A listener that attaches while a write is in flight can miss the written document. */
  areListenersSynced(): boolean;
  onRefused(): void;
}

/**
 * Sends `write`, and omits from the result each change that a listener has delivered meanwhile.
 * Applying such a change again could undo what another device did after it.
 */
async function sendWrite(
  { store, services }: SyncContext,
  write: PendingWrite,
): Promise<WriteResolution> {
  const observedStates: UserDocuments[] = [];
  const unsubscribe = observeStore(
    store,
    state => state.documents.confirmed,
    documents => observedStates.push(documents),
  );
  const wasObserved = ({ collection, id, document }: DocumentChange): boolean =>
    observedStates.some(documents => areDocumentsEqual(documents[collection][id], document));
  const { result, changes } = await services.userData.sendWrite(write).finally(unsubscribe);
  return { result, changes: changes.filter(change => !wasObserved(change)) };
}

/** Sends the pending writes strictly in order, one at a time. */
export function startWriteReplay(
  context: SyncContext,
  { areListenersSynced, onRefused }: ReplayOptions,
): SyncTask {
  const { store, persistor } = context;
  const backoffTimer = createBackoffTimer(replayPendingWrites);
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let isReplaying = false;
  let isStopped = false;

  function getSendableWrite(): PendingWrite | undefined {
    const state = store.getState();
    const canSend =
      !isStopped && selectIsOnline(state) && areListenersSynced() && !backoffTimer.isScheduled();
    return canSend ? selectPendingWrites(state)[0] : undefined;
  }

  function restartWriteTimer(): void {
    clearTimeout(writeTimer);
    writeTimer = setTimeout(() => store.dispatch(writeFailed('unreachable')), WRITE_TIMEOUT_MS);
  }

  function handleFailure(write: PendingWrite, error: unknown): void {
    backoffTimer.schedule();
    if (isConnectionError(error)) {
      store.dispatch(writeFailed('unreachable'));
    } else {
      console.warn(`The server refused the ${write.type} write ${write.id}`, error);
      store.dispatch(writeFailed('refused'));
      onRefused();
    }
  }

  async function replayWrite(write: PendingWrite): Promise<void> {
    restartWriteTimer();
    try {
      const resolution = await sendWrite(context, write);
      if (!isStopped) {
        backoffTimer.reset();
        store.dispatch(writeAcknowledged({ write, ...resolution }));
      }
    } catch (error) {
      const wasDiscarded = selectPendingWrites(store.getState())[0] !== write;
      if (!isStopped && !wasDiscarded) {
        handleFailure(write, error);
      }
    } finally {
      clearTimeout(writeTimer);
    }
  }

  async function replayPendingWrites(): Promise<void> {
    if (isReplaying) {
      return;
    }
    isReplaying = true;
    for (let write = getSendableWrite(); write; write = getSendableWrite()) {
      // After a crash, only the write that was in flight can then be sent again.
      await persistor.flush();
      if (write === getSendableWrite()) {
        await replayWrite(write);
      }
    }
    clearTimeout(writeTimer);
    isReplaying = false;
  }

  const unsubscribe = observeStore(store, selectPendingWrites, replayPendingWrites);
  return {
    retry() {
      backoffTimer.reset();
      if (isReplaying) {
        restartWriteTimer();
      }
      void replayPendingWrites();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      backoffTimer.reset();
      clearTimeout(writeTimer);
    },
  };
}
