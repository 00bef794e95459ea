import { act, screen, waitFor } from '@testing-library/react-native';
import {
  expectServerDocuments,
  findHeading,
  submitEmailForm,
  waitForHeadingRemoval,
} from '../../support/accountActions';
import {
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  setDeviceOnline,
} from '../../support/renderApp';
import { FARGO, silenceConsole } from '../../support/syncScenario';
import { createTestAccount } from '../../support/testAccount';

silenceConsole('warn');

/** Leaves the app offline on Settings, with a pending write that renames Avery to Evelyn. */
async function renderWithPendingWrite() {
  const children = [{ first_name: 'Avery', birth_year: 2016 }];
  const app = await renderSignedInApp({ location: FARGO, children });
  await openTab('Family');
  await pressControl('Edit Avery');
  await setDeviceOnline(app.device, false);
  await fillField('First name', 'Evelyn');
  await pressControl('Save');
  await openTab('Settings');
  return app;
}

async function discardAndSignOut() {
  await pressControl('Sign out');
  await pressControl('Discard and sign out');
  await findHeading('Sunweeks');
}

it('sends a pending write before signing out', async () => {
  const { account, device } = await renderWithPendingWrite();
  await setDeviceOnline(device, true);

  await pressControl('Sign out');

  await findHeading('Sunweeks');
  await expectServerDocuments('children', account.uid, [{ first_name: 'Evelyn' }]);
});

it('keeps an unsent write when the parent stays signed in', async () => {
  const { account, device } = await renderWithPendingWrite();
  await pressControl('Sign out');
  await screen.findByText("You'll lose 1 change that we couldn't sync yet.");

  await pressControl('Stay signed in');

  await waitForHeadingRemoval('Sign out without syncing?');
  await setDeviceOnline(device, true);
  await expectServerDocuments('children', account.uid, [{ first_name: 'Evelyn' }]);
});

it('stays signed in without a dialog when the parent leaves Settings during the flush', async () => {
  const { device } = await renderWithPendingWrite();
  await act(async () => {
    device.goOnline();
    device.setNetworkMode('stall');
  });
  await pressControl('Sign out');

  await openTab('Plan');

  expect(await screen.findByText(/You're still signed in/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign out without syncing?')).not.toBeOnTheScreen();
});

it('leaves nothing of the user in either storage', async () => {
  const { account, device } = await renderWithPendingWrite();
  const { keyValueStorage, secureStorage } = device.services;
  const userValues = [account.uid, account.email, '58102', '46.9209', 'Avery', 'Evelyn'];
  const listStoredValues = () =>
    userValues.filter(value => JSON.stringify([...keyValueStorage.entries]).includes(value));
  await waitFor(() => expect(listStoredValues()).toEqual(userValues));

  await discardAndSignOut();

  await waitFor(() => expect(listStoredValues()).toEqual([]));
  expect([...secureStorage.entries]).toEqual([]);
});

it('shows and sends nothing of the user to the next account', async () => {
  const { device } = await renderWithPendingWrite();
  await discardAndSignOut();
  const sendWrite = jest.spyOn(device.services.userData, 'sendWrite');
  await setDeviceOnline(device, true);

  await submitEmailForm(await createTestAccount());

  await openTab('Family');
  expect(await findHeading("Who's going to camp?")).toBeOnTheScreen();
  expect(screen.queryAllByText(/Avery|Evelyn|58102/, { includeHiddenElements: true })).toHaveLength(
    0,
  );
  expect(sendWrite).not.toHaveBeenCalled();
});
