import { formatInteger } from '@sunweeks/domain/textFormatting';
import { millisecondsInMinute } from 'date-fns/constants';
import readWorkbook from 'read-excel-file/universal';
import { ImportError } from '../errors';
import { MAX_UNCOMPRESSED_XLSX_BYTES, MAX_XLSX_CELL_COUNT, MEBIBYTE } from '../limits';
import { formatTime } from '../values/hours';
import { appendRow, type Sheet, type SheetRow } from './sheet';
import { applySheetMetadata, parseSheetMetadata, type SheetMetadata } from './sheetMetadata';
import { getUncompressedSize, readSheetParts } from './xlsxArchive';

/** Excel stores a time without a date on day 0 of its calendar, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** read-excel-file puts the date and time that Excel displays in the UTC fields of `cell`. */
function formatDateCell(cell: Date): string {
  // Excel stores fractions of a day, so 1:00 PM can arrive as 12:59:59.999.
  const date = new Date(Math.round(cell.getTime() / millisecondsInMinute) * millisecondsInMinute);
  if (Number.isNaN(date.getTime())) {
    return String(date);
  }
  const minuteOfDay = date.getUTCHours() * 60 + date.getUTCMinutes();
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) {
    return formatTime(minuteOfDay);
  }
  const dateText = date.toISOString().slice(0, 10);
  return minuteOfDay === 0 ? dateText : `${dateText} ${formatTime(minuteOfDay)}`;
}

/** Returns the cell as text, so that XLSX and CSV values share their parsers. */
function formatCell(cell: unknown): string {
  return cell instanceof Date ? formatDateCell(cell) : String(cell ?? '');
}

function validateUncompressedSize(bytes: Uint8Array): void {
  const byteCount = getUncompressedSize(bytes);
  if (byteCount > MAX_UNCOMPRESSED_XLSX_BYTES) {
    throw new ImportError(
      `A workbook must decompress to at most ${MAX_UNCOMPRESSED_XLSX_BYTES / MEBIBYTE} MiB; ` +
        `received ${Math.ceil(byteCount / MEBIBYTE)} MiB. Save the sheet of camps as CSV.`,
    );
  }
}

/** read-excel-file allocates every cell of each used range, so one distant value exhausts memory. */
function validateCellCount(sheets: SheetMetadata[]): void {
  const cellCount = sheets.reduce((count, { usedRange }) => count + usedRange.cellCount, 0);
  if (cellCount > MAX_XLSX_CELL_COUNT) {
    const ranges = sheets
      .filter(({ usedRange }) => usedRange.cellCount > 0)
      .map(({ name, usedRange }) => `A1:${usedRange.lastCellAddress} in "${name}"`);
    throw new ImportError(
      `The values of a workbook must span at most ${formatInteger(MAX_XLSX_CELL_COUNT)} cells; ` +
        `received ${ranges.join(', ')}. Delete the values outside the table of camps.`,
    );
  }
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  validateUncompressedSize(bytes);
  const metadataList = readSheetParts(bytes).map(parseSheetMetadata);
  validateCellCount(metadataList);
  return (await readWorkbook(bytes)).map(({ sheet: name, data }, sheetIndex) => {
    const rows: SheetRow[] = [];
    data.forEach((cells, index) => {
      appendRow(rows, { rowNumber: index + 1, cells: cells.map(formatCell) });
    });
    const metadata = metadataList[sheetIndex];
    if (metadata) {
      applySheetMetadata(rows, metadata);
    }
    return { name, rows };
  });
}

export async function readXlsxSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readSheets(bytes);
  } catch (error) {
    if (error instanceof ImportError) {
      throw error;
    }
    throw new ImportError(
      `The file is not a readable XLSX workbook (${String(error)}). ` +
        'Save it again as XLSX without a password, or as "CSV UTF-8".',
      { cause: error },
    );
  }
}
