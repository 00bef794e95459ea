import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppConfig } from '../../config/appConfig';
import type { DeviceServices } from '../deviceServices';
import { createAppleSignInService } from './appleSignInService';
import { createBrowserService } from './browserService';
import { createConnectivityService } from './connectivityService';
import { createMapView } from './createMapView';
import { createGoogleSignInService } from './googleSignInService';
import { createSecureStorage } from './secureStorage';
import { shareService } from './shareService';

// Names the SQLite file on the phone: a different name would lose the pending writes.
const DATABASE_NAME = 'sunweeks';

/** Creates the adapters that need no OAuth client id. */
export function createBaseNativeServices(
  mapboxConfig: AppConfig['mapbox'],
): Omit<DeviceServices, 'appleSignIn' | 'googleSignIn'> {
  const keyValueStorage = createAsyncStorage(DATABASE_NAME);
  return {
    keyValueStorage,
    secureStorage: createSecureStorage(keyValueStorage),
    connectivity: createConnectivityService(),
    browser: createBrowserService(),
    share: shareService,
    clock: { getTime: () => Date.now() },
    MapView: createMapView(mapboxConfig),
  };
}

export function createNativeServices(config: AppConfig): DeviceServices {
  return {
    ...createBaseNativeServices(config.mapbox),
    appleSignIn: createAppleSignInService(config.apple),
    googleSignIn: createGoogleSignInService(config.google),
  };
}
