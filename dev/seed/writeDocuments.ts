import type { CollectionReference } from 'firebase-admin/firestore';
import pMap from 'p-map';

const BATCH_SIZE = 250;
const MAX_CONCURRENT_BATCHES = 4;

/** Writes each of `documents` under its `id`, which is not stored as a field. */
export async function writeDocuments(
  collection: CollectionReference,
  documents: { id: string }[],
): Promise<void> {
  const batchCount = Math.ceil(documents.length / BATCH_SIZE);
  const startIndexes = Array.from({ length: batchCount }, (_value, index) => index * BATCH_SIZE);

  async function commitBatch(startIndex: number): Promise<void> {
    const batch = collection.firestore.batch();
    for (const { id, ...fields } of documents.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(collection.doc(id), fields);
    }
    await batch.commit();
  }

  await pMap(startIndexes, commitBatch, { concurrency: MAX_CONCURRENT_BATCHES });
}
