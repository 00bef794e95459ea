import {
  SEARCH_DISTANCES_MILES,
  type FilterRelaxation,
  type SearchRequest,
} from '@sunweeks/domain/search';
import { applyCampFilters, listCampFilters } from './campFilters';
import type { LoadCellCamps } from './indexReader';
import { matchKeyword } from './matchKeyword';
import { loadNearbyCamps, type NearbyCamp } from './nearbyCamps';

/** Counts the matches of `request` at each wider distance, in ascending order of distance. */
export async function countMatchesAtWiderDistances(
  loadCellCamps: LoadCellCamps,
  request: SearchRequest,
): Promise<FilterRelaxation[]> {
  const widerDistances = SEARCH_DISTANCES_MILES.filter(miles => miles > request.distance_miles);
  if (widerDistances.length === 0) {
    return [];
  }
  const filters = listCampFilters(request);
  const relaxations: FilterRelaxation[] = [];
  let candidates = await loadNearbyCamps(loadCellCamps, request, Math.max(...widerDistances));
  for (const miles of widerDistances.toReversed()) {
    candidates = candidates.filter(candidate => candidate.distanceMiles <= miles);
    const { matches, isFuzzy } = matchKeyword(candidates, request.keyword ?? '');
    const total_count = applyCampFilters(matches, filters).length;
    relaxations.unshift({ filter: 'distance_miles', distance_miles: miles, total_count });
    if (isFuzzy) {
      // A narrower area has no exact match either, so its matches are among these.
      candidates = matches;
    }
  }
  return relaxations;
}

/** Counts the matches of `request` without its keyword, then without each other filter in turn. */
export function countMatchesWithoutEachFilter(
  request: SearchRequest,
  nearbyCamps: NearbyCamp[],
  keywordMatches: NearbyCamp[],
): FilterRelaxation[] {
  const filters = listCampFilters(request);
  return [
    { filter: 'keyword', total_count: applyCampFilters(nearbyCamps, filters).length },
    ...filters.map((filter, index) => ({
      filter: filter.name,
      total_count: applyCampFilters(keywordMatches, filters.toSpliced(index, 1)).length,
    })),
  ];
}
