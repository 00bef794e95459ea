import type { DateRange } from '@sunweeks/domain/calendarDate';
import { RejectedRowError } from '../errors';
import { getDatesKey } from '../sessionKeys';
import { readDateRange } from './readSession';
import type { RowReader } from './RowReader';

/** Stands for a name or dates that a rejected row does not give, and matches any value. */
const WILDCARD = '*';

function readDatesKey(reader: RowReader): string | undefined {
  try {
    const dateRange = readDateRange(reader);
    return dateRange && getDatesKey(dateRange);
  } catch (error) {
    if (error instanceof RejectedRowError) {
      return WILDCARD;
    }
    throw error;
  }
}

/** Records which stored sessions the rejected rows may describe, by camp name and dates. */
export class RejectedSessionIndex {
  private readonly keys = new Set<string>();

  addRow(reader: RowReader): void {
    const datesKey = readDatesKey(reader);
    if (datesKey) {
      this.keys.add(`${datesKey} ${reader.getText('name').toLowerCase() || WILDCARD}`);
    }
  }

  mayContainSession(campName: string, session: DateRange): boolean {
    return [getDatesKey(session), WILDCARD].some(datesKey =>
      [campName.toLowerCase(), WILDCARD].some(name => this.keys.has(`${datesKey} ${name}`)),
    );
  }
}
