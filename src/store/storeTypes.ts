import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AppServices } from '../services/appServices';
import type { AuthState } from './slices/authSlice';
import type { CampsState } from './slices/campsSlice';
import type { DeviceState } from './slices/deviceSlice';
import type { DocumentsState } from './slices/documentsSlice';
import type { QueueState } from './slices/queueSlice';
import type { SearchState } from './slices/searchSlice';
import type { SyncStatusState } from './slices/syncStatusSlice';

export interface RootState {
  device: DeviceState;
  syncStatus: SyncStatusState;
  auth: AuthState;
  documents: DocumentsState;
  queue: QueueState;
  camps: CampsState;
  search: SearchState;
}

/** The store's background work: the Auth and connectivity subscriptions, listeners and replay. */
export interface SyncEngine {
  start(): void;
  stop(): void;
  /** Retries failed listeners and the oldest pending write, without waiting for their backoff. */
  retry(): void;
  /** Resolves when the queue is empty or cannot advance, or after `timeoutMs`. */
  flushQueue(timeoutMs: number): Promise<void>;
  /** Removes the account and its pending writes from this device. */
  signOut(): Promise<void>;
  deleteAccount(appleAuthorizationCode: string | null): Promise<void>;
}

export interface ThunkExtra extends AppServices {
  getSyncEngine(): SyncEngine;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
