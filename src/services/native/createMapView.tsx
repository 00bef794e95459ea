import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import type { AppConfig } from '../../config/appConfig';
import type { MapViewProps } from '../mapView';
import { MapboxMap } from './MapboxMap';

/** Resolves with whether a map can be mounted. */
async function initializeMapbox(accessToken: string | null): Promise<boolean> {
  if (accessToken === null) {
    return false;
  }
  try {
    await setAccessToken(accessToken);
    // On Android this call creates a native map, so it must follow the token.
    setTelemetryEnabled(false);
    return true;
  } catch (error) {
    console.warn('Mapbox initialization failed', error);
    return false;
  }
}

/** Returns the map component. Mapbox is initialized by the first map, not at app start-up. */
export function createMapView({ accessToken }: AppConfig['mapbox']): ComponentType<MapViewProps> {
  let initialization: Promise<boolean> | undefined;

  return function MapView(props: MapViewProps): ReactElement | null {
    const [isInitialized, setIsInitialized] = useState(false);
    const handleInitialization = useEffectEvent((isAvailable: boolean) => {
      if (isAvailable) {
        setIsInitialized(true);
      } else {
        props.onUnavailable();
      }
    });

    useEffect(() => {
      initialization ??= initializeMapbox(accessToken);
      void initialization.then(isAvailable => handleInitialization(isAvailable));
    }, []);

    return isInitialized ? <MapboxMap {...props} /> : null;
  };
}
