import fc from 'fast-check';
import { parseRows } from './importFiles';

const JULY_DATES = 'July 5-9, 2027';

describe('location', () => {
  it('prefers coordinates, which are exact', async () => {
    const { camps } = await parseRows({ lat: '45.01', lng: '-93,5' });

    expect(camps[0].fields).toMatchObject({
      lat: 45.01,
      lng: -93.5,
      is_location_approximate: false,
    });
  });

  it('prefers the ZIP to the town, and keeps the typed town', async () => {
    const { camps } = await parseRows({ zip: '22030', town: 'Oakton', lat: '0', lng: '0' });

    expect(camps[0].fields).toMatchObject({
      town: 'Oakton',
      state: 'VA',
      lat: 38.8458,
      lng: -77.3242,
      is_location_approximate: true,
    });
  });

  it.each([
    ['MC LEAN', 'Virginia', 'McLean'],
    ['Mt. Vernon', 'va', 'Mount Vernon'],
    ['Ft Worth', 'TX', 'Fort Worth'],
    ['Winston-Salem', 'N.C.', 'Winston Salem'],
  ])('finds the town %j in %j', async (town, state, expectedTown) => {
    const { camps } = await parseRows({ zip: '', town, state });

    expect(camps[0].fields).toMatchObject({
      town: expectedTown,
      zip: '',
      is_location_approximate: true,
    });
  });
});

describe('rejected rows', () => {
  it.each([
    [{ zip: '', town: 'Edina', state: 'MN' }, 'town', 'add a ZIP'],
    [{ zip: '', town: 'Springfield' }, 'state', 'is required to locate a town'],
    [{ zip: '' }, 'zip', 'is required'],
    [{ zip: '00000' }, 'zip', 'is not a known ZIP'],
    [{ zip: '5401', state: 'MN' }, 'zip', 'must be in MN; 05401 is in VT'],
    [{ lat: '44.9', lng: '' }, 'lng', 'is required with the other coordinate'],
    [{ lat: '44.9', lng: '93.2' }, 'lng', 'must give a point in the United States'],
    [{ ages: undefined, min_age: '6', max_age: '' }, 'max_age', '99 means no upper limit'],
    [{ dates: undefined, start_date: '2027-06-21' }, 'end_date', 'is required with a start date'],
    [{ price: '#REF!' }, 'price', 'is a spreadsheet error'],
  ])('rejects %j', async (row, column, expectedReason) => {
    const { rejectedRows } = await parseRows(row);

    expect(rejectedRows).toMatchObject([
      { row_number: 2, column, reason: expect.stringContaining(expectedReason) },
    ]);
  });

  it('rejects a name over 200 characters', async () => {
    const { rejectedRows } = await parseRows({ name: 'x'.repeat(200) }, { name: 'x'.repeat(201) });

    expect(rejectedRows).toMatchObject([
      { row_number: 3, reason: 'must be at most 200 characters' },
    ]);
  });

  it('does not read 5/7/2027 as May in a file that puts the day first', async () => {
    const { rejectedRows } = await parseRows(
      { dates: '5/7/2027' },
      { dates: '21/6/2027' },
      { dates: '2027-07-12' },
    );

    expect(rejectedRows.map(row => row.row_number)).toEqual([2, 3]);
  });

  it('rejects only the day-first row in a file that puts the month first', async () => {
    const { rejectedRows } = await parseRows(
      { dates: '5/7/2027' },
      { dates: '21/6/2027' },
      { dates: '6/28/2027' },
    );

    expect(rejectedRows.map(row => row.row_number)).toEqual([3]);
  });

  it('rejects the rows of a camp that disagree on its format', async () => {
    const { rejectedRows } = await parseRows({}, { format: 'overnight' });

    expect(rejectedRows.map(row => row.value)).toEqual(['day', 'overnight']);
  });

  it('rejects the rows of a camp with more than 500 sessions', async () => {
    const { rejectedRows } = await parseRows(
      ...Array.from({ length: 501 }, (_, price) => ({ price })),
    );

    expect(rejectedRows[500].reason).toBe('must have at most 500 sessions; received 501');
  });
});

describe('grouping', () => {
  it('ignores case and whitespace', async () => {
    const { camps } = await parseRows({}, { name: ' POND  explorers', dates: JULY_DATES });

    expect(camps.map(camp => camp.sessions.length)).toEqual([2]);
  });

  it.each([
    { name: 'Other' },
    { address: 'Gym' },
    { town: 'Edina' },
    { zip: '55402' },
    { ages: '6-13' },
  ])('separates a row with %j', async row => {
    expect((await parseRows({}, row)).camps).toHaveLength(2);
  });

  it('separates towns of one name in two states', async () => {
    const row = { zip: '', town: 'Springfield' };

    const { camps } = await parseRows({ ...row, state: 'VA' }, { ...row, state: 'IL' });

    expect(camps).toHaveLength(2);
  });

  it('groups by camp_id when there is one', async () => {
    const { camps } = await parseRows(
      { camp_id: 'a/1' },
      { camp_id: 'A/1', name: 'Pond Week 2', dates: JULY_DATES },
      { camp_id: 'b' },
    );

    expect(camps.map(camp => camp.sessions.length)).toEqual([2, 1]);
  });

  it('merges rows that repeat a session under several categories', async () => {
    const { camps } = await parseRows({ category: 'Cooking' }, { category: 'Soccer' });

    expect(camps).toMatchObject([{ fields: { activities: ['sports', 'other'] }, sessions: [{}] }]);
  });

  it('warns about a description that differs from the majority', async () => {
    const listing = await parseRows(
      { description: 'A' },
      { description: 'B' },
      { description: 'B' },
    );

    expect(listing).toMatchObject({
      camps: [{ fields: { description: 'B' } }],
      warnings: [{ row_number: 2, value: 'A' }],
    });
  });

  it("keeps a link that differs from the camp's as its session's register_url", async () => {
    const { camps } = await parseRows(
      { link: 'example.com/1' },
      { link: 'example.com/2', dates: JULY_DATES },
    );

    expect(camps[0].fields.website_url).toBe('https://example.com/1');
    expect(camps[0].sessions[1].register_url).toBe('https://example.com/2');
  });

  it("uses the registration link of a row without dates as the camp's website", async () => {
    const { camps } = await parseRows({ dates: '', register: 'example.com/1' });

    expect(camps[0].fields.website_url).toBe('https://example.com/1');
  });

  it('gives the same camp, cover included, for every order of its rows', async () => {
    const rows = [
      { category: 'Nature, Science', hours: '9-12', description: 'A' },
      { category: 'Science, Nature', hours: '1-4', description: 'B', name: 'POND EXPLORERS' },
      { category: 'Art', hours: '1-4', price: '90', lat: '45', lng: '-93' },
      { category: 'Soccer', dates: JULY_DATES, link: 'example.com/1', lat: '45.1', lng: '-93' },
      { dates: '', link: 'example.com/2' },
    ];
    const expectedCamps = (await parseRows(...rows)).camps;

    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(rows, { minLength: rows.length }),
        async shuffledRows => {
          expect((await parseRows(...shuffledRows)).camps).toEqual(expectedCamps);
        },
      ),
      { seed: 1, numRuns: 30 },
    );
  });
});
