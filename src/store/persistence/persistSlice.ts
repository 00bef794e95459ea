import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import type { z } from 'zod';
import type { KeyValueStorage } from '../../services/deviceServices';

export const STORAGE_KEY_PREFIX = 'sunweeks:';

/** How one slice is stored. Each has its own key, so an unreadable slice costs no other. */
export interface StoredFormat {
  key: string;
  /** Increment it, and add a migration, whenever `schema` stops accepting the stored data. */
  version: number;
  /** Lists the persisted fields and validates them at start-up. */
  schema: z.ZodObject;
  /** Keyed by the version that each migration produces. */
  migrations?: MigrationManifest;
}

/** A slice whose stored value is unreadable or invalid starts from its initial state. */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  { key, version, schema, migrations = {} }: StoredFormat,
  storage: KeyValueStorage,
  overrides: Partial<PersistConfig<State>> = {},
): Reducer<State> {
  const migrateState = createMigrate(migrations);
  const config: PersistConfig<State> = {
    key,
    keyPrefix: STORAGE_KEY_PREFIX,
    version,
    storage,
    whitelist: Object.keys(schema.shape),
    // After its default timeout of 5 s, redux-persist would overwrite the stored value.
    timeout: 0,
    async migrate(storedState) {
      const state = await migrateState(storedState, version);
      if (!state) {
        return undefined;
      }
      const result = schema.safeParse(state);
      if (!result.success) {
        console.warn(`Ignored the invalid stored value of "${key}"`, result.error.issues[0]);
        return undefined;
      }
      return { ...result.data, _persist: state._persist };
    },
    ...overrides,
  };
  // The cast hides the `_persist` field, which only redux-persist reads.
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
