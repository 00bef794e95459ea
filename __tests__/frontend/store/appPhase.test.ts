import { selectAppPhase } from '../../../src/store/selectors/authSelectors';
import { selectDocumentsStatus } from '../../../src/store/selectors/syncSelectors';
import { observeStore } from '../../../src/store/sync/observeStore';
import { completeOnboarding } from '../../../src/store/thunks/profileThunks';
import { retrySync } from '../../../src/store/thunks/syncThunks';
import { FARGO, silenceConsole } from '../../support/syncScenario';
import { createTestAccount, createTestUser } from '../../support/testAccount';
import { createTestDevice, startSignedInDevice } from '../../support/testDevice';

silenceConsole('warn');

async function startRecordingPhases() {
  const device = await createTestDevice();
  device.startStore();
  const phases = [];
  observeStore(device.store, selectAppPhase, phase => phases.push(phase));
  await device.waitUntil(state => selectAppPhase(state) === 'signed_out');
  return { device, phases };
}

async function startWithFailedListeners() {
  const { device } = await startRecordingPhases();
  const subscribe = jest.spyOn(device.services.userData, 'subscribe');
  subscribe.mockImplementation((_userId, listener) => {
    queueMicrotask(() => listener.onError(new Error('The listener failed')));
    return () => {};
  });
  await device.signIn(await createTestAccount());
  await device.waitUntil(state => selectDocumentsStatus(state) === 'failed');
  subscribe.mockRestore();
  return device;
}

it('never opens onboarding for an account that has a profile', async () => {
  const { device, phases } = await startRecordingPhases();

  await device.signIn(await createTestAccount());
  await device.waitUntilSynced();

  expect(phases).toEqual(['starting', 'signed_out', 'loading_profile', 'ready']);
});

it('opens onboarding once for a new account', async () => {
  const { device, phases } = await startRecordingPhases();
  await device.signIn(await createTestUser());
  await device.waitUntilSynced();

  device.dispatch(completeOnboarding(FARGO, { first_name: 'Ava', birth_year: 2016 }));
  await device.waitUntilSynced();

  expect(phases).toEqual(['starting', 'signed_out', 'loading_profile', 'onboarding', 'ready']);
});

it('does not open onboarding for a late snapshot that lacks the profile', async () => {
  const { device } = await startRecordingPhases();
  const subscribe = jest.spyOn(device.services.userData, 'subscribe');
  await device.signIn(await createTestAccount());
  await device.waitUntilSynced();
  const [, listener] = subscribe.mock.lastCall;

  await listener.onSnapshot({ collection: 'users', documentsById: {} });

  expect(device.select(selectAppPhase)).toBe('ready');
});

it('does not open onboarding from the cache', async () => {
  const device = await startSignedInDevice(await createTestUser());

  device.goOffline();
  await device.restart();

  expect(device.select(selectAppPhase)).toBe('profile_unavailable');
});

it('reports an unavailable profile when the listeners fail', async () => {
  const device = await startWithFailedListeners();

  expect(device.select(selectAppPhase)).toBe('profile_unavailable');
});

it('becomes ready when failed listeners are retried', async () => {
  const device = await startWithFailedListeners();

  device.dispatch(retrySync());
  await device.waitUntilSynced();

  expect(device.select(selectAppPhase)).toBe('ready');
});
