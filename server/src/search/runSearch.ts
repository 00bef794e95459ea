import { getCombinedAgeMatch } from '@sunweeks/domain/ages';
import { getPrimaryActivity } from '@sunweeks/domain/camp';
import {
  MAX_PIN_COUNT,
  SEARCH_PAGE_SIZE,
  type CampPin,
  type SearchRequest,
  type SearchResponse,
  type SearchResultCamp,
} from '@sunweeks/domain/search';
import { applyCampFilters, listCampFilters } from './campFilters';
import { countMatchesAtWiderDistances, countMatchesWithoutEachFilter } from './filterRelaxations';
import type { LoadCellCamps } from './indexReader';
import { matchKeyword } from './matchKeyword';
import { compareNearbyCamps, loadNearbyCamps, type NearbyCamp } from './nearbyCamps';

// Optional response fields are omitted, because the callable protocol encodes undefined as null.

function toResultCamp({ camp, distanceMiles }: NearbyCamp, childAges: number[]): SearchResultCamp {
  const resultCamp: SearchResultCamp = { ...camp, distance_miles: distanceMiles };
  if (childAges.length > 0) {
    const isExact = getCombinedAgeMatch(camp, childAges) === 'exact';
    resultCamp.age_match = isExact ? 'exact' : 'approximate';
  }
  return resultCamp;
}

function toPin({ camp }: NearbyCamp): CampPin {
  return { id: camp.id, lat: camp.lat, lng: camp.lng, activity: getPrimaryActivity(camp) };
}

/** Answers a validated request from the cells that `loadCellCamps` returns. */
export async function runSearch(
  loadCellCamps: LoadCellCamps,
  request: SearchRequest,
): Promise<SearchResponse> {
  const nearbyCamps = await loadNearbyCamps(loadCellCamps, request, request.distance_miles);
  const keywordResult = matchKeyword(nearbyCamps, request.keyword ?? '');
  const matches = applyCampFilters(keywordResult.matches, listCampFilters(request));
  matches.sort(compareNearbyCamps);

  const pageEndIndex = request.page * SEARCH_PAGE_SIZE;
  const pageMatches = matches.slice(pageEndIndex - SEARCH_PAGE_SIZE, pageEndIndex);
  const response: SearchResponse = {
    camps: pageMatches.map(match => toResultCamp(match, request.child_ages ?? [])),
    total_count: matches.length,
    has_more: matches.length > pageEndIndex,
    is_fuzzy_match: keywordResult.isFuzzy && matches.length > 0,
  };
  if (request.include_pins) {
    response.pins = matches.slice(0, MAX_PIN_COUNT).map(toPin);
  }
  if (matches.length === 0) {
    response.filter_relaxations = [
      ...(await countMatchesAtWiderDistances(loadCellCamps, request)),
      ...countMatchesWithoutEachFilter(request, nearbyCamps, keywordResult.matches),
    ].filter(relaxation => relaxation.total_count > 0);
  }
  return response;
}
