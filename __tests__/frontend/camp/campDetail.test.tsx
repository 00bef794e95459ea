import { StatusBar } from 'react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { buildSession } from '../../support/campBuilders';
import { openTab, pressControl, restartApp, setDeviceOnline } from '../../support/renderApp';
import {
  AVA,
  buildSavedCamp,
  LEO,
  renderCampDetail,
  renderSavedCamps,
} from '../../support/renderSavedCamps';

const JUNE_SESSION = buildSession({
  start_date: '2026-06-08',
  end_date: '2026-06-12',
  register_url: 'https://example.com/june',
});
const JULY_SESSION = buildSession({ register_url: 'https://example.com/july' });

function buildTwoSessionCamp() {
  return buildSavedCamp({ sessions: [JUNE_SESSION, JULY_SESSION] });
}

it('says which children the camp fits', async () => {
  await renderCampDetail(buildSavedCamp(), {
    children: [AVA, LEO, { first_name: 'Mia', birth_year: 2022 }],
  });

  const fitTags = await screen.findAllByText(/^Fits|^approx\./);

  expect(fitTags.map(tag => tag.props.children)).toEqual(['Fits Ava', 'approx. for Leo']);
});

it('uses a light status bar over the night cover of an overnight camp', async () => {
  await renderCampDetail(buildSavedCamp({ format: 'overnight' }));

  const barStyles = screen.UNSAFE_getAllByType(StatusBar).map(bar => bar.props.barStyle);

  expect(barStyles).toContain('light-content');
});

it('shows no price for a session without one', async () => {
  await renderCampDetail(buildSavedCamp({ sessions: [buildSession({ price_text: undefined })] }));

  expect(
    await screen.findByRole('radio', { name: 'Jul 6 – 10, Mon–Fri · 9 am – 3 pm' }),
  ).toBeOnTheScreen();
});

it('says "about" for the distance of a camp located by its town', async () => {
  await renderCampDetail(buildSavedCamp({ is_location_approximate: true }));

  expect(await screen.findByText(/about 69 mi from 68102/)).toBeOnTheScreen();
});

it('registers for the selected session', async () => {
  const { device } = await renderCampDetail(buildTwoSessionCamp());

  await pressControl(/^Jul 6 – 10/, 'radio');
  await pressControl('Register');

  expect(device.services.browser.openedUrls).toEqual(['https://example.com/july']);
});

it('registers for the assigned session instead of the next one', async () => {
  const camp = buildTwoSessionCamp();
  const { device } = await renderCampDetail(camp, {
    assignments: [{ childIndex: 0, camp, session: JULY_SESSION }],
  });
  await screen.findByText('In your plan');

  await pressControl('Register');

  expect(device.services.browser.openedUrls).toEqual(['https://example.com/july']);
});

it("registers for the filtered child's session instead of a sibling's", async () => {
  const camp = buildTwoSessionCamp();
  const { device } = await renderSavedCamps({
    children: [AVA, LEO],
    assignments: camp.sessions.map((session, childIndex) => ({ childIndex, camp, session })),
  });
  await pressControl('Leo', 'radio');
  await pressControl(/^Rocket Lab,/);

  await pressControl('Register');

  expect(device.services.browser.openedUrls).toEqual(['https://example.com/july']);
});

it('registers for the session that was just assigned in the sheet', async () => {
  const { device } = await renderCampDetail(buildTwoSessionCamp());
  await pressControl(/^Jun 8 – 12/, 'radio');
  await pressControl('Assign to child…');
  await pressControl(/^Jul 6 – 10.*Open week$/, 'radio');
  await pressControl('Assign to Ava');

  await pressControl('Register');

  expect(device.services.browser.openedUrls).toEqual(['https://example.com/july']);
});

it('says so when the browser cannot open', async () => {
  const { device } = await renderCampDetail(buildTwoSessionCamp());
  device.services.browser.openUrl = () => Promise.reject(new Error('No browser'));

  await pressControl('Register');

  expect(await screen.findByText("Couldn't open the camp's page.")).toBeOnTheScreen();
});

it("says so when this year's sessions are all outside the family's summer", async () => {
  await renderCampDetail(buildTwoSessionCamp(), {
    summer: { start_date: '2026-08-03', end_date: '2026-08-30' },
  });

  expect(await screen.findByText('No dates in your summer.')).toBeOnTheScreen();
});

it('collapses sessions that have ended', async () => {
  await renderCampDetail(buildTwoSessionCamp(), {}, { currentDate: '2026-06-20' });
  await screen.findByRole('button', { name: 'Show 1 ended session' });

  expect(screen.queryByRole('radio', { name: /^Jun 8/ })).toBeNull();
});

it('distinguishes two assignments in one week by their hours', async () => {
  const sessions = ['9-11am', '1-4pm'].map(hours_text => buildSession({ hours_text }));
  const camp = buildSavedCamp({ sessions });
  await renderCampDetail(camp, {
    assignments: sessions.map(session => ({ childIndex: 0, camp, session })),
  });

  expect(
    await screen.findByRole('button', { name: "Remove Ava's assignment, Jul 6 – 10, 1 pm – 4 pm" }),
  ).toBeOnTheScreen();
});

it('removes an assignment after asking', async () => {
  const camp = buildSavedCamp();
  await renderCampDetail(camp, { assignments: [{ childIndex: 0, camp }] });

  await pressControl(/^Remove Ava's assignment/);
  await pressControl('Remove assignment');

  await waitFor(() => expect(screen.queryAllByText('In your plan').length).toBe(0));
});

it('offers neither Register nor assigning for an inactive camp', async () => {
  await renderCampDetail({ ...buildTwoSessionCamp(), active: false });
  await screen.findByText('This camp is no longer listed.');

  expect(screen.queryAllByRole('button', { name: /^Register|^Assign/ })).toEqual([]);
});

it('opens a saved camp after an offline restart', async () => {
  const { device } = await renderCampDetail(buildSavedCamp());
  await setDeviceOnline(device, false);

  await restartApp(device);
  await openTab('Saved');
  await pressControl(/^Rocket Lab,/);

  expect(await screen.findByRole('radio', { name: /^Jul 6 – 10/ })).toBeOnTheScreen();
});
