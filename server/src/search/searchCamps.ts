import { searchRequestSchema, type SearchResponse } from '@sunweeks/domain/search';
import { getFirestore } from 'firebase-admin/firestore';
import { defineCallable } from '../callables/defineCallable';
import { createIndexReader, type IndexReader } from './indexReader';
import { runSearch } from './runSearch';

/** Created at the first request, after `initializeApp`, and kept for the life of the instance. */
let indexReader: IndexReader | undefined;

export const searchCamps = defineCallable(
  searchRequestSchema,
  async (request): Promise<SearchResponse> => {
    indexReader ??= createIndexReader(getFirestore());
    return runSearch(await indexReader.openCurrentIndex(), request);
  },
  { memory: '1GiB' },
);
