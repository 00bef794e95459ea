import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEARCH_DISTANCES_MILES } from '@sunweeks/domain/search';
import type { Coordinates } from '@sunweeks/domain/distance';
import type { MapViewProps } from '../../src/services/mapView';
import {
  getPointsPerMile,
  projectCoordinates,
  unprojectPoint,
  type MapPoint,
} from '../../src/utils/mapProjection';

const RING_DISTANCES_MILES = [0.25, 0.5, 1, 2, ...SEARCH_DISTANCES_MILES];
const MIN_RING_RADIUS = 30;
const IDLE_DELAY_MS = 100;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const MIN_ZOOM = 3;
const MAX_ZOOM = 20;

/** Draws the markers over distance rings around the first camera, in place of Mapbox tiles. */
export function PreviewMapView({
  camera: requestedCamera,
  markers,
  isInteractive,
  onCameraChange,
  onPress,
}: MapViewProps): ReactElement {
  const [ringCenter] = useState(requestedCamera.center);
  const [camera, setCamera] = useState(requestedCamera);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const hasDragged = useRef(false);
  const reportCamera = useEffectEvent(() => onCameraChange?.(camera));

  useEffect(() => setCamera(requestedCamera), [requestedCamera]);
  useEffect(() => {
    const timer = setTimeout(() => reportCamera(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  const centerPoint = projectCoordinates(camera.center, camera.zoom);

  function getViewPoint(coordinates: Coordinates): MapPoint {
    const { x, y } = projectCoordinates(coordinates, camera.zoom);
    return { x: x - centerPoint.x + size.width / 2, y: y - centerPoint.y + size.height / 2 };
  }

  function panCamera(deltaX: number, deltaY: number): void {
    hasDragged.current = true;
    setCamera(({ center, zoom }) => {
      const { x, y } = projectCoordinates(center, zoom);
      return { center: unprojectPoint({ x: x - deltaX, y: y - deltaY }, zoom), zoom };
    });
  }

  function zoomCamera(zoomDelta: number): void {
    setCamera(({ center, zoom }) => ({
      center,
      zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom + zoomDelta)),
    }));
  }

  const ringPoint = getViewPoint(ringCenter);
  const rings = RING_DISTANCES_MILES.map(miles => ({
    miles,
    radius: miles * getPointsPerMile(ringCenter.lat, camera.zoom),
  })).filter(ring => ring.radius >= MIN_RING_RADIUS);

  return (
    <View
      style={[styles.map, !isInteractive && styles.staticMap]}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <svg
        aria-hidden
        width="100%"
        height="100%"
        style={{ position: 'absolute', touchAction: 'none', userSelect: 'none' }}
        onPointerDown={() => (hasDragged.current = false)}
        onPointerMove={event => event.buttons === 1 && panCamera(event.movementX, event.movementY)}
        onClick={() => !hasDragged.current && onPress?.()}
        onWheel={event => zoomCamera(-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL)}
      >
        {rings.map(({ miles, radius }) => (
          <g key={miles} transform={`translate(${ringPoint.x} ${ringPoint.y})`}>
            <circle r={radius} fill="none" stroke="#FFFFFF" strokeWidth={3} />
            <text y={-radius - 5} textAnchor="middle" fontSize={11} fill="#5B687C">
              {isInteractive ? `${miles} mi` : ''}
            </text>
          </g>
        ))}
      </svg>
      {markers.map(({ key, coordinates, element }) => {
        const { x, y } = getViewPoint(coordinates);
        return (
          <View key={key} style={[styles.marker, { left: x, top: y }]}>
            {element}
          </View>
        );
      })}
    </View>
  );
}

/** Behaves like the phone's map without an access token. */
export function UnavailableMapView({ onUnavailable }: MapViewProps): null {
  useEffect(() => onUnavailable(), [onUnavailable]);
  return null;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: '#E9ECE3' },
  staticMap: { pointerEvents: 'none' },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
