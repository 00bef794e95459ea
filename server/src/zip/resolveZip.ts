import { resolveZipRequestSchema, type ZipLocation } from '@sunweeks/domain/zip';
import { HttpsError } from 'firebase-functions/https';
import { defineCallable } from '../callables/defineCallable';
import { loadZipTable } from './zipTable';

export const resolveZip = defineCallable(
  resolveZipRequestSchema,
  async ({ zip }): Promise<ZipLocation> => {
    const location = (await loadZipTable()).get(zip);
    if (location === undefined) {
      throw new HttpsError('not-found', `zip must be in the ZIP table; received "${zip}"`);
    }
    return location;
  },
  { memory: '512MiB' },
);
