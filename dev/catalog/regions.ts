import type { CampFormat } from '@sunweeks/domain/camp';
import { getDistanceMiles } from '@sunweeks/domain/distance';
import type { ZipLocation } from '@sunweeks/domain/zip';
import { codes } from 'zipcodes';
import { drawElement, drawInteger } from './random';

/** The catalog size that the camp counts of METRO_AREAS refer to. */
export const DEFAULT_CAMP_COUNT = 25_000;

const METRO_RADIUS_MILES = 40;
const INNER_ZIP_FRACTION = 0.3;
const GRID_CELL_DEGREES = 0.03;

const METRO_AREAS: [centerZip: string, campCount: number][] = [
  ['10001', 1630], // New York
  ['90012', 1250], // Los Angeles
  ['60607', 900], // Chicago
  ['20001', 700], // Washington
  ['94612', 680], // San Francisco Bay
  ['75201', 650], // Dallas
  ['77002', 600], // Houston
  ['02116', 600], // Boston
  ['19107', 560], // Philadelphia
  ['30308', 540], // Atlanta
  ['33130', 480], // Miami
  ['55401', 410], // Minneapolis
  ['98122', 430], // Seattle
  ['85004', 400], // Phoenix
  ['48201', 360], // Detroit
  ['80203', 350], // Denver
  ['92103', 320], // San Diego
  ['97205', 270], // Portland
  ['33602', 260], // Tampa
  ['78701', 260], // Austin
  ['63103', 250], // St. Louis
  ['21201', 230], // Baltimore
  ['28202', 230], // Charlotte
  ['32801', 220], // Orlando
  ['27601', 210], // Raleigh
  ['78205', 200], // San Antonio
  ['95814', 200], // Sacramento
  ['64106', 190], // Kansas City
  ['43215', 190], // Columbus
  ['37203', 190], // Nashville
  ['84111', 190], // Salt Lake City
  ['46204', 180], // Indianapolis
  ['45202', 170], // Cincinnati
  ['44115', 170], // Cleveland
  ['89101', 160], // Las Vegas
  ['15222', 150], // Pittsburgh
  ['53203', 150], // Milwaukee
  ['73102', 120], // Oklahoma City
  ['70112', 110], // New Orleans
  ['68102', 100], // Omaha
  ['87102', 90], // Albuquerque
  ['96813', 90], // Honolulu
  ['83702', 80], // Boise
  ['99503', 50], // Anchorage
];

/** Military post offices and the freely associated states. */
const EXCLUDED_STATES = ['AA', 'AE', 'AP', 'FM', 'MH', 'PW'];

export interface Region {
  campCount: number;
  isMetroArea: boolean;
  /** In a metro area, ordered by distance from its center. */
  zipLocations: ZipLocation[];
}

/** Returns one ZIP for each grid cell, because PO box and company ZIPs cluster downtown. */
function listZipLocations(): ZipLocation[] {
  const locationsByCell = new Map<string, ZipLocation>();
  for (const { zip, latitude: lat, longitude: lng, city, state, country } of Object.values(codes)) {
    const cellKey = [lat, lng].map(degrees => Math.round(degrees / GRID_CELL_DEGREES)).join();
    const isUsable = country === 'US' && lat !== 0 && !EXCLUDED_STATES.includes(state);
    if (isUsable && !locationsByCell.has(cellKey)) {
      locationsByCell.set(cellKey, { zip, lat, lng, town: city, state });
    }
  }
  return [...locationsByCell.values()];
}

function listMetroZipLocations(zipLocations: ZipLocation[], centerZip: string): ZipLocation[] {
  const centerRow = codes[centerZip];
  if (centerRow === undefined) {
    throw new Error(`centerZip must be in the ZIP table; received ${centerZip}`);
  }
  const center = { lat: centerRow.latitude, lng: centerRow.longitude };
  return zipLocations
    .filter(location => Math.abs(location.lat - center.lat) < 1)
    .map(location => ({ location, distanceMiles: getDistanceMiles(center, location) }))
    .filter(({ distanceMiles }) => distanceMiles <= METRO_RADIUS_MILES)
    .sort((left, right) => left.distanceMiles - right.distanceMiles)
    .map(({ location }) => location);
}

const ALL_ZIP_LOCATIONS = listZipLocations();

const DEFAULT_METRO_REGIONS: Region[] = METRO_AREAS.map(([centerZip, campCount]) => ({
  campCount,
  isMetroArea: true,
  zipLocations: listMetroZipLocations(ALL_ZIP_LOCATIONS, centerZip),
}));

/** Divides `campCount` among the metro areas and one region that covers the whole country. */
export function listRegions(campCount: number): Region[] {
  const metroRegions = DEFAULT_METRO_REGIONS.map(region => ({
    ...region,
    campCount: Math.floor((region.campCount * campCount) / DEFAULT_CAMP_COUNT),
  }));
  const metroCampCount = metroRegions.reduce((sum, region) => sum + region.campCount, 0);
  return [
    ...metroRegions,
    { campCount: campCount - metroCampCount, isMetroArea: false, zipLocations: ALL_ZIP_LOCATIONS },
  ];
}

/** In a metro area, day camps favor the center and overnight camps avoid it. */
export function drawZipLocation(
  { isMetroArea, zipLocations }: Region,
  format: CampFormat,
): ZipLocation {
  if (!isMetroArea) {
    return drawElement(zipLocations);
  }
  const innerZipCount = Math.floor(zipLocations.length * INNER_ZIP_FRACTION);
  return drawElement(
    format === 'day'
      ? zipLocations.slice(0, drawInteger(innerZipCount, zipLocations.length))
      : zipLocations.slice(innerZipCount),
  );
}
