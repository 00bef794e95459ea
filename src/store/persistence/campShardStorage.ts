import { shallowEqual } from 'react-redux';
import type { PersistConfig, PersistedState } from 'redux-persist';
import type { KeyValueStorage } from '../../services/deviceServices';
import { campsStoredFormat, type CampsState } from '../slices/campsSlice';
import { STORAGE_KEY_PREFIX } from './persistSlice';

// Android cannot read a value over 2 MB, which 500 camps exceed. With shards, saving a camp also
// serializes only the camps of one shard.
const SHARD_COUNT = 32;

type Shard = CampsState['saved'];
type StoredCamps = NonNullable<PersistedState> & { saved: Shard };

interface StoredShard {
  version: number;
  saved: Shard;
}

function getShardKey(shardIndex: number): string {
  return `${STORAGE_KEY_PREFIX}${campsStoredFormat.key}:${shardIndex}`;
}

function getShardIndex(campId: string): number {
  let codeUnitSum = 0;
  for (let index = 0; index < campId.length; index++) {
    codeUnitSum += campId.charCodeAt(index);
  }
  return codeUnitSum % SHARD_COUNT;
}

function splitIntoShards(saved: Shard): Shard[] {
  const shards = Array.from({ length: SHARD_COUNT }, (): Shard => ({}));
  for (const [campId, cachedCamp] of Object.entries(saved)) {
    shards[getShardIndex(campId)]![campId] = cachedCamp;
  }
  return shards;
}

/** Returns the redux-persist options that spread the saved camps over `SHARD_COUNT` keys. */
export function createCampShardStorage(
  storage: KeyValueStorage,
): Partial<PersistConfig<CampsState>> {
  // What each key holds. An entry is undefined when that is unknown, which forces the next write.
  let storedShards: (Shard | undefined)[] = [];

  async function readShard(shardIndex: number): Promise<StoredShard | undefined> {
    try {
      const json = await storage.getItem(getShardKey(shardIndex));
      return json === null ? { version: campsStoredFormat.version, saved: {} } : JSON.parse(json);
    } catch (error) {
      console.warn(`Could not read "${getShardKey(shardIndex)}"`, error);
      return undefined;
    }
  }

  async function writeShard(shard: Shard, shardIndex: number): Promise<void> {
    if (shallowEqual(shard, storedShards[shardIndex])) {
      return;
    }
    storedShards[shardIndex] = shard;
    const storedShard: StoredShard = { version: campsStoredFormat.version, saved: shard };
    try {
      await (Object.keys(shard).length === 0
        ? storage.removeItem(getShardKey(shardIndex))
        : storage.setItem(getShardKey(shardIndex), JSON.stringify(storedShard)));
    } catch (error) {
      storedShards[shardIndex] = undefined;
      throw error;
    }
  }

  return {
    serialize: false,
    async getStoredState(): Promise<StoredCamps> {
      const shards = await Promise.all(
        Array.from({ length: SHARD_COUNT }, (_, shardIndex) => readShard(shardIndex)),
      );
      storedShards = shards.map(shard => shard?.saved);
      const version = Math.min(...shards.map(shard => shard?.version ?? campsStoredFormat.version));
      return { saved: Object.assign({}, ...storedShards), _persist: { version, rehydrated: true } };
    },
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      setItem: (_key, { saved }: StoredCamps) =>
        Promise.all(splitIntoShards(saved).map(writeShard)),
    },
  };
}
