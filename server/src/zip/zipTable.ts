import type { ZipLocation } from '@sunweeks/domain/zip';

export type ZipTable = ReadonlyMap<string, ZipLocation>;

/** The package's row for ZIP 10200 lacks the minus sign, which puts New York in Kyrgyzstan. */
const CORRECTED_LONGITUDES = new Map([['10200', -73.95]]);

let zipTablePromise: Promise<ZipTable> | undefined;

async function readZipTable(): Promise<ZipTable> {
  // Evaluating 5 MB of data at the top level would slow the cold start of every function.
  const { codes } = (await import('zipcodes')).default;
  const zipTable = new Map<string, ZipLocation>();
  for (const { zip, latitude, longitude, city, state, country } of Object.values(codes)) {
    // A latitude of 0 marks a ZIP that has no known centroid.
    if (country === 'US' && latitude !== 0) {
      const lng = CORRECTED_LONGITUDES.get(zip) ?? longitude;
      // Postal data spells McLean as "Mc Lean".
      const town = city.replace(/\bMc /, 'Mc');
      zipTable.set(zip, { zip, lat: latitude, lng, town, state });
    }
  }
  return zipTable;
}

/** Returns every US ZIP that has a centroid, keyed by ZIP. The first call loads the table. */
export function loadZipTable(): Promise<ZipTable> {
  zipTablePromise ??= readZipTable();
  return zipTablePromise;
}
