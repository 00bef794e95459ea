import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';
import { ServiceError } from '../../../src/services/serviceError';
import { findHeading, renderSignedOutApp, submitEmailForm } from '../../support/accountActions';
import { getAdminApp } from '../../support/adminClient';
import { fillField, pressControl, setDeviceOnline } from '../../support/renderApp';
import { silenceConsole } from '../../support/syncScenario';
import { createTestAccount, createTestUser } from '../../support/testAccount';

const ONBOARDING_TITLE = "Let's set up your summer";

silenceConsole('warn');

function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'test-password' };
}

async function expectAlert(expectedText) {
  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
}

it('opens Privacy from Welcome', async () => {
  await renderSignedOutApp();

  await pressControl('Privacy');

  expect(await findHeading('What we store')).toBeOnTheScreen();
});

describe.each([
  { label: 'Continue with Apple', serviceName: 'appleSignIn', providerId: 'apple.com' },
  { label: 'Continue with Google', serviceName: 'googleSignIn', providerId: 'google.com' },
])('$label', ({ label, serviceName, providerId }) => {
  it('creates an account with that provider and opens onboarding', async () => {
    const device = await renderSignedOutApp();

    await pressControl(label);

    await findHeading(ONBOARDING_TITLE);
    const { email } = device.services[serviceName].claims;
    const user = await getAuth(getAdminApp()).getUserByEmail(email);
    expect(user.providerData).toMatchObject([{ providerId }]);
  });

  it('shows no error after a cancellation', async () => {
    const device = await renderSignedOutApp();
    device.services[serviceName].outcome = 'cancel';

    await pressControl(label);

    await screen.findByRole('button', { name: label, busy: false });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('reports a failure of the native flow', async () => {
    const device = await renderSignedOutApp();
    device.services[serviceName].outcome = 'failure';

    await pressControl(label);

    await expectAlert('Something went wrong. Please try again.');
  });

  it('reports a native failure while offline as a network failure', async () => {
    const device = await renderSignedOutApp();
    device.services[serviceName].outcome = 'failure';
    await setDeviceOnline(device, false);

    await pressControl(label);

    await expectAlert("Can't reach sign-in, try again");
  });
});

describe('email sign-in', () => {
  it('opens the tabs for an account with a ZIP, ignoring spaces around the address', async () => {
    const { email, password } = await createTestAccount();
    await renderSignedOutApp();

    await submitEmailForm({ email: ` ${email} `, password });

    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });

  it('reports a wrong password', async () => {
    const { email } = await createTestUser();
    await renderSignedOutApp();

    await submitEmailForm({ email, password: 'wrong-password' });

    await expectAlert('Wrong email or password');
  });

  it('reports an unknown address with the same message', async () => {
    await renderSignedOutApp();

    await submitEmailForm(createCredentials());

    await expectAlert('Wrong email or password');
  });

  it('succeeds from the return key after a network failure', async () => {
    const account = await createTestUser();
    const device = await renderSignedOutApp();
    await setDeviceOnline(device, false);
    await submitEmailForm(account);
    await expectAlert("Can't reach sign-in, try again");

    await setDeviceOnline(device, true);
    await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it('reports rate limiting', async () => {
    const device = await renderSignedOutApp();
    const error = new ServiceError('too_many_attempts', 'auth/too-many-requests');
    jest.spyOn(device.services.auth, 'signInWithEmail').mockRejectedValue(error);

    await submitEmailForm(createCredentials());

    await expectAlert('Too many tries. Wait a few minutes and try again.');
  });

  it('shows an inline error beside each empty field', async () => {
    await renderSignedOutApp();

    await submitEmailForm({ email: '', password: '' });

    expect(await screen.findByText('Enter your email address')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  it('hides the password until Show password is pressed', async () => {
    await renderSignedOutApp();
    await pressControl('Continue with email');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('account creation', () => {
  it('opens onboarding', async () => {
    await renderSignedOutApp();

    await submitEmailForm(createCredentials(), 'Create account');

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });

  it('rejects a short password', async () => {
    await renderSignedOutApp();

    await submitEmailForm({ ...createCredentials(), password: '1234567' }, 'Create account');

    await expectAlert('Use at least 8 characters');
  });

  it('keeps the credentials for signing in when the address has an account', async () => {
    const account = await createTestUser();
    await renderSignedOutApp();
    await submitEmailForm(account, 'Create account');
    await expectAlert('That email already has an account. Sign in instead.');

    await pressControl('Sign in', 'radio');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    await pressControl('Sign in');

    expect(await findHeading(ONBOARDING_TITLE)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestReset(email) {
    await pressControl('Continue with email');
    await fillField('Email', email);
    await pressControl('Forgot password?');
    await pressControl('Send reset link');
  }

  it('sends a link to the address from the sign-in form', async () => {
    const { email } = await createTestUser();
    const device = await renderSignedOutApp();
    const sendPasswordReset = jest.spyOn(device.services.auth, 'sendPasswordReset');

    await requestReset(email);

    await findHeading('Check your email');
    expect(sendPasswordReset.mock.calls).toEqual([[email]]);
  });

  it('shows the same confirmation for an address without an account', async () => {
    await renderSignedOutApp();

    await requestReset(createCredentials().email);

    expect(await findHeading('Check your email')).toBeOnTheScreen();
  });

  it('reports a network failure', async () => {
    await setDeviceOnline(await renderSignedOutApp(), false);

    await requestReset(createCredentials().email);

    await expectAlert("Can't reach sign-in, try again");
  });
});
