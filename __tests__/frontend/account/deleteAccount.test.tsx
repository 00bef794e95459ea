import { screen } from '@testing-library/react-native';
import { getAuth } from 'firebase-admin/auth';
import { deleteAccount } from '../../../src/store/thunks/authThunks';
import {
  expectServerDocuments,
  findHeading,
  renderAndPressSetting,
  renderSignedOutApp,
  waitForHeadingRemoval,
} from '../../support/accountActions';
import { getAdminApp } from '../../support/adminClient';
import { fillField, openTab, pressControl, setDeviceOnline } from '../../support/renderApp';
import { silenceConsole } from '../../support/syncScenario';
import { startSignedInDevice } from '../../support/testDevice';

const FAILURE_MESSAGE = "We couldn't finish deleting your account. Please try again.";

silenceConsole('warn');

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete forever');
  await waitForHeadingRemoval('Delete your account?');
}

it('reports the deletion on Welcome', async () => {
  await renderAndPressSetting('Delete account');

  await confirmDeletion();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await findHeading('Sunweeks')).toBeOnTheScreen();
});

it('deletes the documents and the Auth user', async () => {
  const children = [{ first_name: 'Ava', birth_year: 2016 }];
  const { account } = await renderAndPressSetting('Delete account', { children });

  await confirmDeletion();

  await findHeading('Sunweeks');
  await expectServerDocuments('children', account.uid, []);
  await expect(getAuth(getAdminApp()).getUser(account.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('is disabled offline', async () => {
  const { device } = await renderAndPressSetting('Delete account');

  await setDeviceOnline(device, false);

  expect(screen.getByText("You're offline. Connect to delete your account.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('reports a failed request', async () => {
  const { device } = await renderAndPressSetting('Delete account');
  device.setNetworkMode('reset');

  await confirmDeletion();

  expect(await screen.findByRole('alert', { name: FAILURE_MESSAGE })).toBeOnTheScreen();
});

it('reports a request that fails after the parent has left the screen', async () => {
  const { device } = await renderAndPressSetting('Delete account');
  device.setNetworkMode('stall');
  await confirmDeletion();
  await pressControl('Back');
  await findHeading('Settings');

  device.setNetworkMode('reset');

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it("keeps an Apple account when Apple's prompt is cancelled", async () => {
  const device = await renderSignedOutApp();
  await pressControl('Continue with Apple');
  await fillField('ZIP code', '58102');
  await pressControl('Find camps');
  await openTab('Settings');
  await pressControl('Delete account');
  device.services.appleSignIn.outcome = 'cancel';

  await confirmDeletion();

  expect(screen.getByRole('button', { name: 'Delete my account' })).not.toBeBusy();
  expect(screen.queryByText(/couldn't finish|has been deleted/)).not.toBeOnTheScreen();
});

it('returns a second phone to Welcome, without asking about its unsent form', async () => {
  const { account } = await renderAndPressSetting('Send feedback');
  await fillField('Message', 'Hello');
  const firstDevice = await startSignedInDevice(account);

  await firstDevice.dispatch(deleteAccount());

  expect(await findHeading('Sunweeks')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});
