import { createTestCatalog } from './testCatalog';

const JUNE = { dates: 'June 21-25, 2027' };
const JULY = { dates: 'July 5-9, 2027' };
const REJECTED_ROW = { name: 'Maker Week', ages: 'Varies' };

let catalog;
beforeEach(() => {
  catalog = createTestCatalog();
});

function createCampRows(campCount) {
  return Array.from({ length: campCount }, (_, index) => ({ name: `Camp ${index}` }));
}

describe('the report', () => {
  const STORED_ROWS = [{ name: 'A' }, { name: 'B' }];
  const NEXT_ROWS = [{ name: 'A' }, { name: 'B', price: '90' }, { name: 'C' }, REJECTED_ROW];

  it('shows progress, then a summary', async () => {
    await catalog.importRows(STORED_ROWS);

    const { output, summary } = await catalog.importRows(NEXT_ROWS);

    expect(output).toContain('Processed 3 of 3 camps');
    expect(summary).toBe('Camps: 1 created, 1 updated, 1 unchanged, 0 skipped. Rows: 1 rejected.');
  });

  it('names the row, column, value and reason of a rejected row', async () => {
    const { output } = await catalog.importRows(NEXT_ROWS);

    expect(output).toContain('Rejected row 5: ages "Varies" must be in years');
  });

  it('exits with 2 when a row is rejected', async () => {
    expect((await catalog.importRows(NEXT_ROWS)).exitCode).toBe(2);
  });

  it('loads the other rows when a row is rejected', async () => {
    await catalog.importRows(NEXT_ROWS);

    expect(await catalog.listCamps()).toHaveLength(3);
  });

  it('shows the same summary with --dry-run', async () => {
    await catalog.importRows(STORED_ROWS);

    const { summary } = await catalog.importRows(NEXT_ROWS, { isDryRun: true });

    expect(summary).toBe((await catalog.importRows(NEXT_ROWS)).summary);
  });

  it('writes neither camps nor the index with --dry-run', async () => {
    await catalog.importRows(NEXT_ROWS, { isDryRun: true });

    expect(await catalog.firestore.listCollections()).toEqual([]);
  });
});

describe("a curator's edit", () => {
  it.each([
    { description: 'Corrected' },
    { active: false },
    { sessions: [] },
    { note: 'Call first' },
  ])('reports the camp and leaves it alone after %j', async edit => {
    await catalog.importRows([JUNE]);
    await catalog.editFirstCamp(edit);
    const expectedCamp = await catalog.getFirstCamp();

    const { exitCode, output } = await catalog.importRows([JULY], { shouldPrune: true });

    expect(exitCode).toBe(0);
    expect(output).toContain(
      `Skipped "Pond Explorers" (row 2, camps/${expectedCamp.id}): a curator edited it`,
    );
    expect(await catalog.getFirstCamp()).toEqual(expectedCamp);
  });

  it('is replaced with --overwrite, also when it made the camp invalid', async () => {
    await catalog.importRows([JUNE]);
    const expectedCamp = { ...(await catalog.getFirstCamp()), import_run_id: expect.any(String) };
    await catalog.editFirstCamp({ description: 'Corrected', min_age: 'six', note: 'Call first' });

    await catalog.importRows([JUNE], { shouldOverwrite: true });

    expect(await catalog.getFirstCamp()).toEqual(expectedCamp);
  });

  it('survives when it is made between the read and the write of an import', async () => {
    await catalog.importRows([{ name: 'A' }, { name: 'B' }]);
    catalog.runAfterNextRead(() => catalog.editFirstCamp({ description: 'Corrected' }));

    await catalog.importRows([
      { name: 'A', description: 'New' },
      { name: 'B', description: 'New' },
    ]);

    expect(await catalog.listCamps()).toMatchObject([
      { description: 'Corrected' },
      { description: 'New' },
    ]);
  });
});

