import { useState, type ReactElement } from 'react';
import type { CalendarDate } from '@sunweeks/domain/calendarDate';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { filtersChanged } from '../../store/slices/searchSlice';
import { Sheet } from '../common/Sheet';
import { WeekChips } from './WeekChips';

interface WeekSheetProps {
  weekStart: CalendarDate | null;
  onHidden: () => void;
}

/** Opens when it mounts, and applies a week with one press. */
export function WeekSheet({ weekStart, onHidden }: WeekSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [isOpen, setIsOpen] = useState(true);

  function selectWeek(selectedWeekStart: CalendarDate | null): void {
    dispatch(filtersChanged({ weekStart: selectedWeekStart }));
    setIsOpen(false);
  }

  return (
    <Sheet
      isVisible={isOpen && isOnline}
      title="Which week?"
      subtitle="Each week starts on a Monday."
      onClose={() => setIsOpen(false)}
      onHidden={onHidden}
    >
      <WeekChips weekStart={weekStart} onChange={selectWeek} />
    </Sheet>
  );
}
