import { truncateSync } from 'node:fs';
import { zipSync } from 'fflate';
import { parseRows, readListing, writeCsv, writeTemporaryFile, writeXlsx } from './importFiles';

const HEADER = 'name,operator_type,format,ages,zip';
const ROW = 'Pond Explorers,private,day,6-12,55401';
const SHEET_ROWS = [HEADER.split(','), ROW.split(',')];

function parseLines(...lines) {
  return readListing(writeTemporaryFile(lines.join('\n')));
}

describe('columns', () => {
  it('names --column and --set when a required column is missing', async () => {
    await expect(parseRows({ operator_type: undefined })).rejects.toThrow(
      /Missing required column: operator_type\..*--column "Header=field".*--set field=value/s,
    );
  });

  it('does not read a Grades column as ages', async () => {
    await expect(parseRows({ ages: undefined, Grades: '3-5' })).rejects.toThrow(
      'Missing required column: min_age and max_age, or ages.',
    );
  });

  it('refuses to map a Grades column to ages', async () => {
    const columnMappings = [{ header: 'Grades', field: 'ages' }];

    await expect(readListing(writeCsv({ Grades: '3-5' }), { columnMappings })).rejects.toThrow(
      'grades are not ages',
    );
  });

  it('prefers the column that --column maps', async () => {
    const columnMappings = [{ header: 'OFFERING', field: 'name' }];

    const { camps } = await readListing(writeCsv({ Offering: 'Chess' }), { columnMappings });

    expect(camps[0].fields.name).toBe('Chess');
  });

  it('skips a column that --column maps to ignore', async () => {
    const options = {
      columnMappings: [{ header: 'Type', field: 'ignore' }],
      defaultValues: { format: 'day' },
    };

    const listing = await readListing(writeCsv({ format: undefined, Type: 'Youth' }), options);

    expect(listing).toMatchObject({ rejectedRows: [], ignoredHeaders: ['Type'] });
  });

  it('refuses a --column header that the file lacks', async () => {
    const columnMappings = [{ header: 'Blurb', field: 'description' }];

    await expect(readListing(writeCsv({}), { columnMappings })).rejects.toThrow('received "Blurb"');
  });

  it('prefers a specific header to a generic one', async () => {
    const { camps } = await parseRows({ Location: 'Gym', 'Street Address': '1 Elm St' });

    expect(camps[0].fields.address).toBe('1 Elm St');
  });

  it('refuses two equally specific headers for one field', async () => {
    await expect(parseRows({ Cost: '10', Fee: '20' })).rejects.toThrow(
      'Columns "Cost" and "Fee" both map to price_text.',
    );
  });

  it('uses a --set value only where the cell is empty', async () => {
    const filePath = writeCsv({ name: 'A', format: 'overnight' }, { name: 'B', format: '' });

    const { camps } = await readListing(filePath, { defaultValues: { format: 'day' } });

    expect(camps.map(camp => camp.fields.format)).toEqual(['overnight', 'day']);
  });

  it.each([
    [{ min_age: '3', max_age: '99' }, { ages: '6-12' }],
    [{ start_date: '7/5/2027', end_date: '7/9/2027' }, { dates: 'June 21-25, 2027' }],
    [{ start_time: '9am', end_time: '3pm' }, { hours: '1-4pm' }],
    [{ hours_text: '9-3' }, { start_time: '1pm' }],
    [{ ages: '3-5' }, { ages: undefined, min_age: '10', max_age: '' }],
    [{ dates: '7/5/2027' }, { dates: undefined, start_date: '6/21/2027' }],
  ])('ignores --set %j for a row that states %j', async (defaultValues, row) => {
    const { camps, rejectedRows } = await parseRows(row);

    expect(await readListing(writeCsv(row), { defaultValues })).toMatchObject({
      camps,
      rejectedRows,
    });
  });

  it('reads a maximum age of "18+" as no upper limit', async () => {
    const { camps } = await parseRows({ ages: undefined, min_age: '13', max_age: '18+' });

    expect(camps[0].fields.max_age).toBe(99);
  });

  it('refuses an invalid --set value', async () => {
    await expect(readListing(writeCsv({}), { defaultValues: { state: 'XX' } })).rejects.toThrow(
      '--set state must be a US state',
    );
  });
});

