import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { ImportError } from '../errors';
import { MAX_FILE_BYTES, MEBIBYTE } from '../limits';
import type { ReadOptions } from '../options';
import { readCsvRows } from './readCsv';
import { readXlsxSheets } from './readXlsx';
import { findTable, type Table } from './table';

const EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx'];

async function readBytes(filePath: string): Promise<Uint8Array> {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new ImportError(`FILE must be an existing file; received "${filePath}".`);
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new ImportError(
      `FILE must be at most ${MAX_FILE_BYTES / MEBIBYTE} MiB; ` +
        `received ${Math.ceil(stats.size / MEBIBYTE)} MiB. Split the file.`,
    );
  }
  return readFile(filePath);
}

export async function readTable(filePath: string, options: ReadOptions): Promise<Table> {
  const name = path.basename(filePath);
  const extension = path.extname(name).toLowerCase();
  if (!EXTENSIONS.includes(extension)) {
    throw new ImportError(
      `FILE must end in one of ${EXTENSIONS.join(', ')}; received "${name}". ` +
        'Save it as XLSX or as "CSV UTF-8".',
    );
  }
  const bytes = await readBytes(filePath);
  const sheets =
    extension === '.xlsx'
      ? await readXlsxSheets(bytes)
      : [{ name, rows: readCsvRows(bytes, options.columnMappings ?? []) }];
  return findTable(sheets, options);
}
