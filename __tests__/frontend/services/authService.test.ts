import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../../dev/emulators/emulatorSettings';
import { TEST_PORTS } from '../../../dev/emulators/testPorts';
import { getErrorCode } from '../../../src/services/serviceError';
import { selectAppPhase, selectUser } from '../../../src/store/selectors/authSelectors';
import {
  createAccount,
  sendPasswordReset,
  signInWithApple,
  signInWithEmail,
  signInWithGoogle,
} from '../../../src/store/thunks/authThunks';
import { getAdminApp } from '../../support/adminClient';
import { createTestAccount, createTestUser } from '../../support/testAccount';
import { createTestDevice, type TestDevice } from '../../support/testDevice';

const SENT_EMAILS_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`;
const password = 'test-password';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function listSentEmailTypes(email: string): Promise<string[]> {
  const { oobCodes } = await (await fetch(SENT_EMAILS_URL)).json();
  return oobCodes.filter(code => code.email === email).map(code => code.requestType);
}

async function waitForUser() {
  await device.waitUntil(state => selectUser(state) !== null);
  return device.select(selectUser);
}

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.startStore();
  await device.waitUntil(state => selectAppPhase(state) === 'signed_out');
});

describe('email', () => {
  it('sends a verification email for a new account', async () => {
    const email = createEmail();

    await device.dispatch(createAccount({ email, password }));

    await waitFor(async () => expect(await listSentEmailTypes(email)).toEqual(['VERIFY_EMAIL']));
  });

  it('sends a password reset email', async () => {
    const { email } = await createTestUser();

    await device.dispatch(sendPasswordReset(email));

    expect(await listSentEmailTypes(email)).toEqual(['PASSWORD_RESET']);
  });

  it('does not reveal that a password reset address has no account', async () => {
    await expect(device.dispatch(sendPasswordReset(createEmail()))).resolves.toBeUndefined();
  });

  it.each([
    ['a wrong password', 'wrong_credentials', email => signInWithEmail({ email, password: 'x' })],
    [
      'an unknown email',
      'wrong_credentials',
      () => signInWithEmail({ email: createEmail(), password }),
    ],
    ['a registered email', 'email_in_use', email => createAccount({ email, password })],
    [
      'a short password',
      'weak_password',
      () => createAccount({ email: createEmail(), password: 'x' }),
    ],
    ['a malformed email', 'invalid_email', () => createAccount({ email: 'parent', password })],
  ])('rejects %s with %s', async (_, code, createThunk) => {
    const { email } = await createTestUser();

    await expect(device.dispatch(createThunk(email))).rejects.toMatchObject({ code });
  });

  it('rejects an offline sign-in with a network error', async () => {
    device.goOffline();

    const signIn = device.dispatch(signInWithEmail({ email: createEmail(), password }));

    await expect(signIn).rejects.toMatchObject({ code: 'network' });
  });
});

describe.each([
  { service: 'appleSignIn', signIn: signInWithApple, isAppleAccount: true },
  { service: 'googleSignIn', signIn: signInWithGoogle, isAppleAccount: false },
])('$service', ({ service, signIn, isAppleAccount }) => {
  it('signs in with the ID token', async () => {
    const { email } = device.services[service].claims;

    await device.dispatch(signIn());

    expect(await waitForUser()).toMatchObject({ email, isAppleAccount });
  });

  it('treats a cancellation as no error', async () => {
    device.services[service].outcome = 'cancel';

    expect(await device.dispatch(signIn())).toBe('cancelled');
  });

  it('classifies a failure of the native flow as unknown', async () => {
    device.services[service].outcome = 'failure';

    expect(await device.dispatch(signIn()).catch(getErrorCode)).toBe('unknown');
  });
});

it('clears the name and photo that Auth copies from the ID token', async () => {
  const { claims } = device.services.googleSignIn;
  Object.assign(claims, { name: 'Test Parent', picture: 'https://example.com/photo.png' });

  await device.dispatch(signInWithGoogle());
  const { uid } = await waitForUser();

  await waitFor(async () => {
    const { displayName = '', photoURL = '' } = await getAuth(getAdminApp()).getUser(uid);
    expect({ displayName, photoURL }).toEqual({ displayName: '', photoURL: '' });
  });
});

it('keeps the token only in the secure storage', async () => {
  const { secureStorage, keyValueStorage } = device.services;

  await device.signIn(await createTestAccount());
  await device.waitUntilSynced();

  expect([...secureStorage.entries.values()].join()).toContain('refreshToken');
  expect([...keyValueStorage.entries.values()].join()).not.toContain('Token');
});

it('registers for push messages after a sign-in', async () => {
  await device.signIn(await createTestUser());
  await waitForUser();

  expect(device.services.push.isRegistered).toBe(true);
});
