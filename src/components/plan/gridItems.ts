import { doRangesOverlap, type DateRange } from '@sunweeks/domain/calendarDate';
import type { ChildPlan, PlanEntry } from '@sunweeks/domain/plan';

export interface RowSpan {
  key: string;
  firstRowIndex: number;
  lastRowIndex: number;
}

export type GridItem = RowSpan &
  (
    | { type: 'assignment'; entry: PlanEntry }
    | { type: 'open_week'; week: DateRange; isCellOccupied: boolean }
  );

function isMultiRow(span: RowSpan): boolean {
  return span.lastRowIndex > span.firstRowIndex;
}

/** Within a cell, the items that continue into the next row come last, the longest first. */
function compareItems(left: GridItem, right: GridItem): number {
  return (
    left.firstRowIndex - right.firstRowIndex ||
    Number(isMultiRow(left)) - Number(isMultiRow(right)) ||
    right.lastRowIndex - left.lastRowIndex
  );
}

/** Returns the items of one child's column, from top to bottom. */
export function listGridItems(plan: ChildPlan, summerWeeks: readonly DateRange[]): GridItem[] {
  function getRowSpan(key: string, range: DateRange, rowCount: number): RowSpan {
    const firstRowIndex = summerWeeks.findIndex(week => doRangesOverlap(week, range));
    return { key, firstRowIndex, lastRowIndex: firstRowIndex + rowCount - 1 };
  }

  const assignmentItems = plan.entries.map((entry): GridItem => ({
    ...getRowSpan(entry.id, entry, entry.weeks.length),
    type: 'assignment',
    entry,
  }));
  const openWeekItems = plan.openWeeks.map((week): GridItem => ({
    ...getRowSpan(`${plan.child.id}/${week.start_date}`, week, 1),
    type: 'open_week',
    week,
    isCellOccupied: plan.entries.some(entry => doRangesOverlap(entry, week)),
  }));
  return [...assignmentItems, ...openWeekItems].sort(compareItems);
}
