import { configureStore } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import type { AppServices } from '../services/appServices';
import { createGuardedStorage } from './persistence/guardedStorage';
import { createRootReducer } from './rootReducer';
import { storeRehydrated } from './slices/deviceSlice';
import { queueStorageFailed } from './slices/syncStatusSlice';
import type { AppStore, ThunkExtra } from './storeTypes';
import { createSyncEngine } from './sync/syncEngine';
import { refreshCurrentDate } from './thunks/syncThunks';

export interface StoreHandle {
  store: AppStore;
  persistor: Persistor;
  /** Starts the background work once the stored state has loaded. It can follow `stop`. */
  start(): void;
  stop(): void;
}

export function createStore(services: AppServices): StoreHandle {
  const extraArgument: ThunkExtra = { ...services, getSyncEngine: () => syncEngine };
  const store: AppStore = configureStore({
    reducer: createRootReducer(createGuardedStorage(services.keyValueStorage), () => {
      store.dispatch(queueStorageFailed());
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks traverse every cached camp on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(refreshCurrentDate());
  const persistor = persistStore(store, null, () => store.dispatch(storeRehydrated()));
  const syncEngine = createSyncEngine({ store, persistor, services });
  return { store, persistor, start: syncEngine.start, stop: syncEngine.stop };
}
