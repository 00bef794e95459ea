import {
  SEARCH_DISTANCES_MILES,
  type FilterRelaxation,
  type SearchRequest,
} from '@sunweeks/domain/search';
import { applyCampFilters, listCampFilters } from './campFilters';
import type { LoadCellCamps } from './indexReader';
import { matchKeyword } from './matchKeyword';
import { loadNearbyCamps, type NearbyCamp } from './nearbyCamps';

const MAX_DISTANCE_MILES = Math.max(...SEARCH_DISTANCES_MILES);

function filterByDistance(candidates: NearbyCamp[], radiusMiles: number): NearbyCamp[] {
  return candidates.filter(candidate => candidate.distanceMiles <= radiusMiles);
}

/**
 * Returns each single change that gives matches to a `request` that has none: the wider distances
 * in ascending order, then the removal of one filter.
 */
export async function listFilterRelaxations(
  loadCellCamps: LoadCellCamps,
  request: SearchRequest,
): Promise<FilterRelaxation[]> {
  const keyword = request.keyword ?? '';
  const filters = listCampFilters(request);
  const widestAreaCamps = await loadNearbyCamps(loadCellCamps, request, MAX_DISTANCE_MILES);
  const relaxations: FilterRelaxation[] = [];

  for (const miles of SEARCH_DISTANCES_MILES.filter(miles => miles > request.distance_miles)) {
    const { matches } = matchKeyword(filterByDistance(widestAreaCamps, miles), keyword);
    const total_count = applyCampFilters(matches, filters).length;
    relaxations.push({ filter: 'distance_miles', distance_miles: miles, total_count });
  }

  const nearbyCamps = filterByDistance(widestAreaCamps, request.distance_miles);
  relaxations.push({
    filter: 'keyword',
    total_count: applyCampFilters(nearbyCamps, filters).length,
  });

  const { matches } = matchKeyword(nearbyCamps, keyword);
  for (const removedFilter of filters) {
    const otherFilters = filters.filter(filter => filter !== removedFilter);
    const total_count = applyCampFilters(matches, otherFilters).length;
    relaxations.push({ filter: removedFilter.name, total_count });
  }

  return relaxations.filter(relaxation => relaxation.total_count > 0);
}
