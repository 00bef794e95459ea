import { FUNCTIONS_REGION } from '@sunweeks/domain/callables';
import { parseCampDocument } from '@sunweeks/domain/camp';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { logger } from 'firebase-functions/logger';
import { listAffectedCellIds } from './listAffectedCellIds';
import { rebuildCell } from './rebuildCell';
import { CellTooLargeError } from './shards';

/** Keeps the index current when a curator creates, edits or deletes a camp. */
export const updateSearchIndex = onDocumentWritten(
  {
    document: 'camps/{campId}',
    region: FUNCTIONS_REGION,
    retry: true,
    maxInstances: 10,
    // Each invocation holds every camp document of a cell in memory.
    concurrency: 2,
    memory: '1GiB',
    timeoutSeconds: 300,
  },
  async event => {
    const before = event.data?.before.data();
    const after = event.data?.after.data();
    if (after !== undefined) {
      for (const message of parseCampDocument(event.params.campId, after).errorMessages) {
        logger.warn(`${event.document}: ${message}`);
      }
    }
    // One transaction a cell, because two full cells would exceed Firestore's request size limit.
    for (const cellId of listAffectedCellIds({ before, after })) {
      try {
        await rebuildCell(getFirestore(), cellId);
      } catch (error) {
        if (!(error instanceof CellTooLargeError)) {
          throw error;
        }
        // A retry would read the whole cell again and fail in the same way.
        logger.error(error.message);
      }
    }
  },
);
