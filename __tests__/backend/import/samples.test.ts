import { readFileSync } from 'node:fs';
import { formatAgeRange } from '@sunweeks/domain/ages';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Papa from 'papaparse';
import { readXlsxSheets } from '../../../server/src/import/reading/readXlsx';
import {
  COMMUNITY_LIST_PATH,
  COUNTY_EXPORT_PATH,
  readListing,
  writeTemporaryFile,
  writeXlsx,
} from './importFiles';

const COUNTY_OPTIONS = {
  defaultValues: { state: 'MN', operator_type: 'municipal', format: 'day' },
};
const COMMUNITY_OPTIONS = { defaultValues: { operator_type: 'private' } };

async function readCountyCells() {
  const [{ rows }] = await readXlsxSheets(readFileSync(COUNTY_EXPORT_PATH));
  return Array.from(
    { length: 12 },
    (_, index) => rows.find(row => row.rowNumber === index + 1)?.cells ?? [''],
  );
}

function readCommunityCells() {
  return Papa.parse(readFileSync(COMMUNITY_LIST_PATH, 'utf8'), { delimiter: ',' }).data;
}

function mapCells(rows, transformCell) {
  return rows.map(cells => cells.map(transformCell));
}

async function readResult(filePath, options) {
  const { rowCount, camps, rejectedRows } = await readListing(filePath, options);
  return { rowCount, camps, rejectedRowNumbers: rejectedRows.map(row => row.row_number) };
}

describe('county-export.xlsx', () => {
  it('gives 3 camps and 5 sessions, located by town', async () => {
    const { rowCount, camps } = await readListing(COUNTY_EXPORT_PATH, COUNTY_OPTIONS);

    expect(rowCount).toBe(6);
    expect(camps).toMatchObject([
      {
        fields: {
          name: 'Junior Robot Builders',
          activities: ['STEM'],
          min_age: 7,
          max_age: 12,
          address: 'Maple Rec Center',
          town: 'Hopkins',
          state: 'MN',
          lat: 44.9528,
          lng: -93.4372,
          is_location_approximate: true,
        },
        sessions: [
          { start_date: '2027-06-14', end_date: '2027-06-18', hours_text: '9:00 AM - 4:00 PM' },
          { start_date: '2027-07-12', end_date: '2027-07-16', price_text: '$325' },
        ],
      },
      {
        fields: {
          name: 'Pond Explorers',
          activities: ['STEM', 'outdoor'],
          min_age: 5,
          town: 'Saint Paul',
        },
        sessions: [{ hours_text: '9:00 AM - 12:00 PM' }, { hours_text: '1:00 PM - 4:00 PM' }],
      },
      {
        fields: { name: 'Stage Stars', activities: ['theater'] },
        sessions: [{ hours_text: '8:30 AM - 3:30 PM', price_text: '$1,040' }],
      },
    ]);
    expect(formatAgeRange(camps[2].fields)).toBe('Ages 10+');
  });

  it('rejects row 12, whose town is "Virtual"', async () => {
    const { rejectedRows } = await readListing(COUNTY_EXPORT_PATH, COUNTY_OPTIONS);

    expect(rejectedRows).toEqual([
      {
        row_number: 12,
        column: 'Community',
        value: 'Virtual',
        reason: 'is not a postal town in MN; add a ZIP',
      },
    ]);
  });

  it.each([
    'M/d/yy',
    'MM-dd-yyyy',
    'yyyy/MM/dd',
    'd-MMM-yy',
    'EEEE, MMMM do, yyyy',
    'M/d/yyyy H:mm',
  ])('gives the same result with dates as %s', async dateFormat => {
    const rows = mapCells(await readCountyCells(), cell =>
      cell.startsWith('2027-') ? format(parseISO(cell), dateFormat) : cell,
    );

    expect(await readResult(writeTemporaryFile(Papa.unparse(rows)), COUNTY_OPTIONS)).toEqual(
      await readResult(COUNTY_EXPORT_PATH, COUNTY_OPTIONS),
    );
  });
});

describe('community-list.csv', () => {
  it('gives 3 camps and 2 sessions, located by ZIP', async () => {
    const { camps } = await readListing(COMMUNITY_LIST_PATH, COMMUNITY_OPTIONS);

    expect(camps).toMatchObject([
      {
        fields: {
          name: 'Café Crayón',
          activities: ['arts'],
          zip: '02906',
          town: 'Providence',
          state: 'RI',
          is_location_approximate: true,
          website_url: 'https://www.example.com/crayon',
        },
        sessions: [
          {
            start_date: '2027-06-21',
            end_date: '2027-06-25',
            hours_text: 'M-F 9-3',
            price_text: '$375 members $430 others',
          },
        ],
      },
      {
        fields: {
          name: 'Camp Tall Pines',
          format: 'overnight',
          min_age: 8,
          max_age: 14,
          zip: '02809',
        },
        sessions: [{ start_date: '2027-07-11', end_date: '2027-07-24', price_text: '$1,795' }],
      },
      {
        fields: {
          name: 'Harbor Hoops',
          activities: ['sports'],
          max_age: 99,
          website_url: undefined,
        },
        sessions: [],
      },
    ]);
  });

  it('rejects rows 7, 8 and 9', async () => {
    const { rejectedRows } = await readListing(COMMUNITY_LIST_PATH, COMMUNITY_OPTIONS);

    expect(rejectedRows).toMatchObject([
      { row_number: 7, column: 'Dates', value: '6/28/2027 - 6/31/2027' },
      { row_number: 8, column: 'Camp Name', value: '' },
      { row_number: 9, column: 'Ages', value: 'Varies' },
    ]);
  });

  it('gives the same result with other date spellings', async () => {
    const text = readFileSync(COMMUNITY_LIST_PATH, 'utf8')
      .replace('6/21/27 - 6/25/27', '21 Jun to 25 Jun 2027')
      .replace('July 11-24, 2027', '2027-07-11 – 2027-07-24');

    expect(await readResult(writeTemporaryFile(text), COMMUNITY_OPTIONS)).toEqual(
      await readResult(COMMUNITY_LIST_PATH, COMMUNITY_OPTIONS),
    );
  });
});

describe.each([
  ['county-export.xlsx', COUNTY_EXPORT_PATH, COUNTY_OPTIONS, readCountyCells],
  ['community-list.csv', COMMUNITY_LIST_PATH, COMMUNITY_OPTIONS, readCommunityCells],
])('%s, saved again', (_, samplePath, options, readCells) => {
  it.each([
    { delimiter: ',', newline: '\n' },
    { delimiter: ';', newline: '\r\n' },
    { delimiter: '\t', newline: '\r' },
    { delimiter: ';', quotes: true },
  ])('gives the same result as CSV with %j', async csvFormat => {
    const filePath = writeTemporaryFile(Papa.unparse(await readCells(), csvFormat));

    expect(await readResult(filePath, options)).toEqual(await readResult(samplePath, options));
  });

  it('gives the same result as text cells on the second sheet of a workbook', async () => {
    const filePath = await writeXlsx({ Notes: [['Name'], ['Call us']], Camps: await readCells() });

    expect(await readResult(filePath, options)).toEqual(await readResult(samplePath, options));
  });

  it.each(['toUpperCase', 'toLowerCase'])(
    'differs only in letter case after %s',
    async methodName => {
      const filePath = writeTemporaryFile(Papa.unparse(await readCells())[methodName]());

      expect(JSON.stringify(await readResult(filePath, options)).toLowerCase()).toBe(
        JSON.stringify(await readResult(samplePath, options)).toLowerCase(),
      );
    },
  );
});
