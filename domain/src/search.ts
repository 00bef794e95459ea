import { z } from 'zod';
import { calendarDateSchema, getIsoWeekday, MONDAY } from './calendarDate';
import {
  ACTIVITIES,
  activitySchema,
  ageSchema,
  campFormatSchema,
  operatorTypeSchema,
  type Activity,
  type Camp,
} from './camp';
import { latitudeSchema, longitudeSchema, type Coordinates } from './distance';
import { MAX_CHILD_COUNT } from './userDocuments';

export const SEARCH_PAGE_SIZE = 20;
export const MAX_PIN_COUNT = 2000;
export const MAX_KEYWORD_LENGTH = 100;
export const SEARCH_DISTANCES_MILES = [5, 10, 25, 50] as const;

export type SearchDistanceMiles = (typeof SEARCH_DISTANCES_MILES)[number];

// Optional fields accept null, because the callable protocol encodes undefined as null.
export const searchRequestSchema = z.strictObject(
  {
    lat: latitudeSchema,
    lng: longitudeSchema,
    distance_miles: z.literal(SEARCH_DISTANCES_MILES, 'must be 5, 10, 25 or 50'),
    page: z.int('must be an integer of at least 1').min(1),
    keyword: z
      .string(`must be a string of at most ${MAX_KEYWORD_LENGTH} characters`)
      .max(MAX_KEYWORD_LENGTH)
      .nullish(),
    activities: z
      .array(activitySchema, `must be an array of at most ${ACTIVITIES.length} activities`)
      .max(ACTIVITIES.length)
      .nullish(),
    child_ages: z
      .array(ageSchema, `must be an array of at most ${MAX_CHILD_COUNT} ages`)
      .max(MAX_CHILD_COUNT)
      .nullish(),
    format: campFormatSchema.nullish(),
    operator_type: operatorTypeSchema.nullish(),
    week_start: calendarDateSchema
      .refine(date => getIsoWeekday(date) === MONDAY, 'must be a Monday')
      .nullish(),
    include_pins: z.boolean('must be a boolean').nullish(),
  },
  {
    error: issue =>
      issue.code === 'unrecognized_keys'
        ? `must not have the field ${issue.keys[0]}`
        : 'must be an object',
  },
);

export type SearchRequest = z.output<typeof searchRequestSchema>;

export interface SearchResultCamp extends Camp {
  distance_miles: number;
  /** Present when the request had `child_ages`. */
  age_match?: 'exact' | 'approximate';
}

export interface CampPin extends Coordinates {
  id: string;
  activity: Activity;
}

/** A filter that a relaxation removes from the request. */
export type RemovableFilter =
  'keyword' | 'activities' | 'child_ages' | 'format' | 'operator_type' | 'week_start';

/** One change to a request with no match that would give `total_count` matches. */
export type FilterRelaxation =
  | { filter: 'distance_miles'; distance_miles: SearchDistanceMiles; total_count: number }
  | { filter: RemovableFilter; total_count: number };

export interface SearchResponse {
  camps: SearchResultCamp[];
  total_count: number;
  has_more: boolean;
  /** True when the keyword matched only with a typo allowed. */
  is_fuzzy_match: boolean;
  /** The nearest `MAX_PIN_COUNT` matches, when the request had `include_pins`. */
  pins?: CampPin[];
  /** Present when `total_count` is 0. */
  filter_relaxations?: FilterRelaxation[];
}
