import type { Camp } from '@sunweeks/domain/camp';
import type { Firestore } from 'firebase-admin/firestore';
import { rebuildSearchIndex } from '../../server/src/search/rebuildSearchIndex';
import { writeDocuments } from './writeDocuments';

/**
 * Writes `camps` and rebuilds the whole search index. Each write invokes a trigger while the
 * Functions emulator runs, so seed a large catalog without that emulator.
 */
export async function seedCatalog(firestore: Firestore, camps: Camp[]): Promise<void> {
  await writeDocuments(firestore.collection('camps'), camps);
  await rebuildSearchIndex(firestore);
}
