import { type MapState, MapView, MarkerView } from '@rnmapbox/maps';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { MapViewProps } from '../mapView';
import { MapboxCamera } from './MapboxCamera';

const STYLE_URL = 'mapbox://styles/mapbox/streets-v12';
const ATTRIBUTION_MARGIN = 8;
const CAMERA_DEBOUNCE_MS = 120;

/** Mounts the native map, which crashes unless the access token is set. */
export function MapboxMap({
  camera,
  markers,
  isInteractive,
  bottomInset = 0,
  onCameraChange,
  onPress,
  onUnavailable,
}: MapViewProps): ReactElement {
  const isLoadingRef = useRef(true);
  const attributionBottom = bottomInset + ATTRIBUTION_MARGIN;

  // `onMapIdle` also waits for the tiles, which would delay the clusters on a slow network.
  const handleCameraChange = useDebouncedCallback(({ properties }: MapState) => {
    const [lng, lat] = properties.center;
    if (lat !== undefined && lng !== undefined) {
      onCameraChange?.({ center: { lat, lng }, zoom: properties.zoom });
    }
  }, CAMERA_DEBOUNCE_MS);

  function handleLoad(): void {
    isLoadingRef.current = false;
  }

  // Mapbox reports each failed tile. A map that has already loaded stays usable without it.
  function handleLoadError(): void {
    if (isLoadingRef.current) {
      isLoadingRef.current = false;
      onUnavailable();
    }
  }

  return (
    <MapView
      style={styles.map}
      styleURL={STYLE_URL}
      projection="mercator"
      // An Android SurfaceView ignores the rounded corners and the opacity of its ancestors.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: attributionBottom, left: ATTRIBUTION_MARGIN }}
      attributionPosition={{ bottom: attributionBottom, right: ATTRIBUTION_MARGIN }}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingMap={handleLoad}
      onMapLoadingError={handleLoadError}
      onPress={() => onPress?.()}
    >
      <MapboxCamera camera={camera} />
      {markers.map(({ key, coordinates, element }) => (
        <MarkerView key={key} coordinate={[coordinates.lng, coordinates.lat]} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
