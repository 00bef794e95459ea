import { Profiler } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { assertTextIsWrapped } from './assertTextIsWrapped';
import { createTestAccount, type TestAccountOptions } from './testAccount';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

// SafeAreaProvider starts from its parent's insets, and renders nothing until it has some.
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders the whole app on `device`, and checks every later commit for text outside `Text`. */
export function renderApp(device: TestDevice) {
  let app = null;
  app = render(
    <SafeAreaInsetsContext value={INSETS}>
      <Profiler id="app" onRender={() => assertTextIsWrapped(app?.toJSON())}>
        <App services={device.services} />
      </Profiler>
    </SafeAreaInsetsContext>,
  );
  return app;
}

/** Creates an onboarded account and a device, and waits for the tabs. */
export async function renderSignedInApp(
  accountOptions: TestAccountOptions = {},
  deviceOptions: TestDeviceOptions = {},
) {
  const account = await createTestAccount(accountOptions);
  const device = await createTestDevice(deviceOptions);
  await device.signIn(account);
  renderApp(device);
  await screen.findByLabelText('Settings');
  return { account, device };
}

/** Closes the app and opens it again with the same storage and network state. */
export async function restartApp(device: TestDevice) {
  screen.unmount();
  await device.restart();
  renderApp(device);
}

export async function setDeviceOnline(device: TestDevice, isOnline: boolean) {
  await act(async () => (isOnline ? device.goOnline() : device.goOffline()));
}

/** Waits for an enabled control with this accessible name, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's own promise is not awaited: it may be waiting for a confirmation.
  await act(async () => void fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openTab(tabName: string) {
  const tab = await screen.findByLabelText(tabName);
  await act(async () => fireEvent.press(tab));
}
