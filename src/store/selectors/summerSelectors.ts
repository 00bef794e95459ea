import { createSelector } from '@reduxjs/toolkit';
import { getCalendarYear } from '@sunweeks/domain/calendarDate';
import { listWeeks } from '@sunweeks/domain/weeks';
import type { RootState } from '../storeTypes';
import { selectPlannedSummer } from './documentSelectors';

export const selectSummerWeeks = createSelector([selectPlannedSummer], listWeeks);

export function selectSummerYear(state: RootState): number {
  return getCalendarYear(selectPlannedSummer(state).start_date);
}
