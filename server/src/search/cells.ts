import { KILOMETERS_PER_MILE, type Coordinates } from '@sunweeks/domain/distance';
import {
  BASE32,
  BITS_PER_CHAR,
  geohashForLocation,
  METERS_PER_DEGREE_LATITUDE,
  metersToLongitudeDegrees,
  wrapLongitude,
} from 'geofire-common';

/** A geohash of `CELL_PRECISION` characters. The index groups camps by cell. */
export type CellId = string;

export interface CellBounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const CELL_PRECISION = 3;

/** The height and the width of a cell: 15 bits divide the globe into 128 rows and 256 columns. */
const CELL_SIZE_DEGREES = 180 / 128;

/** geofire-common measures degrees on an ellipsoid and distances on a sphere, up to 0.6% apart. */
const RADIUS_PADDING_FACTOR = 1.01;

export function getCellId({ lat, lng }: Coordinates): CellId {
  return geohashForLocation([lat, lng], CELL_PRECISION);
}

/** A point on the south or west edge belongs to the neighbouring cell, where one exists. */
export function getCellBounds(cellId: CellId): CellBounds {
  const bits = [...cellId].flatMap(character => [
    ...BASE32.indexOf(character).toString(2).padStart(BITS_PER_CHAR, '0'),
  ]);
  // A geohash interleaves the bits of the column index with the bits of the row index.
  const columnIndex = parseInt(bits.filter((_bit, index) => index % 2 === 0).join(''), 2);
  const rowIndex = parseInt(bits.filter((_bit, index) => index % 2 === 1).join(''), 2);
  const south = -90 + rowIndex * CELL_SIZE_DEGREES;
  const west = -180 + columnIndex * CELL_SIZE_DEGREES;
  return { south, north: south + CELL_SIZE_DEGREES, west, east: west + CELL_SIZE_DEGREES };
}

/** Samples `start` to `end` every half cell, so that each cell in the range has a sample. */
function sampleDegrees(start: number, end: number): number[] {
  const samples: number[] = [];
  for (let degrees = start; degrees < end; degrees += CELL_SIZE_DEGREES / 2) {
    samples.push(degrees);
  }
  return [...samples, end];
}

/**
 * Returns the cells that the circle's bounding box overlaps. `geohashQueryBounds` is not used,
 * because its ranges are wider and, near a pole, cover the whole catalog.
 */
export function listCellIdsInRadius(center: Coordinates, radiusMiles: number): CellId[] {
  const radiusMeters = radiusMiles * KILOMETERS_PER_MILE * 1000 * RADIUS_PADDING_FACTOR;
  const latitudeRadius = radiusMeters / METERS_PER_DEGREE_LATITUDE;
  const south = Math.max(center.lat - latitudeRadius, -90);
  const north = Math.min(center.lat + latitudeRadius, 90);
  const longitudeRadius = metersToLongitudeDegrees(radiusMeters, Math.max(north, -south));
  const longitudes = sampleDegrees(center.lng - longitudeRadius, center.lng + longitudeRadius);
  const cellIds = sampleDegrees(south, north).flatMap(lat =>
    longitudes.map(lng => getCellId({ lat, lng: wrapLongitude(lng) })),
  );
  return [...new Set(cellIds)];
}
