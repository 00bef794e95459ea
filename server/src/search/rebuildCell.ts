import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCellBounds, type CellId } from './cells';
import {
  createVersionData,
  getCellShardsQuery,
  getCellVersionReference,
  getIndexVersionReference,
  listDocumentIds,
  replaceCellShards,
} from './indexDocuments';
import { scanCamps } from './scanCamps';

/** Needs the composite index on `lat` and `lng`. Includes neighbouring camps on the cell's edges. */
function getCellCampsQuery(firestore: Firestore, cellId: CellId): Query {
  const { south, north, west, east } = getCellBounds(cellId);
  return firestore
    .collection('camps')
    .where('lat', '>=', south)
    .where('lat', '<=', north)
    .where('lng', '>=', west)
    .where('lng', '<=', east);
}

/**
 * Replaces a cell's shards with its current camps, in one transaction. The result depends only on
 * the current `camps` documents, so repeated and reordered calls are harmless.
 */
export async function rebuildCell(firestore: Firestore, cellId: CellId): Promise<void> {
  const cellVersionReference = getCellVersionReference(firestore, cellId);
  await firestore.runTransaction(async transaction => {
    // This read locks out the cell's other writers, so the shards need no lock of their own.
    await transaction.get(cellVersionReference);
    const [campsSnapshot, storedShardIds] = await Promise.all([
      transaction.get(getCellCampsQuery(firestore, cellId)),
      listDocumentIds(getCellShardsQuery(firestore, cellId)),
    ]);
    const { campsByCellId } = await scanCamps(campsSnapshot.docs);
    const camps = campsByCellId.get(cellId) ?? [];
    replaceCellShards(firestore, transaction, { cellId, camps, storedShardIds });
    transaction.set(cellVersionReference, createVersionData());
    transaction.set(getIndexVersionReference(firestore), createVersionData());
  });
}
