import type { Camp } from '@sunweeks/domain/camp';
import type { Firestore } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import type { CellId } from './cells';
import { getCellShardsQuery, getIndexVersionReference } from './indexDocuments';
import { parseShards, type ParsedCell, type ShardData } from './shards';

/** Measured as JSON. Parsed camps and their keyword text occupy less than twice as much heap. */
const DEFAULT_MAX_CACHE_BYTES = 96 * 1024 * 1024;

/** Added to the size of each entry, so that the number of empty cells is bounded too. */
const CACHE_ENTRY_OVERHEAD_BYTES = 1024;

/** Returns the active camps of a cell. They are shared between requests and must not be mutated. */
export type LoadCellCamps = (cellId: CellId) => Promise<readonly Camp[]>;

export interface IndexReader {
  /** Reads the index version, and returns a loader whose cells are at least as new as it. */
  openCurrentIndex(): Promise<LoadCellCamps>;
}

async function readCell(firestore: Firestore, cellId: CellId): Promise<ParsedCell> {
  const { docs } = await getCellShardsQuery(firestore, cellId).get();
  return parseShards(
    docs.map(document => ({ id: document.id, data: document.data() as ShardData })),
  );
}

export function createIndexReader(
  firestore: Firestore,
  maxCacheBytes = DEFAULT_MAX_CACHE_BYTES,
): IndexReader {
  const cache = new LRUCache<string, ParsedCell, CellId>({
    maxSize: maxCacheBytes,
    sizeCalculation: cell => cell.jsonByteCount + CACHE_ENTRY_OVERHEAD_BYTES,
    fetchMethod: (_key, _staleCell, { context: cellId }) => readCell(firestore, cellId),
    // A read whose entry is evicted while in flight must still answer its request.
    ignoreFetchAbort: true,
  });
  return {
    async openCurrentIndex() {
      const versionSnapshot = await getIndexVersionReference(firestore).get();
      const version: unknown = versionSnapshot.get('version');
      return async cellId => {
        // Entries of older versions are never requested again, so they are the first evicted.
        const cell = await cache.forceFetch(`${version}/${cellId}`, { context: cellId });
        return cell.camps;
      };
    },
  };
}
