import { screen } from '@testing-library/react-native';
import { waitForHeadingRemoval } from '../../support/accountActions';
import { buildSession } from '../../support/campBuilders';
import { fillField, pressControl, renderSignedInApp } from '../../support/renderApp';
import { seedCamps } from '../../support/seedCamps';
import { readServerDocuments, type TestAccountOptions } from '../../support/testAccount';
import { buildNearbyCamp, expectCardNames, holdNextSearch, listCardNames } from './searchFixtures';

const ALBUQUERQUE = { zip: '87102', lat: 35.08, lng: -106.65 };
const SANTA_FE = { zip: '87501', lat: 35.7, lng: -105.97 };
const CHILDREN = [
  { first_name: 'Ava', birth_year: 2015 },
  { first_name: 'Leo', birth_year: 2020 },
];
const ALL_NAMES = ['Robot Lab', 'Clay Studio', 'Soccer Week'];

beforeAll(() =>
  seedCamps([
    buildNearbyCamp(ALBUQUERQUE, 'Robot Lab', 1),
    buildNearbyCamp(ALBUQUERQUE, 'Clay Studio', 2, {
      activities: ['arts'],
      min_age: 6,
      max_age: 10,
      sessions: [buildSession({ start_date: '2026-06-15', end_date: '2026-06-26' })],
    }),
    buildNearbyCamp(ALBUQUERQUE, 'Soccer Week', 12, {
      activities: ['sports'],
      operator_type: 'municipal',
      min_age: 5,
      max_age: 7,
      sessions: [],
    }),
    buildNearbyCamp(ALBUQUERQUE, 'Fencing Club', 40, { activities: ['sports'] }),
    buildNearbyCamp(SANTA_FE, 'Adobe Builders', 0),
  ]),
);

async function renderSearch(accountOptions: TestAccountOptions = {}) {
  const app = await renderSignedInApp({
    location: ALBUQUERQUE,
    children: CHILDREN,
    ...accountOptions,
  });
  await expectCardNames(ALL_NAMES);
  return app;
}

describe('a card', () => {
  it('states the distance, format, ages, activity, price and weeks', async () => {
    await renderSearch();

    expect(
      screen.getByLabelText(
        'Clay Studio, 2.0 mi, Day camp, Ages 6–10, arts, $325, Sessions in 2 weeks',
      ),
    ).toBeOnTheScreen();
  });

  it('shows neither dates nor a price for a camp without sessions', async () => {
    await renderSearch();

    expect(
      screen.getByLabelText('Soccer Week, 12 mi, Day camp, Ages 5–7, sports, No 2026 dates yet'),
    ).toBeOnTheScreen();
  });

  it("says so when this year's sessions are all outside the family's summer", async () => {
    await renderSearch({ summer: { start_date: '2026-07-06', end_date: '2026-08-02' } });

    expect(screen.getByLabelText(/^Clay Studio.*No dates in your summer$/)).toBeOnTheScreen();
  });

  it('is labelled "approx." for a child one year outside its ages', async () => {
    await renderSearch();

    await pressControl('Ava, 11', 'radio');

    expect(await screen.findByLabelText(/^Clay Studio.*approx\. for Ava/)).toBeOnTheScreen();
    expect(screen.getAllByText('approx. for Ava')).toHaveLength(1);
  });
});

describe('the keyword', () => {
  it('keeps the previous results and shows progress until its response arrives', async () => {
    const { device } = await renderSearch();
    const search = holdNextSearch(device);

    await fillField('Search camps', 'rob');
    await screen.findByLabelText('Updating results');

    expect(listCardNames()).toEqual(ALL_NAMES);
    search.release();
    await expectCardNames(['Robot Lab']);
  });

  it('keeps a trailing space in the field', async () => {
    await renderSearch();

    await fillField('Search camps', 'clay ');

    await expectCardNames(['Clay Studio']);
    expect(screen.getByLabelText('Search camps')).toHaveDisplayValue('clay ', {
      normalizer: text => text,
    });
  });

  it('says when it matched only with a typo', async () => {
    await renderSearch();

    await fillField('Search camps', 'socer');

    await expectCardNames(['Soccer Week']);
    expect(screen.getByText('Showing close matches')).toBeOnTheScreen();
  });
});

