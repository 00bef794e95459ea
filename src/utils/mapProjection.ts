import type { Coordinates } from '@sunweeks/domain/distance';
import type { MapCamera } from '../services/mapView';

// Web Mercator arithmetic for a `MapCamera` zoom level.

const TILE_SIZE = 512;
const EQUATOR_MILES = 24901.46;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Points east and south of the world's north-west corner. */
export interface MapPoint {
  x: number;
  y: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

export type MapBounds = [west: number, south: number, east: number, north: number];

function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates, zoom: number): MapPoint {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: (0.5 + lng / 360) * getWorldSize(zoom),
    y: (0.5 - mercatorY / (2 * Math.PI)) * getWorldSize(zoom),
  };
}

export function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const mercatorY = (0.5 - y / getWorldSize(zoom)) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / getWorldSize(zoom) - 0.5) * 360,
  };
}

export function getPointsPerMile(lat: number, zoom: number): number {
  return getWorldSize(zoom) / (EQUATOR_MILES * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** Returns the camera at which `radiusMiles` around `center` spans `radiusPoints`. */
export function fitCameraToRadius(
  center: Coordinates,
  radiusMiles: number,
  radiusPoints: number,
): MapCamera {
  return {
    center,
    zoom: Math.log2(radiusPoints / (radiusMiles * getPointsPerMile(center.lat, 0))),
  };
}

export function getVisibleBounds(
  { center, zoom }: MapCamera,
  { width, height }: MapSize,
): MapBounds {
  const { x, y } = projectCoordinates(center, zoom);
  const southWest = unprojectPoint({ x: x - width / 2, y: y + height / 2 }, zoom);
  const northEast = unprojectPoint({ x: x + width / 2, y: y - height / 2 }, zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Pans south just enough to put `coordinates` at most `maxOffset` points below the map's centre. */
export function panCameraToReveal(
  { center, zoom }: MapCamera,
  coordinates: Coordinates,
  maxOffset: number,
): MapCamera {
  const { x, y } = projectCoordinates(center, zoom);
  const minY = projectCoordinates(coordinates, zoom).y - maxOffset;
  return { center: unprojectPoint({ x, y: Math.max(y, minY) }, zoom), zoom };
}
