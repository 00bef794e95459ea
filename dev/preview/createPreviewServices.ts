import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { AppServices } from '../../src/services/appServices';
import type { ConnectivityService, ShareService } from '../../src/services/deviceServices';
import { createEmulatorServices } from '../emulators/createEmulatorServices';
import { LOOPBACK_HOST, type EmulatorPorts } from '../emulators/emulatorSettings';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakePush } from '../fakes/fakePush';
import { createFakeAppleSignIn, createFakeGoogleSignIn } from '../fakes/fakeSignIn';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { PreviewMapView, UnavailableMapView } from './PreviewMapView';

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

const share: ShareService = {
  shareText: async ({ message }) => window.alert(message),
};

/** `parameters` may have `current_date=YYYY-MM-DD` and `map=unavailable`. */
export function createPreviewServices(
  ports: EmulatorPorts,
  parameters: URLSearchParams,
): AppServices {
  const currentDate = parameters.get('current_date');
  return {
    ...createEmulatorServices({
      host: LOOPBACK_HOST,
      ports,
      authPersistence: browserLocalPersistence,
    }),
    keyValueStorage: AsyncStorage,
    secureStorage: createMemoryStorage(),
    connectivity,
    appleSignIn: createFakeAppleSignIn(),
    googleSignIn: createFakeGoogleSignIn(),
    browser: { openUrl: async url => void window.open(url, '_blank', 'noopener') },
    share,
    clock: currentDate === null ? { getTime: () => Date.now() } : createFakeClock(currentDate),
    MapView: parameters.get('map') === 'unavailable' ? UnavailableMapView : PreviewMapView,
    push: createFakePush(),
  };
}
