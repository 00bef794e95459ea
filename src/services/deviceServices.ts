import type { ComponentType } from 'react';
import type { MapViewProps } from './mapView';

export type Unsubscribe = () => void;

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain or keystore, which holds the Firebase Auth session. */
export interface SecureStorage extends KeyValueStorage {
  clear(): Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppleCredential {
  idToken: string;
  rawNonce: string;
  /** A single-use code that the server exchanges to revoke the Apple token. */
  authorizationCode: string | null;
}

export interface AppleSignInService {
  /** Runs the native flow. Resolves with null when the parent cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface GoogleSignInService {
  /** Runs the native flow. Resolves with null when the parent cancels. */
  requestIdToken(): Promise<string | null>;
}

export interface BrowserService {
  /** Opens an http or https `url` in the in-app browser. */
  openUrl(url: string): Promise<void>;
}

export interface ShareService {
  /** Opens the system share sheet. Resolves also when the parent dismisses it. */
  shareText(content: { title: string; message: string }): Promise<void>;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** Everything that touches the device. Each entry point supplies its own implementations. */
export interface DeviceServices {
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: ConnectivityService;
  appleSignIn: AppleSignInService;
  googleSignIn: GoogleSignInService;
  browser: BrowserService;
  share: ShareService;
  clock: Clock;
  MapView: ComponentType<MapViewProps>;
  push?: PushService;
}
