import type { KeyValueStorage } from '../../services/deviceServices';
import { retryOperation } from '../../utils/retryOperation';

/** Android stores a value over 2 MB and then cannot read it. The margin covers non-ASCII text. */
const MAX_VALUE_LENGTH = 1_800_000;

/** Protects stored data from the two storage failures after which redux-persist would overwrite it. */
export function createGuardedStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    // A read can fail transiently, as when the database is locked.
    getItem: key => retryOperation(() => storage.getItem(key)),
    async setItem(key, value) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(
          `The value of "${key}" must have at most ${MAX_VALUE_LENGTH} characters; received ${value.length}`,
        );
      }
      await storage.setItem(key, value);
    },
    removeItem: key => storage.removeItem(key),
  };
}
