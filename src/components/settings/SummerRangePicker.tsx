import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { CalendarDate, DateRange } from '@sunweeks/domain/calendarDate';
import { formatCalendarDate } from '@sunweeks/domain/dateFormatting';
import { formatSummer, setSummerEnd, setSummerStart } from '@sunweeks/domain/summerForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { SummerCalendar } from './SummerCalendar';

type Boundary = keyof DateRange;

const BOUNDARIES: { boundary: Boundary; label: string }[] = [
  { boundary: 'start_date', label: 'Starts' },
  { boundary: 'end_date', label: 'Ends' },
];

interface SummerRangePickerProps {
  summer: DateRange;
  defaultSummer: DateRange;
  onChange: (summer: DateRange) => void;
}

export function SummerRangePicker({
  summer,
  defaultSummer,
  onChange,
}: SummerRangePickerProps): ReactElement {
  const currentYear = useCurrentYear();
  const [activeBoundary, setActiveBoundary] = useState<Boundary>('start_date');
  const [calendarKey, setCalendarKey] = useState(0);
  const instruction = `Tap the ${activeBoundary === 'start_date' ? 'first' : 'last'} week of your summer.`;
  useAnnouncement(instruction);

  /** Also remounts the calendar, which opens it on the month of `boundary`. */
  function showBoundary(boundary: Boundary): void {
    setActiveBoundary(boundary);
    setCalendarKey(calendarKey + 1);
  }

  function selectDate(date: CalendarDate): void {
    const isStart = activeBoundary === 'start_date' || date < summer.start_date;
    onChange(isStart ? setSummerStart(summer, date) : setSummerEnd(summer, date));
    setActiveBoundary('end_date');
  }

  function restoreDefault(): void {
    onChange(defaultSummer);
    showBoundary('start_date');
  }

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Date to change" style={styles.boundaries}>
        {BOUNDARIES.map(({ boundary, label }) => {
          const isActive = boundary === activeBoundary;
          const dateText = formatCalendarDate(summer[boundary], 'EEE, MMM d');
          return (
            <Touchable
              key={boundary}
              role="radio"
              label={`${label} ${dateText}`}
              aria-checked={isActive}
              onPress={() => showBoundary(boundary)}
              style={[styles.boundary, isActive && styles.activeBoundary]}
            >
              <AppText variant="label" color={isActive ? colors.primary : colors.secondaryText}>
                {label}
              </AppText>
              <AppText variant="cardTitle">{dateText}</AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText color={colors.secondaryText}>{instruction}</AppText>
      <SummerCalendar
        key={calendarKey}
        summer={summer}
        initialDate={summer[activeBoundary]}
        onDatePress={selectDate}
      />
      {!shallowEqual(summer, defaultSummer) && (
        <TextButton
          label={`Reset to ${formatSummer(defaultSummer, currentYear)}`}
          onPress={restoreDefault}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  boundaries: { flexDirection: 'row', gap: spacing.md },
  boundary: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  activeBoundary: { borderColor: colors.primary },
});
