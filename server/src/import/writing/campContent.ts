import { createHash } from 'node:crypto';
import { sessionSchema, type Camp, type Session } from '@sunweeks/domain/camp';
import stringifyWithSortedKeys from 'fast-json-stable-stringify';
import type { DocumentData } from 'firebase-admin/firestore';

/** A camp document without `import_hash` and `import_run_id`. */
export type CampContent = Omit<Camp, 'id'>;

/**
 * Returns the `import_hash` of a camp document, which covers every other field, known or not.
 * Stored hashes must stay verifiable, so another algorithm needs another version prefix.
 */
export function hashCamp({ import_hash, import_run_id, ...content }: DocumentData): string {
  return `v1:${createHash('sha256').update(stringifyWithSortedKeys(content)).digest('base64url')}`;
}

/** A document whose hash verifies is exactly what an import wrote, so it needs no validation. */
export function isUnedited(
  document: DocumentData,
): document is CampContent & { import_hash: string } {
  return hashCamp(document) === document.import_hash;
}

/** Returns the valid sessions of a document whose other fields a curator may have invalidated. */
export function parseStoredSessions({ sessions }: DocumentData): Session[] {
  return Array.isArray(sessions)
    ? sessions.flatMap(session => sessionSchema.safeParse(session).data ?? [])
    : [];
}
