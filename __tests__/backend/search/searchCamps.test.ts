import { GeoPoint, Timestamp } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../../support/adminClient';
import { callFunction, createSignedInUser } from '../../support/callableClient';
import { buildCamp, buildSession } from '../../support/campBuilders';
import { seedCamps, writeCamps } from '../../support/seedCamps';
import { listCampIds } from './searchInMemory';

let user;
let coordinates = { lat: -20, lng: -140 };

function searchCamps(overrides = {}, caller = user) {
  const request = { ...coordinates, distance_miles: 25, page: 1, ...overrides };
  return callFunction('searchCamps', request, caller);
}

beforeAll(async () => {
  user = await createSignedInUser();
});

describe('a valid request', () => {
  beforeEach(() => {
    coordinates = { ...coordinates, lng: coordinates.lng + 2 };
  });

  it("returns the camp's fields and distance, without import or unknown fields", async () => {
    const camp = buildCamp({
      ...coordinates,
      website_url: 'https://example.com',
      is_location_approximate: true,
    });
    await seedCamps([{ ...camp, import_hash: 'hash', curator_note: 'call the operator' }]);

    expect(await searchCamps()).toStrictEqual({
      camps: [{ ...camp, distance_miles: 0 }],
      total_count: 1,
      has_more: false,
      is_fuzzy_match: false,
    });
  });

  it('returns an empty result in an area without camps', async () => {
    expect(await searchCamps({ include_pins: true })).toStrictEqual({
      camps: [],
      total_count: 0,
      has_more: false,
      is_fuzzy_match: false,
      pins: [],
      filter_relaxations: [],
    });
  });

  it('treats null in each optional field as absent', async () => {
    await seedCamps([buildCamp(coordinates)]);

    const response = await searchCamps({
      keyword: null,
      activities: null,
      child_ages: null,
      format: null,
      operator_type: null,
      week_start: null,
      include_pins: null,
    });

    expect(response.total_count).toBe(1);
  });

  it('skips malformed camp documents', async () => {
    const firestore = getAdminFirestore();
    const malformedCamps = [
      { name: undefined },
      { name: firestore.doc('camps/other') },
      { activities: 'STEM' },
      { activities: [] },
      { min_age: 13, max_age: 8 },
      { max_age: NaN },
      { active: 'true' },
      { description: 42 },
      { sessions: { first: buildSession() } },
      { lat: new GeoPoint(coordinates.lat, coordinates.lng) },
      { lng: 400 },
    ].map(fields => buildCamp({ ...coordinates, ...fields }));
    await writeCamps(firestore, malformedCamps);
    const validCamp = buildCamp(coordinates);
    await seedCamps([validCamp]);

    expect(listCampIds(await searchCamps())).toEqual([validCamp.id]);
  });

  it('skips malformed sessions and keeps their camp', async () => {
    const validSession = buildSession();
    const sessions = [null, 'July', buildSession({ start_date: Timestamp.now() }), validSession];
    await seedCamps([buildCamp({ ...coordinates, sessions })]);

    expect(await searchCamps()).toMatchObject({ camps: [{ sessions: [validSession] }] });
  });

  it('is rejected when the caller is signed out', async () => {
    await expect(searchCamps({}, null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});

describe('an invalid request', () => {
  it.each([
    [{ lat: undefined }, 'lat must be a number from -90 to 90; received undefined'],
    [{ lat: 91 }, 'lat must be a number from -90 to 90; received 91'],
    [{ lng: '-93' }, 'lng must be a number from -180 to 180; received "-93"'],
    [{ distance_miles: 30 }, 'distance_miles must be 5, 10, 25 or 50; received 30'],
    [{ page: 0 }, 'page must be an integer of at least 1; received 0'],
    [{ page: 1.5 }, 'page must be an integer of at least 1; received 1.5'],
    [{ keyword: 7 }, 'keyword must be a string of at most 100 characters; received 7'],
    [{ keyword: 'a'.repeat(101) }, 'keyword must be a string of at most 100 characters'],
    [{ activities: 'arts' }, 'activities must be an array of at most 8 activities'],
    [{ activities: ['arts', 'stem'] }, 'activities.1 must be one of sports, arts, STEM'],
    [{ child_ages: [-1] }, 'child_ages.0 must be an integer from 0 to 99; received -1'],
    [{ child_ages: Array(11).fill(8) }, 'child_ages must be an array of at most 10 ages'],
    [{ format: 'weekly' }, 'format must be day or overnight; received "weekly"'],
    [{ operator_type: '' }, 'operator_type must be private or municipal; received ""'],
    [{ week_start: '2026-07-07' }, 'week_start must be a Monday; received "2026-07-07"'],
    [{ week_start: '2026-02-30' }, 'week_start must be a date in YYYY-MM-DD form'],
    [{ week_start: 20260706 }, 'week_start must be a date in YYYY-MM-DD form'],
    [{ include_pins: 'yes' }, 'include_pins must be a boolean; received "yes"'],
    [{ radius: 5 }, 'request must not have the field radius'],
  ])('with %j is rejected with the name of the field', async (overrides, expectedMessage) => {
    await expect(searchCamps(overrides)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('is rejected when it is not an object', async () => {
    await expect(callFunction('searchCamps', null, user)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: 'request must be an object; received null',
    });
  });
});
