import { getCalendarYear, type DateRange } from './calendarDate';
import { getConflictSeverity, type ConflictKind, type ConflictSeverity } from './conflicts';
import { formatDateRange, formatMonthDay, formatWeekdayRange } from './dateFormatting';
import { formatHoursText } from './hours';
import type { PlanEntry } from './plan';
import { formatList } from './textFormatting';
import { getWeekdayRange } from './weeks';

export interface EntryMark {
  kind: ConflictSeverity | 'withdrawn' | 'dates_changed';
  label: string;
  explanation?: string;
}

function isWithin(inner: DateRange, outer: DateRange): boolean {
  return inner.start_date >= outer.start_date && inner.end_date <= outer.end_date;
}

/** Returns "Wed–Fri only" or "First week: Sun only", or null when Monday to Friday is covered. */
export function formatPartialWeek(session: DateRange, week: DateRange): string | null {
  if (isWithin(getWeekdayRange(week.start_date), session)) {
    return null;
  }
  if (isWithin(session, week)) {
    return `${formatWeekdayRange(session)} only`;
  }
  return session.start_date > week.start_date
    ? `First week: ${formatWeekdayRange({ ...week, start_date: session.start_date })} only`
    : `Last week: ${formatWeekdayRange({ ...week, end_date: session.end_date })} only`;
}

/** Returns null when the row of `entry` already implies its dates. */
function formatEntryDates(entry: PlanEntry): string | null {
  const [firstWeek] = entry.weeks;
  if (firstWeek === undefined) {
    return `${formatDateRange(entry)}, ${getCalendarYear(entry.end_date)}`;
  }
  const isImplied =
    isWithin(entry, firstWeek) && entry.format !== 'overnight' && !entry.hasChangedDates;
  return isImplied ? null : formatDateRange(entry);
}

/** Returns the partial weeks and the hours of a listed session. */
function listScheduleTexts(entry: PlanEntry): string[] {
  if (entry.isWithdrawn) {
    return [];
  }
  const partialWeekTexts = entry.weeks.flatMap(week => formatPartialWeek(entry, week) ?? []);
  return [...partialWeekTexts, formatHoursText(entry.hours_text)].filter(text => text !== '');
}

function getConflictMark(kinds: readonly ConflictKind[]): EntryMark | null {
  const severity = getConflictSeverity(kinds);
  if (severity !== 'possible_clash') {
    return severity && { kind: severity, label: 'Clash' };
  }
  const differences = [
    ...(kinds.includes('different_days') ? ['days'] : []),
    ...(kinds.includes('different_hours') ? ['hours'] : []),
  ];
  return {
    kind: severity,
    label: 'Possible clash',
    explanation: `different ${formatList(differences)}`,
  };
}

function listEntryMarks(entry: PlanEntry): EntryMark[] {
  const marks: (EntryMark | null)[] = [
    getConflictMark(entry.conflictKinds),
    entry.isWithdrawn ? { kind: 'withdrawn', label: 'Session no longer listed' } : null,
    entry.hasChangedDates ? { kind: 'dates_changed', label: 'Dates changed' } : null,
  ];
  return marks.filter(mark => mark !== null);
}

export interface EntryDescription {
  dateText: string | null;
  scheduleTexts: string[];
  marks: EntryMark[];
}

export function describeEntry(entry: PlanEntry): EntryDescription {
  return {
    dateText: formatEntryDates(entry),
    scheduleTexts: listScheduleTexts(entry),
    marks: listEntryMarks(entry),
  };
}

/** Returns "Clash" or "Possible clash (different days)". */
export function formatMark({ label, explanation }: EntryMark): string {
  return explanation === undefined ? label : `${label} (${explanation})`;
}

/** Returns "week of Jul 6", "weeks of Jul 6 and Jul 13" or "weeks of Jul 6 to Jul 27". */
export function formatWeeks(consecutiveWeeks: readonly DateRange[]): string {
  const dateTexts = consecutiveWeeks.map(week => formatMonthDay(week.start_date));
  if (dateTexts.length > 2) {
    return `weeks of ${dateTexts[0]} to ${dateTexts.at(-1)}`;
  }
  return `${dateTexts.length === 1 ? 'week' : 'weeks'} of ${formatList(dateTexts)}`;
}
