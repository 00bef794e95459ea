import type { SecureStorage } from '../../src/services/deviceServices';

export interface MemoryStorage extends SecureStorage {
  entries: Map<string, string>;
}

/** Serves as both the key-value storage and the secure storage. */
export function createMemoryStorage(
  initialEntries: Iterable<[string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    clear: async () => entries.clear(),
  };
}
