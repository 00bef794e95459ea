import { selectIsOnline } from '../selectors/deviceSelectors';
import { selectDocuments } from '../selectors/documentSelectors';
import { loadCamps } from '../thunks/campThunks';
import { createBackoffTimer } from './backoffTimer';
import { observeStore } from './observeStore';
import type { SyncContext, SyncTask } from './syncContext';

/**
 * Reads the camp behind each save and assignment once a session, instead of listening to it. A new
 * assignment reads its camp again, because it may be for a session that the cached camp lacks.
 */
export function startSavedCampLoader({ store }: SyncContext): SyncTask {
  const handledDocumentIds = new Set<string>();
  const backoffTimer = createBackoffTimer(loadCampsOfNewDocuments);
  let isStopped = false;

  async function loadCampsOfNewDocuments(): Promise<void> {
    if (!selectIsOnline(store.getState())) {
      return;
    }
    const { saves, assignments } = selectDocuments(store.getState());
    const newEntries = [...Object.entries(saves), ...Object.entries(assignments)].filter(
      ([id]) => !handledDocumentIds.has(id),
    );
    if (newEntries.length === 0) {
      return;
    }
    newEntries.forEach(([id]) => handledDocumentIds.add(id));
    const campIds = new Set(newEntries.map(([, document]) => document.camp_id));
    const isLoaded = await store.dispatch(loadCamps([...campIds]));
    if (!isLoaded && !isStopped) {
      newEntries.forEach(([id]) => handledDocumentIds.delete(id));
      backoffTimer.schedule();
    }
  }

  const unsubscribe = observeStore(store, selectDocuments, loadCampsOfNewDocuments);
  return {
    retry() {
      backoffTimer.reset();
      void loadCampsOfNewDocuments();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      backoffTimer.reset();
    },
  };
}
