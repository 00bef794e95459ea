import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera } from '../mapView';

const ANIMATION_DURATION_MS = 300;

interface MapboxCameraProps {
  camera: MapCamera;
}

function buildCameraStop({ center, zoom }: MapCamera, durationMs: number): CameraStop {
  return {
    centerCoordinate: [center.lng, center.lat],
    zoomLevel: zoom,
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
    animationDuration: durationMs,
  };
}

/** Starts at `camera` and moves whenever a different object is passed. */
export function MapboxCamera({ camera }: MapboxCameraProps): ReactElement {
  const [initialStop] = useState(() => buildCameraStop(camera, 0));
  const nativeCameraRef = useRef<Camera>(null);
  const appliedCameraRef = useRef(camera);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  // The props of Camera are compared by value, so they cannot return to a position after a pan.
  useEffect(() => {
    if (camera !== appliedCameraRef.current) {
      appliedCameraRef.current = camera;
      nativeCameraRef.current?.setCamera(buildCameraStop(camera, durationMs));
    }
  }, [camera, durationMs]);

  return <Camera ref={nativeCameraRef} defaultSettings={initialStop} />;
}