describe('the chips', () => {
  it('switch from one child to another with one press', async () => {
    await renderSearch();
    await pressControl('Ava, 11', 'radio');

    await pressControl('Leo, 6', 'radio');

    await expectCardNames(['Clay Studio', 'Soccer Week']);
    expect(screen.getByText('2 camps for Leo')).toBeOnTheScreen();
  });

  it('offer to add a child to a family without one', async () => {
    await renderSearch({ children: [] });

    await pressControl('Add a child');

    expect(await screen.findByLabelText('First name')).toBeOnTheScreen();
  });

  it('remove an active filter', async () => {
    await renderSearch();
    await pressControl('Week');
    await pressControl('Week of Jun 22', 'radio');
    await expectCardNames(['Clay Studio']);

    await pressControl('Remove filter: Week of Jun 22');

    await expectCardNames(ALL_NAMES);
  });
});

describe('the filter sheet', () => {
  it('counts the matches of its draft without changing the list', async () => {
    await renderSearch();
    await pressControl('Filters');

    await pressControl('Municipal', 'radio');

    await screen.findByRole('button', { name: 'Show 1 camp' });
    expect(listCardNames()).toEqual(ALL_NAMES);
  });

  it('discards its draft when it is closed', async () => {
    await renderSearch();
    await pressControl('Filters');
    await pressControl('Municipal', 'radio');

    await pressControl('Close');
    await waitForHeadingRemoval('Filters');
    await pressControl('Filters');

    expect(screen.getByRole('radio', { name: 'Anyone' })).toBeChecked();
  });

  it('finds the camps that take every selected child', async () => {
    await renderSearch();
    await pressControl('Filters');

    await pressControl('Ava, 11', 'checkbox');
    await pressControl('Leo, 6', 'checkbox');
    await pressControl('Show 1 camp');

    await expectCardNames(['Clay Studio']);
  });

  it('matches every camp again after "Clear all"', async () => {
    await renderSearch();
    await pressControl('Ava, 11', 'radio');
    await pressControl('Filters');
    await pressControl('Arts', 'checkbox');
    await pressControl('5 mi', 'radio');

    await pressControl('Clear all');
    await pressControl('Show 3 camps');

    await expectCardNames(ALL_NAMES);
  });

  it('searches around another ZIP without changing the profile', async () => {
    const { account } = await renderSearch();
    await pressControl('Within 25 mi of 87102');

    await pressControl('Another ZIP');
    await fillField('ZIP code for this search', '87501');
    await pressControl(/^Show /);

    await expectCardNames(['Adobe Builders']);
    expect((await readServerDocuments(account.uid)).users[account.uid].zip).toBe('87102');
  });

  it.each([
    ['875', 'Enter a 5-digit ZIP code'],
    ['00000', "We couldn't find that ZIP."],
  ])('does not apply a draft with the ZIP %s', async (zip, expectedMessage) => {
    await renderSearch();
    await pressControl('Filters');
    await pressControl('5 mi', 'radio');

    await pressControl('Another ZIP');
    await fillField('ZIP code for this search', zip);
    await pressControl('Show camps');

    await screen.findByText(expectedMessage);
    expect(screen.getByText('Within 25 mi of 87102')).toBeOnTheScreen();
  });
});

describe('with no match', () => {
  async function searchWithoutMatch(keyword: string) {
    await fillField('Search camps', keyword);
    await screen.findByText('No camps match — try widening distance or ages.');
  }

  it('offers the distance that has matches', async () => {
    await renderSearch();
    await searchWithoutMatch('fencing');

    await pressControl('Search within 50 miles (1)');

    await expectCardNames(['Fencing Club']);
  });

  it('empties the field when the keyword is the filter removed', async () => {
    await renderSearch();
    await searchWithoutMatch('fencing');

    await pressControl('Clear the keyword (3)');

    await expectCardNames(ALL_NAMES);
    expect(screen.getByLabelText('Search camps')).toHaveDisplayValue('');
  });

  it('offers to clear the filters when no single change has matches', async () => {
    await renderSearch();
    await searchWithoutMatch('xylophone');
    await pressControl('Week');
    await pressControl('Week of Aug 24', 'radio');

    await pressControl('Clear filters');

    await expectCardNames(ALL_NAMES);
  });

  it('offers to suggest a camp', async () => {
    await renderSearch();
    await searchWithoutMatch('xylophone');

    await pressControl('Suggest a camp');

    expect(await screen.findByLabelText('Camp name')).toBeOnTheScreen();
  });
});
