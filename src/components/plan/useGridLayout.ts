import { useCallback, useMemo, useState } from 'react';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import type { ChildPlan } from '@sunweeks/domain/plan';
import { listGridItems, type GridItem } from './gridItems';
import { computeGridLayout, type ContentHeights, type GridLayout } from './gridLayout';

/** Rounding to pixels changes a height when its item moves, which must not move it again. */
const HEIGHT_TOLERANCE = 1;

interface MeasuredGridLayout extends GridLayout<GridItem> {
  setContentHeight: (itemKey: string, height: number) => void;
}

/** Positions the items of `plans` from the content heights that they report. */
export function useGridLayout(plans: ChildPlan[], weeks: DateRange[]): MeasuredGridLayout {
  const [contentHeights, setContentHeights] = useState<ContentHeights>({});
  const itemColumns = useMemo(() => plans.map(plan => listGridItems(plan, weeks)), [plans, weeks]);

  const setContentHeight = useCallback((itemKey: string, height: number) => {
    setContentHeights(heights =>
      Math.abs(height - (heights[itemKey] ?? 0)) <= HEIGHT_TOLERANCE
        ? heights
        : { ...heights, [itemKey]: height },
    );
  }, []);

  return { ...computeGridLayout(itemColumns, weeks.length, contentHeights), setContentHeight };
}
