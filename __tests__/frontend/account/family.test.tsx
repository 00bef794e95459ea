import { act, fireEvent, screen } from '@testing-library/react-native';
import { addChild, deleteChild, updateChild } from '../../../src/store/thunks/childThunks';
import {
  expectServerDocuments,
  findHeading,
  selectOption,
  waitForHeadingRemoval,
} from '../../support/accountActions';
import { getAdminFirestore } from '../../support/adminClient';
import {
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  setDeviceOnline,
} from '../../support/renderApp';
import { writeCamps } from '../../support/seedCamps';
import { buildFargoCamp, silenceConsole } from '../../support/syncScenario';
import { startSignedInDevice } from '../../support/testDevice';

const AVA = { first_name: 'Ava', birth_year: 2016 };
const LIMIT_MESSAGE = 'A family can have up to 10 children. Delete one to add another.';

silenceConsole('warn');

async function renderFamily(accountOptions = {}, deviceOptions = {}) {
  const app = await renderSignedInApp({ children: [AVA], ...accountOptions }, deviceOptions);
  await openTab('Family');
  await screen.findByText('We keep only a first name and birth year.');
  return app;
}

async function fillNewChildForm() {
  await pressControl('Add child');
  await fillField('First name', 'Leo');
  await selectOption('Birth year', '2019');
}

describe('a child card', () => {
  it('counts the planned weeks', async () => {
    const camp = buildFargoCamp();
    await writeCamps(getAdminFirestore(), [camp]);

    await renderFamily({ assignments: [{ childIndex: 0, camp }] });

    expect(await screen.findByText('1 of 13 weeks planned')).toBeOnTheScreen();
  });

  it("shows next summer's age once this summer has ended", async () => {
    await renderFamily({}, { currentDate: '2026-10-01' });

    expect(screen.getByText('Born 2016 · turns 11 in 2027')).toBeOnTheScreen();
  });

  it('opens Search for that child', async () => {
    await renderFamily();

    await pressControl('Find camps for Ava');

    expect(await screen.findByLabelText(/^Ava/)).toBeChecked();
  });

  it('remains when the deletion is cancelled', async () => {
    await renderFamily();

    await pressControl('Delete Ava');
    await pressControl('Cancel');

    await waitForHeadingRemoval('Delete Ava?');
    expect(await findHeading('Ava')).toBeOnTheScreen();
  });
});

describe('adding a child', () => {
  it('adds one child after a double tap on Save', async () => {
    await renderFamily();
    await fillNewChildForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => fireEvent.press(saveButton));
    await act(async () => fireEvent.press(saveButton));

    expect(await screen.findAllByText('Born 2019 · turns 7')).toHaveLength(1);
  });

  it('is pending offline and reaches the server afterwards', async () => {
    const { account, device } = await renderFamily();
    await setDeviceOnline(device, false);
    await fillNewChildForm();

    await pressControl('Save');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    await setDeviceOnline(device, true);
    await expectServerDocuments('children', account.uid, [
      AVA,
      { first_name: 'Leo', birth_year: 2019 },
    ]);
  });

  it('is disabled and explained at ten children', async () => {
    await renderFamily({ children: Array(10).fill(AVA) });

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add child' })).toBeDisabled();
  });

  it('is disabled when another device adds the tenth child meanwhile', async () => {
    const { account } = await renderFamily({ children: Array(9).fill(AVA) });
    await pressControl('Add child');

    (await startSignedInDevice(account)).dispatch(addChild(AVA));

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('editing a child', () => {
  it('renames a child who is older than 18', async () => {
    await renderFamily({ children: [{ first_name: 'Ava', birth_year: 2005 }] });
    await pressControl('Edit Ava');

    await fillField('First name', 'Eva');
    await pressControl('Save');

    expect(await findHeading('Eva')).toBeOnTheScreen();
  });

  it("keeps another device's change to the field that was not edited", async () => {
    const { account } = await renderFamily();
    await pressControl('Edit Ava');
    const otherDevice = await startSignedInDevice(account);
    otherDevice.dispatch(updateChild(account.childIds[0], { birth_year: 2017 }));
    await screen.findByText(/Born 2017/, { includeHiddenElements: true });

    await fillField('First name', 'Eva');
    await pressControl('Save');

    await expectServerDocuments('children', account.uid, [{ first_name: 'Eva', birth_year: 2017 }]);
  });

  it('is disabled when another device deletes the child meanwhile', async () => {
    const { account } = await renderFamily();
    await pressControl('Edit Ava');

    (await startSignedInDevice(account)).dispatch(deleteChild(account.childIds[0]));

    expect(await screen.findByText('This child was deleted on another device.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('leaving the child form', () => {
  async function goBackWithName(firstName) {
    await renderFamily();
    await pressControl('Edit Ava');
    await fillField('First name', firstName);
    await pressControl('Back');
  }

  it('does not ask when nothing has changed', async () => {
    await goBackWithName('Ava');

    expect(await findHeading('Family')).toBeOnTheScreen();
  });

  it('keeps the typed text after Keep editing', async () => {
    await goBackWithName('Eva');

    await pressControl('Keep editing');

    await waitForHeadingRemoval('Discard your changes?');
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Eva');
  });

  it('keeps the stored name after Discard', async () => {
    await goBackWithName('Eva');

    await pressControl('Discard');

    expect(await findHeading('Ava')).toBeOnTheScreen();
  });
});
