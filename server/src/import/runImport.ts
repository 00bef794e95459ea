import { formatCount, formatInteger } from '@sunweeks/domain/textFormatting';
import type { Firestore } from 'firebase-admin/firestore';
import { rebuildSearchIndex } from '../search/rebuildSearchIndex';
import { DATE_FIELDS } from './fields';
import type { ImportOptions } from './options';
import { parseListing, type Listing } from './parsing/parseListing';
import { readTable } from './reading/readTable';
import { createJsonSummary, formatCampReport, formatListingReport, formatSummary } from './report';
import type { CampOutcome } from './writing/planCampWrite';
import { writeCamps } from './writing/writeCamps';

type LinePrinter = (line: string) => void;

const EXIT_CODES = { complete: 0, refused: 1, partial: 2 };
const PROGRESS_LINE_COUNT = 10;

function findPruneRefusal({ rejectedRows, suppliedFields }: Listing): string | undefined {
  if (rejectedRows.length > 0) {
    return '--prune refuses a file with rejected rows, whose sessions it would withdraw.';
  }
  if (!DATE_FIELDS.some(field => suppliedFields.has(field))) {
    return '--prune refuses a file without a date column, because it would withdraw every session.';
  }
  return undefined;
}

function createProgressListener(
  campCount: number,
  printLine: LinePrinter,
): (count: number) => void {
  let printedStep = 0;
  return completedCampCount => {
    const step = Math.floor((completedCampCount * PROGRESS_LINE_COUNT) / campCount);
    if (step > printedStep) {
      printedStep = step;
      printLine(
        `Processed ${formatInteger(completedCampCount)} of ${formatCount(campCount, 'camp')}`,
      );
    }
  };
}

async function applyListing(
  firestore: Firestore,
  listing: Listing,
  options: ImportOptions,
  printLine: LinePrinter,
): Promise<CampOutcome[]> {
  try {
    const onProgress = createProgressListener(listing.camps.length, printLine);
    const outcomes = await writeCamps(firestore, listing, options, onProgress);
    outcomes
      .flatMap(outcome => formatCampReport(outcome, options))
      .forEach(line => printLine(line));
    // Also when no camp changed: an interrupted run may have written camps without indexing them.
    if (!options.isDryRun) {
      printLine('Rebuilding the search index…');
      const { warnings } = await rebuildSearchIndex(firestore);
      warnings.forEach(warning => printLine(`The search index omits ${warning}`));
    }
    return outcomes;
  } catch (error) {
    throw new Error(`The import was interrupted; run it again to complete it. ${String(error)}`, {
      cause: error,
    });
  }
}

/** Imports the file at `filePath`, prints the report, and returns the exit code. */
export async function runImport(
  firestore: Firestore,
  filePath: string,
  options: ImportOptions,
  printLine: LinePrinter,
): Promise<number> {
  printLine(`Reading ${filePath}…`);
  const listing = await parseListing(await readTable(filePath, options));
  formatListingReport(listing).forEach(line => printLine(line));

  const refusal = options.shouldPrune ? findPruneRefusal(listing) : undefined;
  const outcomes = refusal ? [] : await applyListing(firestore, listing, options, printLine);
  if (refusal || options.isDryRun) {
    printLine(`${refusal ?? 'Dry run.'} Nothing was written.`);
  }
  printLine(formatSummary(listing, outcomes));
  if (options.shouldPrintJson) {
    printLine(JSON.stringify(createJsonSummary(listing, outcomes)));
  }

  if (refusal) {
    return EXIT_CODES.refused;
  }
  const hasFailedCamp = outcomes.some(({ skipReason }) => skipReason && skipReason !== 'edited');
  return listing.rejectedRows.length > 0 || hasFailedCamp
    ? EXIT_CODES.partial
    : EXIT_CODES.complete;
}
