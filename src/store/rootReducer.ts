import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../services/deviceServices';
import { createCampShardStorage } from './persistence/campShardStorage';
import { persistSlice } from './persistence/persistSlice';
import { createQueueStorage } from './persistence/queueStorage';
import { authSlice, authStoredFormat } from './slices/authSlice';
import { campsSlice, campsStoredFormat } from './slices/campsSlice';
import { deviceSlice } from './slices/deviceSlice';
import { documentsSlice, documentsStoredFormat } from './slices/documentsSlice';
import { queueSlice, queueStoredFormat } from './slices/queueSlice';
import { searchSlice, searchStoredFormat } from './slices/searchSlice';
import { syncStatusSlice } from './slices/syncStatusSlice';
import type { RootState } from './storeTypes';

export function createRootReducer(
  storage: KeyValueStorage,
  onQueueStorageError: () => void,
): Reducer<RootState> {
  return combineReducers({
    device: deviceSlice.reducer,
    syncStatus: syncStatusSlice.reducer,
    auth: persistSlice(authSlice.reducer, authStoredFormat, storage),
    documents: persistSlice(documentsSlice.reducer, documentsStoredFormat, storage),
    queue: persistSlice(queueSlice.reducer, queueStoredFormat, createQueueStorage(storage), {
      writeFailHandler: onQueueStorageError,
    }),
    camps: persistSlice(
      campsSlice.reducer,
      campsStoredFormat,
      storage,
      createCampShardStorage(storage),
    ),
    search: persistSlice(searchSlice.reducer, searchStoredFormat, storage),
  });
}
