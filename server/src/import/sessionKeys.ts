import type { DateRange } from '@sunweeks/domain/calendarDate';
import { parseHours } from '@sunweeks/domain/hours';
import type { ListedSession } from './parsing/readSession';
import { compareText } from './values/text';

export function getDatesKey({ start_date, end_date }: DateRange): string {
  return `${start_date} ${end_date}`;
}

/** Returns a key that is equal only for sessions whose listed fields are all equal. */
export function getSessionKey(session: ListedSession): string {
  const { hours_text = '', price_text = '', register_url = '' } = session;
  return `${getDatesKey(session)}\n${hours_text}\n${price_text}\n${register_url}`;
}

function getStartTime(session: ListedSession): string {
  return parseHours(session.hours_text)?.start_time ?? '';
}

/** Sorts chronologically, then by the other fields, so that the order of rows has no effect. */
export function sortSessions<Item extends ListedSession>(sessions: Item[]): Item[] {
  return sessions.toSorted(
    (left, right) =>
      compareText(left.start_date, right.start_date) ||
      compareText(getStartTime(left), getStartTime(right)) ||
      compareText(getSessionKey(left), getSessionKey(right)),
  );
}
