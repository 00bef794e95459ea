import type { Camp } from './camp';
import type { ScheduledSession } from './conflicts';
import type { Assignment } from './userDocuments';

/** An assignment with the catalog's current name, dates, hours and price, where they are known. */
export interface ResolvedAssignment extends Assignment, ScheduledSession {
  price_text?: string;
  /** A withdrawn session counts toward no coverage, conflict or cost. */
  isWithdrawn: boolean;
  /** True when the catalog's dates differ from those that the parent assigned. */
  hasChangedDates: boolean;
}

/** `camp` is null while it has not loaded, and for a removed camp whose data is gone. */
export function resolveAssignment(
  assignment: Assignment,
  camp: Camp | null,
  isCampRemoved: boolean,
): ResolvedAssignment {
  const storedFields = {
    ...assignment,
    camp_name: camp?.name ?? assignment.camp_name,
    format: camp?.format,
  };
  const session = camp?.sessions.find(({ id }) => id === assignment.session_id);
  if (isCampRemoved || session === undefined) {
    return { ...storedFields, isWithdrawn: isCampRemoved || camp !== null, hasChangedDates: false };
  }
  const { start_date, end_date, hours_text, price_text } = session;
  return {
    ...storedFields,
    start_date,
    end_date,
    hours_text,
    price_text,
    isWithdrawn: false,
    hasChangedDates: start_date !== assignment.start_date || end_date !== assignment.end_date,
  };
}
