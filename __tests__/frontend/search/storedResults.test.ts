import { restoreResults, toStoredResults } from '../../../src/store/search/searchResults';
import { searchStoredFormat } from '../../../src/store/slices/searchSlice';
import { buildCamp } from '../../support/campBuilders';

const VERSION_1_QUERY = {
  filters: {
    keyword: 'robot',
    childIds: ['ava'],
    activities: ['STEM'],
    format: 'day',
    operatorType: 'private',
    weekStart: '2026-07-06',
    distanceMiles: 10,
    otherLocation: { zip: '10001', lat: 40.75, lng: -74, homeZip: '55401' },
  },
  location: { zip: '10001', lat: 40.75, lng: -74 },
  children: [{ id: 'ava', age: 10 }],
};

function storeCamps(campCount: number, description = '') {
  const camps = Array.from({ length: campCount }, () => buildCamp({ description }));
  return toStoredResults({
    query: VERSION_1_QUERY,
    camps,
    totalCount: campCount,
    isFuzzyMatch: false,
    nextPage: null,
    relaxations: [],
  });
}

it('stores at most 100 camps', () => {
  expect(storeCamps(200).camps).toHaveLength(100);
});

it('stores fewer camps when they are large', () => {
  expect(storeCamps(20, 'a'.repeat(100_000)).camps).toHaveLength(4);
});

it('continues restored results at the first page that was not stored whole', () => {
  expect(restoreResults(storeCamps(200)).nextPage).toBe(6);
});

it('has no next page when every match was stored', () => {
  expect(restoreResults(storeCamps(40)).nextPage).toBeNull();
});

it('reads version 1 of the stored format whole', () => {
  const storedResults = {
    query: VERSION_1_QUERY,
    camps: [buildCamp()],
    totalCount: 1,
    isFuzzyMatch: true,
  };

  expect(searchStoredFormat.schema.parse({ storedResults })).toEqual({ storedResults });
});
