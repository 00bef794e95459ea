import type { Camp } from '@sunweeks/domain/camp';
import type { UserCollection, UserDocument } from '@sunweeks/domain/documentChanges';
import type { PendingWrite } from '@sunweeks/domain/pendingWrite';
import type { WriteResolution } from '@sunweeks/domain/resolvePendingWrite';
import type { SearchRequest, SearchResponse } from '@sunweeks/domain/search';
import type { ZipLocation } from '@sunweeks/domain/zip';
import type { AppleCredential, Unsubscribe } from './deviceServices';

/** The deadline of `searchCamps` and `resolveZip`, including the fetch of an ID token. */
export const SEARCH_TIMEOUT_MS = 8000;

export interface AuthUser {
  uid: string;
  email: string | null;
  isAppleAccount: boolean;
}

export interface EmailCredentials {
  email: string;
  password: string;
}

export interface AuthService {
  /** Calls `listener` once the stored session has been checked, then on every change of user. */
  subscribe(listener: (user: AuthUser | null) => void): Unsubscribe;
  signInWithEmail(credentials: EmailCredentials): Promise<void>;
  /** Also sends a verification email, without waiting for it. */
  createAccount(credentials: EmailCredentials): Promise<void>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  signInWithApple(credential: AppleCredential): Promise<void>;
  signInWithGoogle(idToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Deletes the account on the server. The caller signs out afterwards. */
  deleteAccount(appleAuthorizationCode: string | null): Promise<void>;
}

export interface CatalogService {
  searchCamps(request: SearchRequest): Promise<SearchResponse>;
  resolveZip(zip: string): Promise<ZipLocation>;
  /** Reads from the server. The result includes inactive camps, and omits missing or invalid ones. */
  fetchCamps(campIds: readonly string[]): Promise<Camp[]>;
}

/** All of one parent's documents in one collection. */
export interface CollectionSnapshot {
  collection: UserCollection;
  documentsById: Record<string, UserDocument>;
  /** The ids that changed since the previous snapshot. Absent for the first after connecting. */
  changedIds?: string[];
}

export interface UserDataListener {
  /** Called only while the collection is in sync with the server. */
  onSnapshot(snapshot: CollectionSnapshot): void;
  /** Called when a collection's listener has stopped permanently. */
  onError(error: Error): void;
}

export interface UserDataService {
  subscribe(userId: string, listener: UserDataListener): Unsubscribe;
  /**
   * Reads the server, then writes. If the connection drops in between, the promise stays unsettled
   * until it returns, and the caller must not send `write` again meanwhile.
   */
  sendWrite(write: PendingWrite): Promise<WriteResolution>;
  isAccountDeleted(userId: string): Promise<boolean>;
  /** Reopens the connection now, instead of after the SDK's backoff of up to a minute. */
  reconnect(): Promise<void>;
  /** Drops the documents and unsent writes held in memory. The next call opens a new client. */
  terminate(): Promise<void>;
}

/** Everything that touches the network. Failures are `ServiceError`s. */
export interface BackendServices {
  auth: AuthService;
  catalog: CatalogService;
  userData: UserDataService;
}
