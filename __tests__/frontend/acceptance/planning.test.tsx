import { screen, waitFor } from '@testing-library/react-native';
import { expectServerDocuments } from '../../support/accountActions';
import { buildCamp, buildSession } from '../../support/campBuilders';
import {
  openTab,
  pressControl,
  renderApp,
  renderSignedInApp,
  setDeviceOnline,
} from '../../support/renderApp';
import { buildSavedCamp, renderCampDetail } from '../../support/renderSavedCamps';
import { seedCamps } from '../../support/seedCamps';
import { createTestDevice } from '../../support/testDevice';

const NASHVILLE = { zip: '37203', lat: 36.1504, lng: -86.7916 };
const JULY_7_TO_11 = { start_date: '2026-07-07', end_date: '2026-07-11' };

beforeAll(() => seedCamps([buildCamp({ ...NASHVILLE, name: 'Falls Art Studio' })]));

describe('acceptance check 3: save and sync', () => {
  it('lists a result in Saved after a tap on its heart', async () => {
    await renderSignedInApp({ location: NASHVILLE });

    await pressControl('Save Falls Art Studio');
    await openTab('Saved');

    expect(
      await screen.findByRole('button', { name: 'Assign to child… Falls Art Studio' }),
    ).toBeOnTheScreen();
  });

  it('lists the save on a second device', async () => {
    const { account } = await renderSignedInApp({ location: NASHVILLE });
    await pressControl('Save Falls Art Studio');
    await expectServerDocuments('saves', account.uid, [{ camp_name: 'Falls Art Studio' }]);
    screen.unmount();

    const secondDevice = await createTestDevice();
    await secondDevice.signIn(account);
    renderApp(secondDevice);
    await openTab('Saved');

    expect(
      await screen.findByRole('button', { name: 'Assign to child… Falls Art Studio' }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 4: assign to a week', () => {
  it('shows a 7–11 July session in that week under Ava', async () => {
    await renderCampDetail(buildSavedCamp({ sessions: [buildSession(JULY_7_TO_11)] }));

    await pressControl('Assign to child…');
    await pressControl('Assign to Ava');
    await pressControl('View plan');

    expect(
      await screen.findByRole('button', { name: /^Ava, week of Jul 6: Rocket Lab/ }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 5: overnight span', () => {
  it('fills two consecutive weeks with a 13–26 July session', async () => {
    const sessions = [buildSession({ start_date: '2026-07-13', end_date: '2026-07-26' })];
    await renderCampDetail(buildSavedCamp({ format: 'overnight', sessions }));

    await pressControl('Assign to child…');
    await pressControl('Assign to Ava');
    await pressControl('View plan');

    expect(
      await screen.findByRole('button', { name: /^Ava, weeks of Jul 13 and Jul 20: Rocket Lab/ }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 6: clash warning', () => {
  async function openSheetForOverlappingSession() {
    const firstCamp = buildSavedCamp({
      name: 'Code Cabin',
      sessions: [buildSession(JULY_7_TO_11)],
    });
    await renderCampDetail(buildSavedCamp(), { assignments: [{ childIndex: 0, camp: firstCamp }] });
    await pressControl('Assign to child…');
  }

  it('names the other camp in the sheet', async () => {
    await openSheetForOverlappingSession();

    expect(await screen.findByText('Ava already has Code Cabin on Jul 7 – 11.')).toBeOnTheScreen();
  });

  it('turns the plan cell red', async () => {
    await openSheetForOverlappingSession();

    await pressControl('Assign anyway');
    await pressControl('View plan');

    expect(
      await screen.findByRole('button', { name: /^Ava, week of Jul 6: Rocket Lab.*Clash/ }),
    ).toHaveStyle({ backgroundColor: '#FEE2E2' });
  });
});

describe('acceptance check 7: age warning', () => {
  async function openSheetForYoungChild() {
    await renderCampDetail(buildSavedCamp({ min_age: 10, max_age: 14 }), {
      children: [{ first_name: 'Mia', birth_year: 2021 }],
    });
    await pressControl('Assign to child…');
  }

  it('warns about the age', async () => {
    await openSheetForYoungChild();

    expect(
      await screen.findByText('Mia turns 5 in 2026. This camp is for ages 10–14.'),
    ).toBeOnTheScreen();
  });

  it('allows the assignment', async () => {
    await openSheetForYoungChild();

    await pressControl('Assign anyway');
    await pressControl('View plan');

    expect(
      await screen.findByRole('button', { name: /^Mia, week of Jul 6: Rocket Lab/ }),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 8: register', () => {
  it('hides Register when neither the session nor the camp has a URL', async () => {
    await renderCampDetail(buildSavedCamp());
    await screen.findByRole('button', { name: 'Assign to child…' });

    expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
  });

  it("opens the session's URL", async () => {
    const sessions = [buildSession({ register_url: 'https://example.com/register' })];
    const { device } = await renderCampDetail(buildSavedCamp({ sessions }));

    await pressControl('Register');

    expect(device.services.browser.openedUrls).toEqual(['https://example.com/register']);
  });
});

describe('acceptance check 10: offline save', () => {
  async function saveInAirplaneMode() {
    const app = await renderSignedInApp({ location: NASHVILLE });
    await screen.findByText('Falls Art Studio');
    await setDeviceOnline(app.device, false);
    await pressControl('Save Falls Art Studio');
    await openTab('Saved');
    return app;
  }

  it('shows the camp in Saved with a pending marker', async () => {
    await saveInAirplaneMode();

    expect(
      await screen.findByRole('button', { name: /^Falls Art Studio.*Pending$/ }),
    ).toHaveTextContent(/Pending/);
  });

  it('sends the save when the connection returns', async () => {
    const { account, device } = await saveInAirplaneMode();

    await setDeviceOnline(device, true);

    await expectServerDocuments('saves', account.uid, [{ camp_name: 'Falls Art Studio' }]);
    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  });
});
