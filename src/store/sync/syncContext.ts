import type { Persistor } from 'redux-persist';
import type { AppServices } from '../../services/appServices';
import type { AppStore } from '../storeTypes';

export interface SyncContext {
  store: AppStore;
  persistor: Persistor;
  services: AppServices;
}

/** Background work that lasts as long as one user's session. */
export interface SyncTask {
  /** Repeats whatever has failed, without waiting for the backoff. */
  retry(): void;
  stop(): void;
}
