import { compareDateRanges, getCalendarYear, type DateRange } from './calendarDate';
import { formatDateRange, formatMonthDay } from './dateFormatting';
import type { ChildPlan, PlanEntry } from './plan';
import { estimateCost, formatCostEstimate } from './planCost';
import { describeEntry, formatMark } from './planFormatting';
import { summarizePrices } from './prices';
import { formatCount, formatList, joinMetadata } from './textFormatting';

/** Returns "Jun 7 – Aug 29 · About $2,140". */
export function formatPlanSummary(plans: readonly ChildPlan[], summer: DateRange): string {
  const estimate = estimateCost(plans.flatMap(plan => plan.entries));
  return joinMetadata([formatDateRange(summer), formatCostEstimate(estimate)]);
}

function formatEntryLine(entry: PlanEntry): string {
  const { scheduleTexts, marks } = describeEntry(entry);
  const texts = [
    entry.camp_name,
    ...scheduleTexts,
    summarizePrices([entry]),
    ...marks.map(formatMark),
  ];
  // A line break in catalog text would read as another entry.
  return `• ${formatDateRange(entry)}: ${joinMetadata(texts)}`.replace(/\s+/g, ' ');
}

function formatChildSection(plan: ChildPlan, year: number): string {
  const weekLines = [
    ...plan.openWeeks.map(week => ({
      ...week,
      text: `• Week of ${formatMonthDay(week.start_date)}: Open`,
    })),
    ...plan.entries.map(entry => ({ ...entry, text: formatEntryLine(entry) })),
  ].sort(compareDateRanges);
  const outsideLines = plan.outsideEntries
    .filter(entry => getCalendarYear(entry.start_date) === year)
    .map(formatEntryLine);
  const openWeekCount = plan.openWeeks.length;
  const coverageText =
    openWeekCount === 0 ? 'every week planned' : formatCount(openWeekCount, 'open week');
  return [
    `${plan.child.first_name} (${coverageText})`,
    ...weekLines.map(line => line.text),
    ...(outsideLines.length > 0 ? [`Also in ${year}:`, ...outsideLines] : []),
  ].join('\n');
}

/** Returns the plan as plain text for a message or an email. */
export function formatSharedPlan(
  plans: readonly ChildPlan[],
  summer: DateRange,
): { title: string; message: string } {
  const year = getCalendarYear(summer.start_date);
  const title = `Summer ${year} for ${formatList(plans.map(plan => plan.child.first_name))}`;
  const sections = plans.map(plan => formatChildSection(plan, year));
  return {
    title,
    message: [`${title}\n${formatPlanSummary(plans, summer)}`, ...sections].join('\n\n'),
  };
}
