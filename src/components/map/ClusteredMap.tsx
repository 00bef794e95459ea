import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getDistanceMiles } from '@sunweeks/domain/distance';
import type { CampPin } from '@sunweeks/domain/search';
import type { SearchQuery } from '@sunweeks/domain/searchQuery';
import { useServices } from '../../hooks/useServices';
import type { MapCamera, MapMarker } from '../../services/mapView';
import { spacing } from '../../theme';
import { fitCameraToRadius, panCameraToReveal, type MapSize } from '../../utils/mapProjection';
import { buildPinIndex, listPinGroups, type PinGroup } from '../../utils/pinClusters';
import { PinCarousel } from './PinCarousel';
import { PinMarker } from './PinMarker';

const MIN_FITTED_RADIUS_MILES = 1;

/** A selected pin stays this far above the map's bottom edge, where its card opens. */
const CARD_CLEARANCE = 260;

interface ClusteredMapProps {
  query: SearchQuery;
  /** Nearest first. Null while they load. */
  pins: CampPin[] | null;
  onUnavailable: () => void;
}

function fitCameraToPins(query: SearchQuery, pins: CampPin[] | null, size: MapSize): MapCamera {
  const farthestPin = pins?.at(-1);
  const radiusMiles = farthestPin
    ? Math.max(MIN_FITTED_RADIUS_MILES, getDistanceMiles(query.location, farthestPin))
    : query.filters.distanceMiles;
  const radiusPoints = Math.max(spacing.xxl, Math.min(size.width, size.height) / 2 - spacing.xxl);
  return fitCameraToRadius(query.location, radiusMiles, radiusPoints);
}

export function ClusteredMap({ query, pins, onUnavailable }: ClusteredMapProps): ReactElement {
  const { MapView } = useServices();
  const [size, setSize] = useState<MapSize>(useWindowDimensions());
  const [requestedCamera, setRequestedCamera] = useState(() => fitCameraToPins(query, pins, size));
  const [camera, setCamera] = useState(requestedCamera);
  const [fittedPins, setFittedPins] = useState(pins);
  const [selection, setSelection] = useState<{ key: string; campIds: string[] } | null>(null);
  const [carouselHeight, setCarouselHeight] = useState(0);
  const pinIndex = useMemo(() => buildPinIndex(pins ?? []), [pins]);
  const groups = useMemo(() => listPinGroups(pinIndex, camera, size), [camera, pinIndex, size]);

  function moveCamera(nextCamera: MapCamera): void {
    setRequestedCamera(nextCamera);
    setCamera(nextCamera);
  }

  // Adjusting the state here, instead of with a key, keeps the native map mounted.
  if (pins !== fittedPins) {
    setFittedPins(pins);
    setSelection(null);
    moveCamera(fitCameraToPins(query, pins, size));
  }

  function openGroup(group: PinGroup): void {
    Keyboard.dismiss();
    if (group.type === 'cluster') {
      setSelection(null);
      moveCamera({
        center: group.coordinates,
        zoom: Math.max(group.expansionZoom, camera.zoom + 1),
      });
    } else {
      const maxDistanceFromTop = Math.max(spacing.xxl, size.height - CARD_CLEARANCE);
      setSelection(group);
      moveCamera(
        panCameraToReveal(camera, group.coordinates, maxDistanceFromTop - size.height / 2),
      );
    }
  }

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelection(null);
  }

  const markers = groups.map((group): MapMarker => ({
    key: group.key,
    coordinates: group.coordinates,
    element: (
      <PinMarker
        group={group}
        distanceMiles={getDistanceMiles(query.location, group.coordinates)}
        isSelected={group.key === selection?.key}
        onPress={() => openGroup(group)}
      />
    ),
  }));

  return (
    <View style={styles.container} onLayout={event => setSize(event.nativeEvent.layout)}>
      <MapView
        isInteractive
        camera={requestedCamera}
        markers={markers}
        bottomInset={selection === null ? 0 : carouselHeight}
        onCameraChange={setCamera}
        onPress={clearSelection}
        onUnavailable={onUnavailable}
      />
      {selection !== null && (
        <View
          style={styles.carousel}
          onLayout={event => setCarouselHeight(event.nativeEvent.layout.height)}
        >
          <PinCarousel
            key={selection.key}
            campIds={selection.campIds}
            query={query}
            onClose={clearSelection}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  carousel: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
