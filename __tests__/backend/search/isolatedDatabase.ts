import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { createIndexReader } from '../../../server/src/search/indexReader';
import { runSearch } from '../../../server/src/search/runSearch';
import { DEFAULT_REQUEST } from './searchInMemory';

/** Returns the id of an empty emulator project, in which no trigger runs. */
export function createProjectId(): string {
  return `demo-sunweeks-${randomUUID().slice(0, 8)}`;
}

/** Searches the index of `firestore` as a new function instance does. */
export async function searchDatabase(firestore: Firestore, overrides = {}) {
  const loadCellCamps = await createIndexReader(firestore).openCurrentIndex();
  return runSearch(loadCellCamps, { ...DEFAULT_REQUEST, ...overrides });
}
