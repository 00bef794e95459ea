import { latitudeSchema, longitudeSchema } from '@sunweeks/domain/distance';
import type { DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';
import { isUnedited } from '../import/writing/campContent';
import { getCellId, type CellId } from './cells';

const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** The data of a camp document around one write; undefined where the document does not exist. */
export interface CampWrite {
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

function isImportWrite({ before, after }: CampWrite): boolean {
  if (!after?.import_run_id || after.import_run_id === before?.import_run_id) {
    return false;
  }
  // A camp that a curator creates from a copy of an imported one has that camp's import fields.
  const isEditedCopy = after.import_hash !== undefined && !isUnedited(after);
  return !isEditedCopy;
}

/** Returns the cells to rebuild after a write: none for an import, which ends by reindexing. */
export function listAffectedCellIds(campWrite: CampWrite): CellId[] {
  if (isImportWrite(campWrite)) {
    return [];
  }
  // The new cell is first, so that a moved camp is never absent from the index.
  const cellIds = [campWrite.after, campWrite.before].flatMap(data => {
    const coordinates = coordinatesSchema.safeParse(data);
    return coordinates.success ? [getCellId(coordinates.data)] : [];
  });
  return [...new Set(cellIds)];
}
