import type { Camp } from '@sunweeks/domain/camp';
import { getDistanceMiles, type Coordinates } from '@sunweeks/domain/distance';
import { listCellIdsInRadius } from './cells';
import type { LoadCellCamps } from './indexReader';

export interface NearbyCamp {
  camp: Camp;
  distanceMiles: number;
}

/** Returns the active camps within `radiusMiles` of `center`, in no particular order. */
export async function loadNearbyCamps(
  loadCellCamps: LoadCellCamps,
  center: Coordinates,
  radiusMiles: number,
): Promise<NearbyCamp[]> {
  const cells = await Promise.all(listCellIdsInRadius(center, radiusMiles).map(loadCellCamps));
  // Keyed by id, because a moved camp is in two cells until both are rebuilt.
  const nearbyCampsById = new Map<string, NearbyCamp>();
  for (const cellCamps of cells) {
    for (const camp of cellCamps) {
      const distanceMiles = getDistanceMiles(center, camp);
      if (distanceMiles <= radiusMiles) {
        nearbyCampsById.set(camp.id, { camp, distanceMiles });
      }
    }
  }
  return [...nearbyCampsById.values()];
}

/** Orders by distance, then id, so that camps at one venue keep their order across pages. */
export function compareNearbyCamps(left: NearbyCamp, right: NearbyCamp): number {
  return left.distanceMiles - right.distanceMiles || (left.camp.id < right.camp.id ? -1 : 1);
}
