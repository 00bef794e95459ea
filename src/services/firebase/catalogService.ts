import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import { FunctionsError, type Functions } from 'firebase/functions';
import { parseCampDocument, type Camp } from '@sunweeks/domain/camp';
import { SEARCH_TIMEOUT_MS, type CatalogService } from '../backendServices';
import { ServiceError } from '../serviceError';
import { callFunction } from './callFunction';
import { enforceDeadline } from './enforceDeadline';
import { toServiceError, translateErrors } from './firebaseErrors';
import type { FirestoreClient } from './firestoreClient';

/** The limit of both Firestore's `in` operator and the security rules. */
const MAX_CAMPS_PER_QUERY = 30;
const FETCH_CAMPS_TIMEOUT_MS = 30_000;

async function queryCamps(firestore: Firestore, campIds: string[]): Promise<Camp[]> {
  const snapshot = await getDocsFromServer(
    query(
      collection(firestore, 'camps'),
      where(documentId(), 'in', campIds),
      limit(MAX_CAMPS_PER_QUERY),
    ),
  );
  return snapshot.docs.flatMap(campDocument => {
    const { camp, errorMessages } = parseCampDocument(campDocument.id, campDocument.data());
    errorMessages.forEach(message => console.warn(`camps/${campDocument.id}: ${message}`));
    return camp ?? [];
  });
}

async function fetchCamps(firestore: Firestore, campIds: readonly string[]): Promise<Camp[]> {
  const queries: Promise<Camp[]>[] = [];
  for (let index = 0; index < campIds.length; index += MAX_CAMPS_PER_QUERY) {
    queries.push(queryCamps(firestore, campIds.slice(index, index + MAX_CAMPS_PER_QUERY)));
  }
  const chunks = await enforceDeadline(Promise.all(queries), 'fetchCamps', FETCH_CAMPS_TIMEOUT_MS);
  return chunks.flat();
}

/** A plain HTTP 404, as for an undeployed function, has the same code but no message of its own. */
function isUnknownZipError(error: unknown): boolean {
  return (
    error instanceof FunctionsError &&
    error.code === 'functions/not-found' &&
    !error.message.startsWith('not-found')
  );
}

export function createCatalogService(
  firestoreClient: FirestoreClient,
  functions: Functions,
): CatalogService {
  return {
    searchCamps: request =>
      translateErrors(() => callFunction(functions, 'searchCamps', request, SEARCH_TIMEOUT_MS)),

    async resolveZip(zip) {
      try {
        return await callFunction(functions, 'resolveZip', { zip }, SEARCH_TIMEOUT_MS);
      } catch (error) {
        throw isUnknownZipError(error)
          ? new ServiceError('zip_not_found', `zip ${zip} is not in the ZIP table`)
          : toServiceError(error);
      }
    },

    fetchCamps: campIds =>
      translateErrors(() => fetchCamps(firestoreClient.getInstance(), campIds)),
  };
}
