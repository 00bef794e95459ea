import { millisecondsInMinute } from 'date-fns/constants';
import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { ImportError } from '../errors';
import { MAX_UNCOMPRESSED_XLSX_BYTES, MEBIBYTE } from '../limits';
import { formatTime } from '../values/hours';
import { appendRow, type Sheet, type SheetRow } from './sheet';

/** Excel stores a time without a date on day 0 of its calendar, which is in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** Sums the sizes in the archive's directory, without decompressing an entry. */
function getUncompressedSize(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: entry => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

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

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const byteCount = getUncompressedSize(bytes);
  if (byteCount > MAX_UNCOMPRESSED_XLSX_BYTES) {
    throw new ImportError(
      `A workbook must decompress to at most ${MAX_UNCOMPRESSED_XLSX_BYTES / MEBIBYTE} MiB; ` +
        `received ${Math.ceil(byteCount / MEBIBYTE)} MiB. Save the sheet of camps as CSV.`,
    );
  }
  return (await readWorkbook(bytes)).map(({ sheet: name, data }) => {
    const rows: SheetRow[] = [];
    data.forEach((cells, index) => {
      appendRow(rows, { rowNumber: index + 1, cells: cells.map(formatCell) });
    });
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
