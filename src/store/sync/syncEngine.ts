import type { AuthUser } from '../../services/backendServices';
import type { Unsubscribe } from '../../services/deviceServices';
import { STORAGE_KEY_PREFIX } from '../persistence/persistSlice';
import { selectUser } from '../selectors/authSelectors';
import { selectSavedCampIds } from '../selectors/campSelectors';
import { selectIsOnline } from '../selectors/deviceSelectors';
import { selectPendingWriteCount, selectSyncFailure } from '../selectors/syncSelectors';
import { savedCampIdsChanged } from '../slices/campsSlice';
import { connectivityChanged } from '../slices/deviceSlice';
import { queueCleared, queueStoredFormat } from '../slices/queueSlice';
import { sessionEnded, sessionStarted } from '../slices/sessionActions';
import { retryStarted } from '../slices/syncStatusSlice';
import type { RootState, SyncEngine } from '../storeTypes';
import { logFailure } from './logFailure';
import { observeStore, waitForState } from './observeStore';
import type { SyncContext, SyncTask } from './syncContext';
import { startUserSession } from './userSession';

function isQueueEmptyOrBlocked(state: RootState): boolean {
  return (
    selectPendingWriteCount(state) === 0 ||
    !selectIsOnline(state) ||
    selectSyncFailure(state)?.canDiscard === true
  );
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { store, persistor, services } = context;
  const subscriptions: Unsubscribe[] = [];
  let session: SyncTask | null = null;
  let isSigningOut = false;
  let isDeletingAccount = false;

  function stopSession(): void {
    session?.stop();
    session = null;
  }

  /** Keeps the queue, which the next session clears if it belongs to another user. */
  function endSession(): void {
    stopSession();
    store.dispatch(sessionEnded());
    logFailure('userData.terminate', services.userData.terminate());
  }

  function handleUserChange(user: AuthUser | null): void {
    // When Auth was still starting at the sign-out, it first reports the stored user.
    if (isSigningOut && user !== null) {
      return;
    }
    isSigningOut = false;
    stopSession();
    if (user === null || user.uid !== getUserId()) {
      endSession();
    }
    if (user !== null) {
      store.dispatch(sessionStarted(user));
      session = startUserSession(context, user.uid, finishAccountDeletion);
      logFailure('push.register', services.push?.register());
    }
  }

  function handleConnectivityChange(isOnline: boolean): void {
    const wasOnline = selectIsOnline(store.getState());
    if (isOnline && !wasOnline && session !== null) {
      // Before the dispatch, so that the reads that it triggers use the new connection.
      logFailure('userData.reconnect', services.userData.reconnect());
      store.dispatch(retryStarted());
      store.dispatch(connectivityChanged(true));
      session.retry();
    } else {
      store.dispatch(connectivityChanged(isOnline));
    }
  }

  function retry(): void {
    // In this order, because the watchdog reconnects only while a failure is recorded.
    session?.retry();
    store.dispatch(retryStarted());
  }

  /** Clears the device first, because `auth.signOut` waits for Auth to finish starting. */
  async function signOut(): Promise<void> {
    isSigningOut = true;
    store.dispatch(queueCleared());
    endSession();
    const authSignOut = services.auth.signOut().finally(() => {
      isSigningOut = false;
    });
    await Promise.all([
      authSignOut,
      // The persistor does not replace a stored queue that it could not read.
      services.keyValueStorage.removeItem(STORAGE_KEY_PREFIX + queueStoredFormat.key),
      persistor.flush(),
      services.secureStorage.clear(),
    ]);
  }

  function getUserId(): string | undefined {
    return selectUser(store.getState())?.uid;
  }

  /** A deletion can take a minute, in which another user may have signed in. */
  async function signOutDeletedUser(deletedUserId: string | undefined): Promise<void> {
    if (getUserId() === undefined || getUserId() === deletedUserId) {
      await signOut();
    }
  }

  async function deleteAccountOnServer(appleAuthorizationCode: string | null): Promise<void> {
    isDeletingAccount = true;
    try {
      await services.auth.deleteAccount(appleAuthorizationCode);
    } finally {
      isDeletingAccount = false;
    }
  }

  /** The deletion that wrote the marker may have failed partway, so this device repeats it. */
  function finishAccountDeletion(): void {
    if (!isDeletingAccount) {
      const userId = getUserId();
      stopSession();
      store.dispatch(queueCleared());
      logFailure(
        'deleteAccount',
        deleteAccountOnServer(null).finally(() => signOutDeletedUser(userId)),
      );
    }
  }

  function subscribeWhenRehydrated(isRehydrated: boolean): void {
    if (isRehydrated) {
      subscriptions.push(
        observeStore(store, selectSavedCampIds, ids => store.dispatch(savedCampIdsChanged(ids))),
        services.connectivity.subscribe(handleConnectivityChange),
        services.auth.subscribe(handleUserChange),
      );
    }
  }

  return {
    start() {
      subscriptions.push(
        observeStore(store, state => state.device.isRehydrated, subscribeWhenRehydrated),
      );
    },
    stop() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      stopSession();
      void persistor.flush();
    },
    retry,
    async flushQueue(timeoutMs) {
      retry();
      await waitForState(store, isQueueEmptyOrBlocked, timeoutMs);
    },
    signOut,
    async deleteAccount(appleAuthorizationCode) {
      const userId = getUserId();
      await deleteAccountOnServer(appleAuthorizationCode);
      await signOutDeletedUser(userId);
    },
  };
}
