import { randomUUID } from 'node:crypto';
import {
  FieldPath,
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import pMap from 'p-map';
import { isWriteConflict } from '../../firestore/isWriteConflict';
import { MEBIBYTE } from '../limits';
import type { WriteOptions } from '../options';
import type { ListedCamp, Listing } from '../parsing/parseListing';
import { planCampWrite, type CampOutcome } from './planCampWrite';

const BATCH_SIZE = 250;
/** Measured as JSON. Firestore limits a request to 10 MiB. */
const MAX_BATCH_BYTES = 4 * MEBIBYTE;
const CONCURRENT_BATCH_COUNT = 4;
const MAX_ATTEMPT_COUNT = 5;

interface ImportRun {
  firestore: Firestore;
  listing: Listing;
  options: WriteOptions;
  runId: string;
}

/** Adds a write that replaces the document only if it is still as `snapshot` read it. */
function addConditionalWrite(
  batch: WriteBatch,
  snapshot: DocumentSnapshot,
  document: DocumentData,
  runId: string,
): void {
  if (!snapshot.updateTime) {
    batch.create(snapshot.ref, { ...document, import_run_id: runId });
    return;
  }
  // `set` takes no precondition, so `update` names every field and deletes the obsolete ones.
  const fieldsAndValues = Object.keys({ ...snapshot.data(), ...document })
    .filter(fieldName => fieldName !== 'import_run_id')
    .flatMap(fieldName => [new FieldPath(fieldName), document[fieldName] ?? FieldValue.delete()]);
  batch.update(snapshot.ref, 'import_run_id', runId, ...fieldsAndValues, {
    lastUpdateTime: snapshot.updateTime,
  });
}

async function writeBatch(
  run: ImportRun,
  camps: ListedCamp[],
  attemptNumber = 1,
): Promise<CampOutcome[]> {
  const { firestore, listing, options, runId } = run;
  const snapshots = await firestore.getAll(...camps.map(({ id }) => firestore.doc(`camps/${id}`)));
  const plans = camps.map((camp, index) =>
    planCampWrite(camp, snapshots[index]?.data(), listing, options),
  );
  const batchBytes = plans.reduce((total, { documentBytes = 0 }) => total + documentBytes, 0);
  if (batchBytes > MAX_BATCH_BYTES) {
    const middleIndex = Math.floor(camps.length / 2);
    return [
      ...(await writeBatch(run, camps.slice(0, middleIndex))),
      ...(await writeBatch(run, camps.slice(middleIndex))),
    ];
  }
  if (!options.isDryRun && plans.some(plan => plan.document)) {
    const batch = firestore.batch();
    snapshots.forEach((snapshot, index) => {
      const document = plans[index]?.document;
      if (document) {
        addConditionalWrite(batch, snapshot, document, runId);
      }
    });
    try {
      await batch.commit();
    } catch (error) {
      // A batch is atomic, so nothing was written. The next attempt reads the concurrent change.
      if (isWriteConflict(error) && attemptNumber < MAX_ATTEMPT_COUNT) {
        return writeBatch(run, camps, attemptNumber + 1);
      }
      throw error;
    }
  }
  return plans.map(plan => plan.outcome);
}

/** Writes the camps of `listing` that changed, and calls `onProgress` after each batch. */
export async function writeCamps(
  firestore: Firestore,
  listing: Listing,
  options: WriteOptions,
  onProgress: (completedCampCount: number) => void,
): Promise<CampOutcome[]> {
  const run = { firestore, listing, options, runId: randomUUID() };
  const campBatches: ListedCamp[][] = [];
  for (let index = 0; index < listing.camps.length; index += BATCH_SIZE) {
    campBatches.push(listing.camps.slice(index, index + BATCH_SIZE));
  }
  let completedCampCount = 0;
  const batchOutcomes = await pMap(
    campBatches,
    async camps => {
      const outcomes = await writeBatch(run, camps);
      completedCampCount += camps.length;
      onProgress(completedCampCount);
      return outcomes;
    },
    { concurrency: CONCURRENT_BATCH_COUNT },
  );
  return batchOutcomes.flat();
}
