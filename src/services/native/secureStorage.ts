import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SecureStorage } from '../deviceServices';

const INSTALLATION_MARKER_KEY = 'installation_marker';
// A keychain service holds one value. The prefix separates ours from those of native SDKs.
const SERVICE_PREFIX = 'sunweeks.';

async function removeAllEntries(): Promise<void> {
  const services = await getAllGenericPasswordServices();
  await Promise.all(
    services
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => resetGenericPassword({ service })),
  );
}

/** Uninstalling deletes `keyValueStorage`, but iOS keeps the keychain and the session in it. */
async function removeEntriesOfPreviousInstallation(
  keyValueStorage: KeyValueStorage,
): Promise<void> {
  if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await removeAllEntries();
    await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, '1');
  }
}

/** Stores each key in its own keychain entry. `keyValueStorage` holds the installation marker. */
export function createSecureStorage(keyValueStorage: KeyValueStorage): SecureStorage {
  let initialization: Promise<void> | undefined;

  function initializeKeychain(): Promise<void> {
    initialization ??= removeEntriesOfPreviousInstallation(keyValueStorage).catch(
      (error: unknown) => {
        // The next operation retries.
        initialization = undefined;
        throw error;
      },
    );
    return initialization;
  }

  return {
    async getItem(key) {
      await initializeKeychain();
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await initializeKeychain();
      const result = await setGenericPassword(key, value, {
        service: SERVICE_PREFIX + key,
        // A token refresh can finish after the phone locks.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for key "${key}"`);
      }
    },

    async removeItem(key) {
      await initializeKeychain();
      await resetGenericPassword({ service: SERVICE_PREFIX + key });
    },

    clear: removeAllEntries,
  };
}
