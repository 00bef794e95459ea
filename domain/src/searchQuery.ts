import { z } from 'zod';
import { getAgeInYear } from './ages';
import { calendarDateSchema, getCalendarYear, type DateRange } from './calendarDate';
import { ACTIVITIES, activitySchema, campFormatSchema, operatorTypeSchema } from './camp';
import { MAX_KEYWORD_LENGTH, SEARCH_DISTANCES_MILES, type SearchRequest } from './search';
import type { Child } from './userDocuments';

const searchLocationSchema = z.object({ zip: z.string(), lat: z.number(), lng: z.number() });

const searchFiltersSchema = z.object({
  keyword: z.string().max(MAX_KEYWORD_LENGTH),
  childIds: z.array(z.string()),
  activities: z.array(activitySchema),
  format: campFormatSchema.nullable(),
  operatorType: operatorTypeSchema.nullable(),
  weekStart: calendarDateSchema.nullable(),
  distanceMiles: z.literal(SEARCH_DISTANCES_MILES),
  /** Replaces the profile's location for as long as the profile's ZIP is `homeZip`. */
  otherLocation: searchLocationSchema.extend({ homeZip: z.string() }).nullable(),
});

export const searchQuerySchema = z.object({
  filters: searchFiltersSchema,
  location: searchLocationSchema,
  children: z.array(z.object({ id: z.string(), age: z.int() })),
});

export type SearchLocation = z.output<typeof searchLocationSchema>;

/** What the parent has chosen. */
export type SearchFilters = z.output<typeof searchFiltersSchema>;

/** Filters, with the location and the ages that they resolved to. */
export type SearchQuery = z.output<typeof searchQuerySchema>;

export interface SearchContext {
  home: SearchLocation;
  children: Pick<Child, 'id' | 'birth_year'>[];
  summer: DateRange;
}

/** Every filter except the search area, unset. */
export const CLEARED_CAMP_FILTERS: Omit<SearchFilters, 'distanceMiles' | 'otherLocation'> = {
  keyword: '',
  childIds: [],
  activities: [],
  format: null,
  operatorType: null,
  weekStart: null,
};

export const DEFAULT_SEARCH_FILTERS: SearchFilters = {
  ...CLEARED_CAMP_FILTERS,
  distanceMiles: 25,
  otherLocation: null,
};

/** Returns true when a filter other than the search area is set. */
export function hasCampFilter(filters: SearchFilters): boolean {
  const { keyword, childIds, activities, format, operatorType, weekStart } = filters;
  return (
    [keyword, childIds, activities].some(value => value.length > 0) ||
    [format, operatorType, weekStart].some(value => value !== null)
  );
}

/**
 * Drops the filters that no longer apply in `context`: a deleted child, a week outside the summer
 * and another ZIP chosen before the family moved. Equal choices give an equal `getQueryKey`.
 */
export function resolveSearchQuery(filters: SearchFilters, context: SearchContext): SearchQuery {
  const { home, summer } = context;
  const children = context.children.filter(child => filters.childIds.includes(child.id));
  const isWeekInSummer =
    filters.weekStart !== null &&
    filters.weekStart >= summer.start_date &&
    filters.weekStart <= summer.end_date;
  const isOtherLocationCurrent =
    filters.otherLocation?.homeZip === home.zip && filters.otherLocation.zip !== home.zip;
  const otherLocation = isOtherLocationCurrent ? filters.otherLocation : null;
  const { zip, lat, lng } = otherLocation ?? home;
  return {
    filters: {
      keyword: filters.keyword.trim().slice(0, MAX_KEYWORD_LENGTH),
      childIds: children.map(child => child.id),
      activities: ACTIVITIES.filter(activity => filters.activities.includes(activity)),
      format: filters.format,
      operatorType: filters.operatorType,
      weekStart: isWeekInSummer ? filters.weekStart : null,
      distanceMiles: filters.distanceMiles,
      otherLocation,
    },
    location: { zip, lat, lng },
    children: children.map(({ id, birth_year }) => ({
      id,
      // A slow device clock can put the summer before the birth year, and the server refuses age -1.
      age: Math.max(0, getAgeInYear(birth_year, getCalendarYear(summer.start_date))),
    })),
  };
}

export function getQueryKey(query: SearchQuery | null): string {
  return JSON.stringify(query);
}

export function areQueriesEqual(left: SearchQuery | null, right: SearchQuery | null): boolean {
  return getQueryKey(left) === getQueryKey(right);
}

/** The request has the children's ages, and never their ids or names. */
export function buildSearchRequest(query: SearchQuery, page: number): SearchRequest {
  const { filters, location, children } = query;
  return {
    lat: location.lat,
    lng: location.lng,
    distance_miles: filters.distanceMiles,
    page,
    keyword: filters.keyword,
    activities: filters.activities,
    child_ages: children.map(child => child.age),
    format: filters.format,
    operator_type: filters.operatorType,
    week_start: filters.weekStart,
  };
}
