import type { SheetRow } from './sheet';
import { listElements, type SheetPart } from './xlsxArchive';

/** The first column of a range. Only that column of a merged range belongs to its value's field. */
interface ColumnRange {
  columnIndex: number;
  firstRowNumber: number;
  lastRowNumber: number;
}

/** What read-excel-file does not report about a sheet. */
export interface SheetMetadata {
  name: string;
  /** The size of the rectangle from A1 that contains every value, and its last cell. */
  usedRange: { cellCount: number; lastCellAddress: string };
  mergedRanges: ColumnRange[];
  hyperlinks: { range: ColumnRange; target: string }[];
  errorCells: { range: ColumnRange; text: string }[];
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const RANGE_PATTERN = /^([A-Z]+)(\d+)(?::[A-Z]+(\d+))?$/;
// Excludes a cell without a child element, which has a style but no value.
const VALUE_CELL_PATTERN = /\sr=["']([A-Z]+)(\d+)["'][^>/]*>(?!<\/)/g;
const ERROR_CELL_PATTERN = /\sr="([A-Z]+\d+)"[^>/]*\st="e"[^>/]*>(?:<f[^<]*(?:<\/f>)?)?<v>([^<]*)/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (columnNumber, letter) => columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}

/** Parses "B2" or "B2:C5". */
function parseColumnRange(reference = ''): ColumnRange {
  const [, letters = '', firstRow = '0', lastRow = firstRow] = RANGE_PATTERN.exec(reference) ?? [];
  return {
    columnIndex: getColumnNumber(letters) - 1,
    firstRowNumber: Number(firstRow),
    lastRowNumber: Number(lastRow),
  };
}

/** The sheet's `dimension` element is not used: it is optional, and includes cells without values. */
function findUsedRange(xml: string): SheetMetadata['usedRange'] {
  const columns = new Set<string>();
  let rowCount = 0;
  for (const [, letters = '', row] of xml.matchAll(VALUE_CELL_PATTERN)) {
    columns.add(letters);
    rowCount = Math.max(rowCount, Number(row));
  }
  const [lastColumn = ''] = [...columns].sort(
    (left, right) => getColumnNumber(right) - getColumnNumber(left),
  );
  return {
    cellCount: rowCount * getColumnNumber(lastColumn),
    lastCellAddress: `${lastColumn}${rowCount}`,
  };
}

export function parseSheetMetadata({ name, xml, relationshipTargets }: SheetPart): SheetMetadata {
  const xmlAfterCells = xml.slice(xml.lastIndexOf('sheetData>'));
  return {
    name,
    usedRange: findUsedRange(xml),
    mergedRanges: listElements(xmlAfterCells, 'mergeCell').map(({ ref }) => parseColumnRange(ref)),
    // Excel stores the fragment of a URL separately, as `location`.
    hyperlinks: listElements(xmlAfterCells, 'hyperlink').map(({ ref, id = '', location }) => ({
      range: parseColumnRange(ref),
      target: `${relationshipTargets.get(id) ?? ''}${location ? `#${location}` : ''}`,
    })),
    errorCells: Array.from(xml.matchAll(ERROR_CELL_PATTERN), ([, address, text = '']) => ({
      range: parseColumnRange(address),
      text,
    })),
  };
}

/** Adds error values and hyperlinks to `rows`, and repeats a merged value in each of its rows. */
export function applySheetMetadata(rows: SheetRow[], metadata: SheetMetadata): void {
  const rowsByNumber: SheetRow[] = [];
  for (const row of rows) {
    rowsByNumber[row.rowNumber] = row;
  }
  const listRows = ({ firstRowNumber, lastRowNumber }: ColumnRange): SheetRow[] =>
    rowsByNumber.slice(firstRowNumber, lastRowNumber + 1).filter(Boolean);

  function fillRange(range: ColumnRange, text: string): void {
    for (const { cells } of listRows(range)) {
      if (range.columnIndex < cells.length) {
        cells[range.columnIndex] = text;
      }
    }
  }

  function linkRange(range: ColumnRange, target: string): void {
    for (const row of listRows(range)) {
      row.hyperlinks = { ...row.hyperlinks, [range.columnIndex]: target };
    }
  }

  metadata.errorCells.forEach(({ range, text }) => fillRange(range, text));
  metadata.hyperlinks.forEach(({ range, target }) => linkRange(range, target));
  for (const range of metadata.mergedRanges) {
    const firstRow = rowsByNumber[range.firstRowNumber];
    fillRange(range, firstRow?.cells[range.columnIndex] ?? '');
    linkRange(range, firstRow?.hyperlinks?.[range.columnIndex] ?? '');
  }
}
