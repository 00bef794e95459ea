import type { CalendarDate } from '@sunweeks/domain/calendarDate';
import type { RootState } from '../storeTypes';

export function selectIsOnline(state: RootState): boolean {
  return state.device.isOnline;
}

export function selectCurrentDate(state: RootState): CalendarDate {
  return state.device.currentDate;
}
