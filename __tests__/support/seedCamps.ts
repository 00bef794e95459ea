import { randomUUID } from 'node:crypto';
import type { Camp } from '@sunweeks/domain/camp';
import type { Firestore } from 'firebase-admin/firestore';
import { getCellId } from '../../server/src/search/cells';
import { rebuildCell } from '../../server/src/search/rebuildCell';
import { getAdminFirestore } from './adminClient';

/** Writes `camps` as an import does, with a new `import_run_id`, so that no trigger indexes them. */
export async function writeCamps(firestore: Firestore, camps: Camp[]): Promise<void> {
  const importRunId = randomUUID();
  const batch = firestore.batch();
  for (const { id, ...fields } of camps) {
    batch.set(firestore.doc(`camps/${id}`), { ...fields, import_run_id: importRunId });
  }
  await batch.commit();
}

/**
 * Creates or replaces `camps`, and resolves when `searchCamps` returns them as given. A replaced
 * camp must stay at its coordinates.
 */
export async function seedCamps(camps: Camp[], firestore = getAdminFirestore()): Promise<void> {
  await writeCamps(firestore, camps);
  for (const cellId of new Set(camps.map(getCellId))) {
    await rebuildCell(firestore, cellId);
  }
}
