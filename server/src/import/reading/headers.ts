import { FIELDS, type Field } from '../fields';
import { IGNORED_COLUMN, type ColumnMapping } from '../options';
import { toComparisonKey } from '../values/text';

/** Comma-separated headers that mean the same as the field's own name. */
const SYNONYMS: Partial<Record<Field, string>> = {
  name: 'camp name, camp title, name of camp, program name, program title, activity name, class name, course name, course title',
  operator_type: 'provider type, organization type',
  format: 'camp format, day or overnight, day/overnight',
  activities: 'category, categories, camp category, activity type, activity category',
  ages: 'age, age range, ages served',
  min_age: 'minimum age, age min, age from, from age, youngest age',
  max_age: 'maximum age, age max, age to, to age, oldest age',
  address: 'street address, street, address 1, address line 1, camp address',
  town: 'city, city/town, town/city, municipality',
  state: 'state code, state/province',
  zip: 'zip code, postal code, postcode, zip/postal code, zip+4',
  lat: 'latitude',
  lng: 'longitude, lon, long',
  description: 'camp description, program description',
  website_url: 'website, camp website, camp url, web address, web page, homepage',
  dates: 'date range, session dates, camp dates',
  start_date: 'begin date, date from, from date, first day, session start, session start date',
  end_date: 'finish date, date to, to date, last day, session end, session end date',
  hours_text: 'hours, camp hours, daily hours',
  start_time: 'begin time, time from',
  end_time: 'finish time, time to',
  price_text: 'price, cost, fee, fees, tuition, camp fee',
  register_url: 'registration url, registration link, register link, signup url, signup link',
};

/** Headers with several meanings, which yield to a column that has a more specific header. */
const GENERIC_SYNONYMS: Partial<Record<Field, string>> = {
  name: 'camp, title, program',
  format: 'type, camp type',
  activities: 'activity, theme, focus, interests, tags',
  ages: 'age group',
  address: 'location, venue, site, facility',
  town: 'community',
  state: 'st',
  description: 'details, summary, about',
  website_url: 'url, link, web',
  dates: 'date, when',
  start_date: 'start, starts, begins, from',
  end_date: 'end, ends, to',
  hours_text: 'time, times, schedule',
  price_text: 'rate',
  register_url: 'register, registration, signup',
};

export interface HeaderMatch {
  field: Field;
  /** Of several columns that match one field, the one with the highest priority is read. */
  priority: number;
}

const PRIORITIES = { generic: 0, specific: 1, mapped: 2 };

function normalizeHeader(header: string): string {
  return header
    .toLowerCase()
    .replace(/\((?:\$|usd|years|yrs|optional|required)\)|[^\p{L}\d]/gu, '');
}

function indexHeaders(): Map<string, HeaderMatch> {
  const matchesByHeader = new Map<string, HeaderMatch>();
  for (const field of FIELDS) {
    for (const header of [field, ...(SYNONYMS[field]?.split(',') ?? [])]) {
      matchesByHeader.set(normalizeHeader(header), { field, priority: PRIORITIES.specific });
    }
    for (const header of GENERIC_SYNONYMS[field]?.split(',') ?? []) {
      matchesByHeader.set(normalizeHeader(header), { field, priority: PRIORITIES.generic });
    }
  }
  return matchesByHeader;
}

const MATCHES_BY_HEADER = indexHeaders();

export function isMappingForHeader(mapping: ColumnMapping, header: string): boolean {
  return toComparisonKey(mapping.header) === toComparisonKey(header);
}

export function matchHeader(
  header: string,
  columnMappings: ColumnMapping[],
): HeaderMatch | undefined {
  const field = columnMappings.findLast(mapping => isMappingForHeader(mapping, header))?.field;
  if (field === undefined) {
    return MATCHES_BY_HEADER.get(normalizeHeader(header));
  }
  return field === IGNORED_COLUMN ? undefined : { field, priority: PRIORITIES.mapped };
}

/** Returns the number of distinct fields that `cells` would supply as a header row. */
export function countKnownHeaders(cells: string[], columnMappings: ColumnMapping[]): number {
  return new Set(cells.flatMap(cell => matchHeader(cell, columnMappings)?.field ?? [])).size;
}
