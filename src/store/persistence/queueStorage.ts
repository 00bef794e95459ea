import type { KeyValueStorage } from '../../services/deviceServices';

/**
 * Refuses every write after a failed read. The server can restore any other slice, but
 * redux-persist would replace the only copy of the pending writes with an empty queue.
 */
export function createQueueStorage(storage: KeyValueStorage): KeyValueStorage {
  let hasReadFailed = false;
  return {
    getItem: key =>
      storage.getItem(key).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      }),
    async setItem(key, value) {
      if (hasReadFailed) {
        throw new Error(`The value of "${key}" must not be replaced, because reading it failed`);
      }
      await storage.setItem(key, value);
    },
    removeItem: key => storage.removeItem(key),
  };
}
