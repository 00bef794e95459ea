import { act, screen } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/serviceError';
import {
  openTab,
  pressControl,
  renderSignedInApp,
  restartApp,
  setDeviceOnline,
} from '../../support/renderApp';
import { seedCamps } from '../../support/seedCamps';
import type { TestDevice } from '../../support/testDevice';
import {
  buildNearbyCamp,
  buildNumberedCamps,
  countLoadedCamps,
  expectCardNames,
  holdNextSearch,
  pullToRefresh,
  reachListEnd,
} from './searchFixtures';

const BOISE = { zip: '83702', lat: 43.63, lng: -116.2 };
const OFFLINE_MESSAGE = "You're offline. These are your last results.";

beforeAll(() =>
  seedCamps([
    ...buildNumberedCamps(BOISE, 24),
    buildNearbyCamp(BOISE, 'Tiny Tots', 9, { min_age: 3, max_age: 5 }),
  ]),
);

async function renderSearch() {
  const children = [{ first_name: 'Mia', birth_year: 2022 }];
  const { device } = await renderSignedInApp({ location: BOISE, children });
  await screen.findByText('25 camps');
  return device;
}

function failNextSearch(device: TestDevice, code: 'network' | 'timeout' = 'network') {
  return jest
    .spyOn(device.services.catalog, 'searchCamps')
    .mockRejectedValueOnce(new ServiceError(code, 'searchCamps failed'));
}

async function loadLastPage() {
  await reachListEnd();
  await screen.findByText(/That's every match/);
}

describe('paging', () => {
  it('appends the next page at the end of the list', async () => {
    await renderSearch();

    await loadLastPage();

    expect(countLoadedCamps()).toBe(25);
  });

  it('keeps the earlier pages after a failure, and waits for a retry', async () => {
    const searchCamps = failNextSearch(await renderSearch());

    await reachListEnd();
    await screen.findByText("We couldn't load more camps.");
    await reachListEnd();

    expect(countLoadedCamps()).toBe(20);
    expect(searchCamps).toHaveBeenCalledTimes(1);
  });

  it('loads a failed page on retry', async () => {
    failNextSearch(await renderSearch());
    await reachListEnd();

    await pressControl('Try again');

    expect(await screen.findByText(/That's every match/)).toBeOnTheScreen();
  });

  it('keeps the same list and its pages across a camp, the map and another tab', async () => {
    await renderSearch();
    await loadLastPage();
    const list = screen.getByLabelText('Search results');

    await pressControl(/^Camp 1,/);
    await pressControl('Back');
    await pressControl('Map');
    await pressControl('List');
    await openTab('Saved');
    await openTab('Search');

    expect(Object.is(await screen.findByLabelText('Search results'), list)).toBe(true);
    expect(countLoadedCamps()).toBe(25);
  });

  it('starts a new list, at the top, for a new query', async () => {
    await renderSearch();
    const list = screen.getByLabelText('Search results');

    await pressControl('Mia, 4', 'radio');

    await expectCardNames(['Tiny Tots']);
    expect(Object.is(screen.getByLabelText('Search results'), list)).toBe(false);
  });
});

describe('a failed search', () => {
  it('shows an error instead of "no match" or the results of the previous query', async () => {
    const device = await renderSearch();
    await screen.findByLabelText('Mia, 4');
    device.setNetworkMode('reset');

    await pressControl('Mia, 4', 'radio');

    await screen.findByText("We couldn't load camps");
    await expectCardNames([]);
  });

  it('can be retried after a timeout', async () => {
    failNextSearch(await renderSearch(), 'timeout');
    await pressControl('Mia, 4', 'radio');
    await screen.findByText('The search took too long');

    await pressControl('Try again');

    await expectCardNames(['Tiny Tots']);
  });

  it('keeps the list under a retry snackbar when it was a refresh', async () => {
    failNextSearch(await renderSearch());

    await pullToRefresh();

    await screen.findByText("Couldn't refresh these results.");
    expect(countLoadedCamps()).toBe(20);
  });
});

it("does not let a late response replace the filter sheet's newer count", async () => {
  const device = await renderSearch();
  await pressControl('Filters');
  const lateSearch = holdNextSearch(device);
  await pressControl('5 mi', 'radio');
  await lateSearch.answered;
  await pressControl('10 mi', 'radio');
  await screen.findByRole('button', { name: 'Show 25 camps' });

  await act(async () => lateSearch.release());

  expect(screen.getByRole('button', { name: 'Show 25 camps' })).toBeOnTheScreen();
});

describe('offline', () => {
  it('keeps the results under a banner and disables search', async () => {
    await setDeviceOnline(await renderSearch(), false);

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(countLoadedCamps()).toBe(20);
    for (const label of ['Search camps', 'Filters', 'Any age', 'Week', 'Within 25 mi of 83702']) {
      expect(screen.getByLabelText(label)).toBeDisabled();
    }
  });

  it('shows the last results with their own filters after a restart', async () => {
    const device = await renderSearch();
    await pressControl('Mia, 4', 'radio');
    await expectCardNames(['Tiny Tots']);
    failNextSearch(device);
    await pressControl('Any age', 'radio');
    await setDeviceOnline(device, false);

    await restartApp(device);

    await screen.findByText(OFFLINE_MESSAGE);
    await expectCardNames(['Tiny Tots']);
    expect(screen.getByRole('radio', { name: 'Mia, 4' })).toBeChecked();
  });

  it('shows the filters of the results, not those of an unanswered search', async () => {
    const device = await renderSearch();
    holdNextSearch(device);
    await pressControl('Mia, 4', 'radio');

    await setDeviceOnline(device, false);

    expect(screen.getByRole('radio', { name: 'Any age' })).toBeChecked();
  });

  it('repeats an interrupted search when the connection returns', async () => {
    const device = await renderSearch();
    holdNextSearch(device);
    await pressControl('Mia, 4', 'radio');
    await setDeviceOnline(device, false);

    await setDeviceOnline(device, true);

    await expectCardNames(['Tiny Tots']);
  });

  it('loads the page that the list had reached when the connection returns', async () => {
    const device = await renderSearch();
    await setDeviceOnline(device, false);
    await reachListEnd();

    await setDeviceOnline(device, true);

    expect(await screen.findByText(/That's every match/)).toBeOnTheScreen();
  });
});
