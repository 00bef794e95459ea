import { doRangesOverlap, type CalendarDate } from './calendarDate';
import type { Camp, Session } from './camp';
import { doesCoverWeek } from './weekCoverage';
import { getWeekRange } from './weeks';

const WEB_URL_PATTERN = /^https?:\/\/[^\s/]/i;

export function hasSessionEnded(session: Session, currentDate: CalendarDate): boolean {
  return session.end_date < currentDate;
}

function findWeekSession(sessions: Session[], weekStart: CalendarDate): Session | undefined {
  return (
    sessions.find(session => doesCoverWeek(session, weekStart)) ??
    sessions.find(session => doRangesOverlap(session, getWeekRange(weekStart)))
  );
}

/** Returns the session in the week of `weekStart`, else the next to start, else one in progress. */
export function getDefaultSession(
  sessions: Session[],
  currentDate: CalendarDate,
  weekStart?: CalendarDate,
): Session | undefined {
  return (
    (weekStart === undefined ? undefined : findWeekSession(sessions, weekStart)) ??
    sessions.find(session => session.start_date >= currentDate) ??
    sessions.find(session => !hasSessionEnded(session, currentDate))
  );
}

/** Returns the session's URL, else the camp's. Only http and https URLs count. */
export function getRegistrationUrl(camp: Camp, session: Session | undefined): string | undefined {
  return [session?.register_url, camp.website_url]
    .map(url => url?.trim() ?? '')
    .find(url => WEB_URL_PATTERN.test(url));
}