describe('what the file lacks', () => {
  it('leaves an unlisted camp untouched, even with --prune', async () => {
    await catalog.importRows([{ name: 'A' }, { name: 'B' }]);
    const expectedCamps = await catalog.listCamps();

    await catalog.importRows([{ name: 'B' }], { shouldPrune: true });

    expect(await catalog.listCamps()).toEqual(expectedCamps);
  });

  it('reports and keeps an unlisted session', async () => {
    await catalog.importRows([JUNE, JULY]);

    const { output } = await catalog.importRows([JUNE]);

    expect(output).toContain('session 2027-07-05 to 2027-07-09 is not in the file and is kept');
    expect((await catalog.getFirstCamp()).sessions).toHaveLength(2);
  });

  it('withdraws an unlisted session with --prune', async () => {
    await catalog.importRows([JUNE, JULY]);

    const { output } = await catalog.importRows([JUNE], { shouldPrune: true });

    expect(output).toContain(
      'session 2027-07-05 to 2027-07-09 is not in the file and is withdrawn',
    );
    expect((await catalog.getFirstCamp()).sessions).toMatchObject([{ start_date: '2027-06-21' }]);
  });

  it.each([
    ['with rejected rows', [JUNE, { name: 'New' }, REJECTED_ROW]],
    ['without a date column', [{ dates: undefined }]],
  ])('refuses --prune for a file %s and writes nothing', async (description, rows) => {
    await catalog.importRows([JUNE, JULY]);
    const expectedCamps = await catalog.listCamps();

    const { exitCode, output } = await catalog.importRows(rows, { shouldPrune: true });

    expect(exitCode).toBe(1);
    expect(output).toContain(`--prune refuses a file ${description}`);
    expect(await catalog.listCamps()).toEqual(expectedCamps);
  });

  it('keeps the stored values of absent columns', async () => {
    await catalog.importRows([
      {
        category: 'Nature',
        description: 'Frogs',
        website: 'example.com',
        lat: '45',
        lng: '-93',
        hours: '9-3',
        price: '90',
        register: 'example.com/1',
      },
    ]);

    expect((await catalog.importRows([JUNE])).summary).toContain('1 unchanged');
  });

  describe('with a camp_id', () => {
    const LOCATION = { address: '1 Elm St', town: 'Edina', zip: '55424', lat: 44.9, lng: -93.34 };

    beforeEach(() => catalog.importRows([{ camp_id: '101', ...LOCATION }]));

    it.each([{ zip: '55424' }, { zip: undefined, lat: 44.9, lng: -93.34 }])(
      'keeps the rest of the stored location when the file has only %j',
      async location => {
        await catalog.importRows([{ camp_id: '101', ...location }]);

        expect(await catalog.getFirstCamp()).toMatchObject(LOCATION);
      },
    );

    it('keeps none of the stored location when the ZIP changes', async () => {
      await catalog.importRows([{ camp_id: '101', zip: '22030' }]);

      expect(await catalog.getFirstCamp()).toMatchObject({
        address: '',
        town: 'Fairfax',
        lat: 38.8458,
      });
    });
  });

  it('clears the stored values of empty cells', async () => {
    await catalog.importRows([{ website: 'example.com', price: '90' }]);

    await catalog.importRows([{ website: '', price: '' }]);

    const camp = await catalog.getFirstCamp();
    expect(camp).not.toHaveProperty('website_url');
    expect(camp.sessions[0]).not.toHaveProperty('price_text');
  });
});

describe('interruption and concurrency', () => {
  it('indexes the camps of an interrupted run although the next run changes none', async () => {
    // Only the reindexing step opens collections.
    jest.spyOn(catalog.firestore, 'collection').mockImplementationOnce(() => {
      throw new Error('Connection lost');
    });
    await expect(catalog.importRows(createCampRows(3))).rejects.toThrow('run it again');
    expect((await catalog.searchCamps()).total_count).toBe(0);

    const { summary } = await catalog.importRows(createCampRows(3));

    expect(summary).toContain('0 created, 0 updated, 3 unchanged');
    expect((await catalog.searchCamps()).total_count).toBe(3);
  });

  it('completes an import in which one batch failed', async () => {
    catalog.runAfterNextRead(() => Promise.reject(new Error('Connection lost')));
    await expect(catalog.importRows(createCampRows(260))).rejects.toThrow('run it again');

    await catalog.importRows(createCampRows(260));

    expect((await catalog.searchCamps()).total_count).toBe(260);
  });

  it('reports a camp that a concurrent import created as unchanged', async () => {
    catalog.runAfterNextRead(() => catalog.importRows([JUNE]));

    expect((await catalog.importRows([JUNE])).summary).toContain(
      '0 created, 0 updated, 1 unchanged',
    );
  });

  it('answers every search during an import, with the old camps and then the new', async () => {
    await catalog.importRows(createCampRows(5));
    const totalCounts = new Set();
    const recordTotalCount = async () => totalCounts.add((await catalog.searchCamps()).total_count);
    catalog.runAfterNextRead(recordTotalCount);
    let isImporting = true;

    const importPromise = catalog.importRows(createCampRows(100)).finally(() => {
      isImporting = false;
    });
    while (isImporting) {
      await recordTotalCount();
    }
    await importPromise;
    await recordTotalCount();

    expect([...totalCounts]).toEqual([5, 100]);
  });
});
