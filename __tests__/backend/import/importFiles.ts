import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/universal';
import { parseListing } from '../../../server/src/import/parsing/parseListing';
import { readTable } from '../../../server/src/import/reading/readTable';

export const COUNTY_EXPORT_PATH = path.join(__dirname, 'fixtures', 'county-export.xlsx');
export const COMMUNITY_LIST_PATH = path.join(__dirname, 'fixtures', 'community-list.csv');

const VALID_ROW = {
  name: 'Pond Explorers',
  operator_type: 'municipal',
  format: 'day',
  ages: '6-12',
  zip: '55401',
  dates: 'June 21-25, 2027',
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sunweeks-import-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

export function writeTemporaryFile(contents, extension = 'csv') {
  const filePath = path.join(temporaryDirectory, `${randomUUID()}.${extension}`);
  writeFileSync(filePath, contents);
  return filePath;
}

/** Writes one row for each object, which overrides VALID_ROW. `undefined` removes a column. */
export function writeCsv(...rowOverrides) {
  const rows = rowOverrides.map(overrides => ({ ...VALID_ROW, ...overrides }));
  const headers = rows.flatMap(row => Object.keys(row).filter(key => row[key] !== undefined));
  return writeTemporaryFile(Papa.unparse(rows, { columns: [...new Set(headers)] }));
}

export async function writeXlsx(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  const workbook = await writeWorkbook(sheets).toBlob();
  return writeTemporaryFile(Buffer.from(await workbook.arrayBuffer()), 'xlsx');
}

export async function readListing(filePath, options = {}) {
  return parseListing(await readTable(filePath, options));
}

export function parseRows(...rowOverrides) {
  return readListing(writeCsv(...rowOverrides));
}
