import { waitFor } from '@testing-library/react-native';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { doc, getDocFromCache, getFirestore } from 'firebase/firestore';
import { selectAppPhase } from '../../../src/store/selectors/authSelectors';
import { selectDocuments } from '../../../src/store/selectors/documentSelectors';
import { selectPendingWriteCount } from '../../../src/store/selectors/syncSelectors';
import { observeStore } from '../../../src/store/sync/observeStore';
import { deleteAccount, signInWithApple, signOut } from '../../../src/store/thunks/authThunks';
import { submitFeedback } from '../../../src/store/thunks/feedbackThunks';
import { saveCamp } from '../../../src/store/thunks/planThunks';
import { flushPendingWrites } from '../../../src/store/thunks/syncThunks';
import { getAdminApp, getAdminFirestore } from '../../support/adminClient';
import { buildCamp } from '../../support/campBuilders';
import {
  listFieldValues,
  silenceConsole,
  startOneDevice,
  startTwoDevices,
} from '../../support/syncScenario';
import {
  createTestUser,
  readServerCollection,
  readServerDocuments,
  type TestAccount,
} from '../../support/testAccount';
import { createTestDevice, startSignedInDevice, type TestDevice } from '../../support/testDevice';

const adminAuth = getAdminAuth(getAdminApp());
const savedCamp = buildCamp({ name: 'Rocket Lab' });
const pendingCamp = buildCamp({ name: 'Clay Studio' });
const NO_DOCUMENTS = { users: {}, children: {}, saves: {}, assignments: {} };

silenceConsole('warn');

/** Leaves the device offline with one cached save and one pending save. */
async function startWithPendingSave() {
  const scenario = await startOneDevice();
  scenario.device.dispatch(saveCamp(savedCamp));
  await scenario.device.waitUntilSynced();
  scenario.device.goOffline();
  scenario.device.dispatch(saveCamp(pendingCamp));
  await waitFor(() => expect(readStoredText(scenario.device)).toContain('Clay Studio'));
  return scenario;
}

function readStoredText({ services }: TestDevice): string {
  return JSON.stringify([...services.keyValueStorage.entries, ...services.secureStorage.entries]);
}

function listStoredValues(device: TestDevice, { uid, email }: TestAccount): string[] {
  const accountValues = [uid, email, '55401', 'Ava', 'Rocket Lab', 'Clay Studio', savedCamp.id];
  return accountValues.filter(value => readStoredText(device).includes(value));
}

async function signInOnline(device: TestDevice, account: TestAccount) {
  device.goOnline();
  await device.signIn(account);
  await device.waitUntilSynced();
}

function waitUntilSignedOut(device: TestDevice) {
  return device.waitUntil(state => selectAppPhase(state) === 'signed_out');
}

describe('before a sign-out', () => {
  it('sends the pending writes', async () => {
    const { uid, device } = await startOneDevice();
    device.dispatch(saveCamp(pendingCamp));

    expect(await device.dispatch(flushPendingWrites(30_000))).toBe(0);
    const saves = await readServerCollection('saves', uid);
    expect(listFieldValues(saves, 'camp_name')).toEqual(['Clay Studio']);
  });

  it('reports the unsent writes when offline, without waiting for the deadline', async () => {
    const { device } = await startWithPendingSave();

    expect(await device.dispatch(flushPendingWrites(600_000))).toBe(1);
  });

  it('reports the unsent writes at the deadline on a stalled network', async () => {
    const { device } = await startOneDevice();
    device.setNetworkMode('stall');
    device.dispatch(saveCamp(pendingCamp));

    expect(await device.dispatch(flushPendingWrites(50))).toBe(1);
  });
});

describe('after a sign-out', () => {
  it('stores nothing of the user', async () => {
    const { account, device } = await startWithPendingSave();
    expect(listStoredValues(device, account)).toHaveLength(7);

    await device.dispatch(signOut());

    expect(listStoredValues(device, account)).toEqual([]);
    expect(device.services.secureStorage.entries.size).toBe(0);
  });

  it('shows and sends nothing of the user to the next account', async () => {
    const { device } = await startWithPendingSave();
    await device.dispatch(signOut());
    const sendWrite = jest.spyOn(device.services.userData, 'sendWrite');

    await signInOnline(device, await createTestUser());

    expect(device.select(selectDocuments)).toEqual(NO_DOCUMENTS);
    expect(sendWrite).not.toHaveBeenCalled();
  });

  it('never sends a discarded write that was in flight', async () => {
    const { account, device } = await startOneDevice();
    const sendWrite = jest.spyOn(device.services.userData, 'sendWrite');
    device.setNetworkMode('stall');
    device.dispatch(submitFeedback({ kind: 'idea', message: 'Discarded' }));
    await waitFor(() => expect(sendWrite).toHaveBeenCalled());
    await device.dispatch(signOut());

    await signInOnline(device, account);
    device.dispatch(submitFeedback({ kind: 'idea', message: 'Sent' }));
    await device.waitUntilSynced();

    const feedback = await readServerCollection('feedback', account.uid);
    expect(listFieldValues(feedback, 'message')).toEqual(['Sent']);
  });

  it("leaves none of the user's documents in Firestore's memory", async () => {
    const { uid, device } = await startOneDevice();
    const profileReference = doc(getFirestore(getApp(device.appName)), 'users', uid);

    await device.dispatch(signOut());

    expect(() => getDocFromCache(profileReference)).toThrow('already been terminated');
  });

  it('is signed out at once, and stays so, when Auth was still starting', async () => {
    const { account, device } = await startOneDevice();
    device.setNetworkMode('stall');
    await device.restart();
    const phases = [];

    const signOutPromise = device.dispatch(signOut());
    observeStore(device.store, selectAppPhase, phase => phases.push(phase));
    device.setNetworkMode('forward');
    await signOutPromise;

    expect(phases).toEqual(['signed_out']);
    expect(listStoredValues(device, account)).toEqual([]);
  });
});

