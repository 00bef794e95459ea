import { constants, gunzipSync, gzipSync } from 'node:zlib';
import type { Camp } from '@sunweeks/domain/camp';
import { CELL_PRECISION, type CellId } from './cells';

/** Increment when `Camp` or the encoding changes, and reindex after deploying. */
const SHARD_FORMAT_VERSION = 1;

/** Firestore limits a document to 1 MiB. */
const MAX_SHARD_BYTES = 256 * 1024;

/** 9 MiB. A cell is written in one request, which Firestore limits to 10 MiB. */
const MAX_SHARD_COUNT = 36;

export interface ShardData {
  format_version: number;
  /** One slice of the gzipped JSON array of the cell's camps. */
  payload: Buffer;
}

/** A document of `search_index`. Ids start with the cell id and sort in payload order. */
export interface Shard {
  id: string;
  data: ShardData;
}

export interface ParsedCell {
  camps: Camp[];
  /** Proportional to the memory that `camps` occupies. */
  jsonByteCount: number;
}

export class CellTooLargeError extends Error {}

export function getShardCellId(shardId: string): CellId {
  return shardId.slice(0, CELL_PRECISION);
}

/** Encodes all camps of one cell. An empty cell has no shard. */
export function buildShards(cellId: CellId, camps: readonly Camp[]): Shard[] {
  if (camps.length === 0) {
    return [];
  }
  const payload = gzipSync(JSON.stringify(camps), { level: constants.Z_BEST_SPEED });
  const shardCount = Math.ceil(payload.length / MAX_SHARD_BYTES);
  if (shardCount > MAX_SHARD_COUNT) {
    throw new CellTooLargeError(
      `cell ${cellId} must fit in ${MAX_SHARD_COUNT} shards; its ${camps.length} camps need ${shardCount}`,
    );
  }
  return Array.from({ length: shardCount }, (_value, index) => ({
    id: `${cellId}_${String(index).padStart(2, '0')}`,
    data: {
      format_version: SHARD_FORMAT_VERSION,
      payload: payload.subarray(index * MAX_SHARD_BYTES, (index + 1) * MAX_SHARD_BYTES),
    },
  }));
}

/** Decodes all shards of one cell, given in id order. */
export function parseShards(shards: readonly Shard[]): ParsedCell {
  if (shards.length === 0) {
    return { camps: [], jsonByteCount: 0 };
  }
  for (const { id, data } of shards) {
    if (data.format_version !== SHARD_FORMAT_VERSION) {
      throw new Error(
        `format_version of shard ${id} must be ${SHARD_FORMAT_VERSION}; received ${data.format_version}. Run "npm run catalog:reindex".`,
      );
    }
  }
  const json = gunzipSync(Buffer.concat(shards.map(shard => shard.data.payload)));
  return { camps: JSON.parse(json.toString()) as Camp[], jsonByteCount: json.length };
}
