import { randomUUID } from 'node:crypto';
import { deleteApp, getApp } from 'firebase/app';
import { createEmulatorServices } from '../../dev/emulators/createEmulatorServices';
import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings';
import { TEST_PORTS } from '../../dev/emulators/testPorts';
import {
  createFakeDeviceServices,
  type FakeDeviceServices,
} from '../../dev/fakes/fakeDeviceServices';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import type { AppServices } from '../../src/services/appServices';
import type { BackendServices, EmailCredentials } from '../../src/services/backendServices';
import { createAuthPersistence } from '../../src/services/firebase/authPersistence';
import { createStore, type StoreHandle } from '../../src/store/createStore';
import {
  selectDocumentsStatus,
  selectPendingWriteCount,
} from '../../src/store/selectors/syncSelectors';
import type { AppDispatch, AppStore, RootState } from '../../src/store/storeTypes';
import { waitForState } from '../../src/store/sync/observeStore';
import { applyFirebaseNodeWorkarounds } from './firebaseNodeWorkarounds';
import { startGrpcProxy } from './grpcProxy';
import { startNetworkProxy, type NetworkProxy, type ProxyMode } from './networkProxy';

export interface TestDeviceOptions {
  currentDate?: string;
  MapView?: AppServices['MapView'];
}

type Proxies = Record<'auth' | 'firestore' | 'functions', NetworkProxy>;

const WAIT_TIMEOUT_MS = 30_000;
const openDevices = new Set<TestDevice>();

applyFirebaseNodeWorkarounds();

afterEach(async () => {
  // The gRPC client needs real timers to release its connection.
  jest.useRealTimers();
  await Promise.all([...openDevices].map(device => device.dispose()));
});

/**
 * One phone: device fakes, and real Firebase clients that reach the emulators through its own
 * proxies. Either pass `services` to `App`, or call `startStore` to run without a UI.
 */
export class TestDevice {
  /** Replaced by `restart`. */
  services: FakeDeviceServices & BackendServices;
  readonly appName = randomUUID();
  private readonly proxies: Proxies;
  private storeHandle: StoreHandle | null = null;

  constructor(proxies: Proxies, fakes: FakeDeviceServices) {
    this.proxies = proxies;
    this.services = this.createServices(fakes);
  }

  get store(): AppStore {
    if (this.storeHandle === null) {
      throw new Error('startStore must be called before the store is used');
    }
    return this.storeHandle.store;
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  startStore(): void {
    this.storeHandle = createStore(this.services);
    this.storeHandle.start();
  }

  select<Arguments extends unknown[], Value>(
    selector: (state: RootState, ...selectorArguments: Arguments) => Value,
    ...selectorArguments: Arguments
  ): Value {
    return selector(this.store.getState(), ...selectorArguments);
  }

  async waitUntil(predicate: (state: RootState) => boolean): Promise<void> {
    if (!(await waitForState(this.store, predicate, WAIT_TIMEOUT_MS))) {
      const { syncStatus, queue } = this.store.getState();
      const details = JSON.stringify({ syncStatus, queue });
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms on ${predicate}; state: ${details}`);
    }
  }

  /** Waits until the documents have loaded and no write is pending. */
  waitUntilSynced(): Promise<void> {
    return this.waitUntil(
      state => selectDocumentsStatus(state) === 'loaded' && selectPendingWriteCount(state) === 0,
    );
  }

  /** Works with or without a store, so that `App` can be rendered already signed in. */
  signIn({ email, password }: EmailCredentials): Promise<void> {
    return this.services.auth.signInWithEmail({ email, password });
  }

  /** Airplane mode: cuts all traffic and tells the app. */
  goOffline(): void {
    this.setNetworkMode('reset');
    this.services.connectivity.setOnline(false);
  }

  goOnline(): void {
    this.setNetworkMode('forward');
    this.services.connectivity.setOnline(true);
  }

  /** Changes what happens to the traffic without telling the app, as on a poor connection. */
  setNetworkMode(mode: ProxyMode): void {
    Object.values(this.proxies).forEach(proxy => proxy.setMode(mode));
  }

  /** Keeps the storages, the clock and the network state. Unmount `App` first, if it is rendered. */
  async restart(configureFakes?: (fakes: FakeDeviceServices) => void): Promise<void> {
    await this.stopApp();
    // Copies, so that the previous run can no longer write to them.
    const fakes = {
      ...this.services,
      keyValueStorage: createMemoryStorage(this.services.keyValueStorage.entries),
      secureStorage: createMemoryStorage(this.services.secureStorage.entries),
    };
    configureFakes?.(fakes);
    this.services = this.createServices(fakes);
    if (this.storeHandle !== null) {
      this.startStore();
      await this.waitUntil(state => state.device.isRehydrated);
    }
  }

  /** Runs automatically after each test. */
  async dispose(): Promise<void> {
    openDevices.delete(this);
    await this.stopApp();
    Object.values(this.proxies).forEach(proxy => proxy.close());
  }

  private createServices(fakes: FakeDeviceServices): FakeDeviceServices & BackendServices {
    const { auth, firestore, functions } = this.proxies;
    const backendServices = createEmulatorServices({
      host: LOOPBACK_HOST,
      ports: { auth: auth.port, firestore: firestore.port, functions: functions.port },
      authPersistence: createAuthPersistence(fakes.secureStorage),
      appName: this.appName,
    });
    return { ...fakes, ...backendServices };
  }

  private async stopApp(): Promise<void> {
    this.storeHandle?.stop();
    await deleteApp(getApp(this.appName));
  }
}

/** Creates a freshly installed phone, which lasts until the end of the current test. */
export async function createTestDevice({
  currentDate = '2026-03-01',
  MapView,
}: TestDeviceOptions = {}): Promise<TestDevice> {
  const proxies = {
    auth: await startNetworkProxy(TEST_PORTS.auth),
    firestore: await startGrpcProxy(TEST_PORTS.firestore),
    functions: await startNetworkProxy(TEST_PORTS.functions),
  };
  const fakes = createFakeDeviceServices(currentDate);
  const device = new TestDevice(proxies, { ...fakes, MapView: MapView ?? fakes.MapView });
  openDevices.add(device);
  return device;
}

/** Creates a phone with a running store and no UI, and waits for the documents of `account`. */
export async function startSignedInDevice(
  account: EmailCredentials,
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const device = await createTestDevice(options);
  device.startStore();
  await device.signIn(account);
  await device.waitUntilSynced();
  return device;
}
