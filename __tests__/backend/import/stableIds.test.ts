import { createTestCatalog } from './testCatalog';

const MORNING = { hours: '9am-12pm', price: '$100' };
const AFTERNOON = { hours: '1pm-4pm', price: '$100' };
const JULY = { ...MORNING, dates: 'July 5-9, 2027' };

let catalog;
beforeEach(() => {
  catalog = createTestCatalog();
});

async function importSessions(rows, options) {
  await catalog.importRows(rows, options);
  return (await catalog.getFirstCamp()).sessions;
}

describe('camps', () => {
  it('stores the ids and the hash that every release must reproduce', async () => {
    await catalog.importRows([MORNING]);

    expect(await catalog.getFirstCamp()).toEqual({
      id: 'a7f20ef7-1f47-51c5-b360-da4433a08869',
      name: 'Pond Explorers',
      operator_type: 'municipal',
      format: 'day',
      activities: ['other'],
      min_age: 6,
      max_age: 12,
      address: '',
      town: 'Minneapolis',
      state: 'MN',
      zip: '55401',
      lat: 44.9835,
      lng: -93.2683,
      is_location_approximate: true,
      description: '',
      active: true,
      sessions: [
        {
          id: '87f77b98-6a31-5586-b8cd-77a70469a272',
          start_date: '2027-06-21',
          end_date: '2027-06-25',
          hours_text: '9am-12pm',
          price_text: '$100',
        },
      ],
      import_hash: 'v1:7N3lTIdUwNummTiO7H-9fpM6zQxe-mUvOQiCHJDq_bM',
      import_run_id: expect.any(String),
    });
  });

  it.each([
    ['the same file', [MORNING, AFTERNOON, JULY]],
    ['reordered rows', [JULY, AFTERNOON, MORNING]],
  ])('changes no camp for %s', async (_, rows) => {
    await catalog.importRows([MORNING, AFTERNOON, JULY]);
    const expectedCamps = await catalog.listCamps();

    const { summary } = await catalog.importRows(rows);

    expect(summary).toContain('0 created, 0 updated, 1 unchanged');
    expect(await catalog.listCamps()).toEqual(expectedCamps);
  });

  it('keeps the id of a renamed camp that has a camp_id', async () => {
    await catalog.importRows([{ camp_id: '101' }]);
    const { id } = await catalog.getFirstCamp();

    await catalog.importRows([{ camp_id: '101', name: 'Lake Explorers' }]);

    expect(await catalog.listCamps()).toMatchObject([{ id, name: 'Lake Explorers' }]);
  });

  it('updates the stored camp whose document id is the camp_id', async () => {
    await catalog.importRows([{}]);
    const { id } = await catalog.getFirstCamp();

    await catalog.importRows([{ camp_id: id, name: 'Lake Explorers', zip: '22030' }]);

    expect(await catalog.listCamps()).toMatchObject([
      { id, name: 'Lake Explorers', town: 'Fairfax' },
    ]);
  });

  it("does not replace another source's camp that has the same camp_id", async () => {
    await catalog.importRows([{ camp_id: '101' }]);

    const { exitCode } = await catalog.importRows([
      { camp_id: '101', name: 'Chess', zip: '22030' },
    ]);

    expect(exitCode).toBe(2);
    expect(await catalog.listCamps()).toMatchObject([{ name: 'Pond Explorers' }]);
  });
});

describe('sessions', () => {
  it.each([
    [{ price: '$120' }, { price_text: '$120' }],
    [{ hours: '8am-11am' }, { hours_text: '8am-11am' }],
    [{ register: 'example.com/new' }, { register_url: 'https://example.com/new' }],
  ])('keeps both ids of a week when one row changes to %j', async (change, expectedFields) => {
    const [morning, afternoon] = await importSessions([MORNING, AFTERNOON]);

    const sessions = await importSessions([AFTERNOON, { ...MORNING, ...change }]);

    expect(sessions).toEqual([{ ...morning, ...expectedFields }, afternoon]);
  });

  it('keeps both ids of a week when the hours are spelled differently', async () => {
    const [morning, afternoon] = await importSessions([MORNING, AFTERNOON]);

    const sessions = await importSessions([{ hours: '1:00 PM - 4:00 PM' }, { hours: '9 to noon' }]);

    expect(sessions.map(session => session.id)).toEqual([morning.id, afternoon.id]);
  });

  it('keeps the ids of sessions that differ only in price when one price changes', async () => {
    const [resident, visitor] = await importSessions([{ price: '$100' }, { price: '$150' }]);

    const sessions = await importSessions([{ price: '$160' }, { price: '$150' }]);

    expect(sessions).toEqual([visitor, { ...resident, price_text: '$160' }]);
  });

  it('does not match by dates that two stored sessions share', async () => {
    const storedSessions = await importSessions([MORNING, AFTERNOON]);

    const sessions = await importSessions([{ hours: '5pm-7pm' }]);

    expect(sessions).toMatchObject([...storedSessions, { hours_text: '5pm-7pm' }]);
  });

  it('gives a new id to a session that has the former hours of another', async () => {
    await importSessions([MORNING]);
    const [movedSession] = await importSessions([AFTERNOON]);

    const [morning, afternoon] = await importSessions([MORNING, AFTERNOON]);

    expect(afternoon).toEqual(movedSession);
    expect(morning.id).not.toBe(movedSession.id);
  });

  it('restores the id of a withdrawn session that is listed again', async () => {
    const expectedSessions = await importSessions([MORNING, JULY]);
    await importSessions([MORNING], { shouldPrune: true });

    expect(await importSessions([MORNING, JULY])).toEqual(expectedSessions);
  });

  it("keeps the id when --overwrite reverts a curator's change of dates", async () => {
    const [session] = await importSessions([MORNING]);
    await catalog.editFirstCamp({ sessions: [{ ...session, end_date: '2027-06-24' }] });

    expect(await importSessions([MORNING], { shouldOverwrite: true })).toEqual([session]);
  });

  it('keeps the stored session of a rejected row and updates the others', async () => {
    const [morning, july] = await importSessions([MORNING, JULY]);

    const sessions = await importSessions([
      { ...MORNING, ages: 'Varies' },
      { ...JULY, hours: '9-3' },
    ]);

    expect(sessions).toEqual([morning, { ...july, hours_text: '9-3' }]);
  });

  it.each([{ ages: 'Varies' }, { name: '' }, { dates: 'June 21-25' }])(
    'does not give the id of a row rejected for %j to a new session of the same week',
    async invalidCells => {
      const storedSessions = await importSessions([MORNING]);

      const { output } = await catalog.importRows([{ ...MORNING, ...invalidCells }, AFTERNOON]);

      expect(output).toContain('(1pm-4pm) is not imported until the rejected rows are corrected');
      expect((await catalog.getFirstCamp()).sessions).toEqual(storedSessions);
    },
  );
});
