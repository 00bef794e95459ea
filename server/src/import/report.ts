import { formatCount, formatInteger } from '@sunweeks/domain/textFormatting';
import type { RowIssue } from './errors';
import { KIBIBYTE, MAX_CAMP_BYTES } from './limits';
import type { WriteOptions } from './options';
import type { Listing } from './parsing/parseListing';
import type { ListedSession } from './parsing/readSession';
import { quoteAll } from './values/text';
import type { CampOutcome, SkipReason } from './writing/planCampWrite';

/** The last line of the output with `--json`. */
export interface JsonSummary {
  row_count: number;
  camp_count: number;
  session_count: number;
  changed_camp_count: number;
  rejected_rows: RowIssue[];
}

const MAX_PRINTED_WARNING_COUNT = 50;

const SKIP_EXPLANATIONS: Record<SkipReason, string> = {
  edited: 'a curator edited it since its import; --overwrite replaces it',
  id_conflict:
    'its camp_id belongs to a camp with another name and town; --overwrite replaces that camp',
  too_large: `it would exceed ${MAX_CAMP_BYTES / KIBIBYTE} KiB; split it, or withdraw old sessions with --prune`,
};

function countSessions(listing: Listing): number {
  return listing.camps.reduce((count, camp) => count + camp.sessions.length, 0);
}

function countOutcomes(outcomes: CampOutcome[], status: CampOutcome['status']): number {
  return outcomes.filter(outcome => outcome.status === status).length;
}

function formatIssue({ row_number, column, value, reason }: RowIssue): string {
  return `row ${row_number}: ${column} ${JSON.stringify(value)} ${reason}`;
}

function formatSession({ start_date, end_date, hours_text }: ListedSession): string {
  return `${start_date} to ${end_date}${hours_text ? ` (${hours_text})` : ''}`;
}

/** Describes what was read from the file, and what was left out. */
export function formatListingReport(listing: Listing): string[] {
  const { rowCount, camps, ignoredHeaders, ignoredSheetNames, warnings, rejectedRows } = listing;
  const lines = [
    `Read ${formatCount(rowCount, 'row')}: ${formatCount(camps.length, 'camp')} with ` +
      formatCount(countSessions(listing), 'session'),
  ];
  if (ignoredSheetNames.length > 0) {
    lines.push(`Ignored sheets: ${quoteAll(ignoredSheetNames)}`);
  }
  if (ignoredHeaders.length > 0) {
    lines.push(`Ignored columns: ${quoteAll(ignoredHeaders)}; --column "Header=field" imports one`);
  }
  for (const warning of warnings.slice(0, MAX_PRINTED_WARNING_COUNT)) {
    lines.push(`Ignored a value in ${formatIssue(warning)}`);
  }
  if (warnings.length > MAX_PRINTED_WARNING_COUNT) {
    lines.push(`Ignored ${formatCount(warnings.length - MAX_PRINTED_WARNING_COUNT, 'more value')}`);
  }
  return lines.concat(rejectedRows.map(issue => `Rejected ${formatIssue(issue)}`));
}

/** Describes a skipped camp, or the sessions on which the file and the catalog disagree. */
export function formatCampReport(
  { camp, skipReason, unlistedSessions, deferredSessions }: CampOutcome,
  { shouldPrune }: WriteOptions,
): string[] {
  const campLabel = `"${camp.fields.name}" (row ${camp.firstRowNumber}, camps/${camp.id})`;
  if (skipReason) {
    return [`Skipped ${campLabel}: ${SKIP_EXPLANATIONS[skipReason]}`];
  }
  const action = shouldPrune ? 'withdrawn' : 'kept; --prune withdraws it';
  return [
    ...unlistedSessions.map(
      session =>
        `${campLabel}: session ${formatSession(session)} is not in the file and is ${action}`,
    ),
    ...deferredSessions.map(
      session =>
        `${campLabel}: session ${formatSession(session)} is not imported until the rejected ` +
        'rows are corrected, because one of them may have the same dates',
    ),
  ];
}

export function formatSummary(listing: Listing, outcomes: CampOutcome[]): string {
  const campCounts = (['created', 'updated', 'unchanged', 'skipped'] as const).map(
    status => `${formatInteger(countOutcomes(outcomes, status))} ${status}`,
  );
  return `Camps: ${campCounts.join(', ')}. Rows: ${formatInteger(listing.rejectedRows.length)} rejected.`;
}

export function createJsonSummary(listing: Listing, outcomes: CampOutcome[]): JsonSummary {
  return {
    row_count: listing.rowCount,
    camp_count: listing.camps.length,
    session_count: countSessions(listing),
    changed_camp_count: countOutcomes(outcomes, 'created') + countOutcomes(outcomes, 'updated'),
    rejected_rows: listing.rejectedRows,
  };
}
