import type { Camp } from '@sunweeks/domain/camp';
import type { SearchRequest, SearchResponse } from '@sunweeks/domain/search';
import { getCellId } from '../../../server/src/search/cells';
import { runSearch } from '../../../server/src/search/runSearch';

const MILES_PER_DEGREE_LATITUDE = 69.0933;

/** Centered on the coordinates of `buildCamp`. */
export const DEFAULT_REQUEST: SearchRequest = {
  lat: 44.9835,
  lng: -93.2683,
  distance_miles: 25,
  page: 1,
};

/** Returns the latitude `distanceMiles` north of the center of `DEFAULT_REQUEST`. */
export function getLatitudeAtDistance(distanceMiles: number): number {
  return DEFAULT_REQUEST.lat + distanceMiles / MILES_PER_DEGREE_LATITUDE;
}

/** Runs the search logic over `camps`, without Firestore. */
export function searchInMemory(
  camps: Camp[],
  overrides: Partial<SearchRequest> = {},
): Promise<SearchResponse> {
  const cellIds = camps.map(getCellId);
  const loadCellCamps = async cellId => camps.filter((_camp, index) => cellIds[index] === cellId);
  return runSearch(loadCellCamps, { ...DEFAULT_REQUEST, ...overrides });
}

export function listCampIds(response: SearchResponse): string[] {
  return response.camps.map(camp => camp.id);
}