describe('after the token is revoked', () => {
  async function startWithRevokedToken() {
    const { account, device } = await startWithPendingSave();
    await adminAuth.updateUser(account.uid, { disabled: true });
    // The app still believes that it is offline, so it sends nothing.
    device.setNetworkMode('forward');
    const tokenRefresh = getAuth(getApp(device.appName)).currentUser.getIdToken(true);
    await expect(tokenRefresh).rejects.toThrow('auth/user-disabled');
    await waitUntilSignedOut(device);
    await adminAuth.updateUser(account.uid, { disabled: false });
    await device.restart();
    return { account, device };
  }

  it('sends the queue when the same user signs in', async () => {
    const { account, device } = await startWithRevokedToken();

    await signInOnline(device, account);

    const saves = await readServerCollection('saves', account.uid);
    expect(listFieldValues(saves, 'camp_name')).toEqual(['Clay Studio', 'Rocket Lab']);
  });

  it('clears the queue when another user signs in', async () => {
    const { account, device } = await startWithRevokedToken();

    await signInOnline(device, await createTestUser());

    expect(device.select(selectDocuments)).toEqual(NO_DOCUMENTS);
    await waitFor(() => expect(listStoredValues(device, account)).toEqual([]));
  });
});

describe('account deletion', () => {
  async function startAppleDevice() {
    const device = await createTestDevice();
    device.startStore();
    await device.dispatch(signInWithApple());
    await device.waitUntilSynced();
    const deleteOnServer = jest.spyOn(device.services.auth, 'deleteAccount').mockResolvedValue();
    return { device, deleteOnServer };
  }

  it('removes the account from the server and from the phone', async () => {
    const { account, device } = await startOneDevice({ savedCamps: [savedCamp] });

    await device.dispatch(deleteAccount());

    expect(await readServerDocuments(account.uid)).toEqual(NO_DOCUMENTS);
    expect(listStoredValues(device, account)).toEqual([]);
  });

  it('signs a second phone out without opening onboarding', async () => {
    const { device, otherDevice } = await startTwoDevices();
    const phases = [];
    observeStore(otherDevice.store, selectAppPhase, phase => phases.push(phase));

    await device.dispatch(deleteAccount());
    await waitUntilSignedOut(otherDevice);

    expect(phases).toEqual(['ready', 'signed_out']);
  });

  it('empties a second phone that had pending writes, which write nothing', async () => {
    const { account, device } = await startWithPendingSave();
    const otherDevice = await startSignedInDevice(account);
    await otherDevice.dispatch(deleteAccount());

    device.goOnline();
    await waitUntilSignedOut(device);

    await waitFor(() => expect(listStoredValues(device, account)).toEqual([]));
    expect(await readServerDocuments(account.uid)).toEqual(NO_DOCUMENTS);
  });

  it('is finished by a phone that finds the marker after a refusal', async () => {
    const { uid, device } = await startOneDevice();
    await getAdminFirestore().doc(`deleted_users/${uid}`).set({ expires_at: new Date() });

    device.dispatch(saveCamp(pendingCamp));
    await waitUntilSignedOut(device);

    expect(await readServerDocuments(uid)).toEqual(NO_DOCUMENTS);
    await expect(adminAuth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('does not sign out a user who signed in before it finished', async () => {
    const { device } = await startOneDevice();
    let finishDeletion;
    jest
      .spyOn(device.services.auth, 'deleteAccount')
      .mockReturnValue(new Promise(resolve => (finishDeletion = resolve)));
    const deletion = device.dispatch(deleteAccount());
    await device.dispatch(signOut());
    await signInOnline(device, await createTestUser());

    finishDeletion();
    await deletion;

    expect(device.select(selectAppPhase)).toBe('onboarding');
  });

  it('fails offline and keeps the pending writes', async () => {
    const { device } = await startWithPendingSave();

    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network' });
    expect(device.select(selectPendingWriteCount)).toBe(1);
  });

  it('sends a fresh authorization code for an Apple account', async () => {
    const { device, deleteOnServer } = await startAppleDevice();
    jest
      .spyOn(device.services.appleSignIn, 'requestCredential')
      .mockResolvedValue({ idToken: '{}', rawNonce: 'nonce', authorizationCode: 'fresh-code' });

    await device.dispatch(deleteAccount());

    expect(deleteOnServer).toHaveBeenCalledWith('fresh-code');
  });

  it('is aborted when the parent cancels the Apple confirmation', async () => {
    const { device, deleteOnServer } = await startAppleDevice();
    device.services.appleSignIn.outcome = 'cancel';

    expect(await device.dispatch(deleteAccount())).toBe('cancelled');
    expect(deleteOnServer).not.toHaveBeenCalled();
  });
});
