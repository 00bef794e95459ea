import type { Field } from './fields';

export const IGNORED_COLUMN = 'ignore';

export interface ColumnMapping {
  header: string;
  field: Field | typeof IGNORED_COLUMN;
}

export type DefaultValues = Partial<Record<Field, string>>;

export interface ReadOptions {
  /** From `--set`: used where the file has no column for the field, or the cell is empty. */
  defaultValues?: DefaultValues;
  /** From `--column`. */
  columnMappings?: ColumnMapping[];
  /** From `--sheet`. */
  sheetName?: string;
}

export interface WriteOptions {
  isDryRun?: boolean;
  shouldPrune?: boolean;
  shouldOverwrite?: boolean;
}

export interface ImportOptions extends ReadOptions, WriteOptions {
  shouldPrintJson?: boolean;
}
