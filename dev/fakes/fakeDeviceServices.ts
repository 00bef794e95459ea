import { v4 as createUuid } from 'uuid';
import type { CalendarDate } from '@sunweeks/domain/calendarDate';
import type { DeviceServices } from '../../src/services/deviceServices';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakePush, type FakePush } from './fakePush';
import {
  createFakeAppleSignIn,
  createFakeGoogleSignIn,
  type FakeAppleSignIn,
  type FakeGoogleSignIn,
  type IdTokenClaims,
} from './fakeSignIn';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import {
  createRecordingBrowser,
  createRecordingShare,
  type RecordingBrowser,
  type RecordingShare,
} from './recordingServices';

export interface FakeDeviceServices extends DeviceServices {
  keyValueStorage: MemoryStorage;
  secureStorage: MemoryStorage;
  connectivity: FakeConnectivity;
  appleSignIn: FakeAppleSignIn;
  googleSignIn: FakeGoogleSignIn;
  browser: RecordingBrowser;
  share: RecordingShare;
  clock: FakeClock;
  push: FakePush;
}

function createUniqueClaims(): IdTokenClaims {
  const sub = createUuid();
  return { sub, email: `${sub}@example.com` };
}

/** Creates the fakes of one freshly installed phone, with its own Apple and Google accounts. */
export function createFakeDeviceServices(currentDate: CalendarDate): FakeDeviceServices {
  return {
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    appleSignIn: createFakeAppleSignIn(createUniqueClaims()),
    googleSignIn: createFakeGoogleSignIn(createUniqueClaims()),
    browser: createRecordingBrowser(),
    share: createRecordingShare(),
    clock: createFakeClock(currentDate),
    push: createFakePush(),
    MapView: () => null,
  };
}
