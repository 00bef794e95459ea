import type { Session } from '@sunweeks/domain/camp';
import type { DocumentData } from 'firebase-admin/firestore';
import { MAX_CAMP_BYTES } from '../limits';
import type { WriteOptions } from '../options';
import { normalizeTown } from '../parsing/gazetteer';
import type { ListedCamp, Listing } from '../parsing/parseListing';
import type { ListedSession } from '../parsing/readSession';
import { sortSessions } from '../sessionKeys';
import { hashCamp, isUnedited, parseStoredSessions, type CampContent } from './campContent';
import { keepUnsuppliedFields } from './keepUnsuppliedFields';
import { matchSessions } from './matchSessions';

export type SkipReason = 'edited' | 'id_conflict' | 'too_large';

export interface CampOutcome {
  camp: ListedCamp;
  status: 'created' | 'updated' | 'unchanged' | 'skipped';
  skipReason?: SkipReason;
  /** Stored sessions that the file lacks; withdrawn with `--prune`, otherwise kept. */
  unlistedSessions: Session[];
  deferredSessions: ListedSession[];
}

export interface CampWritePlan {
  outcome: CampOutcome;
  /** Absent when nothing is to be written. Lacks `import_run_id`. */
  document?: DocumentData;
  /** The size of `document` as JSON. */
  documentBytes?: number;
}

function skipCamp(camp: ListedCamp, skipReason: SkipReason): CampWritePlan {
  return {
    outcome: { camp, status: 'skipped', skipReason, unlistedSessions: [], deferredSessions: [] },
  };
}

/** Two sources can number their camps alike, and one must not replace the other's camp. */
function hasIdConflict({ hasSourceId, fields }: ListedCamp, stored: CampContent): boolean {
  return (
    hasSourceId &&
    fields.name.toLowerCase() !== stored.name.toLowerCase() &&
    normalizeTown(fields.town) !== normalizeTown(stored.town)
  );
}

/** Decides what to write for `camp`, given its stored document, if there is one. */
export function planCampWrite(
  camp: ListedCamp,
  storedDocument: DocumentData | undefined,
  listing: Listing,
  { shouldPrune, shouldOverwrite }: WriteOptions,
): CampWritePlan {
  const uneditedCamp = storedDocument && isUnedited(storedDocument) ? storedDocument : undefined;
  if (storedDocument && !uneditedCamp && !shouldOverwrite) {
    return skipCamp(camp, 'edited');
  }
  if (uneditedCamp && hasIdConflict(camp, uneditedCamp) && !shouldOverwrite) {
    return skipCamp(camp, 'id_conflict');
  }

  const { sessions, unlistedSessions, deferredSessions } = matchSessions(
    camp.id,
    camp.sessions,
    uneditedCamp?.sessions ?? parseStoredSessions(storedDocument ?? {}),
    session => listing.rejectedSessions.mayContainSession(camp.fields.name, session),
  );
  const listedContent = { ...camp.fields, active: true, sessions };
  const content = uneditedCamp
    ? keepUnsuppliedFields(listedContent, uneditedCamp, listing.suppliedFields)
    : listedContent;
  const keptSessions = shouldPrune ? [] : unlistedSessions;
  const json = JSON.stringify({
    ...content,
    sessions: sortSessions([...content.sessions, ...keptSessions]),
  });
  const documentBytes = Buffer.byteLength(json);
  if (documentBytes > MAX_CAMP_BYTES) {
    return skipCamp(camp, 'too_large');
  }

  // The JSON round trip drops undefined fields, which Firestore refuses.
  const document: DocumentData = JSON.parse(json);
  document.import_hash = hashCamp(document);
  const outcome = { camp, unlistedSessions, deferredSessions };
  if (document.import_hash === uneditedCamp?.import_hash) {
    return { outcome: { ...outcome, status: 'unchanged' } };
  }
  return {
    outcome: { ...outcome, status: storedDocument ? 'updated' : 'created' },
    document,
    documentBytes,
  };
}
