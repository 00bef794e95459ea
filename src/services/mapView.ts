import type { ReactElement } from 'react';
import type { Coordinates } from '@sunweeks/domain/distance';

export interface MapCamera {
  center: Coordinates;
  /** A Web Mercator zoom level, at which the world is 512 × 2^zoom points wide. */
  zoom: number;
}

export interface MapMarker {
  key: string;
  coordinates: Coordinates;
  /** Drawn centred on `coordinates`. It handles its own presses. */
  element: ReactElement;
}

/** A map that only draws. The app clusters the pins and supplies the marker views. */
export interface MapViewProps {
  /** The initial camera. The map moves to it again whenever a different object is passed. */
  camera: MapCamera;
  markers: MapMarker[];
  /** When false, the map ignores gestures. */
  isInteractive: boolean;
  /** The height, in points, of the overlay at the bottom edge. The attribution stays above it. */
  bottomInset?: number;
  /** Called when the map comes to rest after a gesture or a change of `camera`. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Called on a press outside every marker. */
  onPress?: () => void;
  /** Called when the map has no access token or cannot load its style or tiles. */
  onUnavailable: () => void;
}
