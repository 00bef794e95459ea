import { createTestDevice, type TestDevice } from '../../support/testDevice';
import storedVersion1 from './storedVersion1.json';

/** Creates an offline phone whose storage is the fixture, with `overrides` replacing some values. */
export async function createCachedDevice(overrides: Record<string, string> = {}) {
  const device = await createTestDevice();
  device.goOffline();
  for (const [key, value] of Object.entries({ ...storedVersion1, ...overrides })) {
    device.services.keyValueStorage.entries.set(key, value);
  }
  // The fixture's user has no Auth session, so Auth must never finish starting.
  jest.spyOn(device.services.auth, 'subscribe').mockReturnValue(() => {});
  return device;
}

export async function rehydrateDevice(device: TestDevice): Promise<TestDevice> {
  device.startStore();
  await device.waitUntil(state => state.device.isRehydrated);
  return device;
}

export async function startCachedDevice(overrides?: Record<string, string>): Promise<TestDevice> {
  return rehydrateDevice(await createCachedDevice(overrides));
}
