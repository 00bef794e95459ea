import { USER_COLLECTIONS, type UserCollection } from '@sunweeks/domain/documentChanges';
import type { CollectionSnapshot } from '../../services/backendServices';
import type { Unsubscribe } from '../../services/deviceServices';
import { snapshotReceived } from '../slices/documentsSlice';
import { listenersFailed, listenersSynced } from '../slices/syncStatusSlice';
import { createBackoffTimer } from './backoffTimer';
import type { SyncContext, SyncTask } from './syncContext';

/** After this long without a first snapshot, the failure is shown. The listeners keep trying. */
const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;

interface ListenerOptions {
  userId: string;
  /** Resolves with true when the account is deleted, in which case the session is ending. */
  checkAccountDeletion(): Promise<boolean>;
  onSynced(): void;
}

export interface DocumentListeners extends SyncTask {
  /** Returns true once every listener has delivered a server snapshot. */
  isSynced(): boolean;
}

export function startDocumentListeners(
  { store, services }: SyncContext,
  { userId, checkAccountDeletion, onSynced }: ListenerOptions,
): DocumentListeners {
  const syncedCollections = new Set<UserCollection>();
  const backoffTimer = createBackoffTimer(subscribe);
  let unsubscribeListeners: Unsubscribe | null = null;
  let firstSnapshotTimer: ReturnType<typeof setTimeout> | undefined;
  let latestProfileSnapshot: CollectionSnapshot | null = null;

  function isSynced(): boolean {
    return syncedCollections.size === USER_COLLECTIONS.length;
  }

  function storeSnapshot(snapshot: CollectionSnapshot): void {
    store.dispatch(snapshotReceived(snapshot));
    const wasSynced = isSynced();
    syncedCollections.add(snapshot.collection);
    if (!wasSynced && isSynced()) {
      clearTimeout(firstSnapshotTimer);
      backoffTimer.reset();
      store.dispatch(listenersSynced());
      onSynced();
    }
  }

  /** A missing profile means a new account or a deleted one, and only the first may onboard. */
  async function storeProfileSnapshot(snapshot: CollectionSnapshot): Promise<void> {
    latestProfileSnapshot = snapshot;
    try {
      const isMissing = !(userId in snapshot.documentsById);
      const isDeleted = isMissing && (await checkAccountDeletion());
      // Only account deletion removes a profile, so any other snapshot that would is out of date.
      const isStale = isMissing && syncedCollections.has('users');
      if (!isDeleted && !isStale && snapshot === latestProfileSnapshot) {
        storeSnapshot(snapshot);
      }
    } catch (error) {
      if (snapshot === latestProfileSnapshot) {
        handleError(error);
      }
    }
  }

  function handleError(error: unknown): void {
    console.warn('A document listener failed', error);
    unsubscribe();
    store.dispatch(listenersFailed());
    backoffTimer.schedule();
  }

  function subscribe(): void {
    clearTimeout(firstSnapshotTimer);
    firstSnapshotTimer = setTimeout(
      () => store.dispatch(listenersFailed()),
      FIRST_SNAPSHOT_TIMEOUT_MS,
    );
    unsubscribeListeners ??= services.userData.subscribe(userId, {
      onSnapshot: snapshot =>
        snapshot.collection === 'users' ? storeProfileSnapshot(snapshot) : storeSnapshot(snapshot),
      onError: handleError,
    });
  }

  function unsubscribe(): void {
    clearTimeout(firstSnapshotTimer);
    unsubscribeListeners?.();
    unsubscribeListeners = null;
    latestProfileSnapshot = null;
    syncedCollections.clear();
  }

  subscribe();
  return {
    isSynced,
    retry() {
      if (!isSynced()) {
        backoffTimer.reset();
        subscribe();
      }
    },
    stop() {
      backoffTimer.reset();
      unsubscribe();
    },
  };
}
