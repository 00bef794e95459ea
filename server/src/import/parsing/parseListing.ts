import { groupBy } from '../collections';
import { RejectedRowError, type RowIssue } from '../errors';
import { DATE_FIELDS, FIELDS, type Field } from '../fields';
import { createCampId, getCampKey } from '../ids';
import { getIgnoredHeaders, hasField, type Table } from '../reading/table';
import { findDayFirstDate } from '../values/dateOrder';
import { loadGazetteer } from './gazetteer';
import { findCampConflict, mergeCampFields, mergeSessions, type CampFields } from './mergeCampRows';
import { readCampRow, type CampRow } from './readCampRow';
import type { ListedSession } from './readSession';
import { RejectedSessionIndex } from './RejectedSessionIndex';
import { RowReader } from './RowReader';
import { validateDefaultValues } from './validateDefaultValues';

export interface ListedCamp {
  id: string;
  firstRowNumber: number;
  /** True when `id` derives from a `camp_id` such as "101", which another source may also use. */
  hasSourceId: boolean;
  fields: CampFields;
  sessions: ListedSession[];
}

/** The contents of one file, independent of the stored catalog. */
export interface Listing {
  rowCount: number;
  camps: ListedCamp[];
  rejectedRows: RowIssue[];
  rejectedSessions: RejectedSessionIndex;
  warnings: RowIssue[];
  /** The fields that have a column or a `--set` value. */
  suppliedFields: ReadonlySet<Field>;
  ignoredHeaders: string[];
  ignoredSheetNames: string[];
}

function* iterateDateTexts(readers: RowReader[]): Generator<string> {
  for (const reader of readers) {
    yield* DATE_FIELDS.map(field => reader.getText(field));
  }
}

function addRejectedRow(listing: Listing, reader: RowReader, issue: RowIssue): void {
  listing.rejectedRows.push(issue);
  listing.rejectedSessions.addRow(reader);
}

function addCamps(listing: Listing, campRows: CampRow[]): void {
  for (const [campKey, rows] of groupBy(campRows, getCampKey)) {
    const fields = mergeCampFields(rows);
    const sessions = mergeSessions(rows, fields.website_url);
    const conflict = findCampConflict(rows, sessions.length);
    if (conflict) {
      for (const { reader } of rows) {
        addRejectedRow(listing, reader, reader.describeIssue(conflict.field, conflict.reason));
      }
      continue;
    }
    const [{ explicitId, reader }] = rows;
    const id = createCampId(campKey);
    const hasSourceId = explicitId !== '' && explicitId !== id;
    listing.camps.push({ id, firstRowNumber: reader.row.rowNumber, hasSourceId, fields, sessions });
    rows.forEach(row => listing.warnings.push(...row.reader.warnings));
  }
}

export async function parseListing(table: Table): Promise<Listing> {
  const gazetteer = await loadGazetteer();
  validateDefaultValues(table.defaultValues, gazetteer);
  const listing: Listing = {
    rowCount: table.rows.length,
    camps: [],
    rejectedRows: [],
    rejectedSessions: new RejectedSessionIndex(),
    warnings: [],
    suppliedFields: new Set(FIELDS.filter(field => hasField(table, field))),
    ignoredHeaders: getIgnoredHeaders(table),
    ignoredSheetNames: table.ignoredSheetNames,
  };
  const readers = table.rows.map(row => new RowReader(table, row));
  const dayFirstDate = findDayFirstDate(iterateDateTexts(readers));
  const campRows: CampRow[] = [];
  for (const reader of readers) {
    try {
      campRows.push(readCampRow(reader, gazetteer, dayFirstDate));
    } catch (error) {
      if (!(error instanceof RejectedRowError)) {
        throw error;
      }
      addRejectedRow(listing, reader, error.issue);
    }
  }
  addCamps(listing, campRows);
  for (const issues of [listing.rejectedRows, listing.warnings]) {
    issues.sort((left, right) => left.row_number - right.row_number);
  }
  return listing;
}
