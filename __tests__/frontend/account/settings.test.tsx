import { screen } from '@testing-library/react-native';
import {
  expectServerDocuments,
  findHeading,
  renderAndPressSetting,
} from '../../support/accountActions';
import { fillField, pressControl, setDeviceOnline } from '../../support/renderApp';
import { silenceConsole } from '../../support/syncScenario';

silenceConsole('warn');

it('opens Privacy from Settings', async () => {
  await renderAndPressSetting('Privacy');

  expect(await findHeading('What we store')).toBeOnTheScreen();
});

describe('the ZIP code', () => {
  it('is stored with its centroid', async () => {
    const { account } = await renderAndPressSetting('ZIP code, 55401');

    await fillField('ZIP code', '58102');
    await pressControl('Save');

    expect(await screen.findByLabelText('ZIP code, 58102')).toBeOnTheScreen();
    await expectServerDocuments('users', account.uid, [
      { zip: '58102', lat: 46.9209, lng: -96.8318 },
    ]);
  });

  it('stays in the form when it is saved offline', async () => {
    const { device } = await renderAndPressSetting('ZIP code, 55401');
    await setDeviceOnline(device, false);

    await fillField('ZIP code', '58102');
    await pressControl('Save');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('ZIP code')).toHaveDisplayValue('58102');
  });
});

describe('the summer range', () => {
  it('snaps two midweek dates to Monday and Sunday', async () => {
    const { account } = await renderAndPressSetting('Summer, Jun 1 – Aug 30');

    await pressControl('Wednesday, June 10, 2026');
    await pressControl('Next month');
    await pressControl('Thursday, July 23, 2026');
    await pressControl('Save 7 weeks');

    expect(await screen.findByLabelText('Summer, Jun 8 – Jul 26')).toBeOnTheScreen();
    await expectServerDocuments('users', account.uid, [
      { summer_start: '2026-06-08', summer_end: '2026-07-26' },
    ]);
  });

  it('treats a date before the start as a new start', async () => {
    await renderAndPressSetting(/^Summer/);

    await pressControl('Monday, June 22, 2026');
    await pressControl('Friday, June 12, 2026');

    expect(screen.getByLabelText('Starts Mon, Jun 8')).toBeOnTheScreen();
  });

  it('cannot be saved with 17 weeks', async () => {
    await renderAndPressSetting(/^Summer/);

    await pressControl('Ends Sun, Aug 30', 'radio');
    await pressControl('Next month');
    await pressControl('Monday, September 21, 2026');

    expect(await screen.findByText('A summer can be up to 16 weeks long.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save 17 weeks')).toBeDisabled();
  });

  it('returns to the default', async () => {
    const summer = { start_date: '2026-07-06', end_date: '2026-07-12' };
    await renderAndPressSetting('Summer, Jul 6 – 12', { summer });

    await pressControl('Reset to Jun 1 – Aug 30');
    await pressControl('Save 13 weeks');

    expect(await screen.findByLabelText('Summer, Jun 1 – Aug 30')).toBeOnTheScreen();
  });
});
