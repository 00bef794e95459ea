import { ImportError } from '../errors';
import { MAX_ROW_COUNT } from '../limits';

export interface SheetRow {
  /** The number that a spreadsheet program shows, from 1. */
  rowNumber: number;
  cells: string[];
  /** The link targets of XLSX cells, by column index. */
  hyperlinks?: Record<number, string>;
}

export interface Sheet {
  name: string;
  /** The non-empty rows. */
  rows: SheetRow[];
}

/** Appends `row` to `rows` unless it is empty, and enforces MAX_ROW_COUNT. */
export function appendRow(rows: SheetRow[], row: SheetRow): void {
  if (row.cells.every(cell => cell.trim() === '')) {
    return;
  }
  if (rows.length === MAX_ROW_COUNT) {
    throw new ImportError(`A sheet must have at most ${MAX_ROW_COUNT} rows. Split the file.`);
  }
  rows.push(row);
}
