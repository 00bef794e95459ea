import { randomUUID } from 'node:crypto';
import type { Camp } from '@sunweeks/domain/camp';
import {
  FieldPath,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import type { CellId } from './cells';
import { buildShards } from './shards';

/** The methods that `Transaction` and `WriteBatch` share. */
interface AtomicWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
  delete(reference: DocumentReference): unknown;
}

export interface CellReplacement {
  cellId: CellId;
  camps: readonly Camp[];
  storedShardIds: readonly string[];
}

export function getShardCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('search_index');
}

export function getMetadataCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('search_index_metadata');
}

/** Changes after any cell changes. Search instances validate their caches with it. */
export function getIndexVersionReference(firestore: Firestore): DocumentReference {
  return getMetadataCollection(firestore).doc('version');
}

/**
 * Changes atomically with the cell's shards, and outlives them. A writer detects a concurrent
 * writer of the same cell with it.
 */
export function getCellVersionReference(firestore: Firestore, cellId: CellId): DocumentReference {
  return getMetadataCollection(firestore).doc(`cell_${cellId}`);
}

/** A random version cannot repeat, as a counter does after the database is cleared or restored. */
export function createVersionData(): { version: string } {
  return { version: randomUUID() };
}

/** Returns the geohash range query for the shards of one cell. */
export function getCellShardsQuery(firestore: Firestore, cellId: CellId): Query {
  return getShardCollection(firestore)
    .orderBy(FieldPath.documentId())
    .startAt(cellId)
    .endBefore(`${cellId}~`);
}

export async function listDocumentIds(query: Query): Promise<string[]> {
  const snapshot = await query.select().get();
  return snapshot.docs.map(document => document.id);
}

export function replaceCellShards(
  firestore: Firestore,
  writer: AtomicWriter,
  { cellId, camps, storedShardIds }: CellReplacement,
): void {
  const shardCollection = getShardCollection(firestore);
  const obsoleteShardIds = new Set(storedShardIds);
  for (const { id, data } of buildShards(cellId, camps)) {
    writer.set(shardCollection.doc(id), data);
    obsoleteShardIds.delete(id);
  }
  for (const id of obsoleteShardIds) {
    writer.delete(shardCollection.doc(id));
  }
}
