import { selectIsConnectionStalled } from '../selectors/syncSelectors';
import { createBackoffTimer } from './backoffTimer';
import { logFailure } from './logFailure';
import { observeStore } from './observeStore';
import type { SyncContext, SyncTask } from './syncContext';

/** Long enough for a slow connection to make progress between two reconnections. */
const INITIAL_RECONNECT_DELAY_MS = 15_000;

/**
 * Reopens the connection while the device is online and the server does not respond. A stream can
 * stall with no error, as after a switch from Wi-Fi to mobile data.
 */
export function startConnectionWatchdog({ store, services }: SyncContext): SyncTask {
  const backoffTimer = createBackoffTimer(reconnect, INITIAL_RECONNECT_DELAY_MS);

  function reconnect(): void {
    logFailure('userData.reconnect', services.userData.reconnect());
    backoffTimer.schedule();
  }

  function reconnectIfStalled(): void {
    backoffTimer.reset();
    if (selectIsConnectionStalled(store.getState())) {
      reconnect();
    }
  }

  const unsubscribe = observeStore(store, selectIsConnectionStalled, reconnectIfStalled);
  return {
    retry: reconnectIfStalled,
    stop() {
      unsubscribe();
      backoffTimer.reset();
    },
  };
}
