import { selectSavedCampIds } from '../selectors/campSelectors';
import { selectIsOnline } from '../selectors/deviceSelectors';
import { loadCamps } from '../thunks/campThunks';
import { createBackoffTimer } from './backoffTimer';
import { observeStore } from './observeStore';
import type { SyncContext, SyncTask } from './syncContext';

/** Reads each camp behind a save or an assignment once a session, instead of listening to it. */
export function startSavedCampLoader({ store }: SyncContext): SyncTask {
  const requestedCampIds = new Set<string>();
  const backoffTimer = createBackoffTimer(loadNewCamps);
  let isStopped = false;

  async function loadNewCamps(): Promise<void> {
    const state = store.getState();
    const campIds = selectSavedCampIds(state).filter(id => !requestedCampIds.has(id));
    if (campIds.length === 0 || !selectIsOnline(state)) {
      return;
    }
    campIds.forEach(id => requestedCampIds.add(id));
    const isLoaded = await store.dispatch(loadCamps(campIds));
    if (!isLoaded && !isStopped) {
      campIds.forEach(id => requestedCampIds.delete(id));
      backoffTimer.schedule();
    }
  }

  const unsubscribe = observeStore(store, selectSavedCampIds, loadNewCamps);
  return {
    retry() {
      backoffTimer.reset();
      void loadNewCamps();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      backoffTimer.reset();
    },
  };
}
