import Supercluster, { type PointFeature } from 'supercluster';
import type { Activity } from '@sunweeks/domain/camp';
import type { Coordinates } from '@sunweeks/domain/distance';
import type { CampPin } from '@sunweeks/domain/search';
import type { MapCamera } from '../services/mapView';
import { getVisibleBounds, type MapSize } from './mapProjection';

/** Each marker is a native view, of which Mapbox advises at most 100. */
const MAX_MARKER_COUNT = 80;
const CLUSTER_RADIUS_POINTS = 52;

/** Pins that still cluster at this zoom are within about 50 metres, and count as one venue. */
const MAX_CLUSTER_ZOOM = 16;

type PinProperties = { pin: CampPin; rank: number };

export type PinIndex = Supercluster<PinProperties, Record<never, never>>;

/** One marker: a camp, several camps at one venue, or a cluster that splits at `expansionZoom`. */
export type PinGroup = { key: string; coordinates: Coordinates; campCount: number } & (
  | { type: 'camp'; campIds: string[]; activity: Activity }
  | { type: 'venue'; campIds: string[] }
  | { type: 'cluster'; expansionZoom: number }
);

export function buildPinIndex(pins: readonly CampPin[]): PinIndex {
  const features = pins.map((pin, rank): PointFeature<PinProperties> => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    properties: { pin, rank },
  }));
  const index: PinIndex = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(features);
}

function toPinGroup(
  index: PinIndex,
  feature: ReturnType<PinIndex['getClusters']>[number],
): PinGroup {
  const { properties, geometry } = feature;
  const [lng = 0, lat = 0] = geometry.coordinates;
  const coordinates = { lat, lng };
  if ('pin' in properties) {
    const { id, activity } = properties.pin;
    return { type: 'camp', key: `camp:${id}`, coordinates, campCount: 1, campIds: [id], activity };
  }
  const { cluster_id: clusterId, point_count: campCount } = properties;
  const expansionZoom = index.getClusterExpansionZoom(clusterId);
  if (expansionZoom <= MAX_CLUSTER_ZOOM) {
    return { type: 'cluster', key: `cluster:${clusterId}`, coordinates, campCount, expansionZoom };
  }
  const campIds = index
    .getLeaves(clusterId, Infinity)
    .sort((left, right) => left.properties.rank - right.properties.rank)
    .map(leaf => leaf.properties.pin.id);
  return { type: 'venue', key: `venue:${campIds[0]}`, coordinates, campCount, campIds };
}

/** Returns the markers in and just around the visible area, clustered further if they are too many. */
export function listPinGroups(index: PinIndex, camera: MapCamera, size: MapSize): PinGroup[] {
  const margin = 2 * CLUSTER_RADIUS_POINTS;
  const bounds = getVisibleBounds(camera, {
    width: size.width + margin,
    height: size.height + margin,
  });
  let zoom = Math.min(Math.round(camera.zoom), MAX_CLUSTER_ZOOM);
  let features = index.getClusters(bounds, zoom);
  while (features.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    features = index.getClusters(bounds, zoom);
  }
  return features.map(feature => toPinGroup(index, feature));
}
