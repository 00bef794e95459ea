import type { ZipLocation } from '@sunweeks/domain/zip';
import { loadZipTable, type ZipTable } from '../../zip/zipTable';
import { groupBy } from '../collections';

export interface Gazetteer {
  zipTable: ZipTable;
  stateCodes: ReadonlySet<string>;
  findTown: (town: string, state: string) => Omit<ZipLocation, 'zip'> | undefined;
}

/** Ignores case, accents, spaces and punctuation, and spells out St., Ste., Mt. and Ft. */
export function normalizeTown(town: string): string {
  return town
    .toLowerCase()
    .replace(/\bst(e?)\b/g, 'saint$1')
    .replace(/\bmt\b/g, 'mount')
    .replace(/\bft\b/g, 'fort')
    .normalize('NFD')
    .replace(/[^\p{L}\d]|\p{Lm}/gu, '');
}

function getTownKey(town: string, state: string): string {
  return `${state} ${normalizeTown(town)}`;
}

function getMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? NaN;
}

async function buildGazetteer(): Promise<Gazetteer> {
  const zipTable = await loadZipTable();
  const zipsByTown = groupBy(zipTable.values(), ({ town, state }) => getTownKey(town, state));
  return {
    zipTable,
    stateCodes: new Set(Array.from(zipTable.values(), ({ state }) => state)),
    findTown: (town, state) => {
      const zips = zipsByTown.get(getTownKey(town, state));
      // The median keeps one remote or misplaced ZIP from moving the town.
      return (
        zips && {
          town: zips[0].town,
          state,
          lat: getMedian(zips.map(({ lat }) => lat)),
          lng: getMedian(zips.map(({ lng }) => lng)),
        }
      );
    },
  };
}

let gazetteerPromise: Promise<Gazetteer> | undefined;

export function loadGazetteer(): Promise<Gazetteer> {
  gazetteerPromise ??= buildGazetteer();
  return gazetteerPromise;
}
