import { parse as parseUuid, v5 as createUuidV5, validate as isUuid } from 'uuid';
import { normalizeTown } from './parsing/gazetteer';
import type { CampRow } from './parsing/readCampRow';
import type { ListedSession } from './parsing/readSession';

// Saves and assignments refer to these ids. A change to the namespace or to a key's format would
// make the next import duplicate every camp.
const CATALOG_ID_NAMESPACE = parseUuid('0b7e6c1d-52a4-4f39-8e27-9d3c41a6f580');

function deriveUuid(key: string): string {
  return createUuidV5(Buffer.from(key), CATALOG_ID_NAMESPACE);
}

/** Returns a key that is equal for all rows of one camp. */
export function getCampKey(row: CampRow): string {
  if (row.explicitId) {
    return row.explicitId;
  }
  const { zip, state } = row.location;
  return JSON.stringify([
    row.name.toLowerCase(),
    row.address.toLowerCase(),
    // The typed town, so that an update of the ZIP table changes no id.
    normalizeTown(row.reader.getText('town')),
    // Without a ZIP, only the state distinguishes two towns that share a name.
    zip || state,
    row.ageRange.min_age,
    row.ageRange.max_age,
  ]);
}

/** A `camp_id` that is a UUID is the document id itself, so a file can address a stored camp. */
export function createCampId(campKey: string): string {
  return isUuid(campKey) ? campKey : deriveUuid(campKey);
}

/**
 * The id is derived, so a session that is withdrawn and listed again regains its assignments.
 * `collisionCount` selects another id when the previous one is in use.
 */
export function createSessionId(
  campId: string,
  { start_date, end_date, hours_text = '' }: ListedSession,
  collisionCount: number,
): string {
  const sessionKey = [campId, start_date, end_date, collisionCount, hours_text.toLowerCase()];
  return deriveUuid(sessionKey.join(' '));
}
