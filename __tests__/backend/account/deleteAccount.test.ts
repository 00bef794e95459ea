import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/emulators/emulatorSettings';
import { TEST_PORTS } from '../../../dev/emulators/testPorts';
import { callFunction, createSignedInUser } from '../../support/callableClient';
import { countDocuments, createAccount, hasAuthUser, NO_DOCUMENTS } from './accountFixtures';

async function signIn({ uid, email, password }) {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'test' }, uid);
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, TEST_PORTS.firestore);
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  return { uid, email, idToken: await user.getIdToken(), firestore };
}

function saveCamp({ uid, firestore }, campId: string) {
  return setDoc(doc(firestore, `saves/${uid}_${campId}`), {
    user_id: uid,
    camp_id: campId,
    camp_name: 'Code Cabin',
    saved_at: new Date(),
    updated_at: new Date(),
  });
}

beforeAll(() => setLogLevel('silent'));
afterAll(() => Promise.all(getApps().map(deleteApp)));

describe('deleteAccount', () => {
  it('removes every document of an account with more than 2,000', async () => {
    const user = await signIn(await createAccount(100));
    expect(await countDocuments(user.uid)).toEqual({
      users: 1,
      children: 10,
      saves: 1000,
      assignments: 1000,
      feedback: 1,
    });

    await callFunction('deleteAccount', {}, user);

    expect(await countDocuments(user.uid)).toEqual(NO_DOCUMENTS);
  });

  it('removes nothing of another account', async () => {
    const otherAccount = await createAccount();

    await callFunction(
      'deleteAccount',
      { uid: otherAccount.uid },
      await signIn(await createAccount()),
    );

    expect(await countDocuments(otherAccount.uid)).toEqual({
      users: 1,
      children: 10,
      saves: 10,
      assignments: 10,
      feedback: 1,
    });
    expect(await hasAuthUser(otherAccount.uid)).toBe(true);
  });

  it('deletes an Auth user who has no documents', async () => {
    const user = await createSignedInUser();

    await callFunction('deleteAccount', { apple_authorization_code: null }, user);

    expect(await hasAuthUser(user.uid)).toBe(false);
  });

  it('leaves an unexpired ID token unable to write', async () => {
    const user = await signIn(await createAccount());
    await saveCamp(user, 'camp-1');

    await callFunction('deleteAccount', {}, user);

    await expect(saveCamp(user, 'camp-2')).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('leaves a marker that holds only expires_at and that the unexpired token can read', async () => {
    const user = await signIn(await createAccount());

    await callFunction('deleteAccount', {}, user);

    const marker = await getDoc(doc(user.firestore, `deleted_users/${user.uid}`));
    expect(Object.keys(marker.data())).toEqual(['expires_at']);
  });

  it('succeeds when it is called again', async () => {
    const user = await createSignedInUser();
    await callFunction('deleteAccount', {}, user);

    await expect(callFunction('deleteAccount', {}, user)).resolves.toEqual({});
  });

  it('deletes the account when the secret holds no Apple key', async () => {
    const user = await createSignedInUser();

    await callFunction('deleteAccount', { apple_authorization_code: 'code' }, user);

    expect(await hasAuthUser(user.uid)).toBe(false);
  });

  it('rejects a signed-out caller', async () => {
    await expect(callFunction('deleteAccount', {}, null)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('names apple_authorization_code when it is not a string', async () => {
    const user = await createSignedInUser();

    await expect(
      callFunction('deleteAccount', { apple_authorization_code: 7 }, user),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
      message: 'apple_authorization_code must be a string of at most 1000 characters; received 7',
    });
  });
});
