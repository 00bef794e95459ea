import { parseCampDocument, type Camp } from '@sunweeks/domain/camp';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getCellId, type CellId } from './cells';

export interface CampScan {
  /** The valid, active camps. */
  campsByCellId: Map<CellId, Camp[]>;
  /** One message for each invalid camp or session, with its document path and field. */
  warnings: string[];
}

export function streamDocuments(query: Query): AsyncIterable<QueryDocumentSnapshot> {
  // The SDK declares a byte stream, but it emits document snapshots.
  return query.stream() as unknown as AsyncIterable<QueryDocumentSnapshot>;
}

export async function scanCamps(
  documents: AsyncIterable<QueryDocumentSnapshot> | Iterable<QueryDocumentSnapshot>,
): Promise<CampScan> {
  const campsByCellId = new Map<CellId, Camp[]>();
  const warnings: string[] = [];
  for await (const document of documents) {
    const { camp, errorMessages } = parseCampDocument(document.id, document.data());
    warnings.push(...errorMessages.map(message => `${document.ref.path}: ${message}`));
    if (camp?.active) {
      const cellId = getCellId(camp);
      const cellCamps = campsByCellId.get(cellId) ?? [];
      cellCamps.push(camp);
      campsByCellId.set(cellId, cellCamps);
    }
  }
  return { campsByCellId, warnings };
}
