import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressControl,
  renderApp,
  renderSignedInApp,
  setDeviceOnline,
} from '../../support/renderApp';
import { createTestAccount } from '../../support/testAccount';
import { createTestDevice } from '../../support/testDevice';

async function renderOfflineBeforeFirstLoad() {
  const device = await createTestDevice();
  await device.signIn(await createTestAccount());
  device.goOffline();
  renderApp(device);
  await screen.findByText("We couldn't load your account");
  return device;
}

it('shows the offline banner when the connection drops', async () => {
  const { device } = await renderSignedInApp();
  await openTab('Saved');

  await setDeviceOnline(device, false);

  expect(screen.getByText("You're offline. Changes will sync later.")).toBeOnTheScreen();
});

describe('when the profile has never loaded and the device is offline', () => {
  it('opens the tabs once the connection returns', async () => {
    const device = await renderOfflineBeforeFirstLoad();

    await setDeviceOnline(device, true);

    expect(await screen.findByLabelText('Plan')).toBeOnTheScreen();
  });

  it('offers to sign out', async () => {
    await renderOfflineBeforeFirstLoad();

    await pressControl('Sign out');

    expect(await screen.findByRole('heading', { name: /Sunweeks|Welcome/ })).toBeOnTheScreen();
  });
});
