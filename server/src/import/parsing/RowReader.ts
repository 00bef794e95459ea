import { InvalidValueError, RejectedRowError, type RowIssue } from '../errors';
import type { Field } from '../fields';
import { getMaxFieldLength } from '../limits';
import type { SheetRow } from '../reading/sheet';
import type { Table } from '../reading/table';
import { cleanCell } from '../values/cleanCell';
import { parseWebUrl } from '../values/urls';

type ValueParser<Value> = (text: string) => Value;

const MAX_REPORTED_VALUE_LENGTH = 200;
// Such as #REF!, or the ### of a column too narrow for its date.
const SPREADSHEET_ERROR_PATTERN = /^#(?:N\/A|[A-Z\d/]+[!?]|##+)$/;

/** Reads the cells of one row by field, and attributes each invalid value to its cell. */
export class RowReader {
  /** The cells that were left out of a row that is otherwise imported. */
  readonly warnings: RowIssue[] = [];

  constructor(
    private readonly table: Table,
    readonly row: SheetRow,
  ) {}

  hasColumn(field: Field): boolean {
    return this.table.columnIndexes.has(field);
  }

  /** Returns the cell's text, else the `--set` value, else ''. */
  getText(field: Field): string {
    const columnIndex = this.table.columnIndexes.get(field);
    const cell = columnIndex === undefined ? undefined : this.row.cells[columnIndex];
    return (cell && cleanCell(cell, field)) || (this.table.defaultValues[field] ?? '');
  }

  /** Returns undefined for an empty value. Rejects the row if the value is too long or invalid. */
  readOptional<Value>(field: Field, parseValue: ValueParser<Value>): Value | undefined {
    const text = this.getText(field);
    if (text === '') {
      return undefined;
    }
    if (text.length > getMaxFieldLength(field)) {
      this.rejectRow(field, `must be at most ${getMaxFieldLength(field)} characters`);
    }
    if (SPREADSHEET_ERROR_PATTERN.test(text)) {
      this.rejectRow(field, 'is a spreadsheet error');
    }
    try {
      return parseValue(text);
    } catch (error) {
      if (error instanceof InvalidValueError) {
        this.rejectRow(field, error.message);
      }
      throw error;
    }
  }

  readRequired<Value>(field: Field, parseValue: ValueParser<Value>, reason = 'is required'): Value {
    return this.readOptional(field, parseValue) ?? this.rejectRow(field, reason);
  }

  readText(field: Field): string {
    return this.readOptional(field, String) ?? '';
  }

  readUrl(field: Field): string | undefined {
    const text = this.readText(field);
    const url = parseWebUrl(text);
    if (text && !url) {
      this.addWarning(field, 'is not an http or https address');
    }
    return url;
  }

  /** Rejects a row that is wider than the header, because its values may be in the wrong columns. */
  validateWidth(): void {
    const { cells } = this.row;
    const index = cells.findLastIndex(cell => cell.trim() !== '');
    if (index >= this.table.headers.length) {
      const reason = 'is beyond the last header; quote each cell that contains the separator';
      throw new RejectedRowError(
        this.createIssue(`column ${index + 1}`, cells[index] ?? '', reason),
      );
    }
  }

  describeIssue(field: Field, reason: string): RowIssue {
    const header = this.table.headers[this.table.columnIndexes.get(field) ?? -1];
    return this.createIssue(header ?? field, this.getText(field), reason);
  }

  addWarning(field: Field, reason: string): void {
    this.warnings.push(this.describeIssue(field, reason));
  }

  rejectRow(field: Field, reason: string): never {
    throw new RejectedRowError(this.describeIssue(field, reason));
  }

  private createIssue(column: string, value: string, reason: string): RowIssue {
    return {
      row_number: this.row.rowNumber,
      column,
      value: value.slice(0, MAX_REPORTED_VALUE_LENGTH),
      reason,
    };
  }
}
