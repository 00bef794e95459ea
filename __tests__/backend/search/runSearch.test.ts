import { runSearch } from '../../../server/src/search/runSearch';
import { buildCamp, buildSession } from '../../support/campBuilders';
import {
  DEFAULT_REQUEST,
  getLatitudeAtDistance,
  listCampIds,
  searchInMemory,
} from './searchInMemory';

describe('filters', () => {
  it('combines activities with OR', async () => {
    const camps = [
      buildCamp({ id: 'arts', activities: ['outdoor', 'arts'] }),
      buildCamp({ id: 'music', activities: ['music'] }),
      buildCamp({ id: 'sports', activities: ['sports'] }),
    ];

    const response = await searchInMemory(camps, { activities: ['arts', 'music'] });

    expect(listCampIds(response)).toEqual(['arts', 'music']);
  });

  it('combines different filters with AND', async () => {
    const camps = [
      buildCamp({ id: 'both', format: 'overnight', operator_type: 'municipal' }),
      buildCamp({ format: 'overnight', operator_type: 'private' }),
      buildCamp({ format: 'day', operator_type: 'municipal' }),
    ];

    const response = await searchInMemory(camps, {
      format: 'overnight',
      operator_type: 'municipal',
    });

    expect(listCampIds(response)).toEqual(['both']);
  });

  it('treats empty arrays as no filter', async () => {
    const response = await searchInMemory([buildCamp()], { activities: [], child_ages: [] });

    expect(response.total_count).toBe(1);
  });

  it.each([
    [[6], []],
    [[7], ['approximate']],
    [[8], ['exact']],
    [[12], ['exact']],
    [[13], ['approximate']],
    [[14], []],
    [[8, 12], ['exact']],
    [[8, 13], ['approximate']],
    [[8, 14], []],
  ])('answers child_ages %j at a camp for ages 8 to 12 with %j', async (child_ages, expected) => {
    const response = await searchInMemory([buildCamp({ min_age: 8, max_age: 12 })], { child_ages });

    expect(response.camps.map(camp => camp.age_match)).toEqual(expected);
  });

  it.each([
    ['2026-06-29', '2026-07-05', 0],
    ['2026-06-29', '2026-07-06', 1],
    ['2026-07-08', '2026-07-08', 1],
    ['2026-06-21', '2026-07-18', 1],
    ['2026-07-12', '2026-07-18', 1],
    ['2026-07-13', '2026-07-17', 0],
  ])(
    'counts a session from %s to %s in the week of 6 July %i times',
    async (start_date, end_date, expectedCount) => {
      const camp = buildCamp({ sessions: [buildSession({ start_date, end_date })] });

      const response = await searchInMemory([camp], { week_start: '2026-07-06' });

      expect(response.total_count).toBe(expectedCount);
    },
  );

  it.each([
    [null, 1],
    ['2026-07-06', 0],
  ])(
    'with week_start %j, counts a camp without sessions %i times',
    async (week_start, expectedCount) => {
      const response = await searchInMemory([buildCamp({ sessions: [] })], { week_start });

      expect(response.total_count).toBe(expectedCount);
    },
  );
});

describe('results', () => {
  it('are ordered by distance, then id', async () => {
    const camps = [
      buildCamp({ id: 'a', lat: getLatitudeAtDistance(3) }),
      buildCamp({ id: 'c', lat: getLatitudeAtDistance(-2) }),
      buildCamp({ id: 'b', lat: getLatitudeAtDistance(-2) }),
    ];

    expect(listCampIds(await searchInMemory(camps))).toEqual(['b', 'c', 'a']);
  });

  it('are empty past the last page, with the total unchanged', async () => {
    expect(await searchInMemory([buildCamp()], { page: 2 })).toStrictEqual({
      camps: [],
      total_count: 1,
      has_more: false,
      is_fuzzy_match: false,
    });
  });

  it('list a camp once while several cells hold it', async () => {
    const response = await runSearch(async () => [buildCamp({ id: 'moved' })], DEFAULT_REQUEST);

    expect(listCampIds(response)).toEqual(['moved']);
  });
});

describe('pins', () => {
  it('hold the coordinates and first activity of each match', async () => {
    const camps = [
      buildCamp({ id: 'day', format: 'day', activities: ['music', 'arts'] }),
      buildCamp({ format: 'overnight' }),
    ];

    const { pins } = await searchInMemory(camps, { format: 'day', include_pins: true });

    expect(pins).toEqual([{ id: 'day', lat: 44.9835, lng: -93.2683, activity: 'music' }]);
  });

  it('cover the nearest 2,000 matches on any page', async () => {
    const camps = Array.from({ length: 2001 }, (_value, index) =>
      buildCamp({ id: `camp-${index}`, lat: getLatitudeAtDistance(index / 100) }),
    ).reverse();

    const { pins } = await searchInMemory(camps, { page: 3, include_pins: true });

    expect([pins.length, pins[0].id, pins.at(-1).id]).toEqual([2000, 'camp-0', 'camp-1999']);
  });
});

describe('filter_relaxations', () => {
  it('lists each wider distance that has matches', async () => {
    const camps = [12, 30, 60].map(miles => buildCamp({ lat: getLatitudeAtDistance(miles) }));

    const response = await searchInMemory(camps, { distance_miles: 5 });

    expect(response.filter_relaxations).toEqual([
      { filter: 'distance_miles', distance_miles: 25, total_count: 1 },
      { filter: 'distance_miles', distance_miles: 50, total_count: 2 },
    ]);
  });

  it.each([
    ['keyword', 'pottery'],
    ['activities', ['music']],
    ['child_ages', [4]],
    ['format', 'overnight'],
    ['operator_type', 'municipal'],
    ['week_start', '2026-08-03'],
  ])('lists the removal of %s', async (filter, value) => {
    const response = await searchInMemory([buildCamp(), buildCamp()], { [filter]: value });

    expect(response.filter_relaxations).toEqual([{ filter, total_count: 2 }]);
  });

  it('is empty when no single change gives a match', async () => {
    const response = await searchInMemory([buildCamp()], { format: 'overnight', child_ages: [4] });

    expect(response.filter_relaxations).toEqual([]);
  });

  it('counts close matches at a distance only when it has no exact match', async () => {
    const camps = [
      buildCamp({ name: 'Junior Chefs', lat: getLatitudeAtDistance(20) }),
      buildCamp({ name: 'Teen Chefs', lat: getLatitudeAtDistance(20) }),
      buildCamp({ name: 'Chess Club', lat: getLatitudeAtDistance(40) }),
    ];

    const response = await searchInMemory(camps, { keyword: 'chess', distance_miles: 10 });

    expect(response.filter_relaxations).toEqual([
      { filter: 'distance_miles', distance_miles: 25, total_count: 2 },
      { filter: 'distance_miles', distance_miles: 50, total_count: 1 },
    ]);
  });
});
