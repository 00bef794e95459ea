import { ImportError } from '../errors';
import { FIELDS, type Field } from '../fields';
import { HEADER_SEARCH_ROW_COUNT } from '../limits';
import type { ColumnMapping, DefaultValues, ReadOptions } from '../options';
import { collapseWhitespace, quoteAll, toComparisonKey } from '../values/text';
import { countKnownHeaders, isMappingForHeader, matchHeader } from './headers';
import type { Sheet, SheetRow } from './sheet';

/** The data rows of one sheet, with the source of each field. */
export interface Table {
  headers: string[];
  columnIndexes: Map<Field, number>;
  defaultValues: DefaultValues;
  rows: SheetRow[];
  ignoredSheetNames: string[];
}

interface SheetLayout {
  sheet: Sheet;
  headerIndex: number;
  headers: string[];
  knownHeaderCount: number;
  missingColumns: string[];
}

const AGE_FIELDS = ['ages', 'min_age', 'max_age'];

/** Each requirement lists alternatives, and each alternative lists fields that go together. */
const REQUIREMENTS: Field[][][] = [
  [['name']],
  [['operator_type']],
  [['format']],
  [['min_age', 'max_age'], ['ages']],
  [['lat', 'lng'], ['zip'], ['town', 'state']],
];

function analyzeSheet(
  sheet: Sheet,
  { columnMappings = [], defaultValues = {} }: ReadOptions,
): SheetLayout {
  const headerCounts = sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => countKnownHeaders(row.cells, columnMappings));
  const knownHeaderCount = Math.max(0, ...headerCounts);
  const headerIndex = headerCounts.indexOf(knownHeaderCount);
  const headers = sheet.rows[headerIndex]?.cells.map(collapseWhitespace) ?? [];
  const suppliedFields = new Set([
    ...headers.map(header => matchHeader(header, columnMappings)?.field),
    ...Object.keys(defaultValues),
  ]);
  const missingColumns = REQUIREMENTS.filter(
    alternatives => !alternatives.some(fields => fields.every(field => suppliedFields.has(field))),
  ).map(alternatives => alternatives.map(fields => fields.join(' and ')).join(', or '));
  return { sheet, headerIndex, headers, knownHeaderCount, missingColumns };
}

function filterSheets(sheets: Sheet[], sheetName: string | undefined): Sheet[] {
  if (sheetName === undefined) {
    return sheets;
  }
  const sheet = sheets.find(({ name }) => toComparisonKey(name) === toComparisonKey(sheetName));
  if (!sheet) {
    const sheetNames = quoteAll(sheets.map(({ name }) => name));
    throw new ImportError(`--sheet must be one of ${sheetNames}; received "${sheetName}".`);
  }
  return [sheet];
}

function selectLayout(sheets: Sheet[], options: ReadOptions): SheetLayout {
  const layouts = filterSheets(sheets, options.sheetName)
    .map(sheet => analyzeSheet(sheet, options))
    .filter(({ sheet, headerIndex }) => sheet.rows.length > headerIndex + 1)
    .sort((left, right) => right.knownHeaderCount - left.knownHeaderCount);
  const completeLayouts = layouts.filter(layout => layout.missingColumns.length === 0);
  if (completeLayouts.length > 1) {
    const sheetNames = quoteAll(completeLayouts.map(({ sheet }) => sheet.name));
    throw new ImportError(`Sheets ${sheetNames} each list camps. Select one with --sheet NAME.`);
  }
  const layout = completeLayouts[0] ?? layouts[0];
  if (!layout) {
    throw new ImportError('The file must have a header row and at least one data row.');
  }
  if (layout.missingColumns.length > 0) {
    throw new ImportError(
      [
        ...layout.missingColumns.map(column => `Missing required column: ${column}.`),
        `The headers are ${quoteAll(layout.headers.filter(Boolean))}.`,
        'Map a header with --column "Header=field", or supply a value with --set field=value.',
        ...(layout.headers.length === 1
          ? ['A CSV separator must be a comma, semicolon or tab.']
          : []),
      ].join('\n'),
    );
  }
  return layout;
}

function validateMapping(mapping: ColumnMapping, headers: string[]): void {
  if (!headers.some(header => isMappingForHeader(mapping, header))) {
    throw new ImportError(
      `--column must name one of the headers ${quoteAll(headers)}; received "${mapping.header}".`,
    );
  }
  if (AGE_FIELDS.includes(mapping.field) && /grade/i.test(mapping.header)) {
    throw new ImportError(
      `--column cannot map "${mapping.header}" to ${mapping.field}: grades are not ages. ` +
        'Add a column of ages to the file.',
    );
  }
}

function mapColumns(headers: string[], columnMappings: ColumnMapping[]): Map<Field, number> {
  columnMappings.forEach(mapping => validateMapping(mapping, headers));
  const columns = headers
    .flatMap((header, index) => {
      const match = matchHeader(header, columnMappings);
      return match ? { ...match, header, index } : [];
    })
    .sort((left, right) => right.priority - left.priority);
  const columnIndexes = new Map<Field, number>();
  for (const field of FIELDS) {
    const [first, second] = columns.filter(column => column.field === field);
    if (first && first.priority === second?.priority) {
      throw new ImportError(
        `Columns "${first.header}" and "${second.header}" both map to ${field}. ` +
          `Rename one, or select one with --column "Header=${field}".`,
      );
    }
    if (first) {
      columnIndexes.set(field, first.index);
    }
  }
  return columnIndexes;
}

/** Finds the sheet that lists camps, its header row and the column of each field. */
export function findTable(sheets: Sheet[], options: ReadOptions): Table {
  const { sheet, headerIndex, headers } = selectLayout(sheets, options);
  // Paginated exports repeat the header on each page.
  const isHeaderRow = (row: SheetRow): boolean =>
    headers.every((header, index) => header === collapseWhitespace(row.cells[index] ?? ''));
  return {
    headers,
    columnIndexes: mapColumns(headers, options.columnMappings ?? []),
    defaultValues: options.defaultValues ?? {},
    rows: sheet.rows.slice(headerIndex).filter(row => !isHeaderRow(row)),
    ignoredSheetNames: sheets.filter(other => other !== sheet).map(({ name }) => name),
  };
}

export function hasField(table: Table, field: Field): boolean {
  return table.columnIndexes.has(field) || field in table.defaultValues;
}

export function getIgnoredHeaders({ headers, columnIndexes }: Table): string[] {
  const mappedIndexes = new Set(columnIndexes.values());
  return headers.filter((header, index) => header !== '' && !mappedIndexes.has(index));
}