describe('CSV', () => {
  it('skips a header that is repeated on each page', async () => {
    expect(await parseLines(HEADER, ROW, HEADER, ROW)).toMatchObject({
      rowCount: 2,
      rejectedRows: [],
    });
  });

  it('finds the separator below a title that contains another', async () => {
    const { camps } = await parseLines(
      'Camps, clubs, classes',
      `${HEADER}\n${ROW}`.replaceAll(',', ';'),
    );

    expect(camps).toHaveLength(1);
  });

  it('rejects a row with more cells than the header', async () => {
    const { rejectedRows } = await parseLines(`${HEADER},price`, `${ROW},$1,795`);

    expect(rejectedRows).toMatchObject([{ row_number: 2, column: 'column 7', value: '795' }]);
  });

  it.each([
    ['$1,795', '795'],
    ['$90, lunch included', ' lunch included'],
  ])('rejects the unquoted price %j before an empty last column', async (price, expectedValue) => {
    const { rejectedRows } = await parseLines(`${HEADER},price,notes`, `${ROW},${price},`);

    expect(rejectedRows).toMatchObject([{ column: 'column 7', value: expectedValue }]);
  });

  it('accepts a row with trailing separators', async () => {
    expect((await parseLines(`${HEADER},price`, `${ROW},325,,`)).camps).toHaveLength(1);
  });

  it('does not count the "sep=;" line, which Excel hides, as a row', async () => {
    const text = `${HEADER}\n${ROW.replace('6-12', 'Varies')}`.replaceAll(',', ';');

    const { rejectedRows } = await parseLines('sep=;', text);

    expect(rejectedRows).toMatchObject([{ row_number: 2, value: 'Varies' }]);
  });

  it('refuses a file with an unbalanced quotation mark', async () => {
    await expect(parseLines(HEADER, `"${ROW}`, ROW)).rejects.toThrow('Row 2 has an unbalanced');
  });

  it.each(['latin1', 'utf16le'])('refuses %s text and names the cause', async encoding => {
    const filePath = writeTemporaryFile(Buffer.from(`${HEADER}\nCafé ${ROW}`, encoding));

    await expect(readListing(filePath)).rejects.toThrow('The file is not UTF-8 text.');
  });

  it.each(['', HEADER])('refuses the file %j, which has no data row', async text => {
    await expect(parseLines(text)).rejects.toThrow('a header row and at least one data row');
  });
});

describe('XLSX', () => {
  it('refuses to choose between two sheets of camps', async () => {
    const filePath = await writeXlsx({ June: SHEET_ROWS, July: SHEET_ROWS });

    await expect(readListing(filePath)).rejects.toThrow('Sheets "June", "July" each list camps.');
  });

  it('reads the sheet that --sheet names', async () => {
    const filePath = await writeXlsx({ June: SHEET_ROWS, July: SHEET_ROWS });

    expect(await readListing(filePath, { sheetName: 'july' })).toMatchObject({
      rowCount: 1,
      ignoredSheetNames: ['June'],
    });
  });

  it('takes the hours from date cells that include a time', async () => {
    const dateCells = [46552 + 13 / 24, 46556 + 16 / 24].map(value => ({
      value,
      format: 'm/d/yy h:mm',
    }));
    const filePath = await writeXlsx({
      Camps: [
        [...SHEET_ROWS[0], 'Start', 'End'],
        [...SHEET_ROWS[1], ...dateCells],
      ],
    });

    const { camps } = await readListing(filePath);

    expect(camps[0].sessions).toEqual([
      { start_date: '2027-06-14', end_date: '2027-06-18', hours_text: '1:00 PM - 4:00 PM' },
    ]);
  });

  it('refuses a file that is not a workbook', async () => {
    await expect(readListing(writeTemporaryFile(HEADER, 'xlsx'))).rejects.toThrow(
      'not a readable XLSX workbook',
    );
  });

  it('refuses the legacy XLS format', async () => {
    await expect(readListing('camps.xls')).rejects.toThrow('Save it as XLSX');
  });
});

describe('size limits', () => {
  it('refuses a file over 200 MiB', async () => {
    const filePath = writeTemporaryFile('');
    truncateSync(filePath, 200 * 2 ** 20 + 1);

    await expect(readListing(filePath)).rejects.toThrow('at most 200 MiB; received 201 MiB');
  });

  it('refuses a workbook that declares over 400 MiB of contents', async () => {
    const archive = Buffer.from(
      zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(1) }, { level: 0 }),
    );
    const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(2 ** 30, uncompressedSizeOffset);

    await expect(readListing(writeTemporaryFile(archive, 'xlsx'))).rejects.toThrow(
      'at most 400 MiB; received 1024 MiB',
    );
  });

  it('refuses more than 300,000 rows', async () => {
    await expect(parseLines(HEADER, 'x\n'.repeat(300_000))).rejects.toThrow('at most 300000 rows');
  });
});
