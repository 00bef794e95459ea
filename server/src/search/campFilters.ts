import { getCombinedAgeMatch } from '@sunweeks/domain/ages';
import { doRangesOverlap } from '@sunweeks/domain/calendarDate';
import type { Camp } from '@sunweeks/domain/camp';
import type { RemovableFilter, SearchRequest } from '@sunweeks/domain/search';
import { getWeekRange } from '@sunweeks/domain/weeks';
import type { NearbyCamp } from './nearbyCamps';

/** A filter that judges each camp alone. The keyword is not one: its result depends on the area. */
export interface CampFilter {
  name: RemovableFilter;
  isMatch: (camp: Camp) => boolean;
}

/** Returns the filters that `request` sets. An absent, null or empty value sets none. */
export function listCampFilters(request: SearchRequest): CampFilter[] {
  const { activities, child_ages, format, operator_type, week_start } = request;
  const filters: CampFilter[] = [];
  if (activities?.length) {
    filters.push({
      name: 'activities',
      isMatch: camp => camp.activities.some(activity => activities.includes(activity)),
    });
  }
  if (child_ages?.length) {
    filters.push({
      name: 'child_ages',
      isMatch: camp => getCombinedAgeMatch(camp, child_ages) !== 'none',
    });
  }
  if (format) {
    filters.push({ name: 'format', isMatch: camp => camp.format === format });
  }
  if (operator_type) {
    filters.push({ name: 'operator_type', isMatch: camp => camp.operator_type === operator_type });
  }
  if (week_start) {
    const week = getWeekRange(week_start);
    filters.push({
      name: 'week_start',
      isMatch: camp => camp.sessions.some(session => doRangesOverlap(session, week)),
    });
  }
  return filters;
}

export function applyCampFilters(candidates: NearbyCamp[], filters: CampFilter[]): NearbyCamp[] {
  return candidates.filter(({ camp }) => filters.every(filter => filter.isMatch(camp)));
}
