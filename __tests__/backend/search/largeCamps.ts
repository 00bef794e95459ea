import { randomBytes } from 'node:crypto';
import type { Camp } from '@sunweeks/domain/camp';
import { buildCamp } from '../../support/campBuilders';

/** Builds camps with random descriptions, each of which compresses to about 100 KB. */
export function buildLargeCamps(campCount: number): Camp[] {
  return Array.from({ length: campCount }, () =>
    buildCamp({ description: randomBytes(100_000).toString('base64') }),
  );
}
