import { z } from 'zod';
import type { Coordinates } from './distance';

export const ZIP_PATTERN = /^\d{5}$/;

export const resolveZipRequestSchema = z.object(
  { zip: z.string('must be a string of 5 digits').regex(ZIP_PATTERN) },
  'must be an object',
);

/** The response of `resolveZip`: a ZIP with its centroid and postal town. */
export interface ZipLocation extends Coordinates {
  zip: string;
  town: string;
  state: string;
}
