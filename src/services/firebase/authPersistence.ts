import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { retryOperation } from '../../utils/retryOperation';
import type { SecureStorage } from '../deviceServices';

/** Retries each operation, because Auth deletes the stored session after one failed read. */
export function createAuthPersistence(secureStorage: SecureStorage): Persistence {
  return getReactNativePersistence({
    getItem: key => retryOperation(() => secureStorage.getItem(key)),
    setItem: (key, value) => retryOperation(() => secureStorage.setItem(key, value)),
    removeItem: key => retryOperation(() => secureStorage.removeItem(key)),
  });
}
