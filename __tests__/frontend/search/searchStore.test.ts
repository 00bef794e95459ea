import { selectSearchResults } from '../../../src/store/selectors/searchSelectors';
import { filtersChanged } from '../../../src/store/slices/searchSlice';
import { signOut } from '../../../src/store/thunks/authThunks';
import {
  loadChangedQuery,
  loadFirstPage,
  loadNextPage,
} from '../../../src/store/thunks/searchThunks';
import { seedCamps } from '../../support/seedCamps';
import { createTestAccount } from '../../support/testAccount';
import { createTestDevice, startSignedInDevice, type TestDevice } from '../../support/testDevice';
import { buildNumberedCamps, holdNextSearch } from './searchFixtures';

const BILLINGS = { zip: '59101', lat: 45.77, lng: -108.5 };
const CAMPS = buildNumberedCamps(BILLINGS, 25);
const CAMP_NAMES = CAMPS.map(camp => camp.name);

async function seedActiveCamps(inactiveName?: string) {
  await seedCamps(CAMPS.map(camp => ({ ...camp, active: camp.name !== inactiveName })));
}

async function startSearch(inactiveName?: string) {
  await seedActiveCamps(inactiveName);
  const device = await startSignedInDevice(await createTestAccount({ location: BILLINGS }));
  await device.dispatch(loadFirstPage());
  return device;
}

function listResultNames(device: TestDevice) {
  return device.select(selectSearchResults)?.camps.map(camp => camp.name);
}

it('sends no query before the profile has loaded', async () => {
  const device = await createTestDevice();
  const searchCamps = jest.spyOn(device.services.catalog, 'searchCamps');
  device.startStore();

  await device.dispatch(loadFirstPage());

  expect(searchCamps).not.toHaveBeenCalled();
});

it('does not repeat a query when a change of filters leaves it the same', async () => {
  const device = await startSearch();
  const searchCamps = jest.spyOn(device.services.catalog, 'searchCamps');

  device.dispatch(filtersChanged({ keyword: ' ' }));
  await device.dispatch(loadChangedQuery());

  expect(searchCamps).not.toHaveBeenCalled();
});

describe('a late response', () => {
  it.each([
    ['first page', loadFirstPage],
    ['next page', loadNextPage],
  ])('for a %s does not replace the results of a newer query', async (_pageName, loadPage) => {
    const device = await startSearch();
    const lateSearch = holdNextSearch(device);
    const lateLoad = device.dispatch(loadPage());
    device.dispatch(filtersChanged({ keyword: '23' }));
    await device.dispatch(loadChangedQuery());

    lateSearch.release();
    await lateLoad;

    expect(listResultNames(device)).toEqual(['Camp 23']);
  });

  it('is dropped after sign-out', async () => {
    const device = await startSearch();
    const lateSearch = holdNextSearch(device);
    const lateLoad = device.dispatch(loadFirstPage());
    await lateSearch.answered;
    await device.dispatch(signOut());

    lateSearch.release();
    await lateLoad;

    expect(device.store.getState().search).toMatchObject({ results: null, storedResults: null });
  });
});

describe('paging', () => {
  it('requests each page once, and none after the last', async () => {
    const device = await startSearch();
    const searchCamps = jest.spyOn(device.services.catalog, 'searchCamps');

    await Promise.all([device.dispatch(loadNextPage()), device.dispatch(loadNextPage())]);
    await device.dispatch(loadNextPage());

    expect(searchCamps.mock.calls.map(([request]) => request.page)).toEqual([2]);
  });

  it('lists each camp once when a nearer camp is added between pages', async () => {
    const device = await startSearch('Camp 1');
    await seedActiveCamps();

    await device.dispatch(loadNextPage());

    expect(listResultNames(device)).toEqual(CAMP_NAMES);
  });

  it('skips no camp when a nearer camp is removed between pages', async () => {
    const device = await startSearch();
    await seedActiveCamps('Camp 1');

    await device.dispatch(loadNextPage());

    expect(listResultNames(device)).toEqual(CAMP_NAMES.slice(1));
  });

  it('has no duplicate and a true count after a change that keeps the total', async () => {
    const device = await startSearch('Camp 1');
    await seedActiveCamps('Camp 25');

    await device.dispatch(loadNextPage());

    expect(listResultNames(device)).toEqual(CAMP_NAMES.slice(1, 24));
    expect(device.select(selectSearchResults)?.totalCount).toBe(23);
  });
});
