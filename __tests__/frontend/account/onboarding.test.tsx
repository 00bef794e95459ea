import { act, screen } from '@testing-library/react-native';
import { expectServerDocuments, findHeading, selectOption } from '../../support/accountActions';
import { fillField, pressControl, renderApp, setDeviceOnline } from '../../support/renderApp';
import { createTestUser } from '../../support/testAccount';
import { createTestDevice } from '../../support/testDevice';

async function renderOnboarding() {
  const account = await createTestUser();
  const device = await createTestDevice();
  await device.signIn(account);
  renderApp(device);
  await findHeading("Let's set up your summer");
  return { uid: account.uid, device };
}

/** Holds the next `resolveZip` call, and returns a function that answers it with Minneapolis. */
function deferZipResponse(device) {
  let resolveRequest;
  jest
    .spyOn(device.services.catalog, 'resolveZip')
    .mockReturnValueOnce(new Promise(resolve => (resolveRequest = resolve)));
  const location = { zip: '55401', lat: 44.9835, lng: -93.2683, town: 'Minneapolis', state: 'MN' };
  return () => act(async () => resolveRequest(location));
}

describe('onboarding', () => {
  it('stores the first child with a trimmed name', async () => {
    const { uid } = await renderOnboarding();

    await fillField('ZIP code', '55401');
    await fillField('First name', ' Ava ');
    await selectOption('Birth year', '2016');
    await pressControl('Find camps');

    await expectServerDocuments('children', uid, [{ first_name: 'Ava', birth_year: 2016 }]);
  });

  it('stores a ZIP with a leading zero, without a child', async () => {
    const { uid } = await renderOnboarding();

    await fillField('ZIP code', '02134');
    await pressControl('Find camps');

    await expectServerDocuments('users', uid, [{ zip: '02134', child_ids: [] }]);
  });

  it('shows an inline error beside each incomplete field', async () => {
    await renderOnboarding();

    await fillField('ZIP code', '554');
    await fillField('First name', 'Ava');
    await pressControl('Find camps');

    expect(await screen.findByText('Enter a 5-digit ZIP code')).toBeOnTheScreen();
    expect(screen.getByText('Choose a birth year')).toBeOnTheScreen();
  });

  it('clears the birth year error when the name is erased', async () => {
    await renderOnboarding();
    await fillField('First name', 'Ava');
    await pressControl('Find camps');
    await screen.findByText('Choose a birth year');

    await fillField('First name', '');

    expect(screen.queryByText('Choose a birth year')).not.toBeOnTheScreen();
  });

  it('returns to Welcome for a different account', async () => {
    await renderOnboarding();

    await pressControl('Use a different account');

    expect(await findHeading('Sunweeks')).toBeOnTheScreen();
  });
});

describe('the ZIP field', () => {
  it('confirms the town of a pasted ZIP+4', async () => {
    await renderOnboarding();

    await fillField('ZIP code', ' 55401-1234');

    expect(await screen.findByText('Minneapolis, MN')).toBeOnTheScreen();
    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('55401');
  });

  it('rejects an unknown ZIP', async () => {
    await renderOnboarding();

    await fillField('ZIP code', '00000');
    await pressControl('Find camps');

    expect(await screen.findByText("We couldn't find that ZIP.")).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Find camps', busy: false })).toBeEnabled();
  });

  it('offers a retry after a network failure', async () => {
    const { device } = await renderOnboarding();
    await setDeviceOnline(device, false);
    await fillField('ZIP code', '55401');
    await screen.findByText("We can't look up ZIP codes right now. Check your connection.");

    await setDeviceOnline(device, true);
    await pressControl('Retry ZIP');

    expect(await screen.findByText('Minneapolis, MN')).toBeOnTheScreen();
  });

  it('ignores a late response for the previous ZIP', async () => {
    const { device } = await renderOnboarding();
    const sendLateResponse = deferZipResponse(device);
    await fillField('ZIP code', '55401');
    await fillField('ZIP code', '58102');
    await screen.findByText('Fargo, ND');

    await sendLateResponse();

    expect(screen.getByText('Fargo, ND')).toBeOnTheScreen();
  });
});
