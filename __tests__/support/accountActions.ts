import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressControl, renderApp, renderSignedInApp } from './renderApp';
import { readServerCollection } from './testAccount';
import { createTestDevice } from './testDevice';

/** Renders the app on a freshly installed device, and waits for Welcome. */
export async function renderSignedOutApp() {
  const device = await createTestDevice();
  renderApp(device);
  await findHeading('Sunweeks');
  return device;
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

/** Waits until a dialog or a sheet with this title has closed. */
export async function waitForHeadingRemoval(name: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByRole('heading', { name }).length).toBe(0));
}

/** Opens a `PickerField`, turns its iOS wheel to `optionLabel` and closes it. */
export async function selectOption(fieldLabel: string, optionLabel: string) {
  await pressControl(fieldLabel);
  const wheel = screen.getAllByLabelText(fieldLabel).find(element => element.props.items);
  const newIndex = wheel.props.items.findIndex(item => item.label === optionLabel);
  if (newIndex === -1) {
    throw new Error(`The picker "${fieldLabel}" has no option "${optionLabel}"`);
  }
  await act(async () => fireEvent(wheel, 'change', { nativeEvent: { newIndex } }));
  await pressControl('Done');
  await waitForHeadingRemoval(fieldLabel);
}

/** Starts from Welcome. `mode` is the label of both the segment and the submit button. */
export async function submitEmailForm(
  { email, password }: { email: string; password: string },
  mode: 'Sign in' | 'Create account' = 'Sign in',
) {
  await pressControl('Continue with email');
  await pressControl(mode, 'radio');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl(mode);
}

/** Renders the app for a new account, and presses one row of the Settings tab. */
export async function renderAndPressSetting(
  rowName: string | RegExp,
  ...options: Parameters<typeof renderSignedInApp>
) {
  const app = await renderSignedInApp(...options);
  await openTab('Settings');
  await pressControl(rowName);
  return app;
}

/** Waits until the user's documents in `collectionId` match `expectedDocuments`, in any order. */
export async function expectServerDocuments(
  collectionId: string,
  uid: string,
  expectedDocuments: object[],
) {
  await waitFor(async () => {
    const documents = Object.values(await readServerCollection(collectionId, uid));
    expect(documents).toHaveLength(expectedDocuments.length);
    for (const expectedDocument of expectedDocuments) {
      expect(documents).toContainEqual(expect.objectContaining(expectedDocument));
    }
  });
}
