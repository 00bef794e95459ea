import type { Camp, CampFormat } from '@sunweeks/domain/camp';
import { getComingSummerYear } from './comingSummer';
import { generateCamp } from './generateCamp';
import { generateVenue } from './generateVenue';
import { drawElements, drawWeighted, setRandomSeed, type Weighted } from './random';
import { DEFAULT_CAMP_COUNT, listRegions, type Region } from './regions';
import { listSampleCamps } from './sampleCamps';
import { buildSessionCalendar, type SessionCalendar } from './sessionCalendar';
import { ALL_THEMES } from './themes/allThemes';
import type { CampTheme } from './themes/campTheme';

export interface FictionalCatalogOptions {
  /** 25,000 by default. */
  campCount?: number;
  /** The year of every session; by default, that of the coming summer. */
  year?: number;
}

const RANDOM_SEED = 1;

const THEMES_BY_FORMAT: Record<CampFormat, CampTheme[]> = {
  day: ALL_THEMES,
  overnight: ALL_THEMES.filter(theme => theme.overnightTitles !== undefined),
};

const VENUE_CAMP_COUNTS: Weighted<number>[] = [
  { weight: 80, value: 1 },
  { weight: 12, value: 2 },
  { weight: 6, value: 3 },
  { weight: 2, value: 5 },
];

function generateRegionCamps(region: Region, calendar: SessionCalendar): Camp[] {
  const camps: Camp[] = [];
  while (camps.length < region.campCount) {
    const venue = generateVenue(region);
    const themes = drawElements(THEMES_BY_FORMAT[venue.format], drawWeighted(VENUE_CAMP_COUNTS));
    camps.push(...themes.map(theme => generateCamp(venue, theme, calendar)));
  }
  return camps.slice(0, region.campCount);
}

/** Returns exactly `campCount` camps. The same options always give the same camps. */
export function generateFictionalCatalog({
  campCount = DEFAULT_CAMP_COUNT,
  year = getComingSummerYear(),
}: FictionalCatalogOptions = {}): Camp[] {
  setRandomSeed(RANDOM_SEED);
  const calendar = buildSessionCalendar(year);
  const sampleCamps = listSampleCamps(year).slice(0, campCount);
  const regions = listRegions(campCount - sampleCamps.length);
  return [...sampleCamps, ...regions.flatMap(region => generateRegionCamps(region, calendar))];
}
