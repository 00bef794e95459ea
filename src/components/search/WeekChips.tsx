import type { ReactElement } from 'react';
import type { CalendarDate } from '@sunweeks/domain/calendarDate';
import { formatMonthDay } from '@sunweeks/domain/dateFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSummerWeeks } from '../../store/selectors/summerSelectors';
import { Chip } from '../common/Chip';
import { ChipGroup } from './ChipGroup';

interface WeekChipsProps {
  weekStart: CalendarDate | null;
  onChange: (weekStart: CalendarDate | null) => void;
}

export function WeekChips({ weekStart, onChange }: WeekChipsProps): ReactElement {
  const weeks = useAppSelector(selectSummerWeeks);
  return (
    <ChipGroup>
      <Chip
        role="radio"
        label="Any week"
        isSelected={weekStart === null}
        onPress={() => onChange(null)}
      />
      {weeks.map(({ start_date }) => (
        <Chip
          key={start_date}
          role="radio"
          label={formatMonthDay(start_date)}
          accessibilityLabel={`Week of ${formatMonthDay(start_date)}`}
          isSelected={start_date === weekStart}
          onPress={() => onChange(start_date)}
        />
      ))}
    </ChipGroup>
  );
}
