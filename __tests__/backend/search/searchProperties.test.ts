import fc from 'fast-check';
import { callFunction, createSignedInUser } from '../../support/callableClient';
import { seedCamps } from '../../support/seedCamps';
import { searchByBruteForce } from './bruteForceSearch';
import {
  createCampsArbitrary,
  createNearbyVenueArbitrary,
  createVenueArbitrary,
  filtersArbitrary,
  ORIGINS,
} from './searchArbitraries';
import { listCampIds, searchInMemory } from './searchInMemory';

fc.configureGlobal({ seed: 20260706 });

/** Follows `has_more` from page 1, and returns each page's camp ids and `total_count`. */
async function fetchAllPages(search, request) {
  const pages = [];
  let response;
  do {
    response = await search({ ...request, page: pages.length + 1 });
    pages.push({ campIds: listCampIds(response), totalCount: response.total_count });
  } while (response.has_more);
  return pages;
}

async function expectBruteForcePages(search, camps, request) {
  const expectedPages = searchByBruteForce(camps, request);
  const totalCount = expectedPages.flat().length;

  expect(await fetchAllPages(search, request)).toEqual(
    expectedPages.map(campIds => ({ campIds, totalCount })),
  );
}

describe.each(ORIGINS)('search around $name', ({ lat, lng }) => {
  const campsArbitrary = createCampsArbitrary(createVenueArbitrary({ lat, lng }), 60);

  it('equals a brute-force scan for any catalog and filters', async () => {
    const property = fc.asyncProperty(campsArbitrary, filtersArbitrary, (camps, filters) =>
      expectBruteForcePages(request => searchInMemory(camps, request), camps, {
        lat,
        lng,
        ...filters,
      }),
    );

    await fc.assert(property, { numRuns: 60 });
  });

  it('equals a brute-force scan through the index and the callable', async () => {
    // The prefix keeps the ids of different origins apart, since they come from one seed.
    const camps = fc
      .sample(campsArbitrary, 1)[0]
      .map(camp => ({ ...camp, id: `${lat}-${camp.id}` }));
    await seedCamps(camps);
    const user = await createSignedInUser();
    const property = fc.asyncProperty(filtersArbitrary, filters =>
      expectBruteForcePages(request => callFunction('searchCamps', request, user), camps, {
        lat,
        lng,
        ...filters,
      }),
    );

    await fc.assert(property, { numRuns: 10, examples: [[{ distance_miles: 50 }]] });
  });

  it.each([
    [0, [0]],
    [20, [20]],
    [21, [20, 1]],
    [40, [20, 20]],
  ])('puts each of %i matches on exactly one page', async (matchCount, expectedPageSizes) => {
    const matchesArbitrary = createCampsArbitrary(
      createNearbyVenueArbitrary({ lat, lng }, 45),
      matchCount,
    );
    const property = fc.asyncProperty(matchesArbitrary, async camps => {
      const pages = await fetchAllPages(request => searchInMemory(camps, request), {
        lat,
        lng,
        distance_miles: 50,
      });

      expect(pages.map(page => page.campIds.length)).toEqual(expectedPageSizes);
      expect(pages.flatMap(page => page.campIds).sort()).toEqual(camps.map(camp => camp.id).sort());
    });

    await fc.assert(property, { numRuns: 5 });
  });
});
