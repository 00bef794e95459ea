import { InvalidValueError, RejectedRowError, type RowIssue } from '../errors';
import { ALTERNATIVE_FIELDS, type Field } from '../fields';
import { getMaxFieldLength } from '../limits';
import type { SheetRow } from '../reading/sheet';
import type { Table } from '../reading/table';
import { cleanCell } from '../values/cleanCell';
import { parseWebUrl } from '../values/urls';

type ValueParser<Value> = (text: string) => Value;

const MAX_REPORTED_VALUE_LENGTH = 200;
// Such as #REF!, or the ### of a column too narrow for its date.
const SPREADSHEET_ERROR_PATTERN = /^#(?:N\/A|[A-Z\d/]+[!?]|##+)$/;

/** Returns true for the two halves of "$1,795" or of "Swim, hike". */
function isContinuation(previousCell: string | undefined, cell: string): boolean {
  if (!previousCell) {
    return false;
  }
  const isSplitNumber = /(?:^|\$)\d{1,3}$/.test(previousCell) && /^\d{3}\b/.test(cell);
  return isSplitNumber || /^ \S/.test(cell);
}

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
    return this.getCellText(field) || this.getDefaultText(field);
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

  /** Prefers the cell's text to its hyperlink, which stays unchanged when the text is edited. */
  readUrl(field: Field): string | undefined {
    const text = this.readText(field);
    const hyperlink = this.row.hyperlinks?.[this.getColumnIndex(field)] ?? '';
    const url = text ? (parseWebUrl(text) ?? parseWebUrl(hyperlink)) : undefined;
    if (text && !url) {
      this.addWarning(field, 'is not an http or https address');
    }
    return url;
  }

  /** Rejects a row in which an unquoted separator may have shifted values to the wrong columns. */
  validateWidth(): void {
    const { cells } = this.row;
    const headerCount = this.table.headers.length;
    if (cells.length <= headerCount) {
      return;
    }
    const lastIndex = cells.findLastIndex(cell => cell.trim() !== '');
    if (lastIndex >= headerCount) {
      this.rejectShiftedCell(lastIndex, 'is beyond the last header');
    }
    // When the last column is empty, a shift leaves only empty cells beyond the header.
    const splitIndex = cells.findIndex((cell, index) => isContinuation(cells[index - 1], cell));
    if (splitIndex !== -1) {
      this.rejectShiftedCell(splitIndex, 'may belong to the previous cell');
    }
  }

  describeIssue(field: Field, reason: string): RowIssue {
    const header = this.table.headers[this.getColumnIndex(field)];
    return this.createIssue(header ?? field, this.getText(field), reason);
  }

  addWarning(field: Field, reason: string): void {
    this.warnings.push(this.describeIssue(field, reason));
  }

  rejectRow(field: Field, reason: string): never {
    throw new RejectedRowError(this.describeIssue(field, reason));
  }

  /** Returns -1 when the file has no column for `field`. */
  private getColumnIndex(field: Field): number {
    return this.table.columnIndexes.get(field) ?? -1;
  }

  private getCellText(field: Field): string {
    const cell = this.hasColumn(field) && this.row.cells[this.getColumnIndex(field)];
    return cell ? cleanCell(cell, field) : '';
  }

  /** A `--set` value never replaces what the row states in the other form. */
  private getDefaultText(field: Field): string {
    const text = this.table.defaultValues[field];
    return text && !ALTERNATIVE_FIELDS[field]?.some(other => this.getCellText(other)) ? text : '';
  }

  private rejectShiftedCell(index: number, problem: string): never {
    const reason = `${problem}; quote each cell that contains the separator`;
    throw new RejectedRowError(
      this.createIssue(`column ${index + 1}`, this.row.cells[index] ?? '', reason),
    );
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
