import { ScrollView } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PlanningParams } from '../../../src/navigation/routes';
import { CampDetailScreen } from '../../../src/screens/camp/CampDetailScreen';
import { SearchScreen } from '../../../src/screens/search/SearchScreen';
import { deleteChild, updateChild } from '../../../src/store/thunks/childThunks';
import { changeSummerRange, changeZip } from '../../../src/store/thunks/profileThunks';
import { buildSession } from '../../support/campBuilders';
import { fillField, openTab, pressControl, renderSignedInApp } from '../../support/renderApp';
import { seedCamps } from '../../support/seedCamps';
import { startSignedInDevice } from '../../support/testDevice';
import { buildNearbyCamp, expectCardNames } from './searchFixtures';

const SPOKANE = { zip: '99201', lat: 47.66, lng: -117.43 };
const COLFAX = { zip: '99111', lat: 46.88, lng: -117.36 };

beforeAll(() =>
  seedCamps([
    buildNearbyCamp(SPOKANE, 'July Robots', 1),
    buildNearbyCamp(SPOKANE, 'June Robots', 2, {
      sessions: [buildSession({ start_date: '2026-06-15', end_date: '2026-06-19' })],
    }),
    buildNearbyCamp(SPOKANE, 'July Tots', 3, { min_age: 3, max_age: 5 }),
    buildNearbyCamp(COLFAX, 'Palouse Ponies', 1),
  ]),
);

async function openSearchFromPlan(params: PlanningParams) {
  await openTab('Plan');
  const { navigation } = screen.UNSAFE_getByType(SearchScreen).props;
  await act(async () => navigation.navigate('Tabs', { screen: 'Search', params }));
}

async function renderSearchForChildAndWeek() {
  const children = [{ first_name: 'Ava', birth_year: 2016 }];
  const { account } = await renderSignedInApp({ location: SPOKANE, children });
  const params = { childId: account.childIds[0], weekStart: '2026-07-06' };
  await screen.findByLabelText('Ava, 10');
  await openSearchFromPlan(params);
  await expectCardNames(['July Robots']);
  return { account, params };
}

describe('a child and a week from another tab', () => {
  it('start a fresh search in the list each time they arrive', async () => {
    const { params } = await renderSearchForChildAndWeek();
    await pressControl('Any age', 'radio');
    await fillField('Search camps', 'tots');
    await expectCardNames(['July Tots']);
    await pressControl('Map');

    await openSearchFromPlan(params);

    await expectCardNames(['July Robots']);
    expect(screen.getByLabelText('Search camps')).toHaveDisplayValue('');
  });

  it("scroll the child's chip to the centre of a 750-point window", async () => {
    await renderSearchForChildAndWeek();
    const layout = { x: 800, y: 0, width: 100, height: 44 };

    fireEvent(screen.getByRole('radio', { name: 'Ava, 10' }), 'layout', {
      nativeEvent: { layout },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ x: 475 }),
    );
  });

  it('do not apply again on a return through the tab bar', async () => {
    await renderSearchForChildAndWeek();
    await pressControl('Any age', 'radio');

    await openTab('Saved');
    await openTab('Search');

    await expectCardNames(['July Robots', 'July Tots']);
  });

  it('are passed on to the camp that opens', async () => {
    const { params } = await renderSearchForChildAndWeek();

    await pressControl(/^July Robots,/);

    expect(screen.UNSAFE_getByType(CampDetailScreen).props.route.params).toEqual({
      campId: '99201-July-Robots',
      ...params,
    });
  });
});

describe('a change on another device', () => {
  it.each([
    {
      change: 'a deleted child',
      buildThunk: deleteChild,
      expectedNames: ['July Robots', 'July Tots'],
    },
    {
      change: 'a changed birth year',
      buildThunk: (childId: string) => updateChild(childId, { birth_year: 2022 }),
      expectedNames: ['July Tots'],
    },
    {
      change: 'a changed ZIP',
      buildThunk: () => changeZip(COLFAX),
      expectedNames: ['Palouse Ponies'],
    },
    {
      change: 'a summer without the searched week',
      buildThunk: () => changeSummerRange({ start_date: '2026-06-01', end_date: '2026-06-28' }),
      expectedNames: ['July Robots', 'June Robots'],
    },
  ])('updates the results after $change', async ({ buildThunk, expectedNames }) => {
    const { account, params } = await renderSearchForChildAndWeek();
    const otherDevice = await startSignedInDevice(account);

    otherDevice.dispatch(buildThunk(params.childId));

    await expectCardNames(expectedNames);
  });
});
