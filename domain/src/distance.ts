import { distanceBetween } from 'geofire-common';
import { z } from 'zod';
import { formatInteger } from './textFormatting';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const KILOMETERS_PER_MILE = 1.609344;

export const latitudeSchema = z.number('must be a number from -90 to 90').min(-90).max(90);
export const longitudeSchema = z.number('must be a number from -180 to 180').min(-180).max(180);

/** Returns the great-circle distance. */
export function getDistanceMiles(origin: Coordinates, destination: Coordinates): number {
  const kilometers = distanceBetween([origin.lat, origin.lng], [destination.lat, destination.lng]);
  return kilometers / KILOMETERS_PER_MILE;
}

/** Returns "0.6 mi" or "12 mi", or "about 3 mi" for a camp located only by its ZIP or town. */
export function formatDistance(distanceMiles: number, isApproximate = false): string {
  if (isApproximate) {
    return `about ${formatInteger(Math.max(1, Math.round(distanceMiles)))} mi`;
  }
  const tenthsText = distanceMiles.toFixed(1);
  return `${Number(tenthsText) < 10 ? tenthsText : formatInteger(Math.round(distanceMiles))} mi`;
}
