import Papa from 'papaparse';
import { ImportError } from '../errors';
import { HEADER_SEARCH_ROW_COUNT } from '../limits';
import type { ColumnMapping } from '../options';
import { countKnownHeaders } from './headers';
import { appendRow, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t'];
// Fast mode splits the whole text into lines before it returns the first row.
const PARSER_OPTIONS = { newline: '\n', fastMode: false } as const;
// Excel hides a first line such as "sep=;", and gives the next line row number 1.
const SEPARATOR_HINT_PATTERN = /^"?sep=."?\n/i;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError('The file is not UTF-8 text. Save it as "CSV UTF-8" or as XLSX.', {
      cause: error,
    });
  }
}

/**
 * Returns the delimiter that yields the most known headers. Papa Parse's own detection compares
 * the widths of the first rows, which title rows distort.
 */
function selectDelimiter(text: string, columnMappings: ColumnMapping[]): string | undefined {
  const headerCounts = DELIMITERS.map(delimiter => {
    const { data: rows } = Papa.parse<string[]>(text, {
      ...PARSER_OPTIONS,
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return Math.max(0, ...rows.map(cells => countKnownHeaders(cells, columnMappings)));
  });
  return DELIMITERS[headerCounts.indexOf(Math.max(...headerCounts))];
}

export function readCsvRows(bytes: Uint8Array, columnMappings: ColumnMapping[]): SheetRow[] {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT_PATTERN, '');
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    ...PARSER_OPTIONS,
    delimiter: selectDelimiter(text, columnMappings),
    step: ({ data: cells, errors }) => {
      rowNumber++;
      // An unbalanced quote merges the rows after it into one cell, so no later row is reliable.
      if (errors.length > 0) {
        throw new ImportError(
          `Row ${rowNumber} has an unbalanced quotation mark. Enclose the whole cell in ` +
            'quotation marks, and double each one inside it.',
        );
      }
      appendRow(rows, { rowNumber, cells });
    },
  });
  return rows;
}
