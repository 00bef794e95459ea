import type { Session } from '@sunweeks/domain/camp';
import { parseHours } from '@sunweeks/domain/hours';
import { groupBy } from '../collections';
import { createSessionId } from '../ids';
import type { ListedSession } from '../parsing/readSession';
import { getDatesKey, getSessionKey } from '../sessionKeys';

export interface SessionMatchResult {
  /** The listed sessions, each with the id of its stored session or a new id. */
  sessions: Session[];
  /** The stored sessions that no listed session matches. */
  unlistedSessions: Session[];
  /** Listed sessions that are not written, because a rejected row may own the same stored id. */
  deferredSessions: ListedSession[];
}

/** Equal for "9-3" and "9:00 AM - 3:00 PM" on the same dates. */
function getScheduleKey(session: ListedSession): string {
  const hoursText = session.hours_text ?? '';
  return getDatesKey(session) + JSON.stringify(parseHours(hoursText) ?? hoursText.toLowerCase());
}

/** From the strictest key to the loosest: sessions can share a schedule and differ in URL or price. */
const MATCH_KEY_GETTERS: ((session: ListedSession) => string)[] = [
  getSessionKey,
  session => `${getScheduleKey(session)} ${session.register_url ?? session.price_text}`,
  session => `${getScheduleKey(session)} ${session.price_text}`,
  getScheduleKey,
];

/**
 * Assigns ids to `listedSessions`: by dates and hours, then by dates alone where exactly one stored
 * and one listed session remain with those dates.
 */
export function matchSessions(
  campId: string,
  listedSessions: ListedSession[],
  storedSessions: Session[],
  mayBeInRejectedRow: (storedSession: Session) => boolean,
): SessionMatchResult {
  const unmatchedListed = new Set(listedSessions);
  const unmatchedStored = new Map(storedSessions.map(session => [session.id, session]));
  const sessionsById = new Map<string, Session>();
  const deferredSessions: ListedSession[] = [];

  function assignId(listedSession: ListedSession, id: string): void {
    sessionsById.set(id, { id, ...listedSession });
    unmatchedListed.delete(listedSession);
    unmatchedStored.delete(id);
  }

  function matchByKey(getKey: (session: ListedSession) => string): void {
    if (unmatchedStored.size === 0) {
      return;
    }
    const storedGroups = groupBy(unmatchedStored.values(), getKey);
    for (const listedSession of unmatchedListed) {
      const storedSession = storedGroups.get(getKey(listedSession))?.shift();
      if (storedSession) {
        assignId(listedSession, storedSession.id);
      }
    }
  }

  function matchByUniqueDates(): void {
    const listedGroups = groupBy(unmatchedListed, getDatesKey);
    for (const [datesKey, storedGroup] of groupBy(unmatchedStored.values(), getDatesKey)) {
      const listedGroup = listedGroups.get(datesKey);
      if (storedGroup.length !== 1 || listedGroup?.length !== 1) {
        continue;
      }
      if (mayBeInRejectedRow(storedGroup[0])) {
        deferredSessions.push(listedGroup[0]);
        unmatchedListed.delete(listedGroup[0]);
      } else {
        assignId(listedGroup[0], storedGroup[0].id);
      }
    }
  }

  function findAvailableId(listedSession: ListedSession, collisionCount = 0): string {
    const id = createSessionId(campId, listedSession, collisionCount);
    const storedSession = unmatchedStored.get(id);
    // A stored session with this id and other dates is this session, after a curator's edit.
    const isAvailable = storedSession
      ? getDatesKey(storedSession) !== getDatesKey(listedSession)
      : !sessionsById.has(id);
    return isAvailable ? id : findAvailableId(listedSession, collisionCount + 1);
  }

  MATCH_KEY_GETTERS.forEach(matchByKey);
  matchByUniqueDates();
  unmatchedListed.forEach(listedSession => assignId(listedSession, findAvailableId(listedSession)));
  return {
    sessions: [...sessionsById.values()],
    unlistedSessions: [...unmatchedStored.values()],
    deferredSessions,
  };
}
