import { getCalendarYear } from '@sunweeks/domain/calendarDate';
import { selectCurrentDate } from '../store/selectors/deviceSelectors';
import { useAppSelector } from './useAppStore';

export function useCurrentYear(): number {
  return getCalendarYear(useAppSelector(selectCurrentDate));
}
