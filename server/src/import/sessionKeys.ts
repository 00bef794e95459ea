import type { DateRange } from '@sunweeks/domain/calendarDate';
import { compareText } from '@sunweeks/domain/compareText';
import { compareStartTimes } from '@sunweeks/domain/hours';
import type { ListedSession } from './parsing/readSession';

export function getDatesKey({ start_date, end_date }: DateRange): string {
  return `${start_date} ${end_date}`;
}

/** Returns a key that is equal only for sessions whose listed fields are all equal. */
export function getSessionKey(session: ListedSession): string {
  const { hours_text = '', price_text = '', register_url = '' } = session;
  return `${getDatesKey(session)}\n${hours_text}\n${price_text}\n${register_url}`;
}

/** Sorts chronologically, then by the other fields, so that the order of rows has no effect. */
export function sortSessions<Item extends ListedSession>(sessions: Item[]): Item[] {
  return sessions.toSorted(
    (left, right) =>
      compareText(left.start_date, right.start_date) ||
      compareStartTimes(left.hours_text, right.hours_text) ||
      compareText(getSessionKey(left), getSessionKey(right)),
  );
}
