import { searchRequestSchema } from '@sunweeks/domain/search';
import {
  areQueriesEqual,
  buildSearchRequest,
  DEFAULT_SEARCH_FILTERS,
  hasCampFilter,
  resolveSearchQuery,
  type SearchContext,
  type SearchFilters,
} from '@sunweeks/domain/searchQuery';

const CONTEXT: SearchContext = {
  home: { zip: '55401', lat: 44.98, lng: -93.27 },
  children: [
    { id: 'ava', birth_year: 2016 },
    { id: 'leo', birth_year: 2020 },
  ],
  summer: { start_date: '2027-06-07', end_date: '2027-08-29' },
};
const OTHER_LOCATION = { zip: '10001', lat: 40.75, lng: -74, homeZip: '55401' };

function resolveQuery(filters: Partial<SearchFilters>, context: Partial<SearchContext> = {}) {
  return resolveSearchQuery({ ...DEFAULT_SEARCH_FILTERS, ...filters }, { ...CONTEXT, ...context });
}

describe('resolveSearchQuery', () => {
  it("uses the age in the planned summer's year", () => {
    expect(resolveQuery({ childIds: ['ava'] }).children).toEqual([{ id: 'ava', age: 11 }]);
  });

  it('uses age 0 for a child born after the planned summer', () => {
    const query = resolveQuery(
      { childIds: ['bo'] },
      { children: [{ id: 'bo', birth_year: 2028 }] },
    );

    expect(query.children).toEqual([{ id: 'bo', age: 0 }]);
  });

  it('drops a deleted child', () => {
    expect(resolveQuery({ childIds: ['mia', 'leo'] }).filters.childIds).toEqual(['leo']);
  });

  it.each([
    ['2027-05-31', null],
    ['2027-06-07', '2027-06-07'],
    ['2027-08-23', '2027-08-23'],
    ['2027-08-30', null],
  ])('resolves the week of %s to %s', (weekStart, expectedWeekStart) => {
    expect(resolveQuery({ weekStart }).filters.weekStart).toBe(expectedWeekStart);
  });

  it('searches around another ZIP', () => {
    expect(resolveQuery({ otherLocation: OTHER_LOCATION }).location.zip).toBe('10001');
  });

  it("drops another ZIP once the profile's ZIP has changed", () => {
    const home = { zip: '22030', lat: 38.85, lng: -77.32 };

    expect(resolveQuery({ otherLocation: OTHER_LOCATION }, { home }).location.zip).toBe('22030');
  });

  it('gives equal queries whatever the order of choices and the spaces around the keyword', () => {
    const left = resolveQuery({
      keyword: 'art',
      childIds: ['ava', 'leo'],
      activities: ['arts', 'STEM'],
    });
    const right = resolveQuery({
      keyword: ' art ',
      childIds: ['leo', 'ava'],
      activities: ['STEM', 'arts'],
    });

    expect(areQueriesEqual(left, right)).toBe(true);
  });
});

describe('buildSearchRequest', () => {
  it("has the children's ages and nothing else about them", () => {
    expect(buildSearchRequest(resolveQuery({ childIds: ['ava', 'leo'] }), 2)).toEqual({
      lat: 44.98,
      lng: -93.27,
      distance_miles: 25,
      page: 2,
      keyword: '',
      activities: [],
      child_ages: [11, 7],
      format: null,
      operator_type: null,
      week_start: null,
    });
  });

  it('is valid for a keyword of 300 characters', () => {
    const request = buildSearchRequest(resolveQuery({ keyword: 'a'.repeat(300) }), 1);

    expect(searchRequestSchema.safeParse(request).success).toBe(true);
  });
});

describe('hasCampFilter', () => {
  it.each<[Partial<SearchFilters>, boolean]>([
    [{ distanceMiles: 5, otherLocation: OTHER_LOCATION }, false],
    [{ keyword: 'art' }, true],
    [{ activities: ['arts'] }, true],
    [{ format: 'day' }, true],
  ])('for %j returns %s', (filters, expected) => {
    expect(hasCampFilter({ ...DEFAULT_SEARCH_FILTERS, ...filters })).toBe(expected);
  });
});
