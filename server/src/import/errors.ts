/** Stops the import before any write. The message tells the curator what to change. */
export class ImportError extends Error {}

/** Thrown by a value parser. The message starts with a verb, as in "must include a year". */
export class InvalidValueError extends Error {}

/** Describes one cell of a rejected row, or one cell whose value was not imported. */
export interface RowIssue {
  row_number: number;
  column: string;
  value: string;
  reason: string;
}

/** Rejects one row; the other rows are still imported. */
export class RejectedRowError extends Error {
  constructor(readonly issue: RowIssue) {
    super(issue.reason);
  }
}
