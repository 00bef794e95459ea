import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { isWriteConflict } from '../firestore/isWriteConflict';
import {
  createVersionData,
  getCellVersionReference,
  getIndexVersionReference,
  getMetadataCollection,
  getShardCollection,
  listDocumentIds,
  replaceCellShards,
  type CellReplacement,
} from './indexDocuments';
import { rebuildCell } from './rebuildCell';
import { scanCamps, streamDocuments } from './scanCamps';
import { getShardCellId } from './shards';

const MAX_CONCURRENT_CELL_WRITES = 8;

export interface ReindexSummary {
  /** The number of valid, active camps. */
  campCount: number;
  cellCount: number;
  /** One message for each skipped camp or session, with its document path and field. */
  warnings: string[];
}

/** Maps the id of each metadata document to the time of its last write. */
async function readMetadataUpdateTimes(firestore: Firestore): Promise<Map<string, Timestamp>> {
  const snapshot = await getMetadataCollection(firestore).get();
  return new Map(snapshot.docs.map(document => [document.id, document.updateTime]));
}

/**
 * Writes the scanned camps of a cell, unless the cell was written after `updateTimes` was read.
 * The scan may then lack a curator's edit, so the cell is rebuilt from its current camps instead.
 */
async function writeScannedCell(
  firestore: Firestore,
  replacement: CellReplacement,
  updateTimes: Map<string, Timestamp>,
): Promise<void> {
  const versionReference = getCellVersionReference(firestore, replacement.cellId);
  const lastUpdateTime = updateTimes.get(versionReference.id);
  const batch = firestore.batch();
  if (lastUpdateTime === undefined) {
    batch.create(versionReference, createVersionData());
  } else {
    batch.update(versionReference, createVersionData(), { lastUpdateTime });
  }
  replaceCellShards(firestore, batch, replacement);
  try {
    await batch.commit();
  } catch (error) {
    if (!isWriteConflict(error)) {
      throw error;
    }
    await rebuildCell(firestore, replacement.cellId);
  }
}

/**
 * Rebuilds every cell from one scan of `camps`, and deletes the shards of empty cells. Each cell is
 * replaced atomically, so search answers throughout.
 */
export async function rebuildSearchIndex(firestore: Firestore): Promise<ReindexSummary> {
  // `updateTimes` guards only the reads that follow it, so these three must stay sequential.
  const updateTimes = await readMetadataUpdateTimes(firestore);
  const shardIds = await listDocumentIds(getShardCollection(firestore));
  const { campsByCellId, warnings } = await scanCamps(
    streamDocuments(firestore.collection('camps')),
  );

  const cellIds = new Set([...campsByCellId.keys(), ...shardIds.map(getShardCellId)]);
  const replacements = [...cellIds].map(cellId => ({
    cellId,
    camps: campsByCellId.get(cellId) ?? [],
    storedShardIds: shardIds.filter(shardId => getShardCellId(shardId) === cellId),
  }));
  try {
    await pMap(replacements, replacement => writeScannedCell(firestore, replacement, updateTimes), {
      concurrency: MAX_CONCURRENT_CELL_WRITES,
      // A cell that fails must not keep the other cells stale.
      stopOnError: false,
    });
  } catch (error) {
    throw error instanceof AggregateError ? error.errors[0] : error;
  } finally {
    await getIndexVersionReference(firestore).set(createVersionData());
  }

  const campCount = replacements.reduce((count, { camps }) => count + camps.length, 0);
  return { campCount, cellCount: campsByCellId.size, warnings };
}
