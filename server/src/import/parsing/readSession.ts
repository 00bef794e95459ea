import type { DateRange } from '@sunweeks/domain/calendarDate';
import type { Session } from '@sunweeks/domain/camp';
import { DATE_FIELDS } from '../fields';
import { hasNumericDate } from '../values/dateOrder';
import { createDateRange, extractLocalTime, parseDate, parseDateRange } from '../values/dates';
import { joinTimes } from '../values/hours';
import { normalizePrice } from '../values/prices';
import type { RowReader } from './RowReader';

/** A session as a file lists it, before it is matched to a stored id. */
export type ListedSession = Omit<Session, 'id'>;

export function readDateRange(reader: RowReader): DateRange | undefined {
  if (reader.getText('end_date')) {
    const startDate = reader.readRequired('start_date', parseDate, 'is required with an end date');
    return reader.readRequired('end_date', text => createDateRange(startDate, parseDate(text)));
  }
  const startRange = reader.readOptional('start_date', parseDateRange);
  if (startRange && startRange.start_date < startRange.end_date) {
    return startRange;
  }
  if (startRange && !reader.getText('dates')) {
    reader.rejectRow('end_date', 'is required with a start date');
  }
  return reader.readOptional('dates', parseDateRange);
}

function readHours(reader: RowReader): string {
  const startTime = reader.readText('start_time');
  const endTime = reader.readText('end_time');
  // Beside a pair of times, an "Hours" column may hold the duration.
  if (startTime && endTime) {
    return joinTimes(startTime, endTime);
  }
  return (
    reader.readText('hours_text') ||
    joinTimes(
      startTime || extractLocalTime(reader.getText('start_date')),
      endTime || extractLocalTime(reader.getText('end_date')),
    )
  );
}

/** Returns undefined for a row without dates. `dayFirstDate` is from `findDayFirstDate`. */
export function readSession(
  reader: RowReader,
  dayFirstDate: string | undefined,
): ListedSession | undefined {
  const ambiguousField =
    dayFirstDate && DATE_FIELDS.find(field => hasNumericDate(reader.getText(field)));
  if (ambiguousField) {
    reader.rejectRow(
      ambiguousField,
      `must be written as YYYY-MM-DD, because this file puts the day first in "${dayFirstDate}"`,
    );
  }
  const dateRange = readDateRange(reader);
  return (
    dateRange && {
      start_date: dateRange.start_date,
      end_date: dateRange.end_date,
      hours_text: readHours(reader) || undefined,
      price_text: reader.readOptional('price_text', normalizePrice),
      register_url: reader.readUrl('register_url'),
    }
  );
}
