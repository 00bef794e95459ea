import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import {
  addCalendarDays,
  MONDAY,
  type CalendarDate,
  type DateRange,
} from '@sunweeks/domain/calendarDate';
import { DAYS_PER_WEEK } from '@sunweeks/domain/weeks';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '../../theme';
import { Card } from '../common/Card';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 2,
};

interface SummerCalendarProps {
  summer: DateRange;
  /** The calendar opens on this date's month. */
  initialDate: CalendarDate;
  onDatePress: (date: CalendarDate) => void;
}

function buildMarkedDates({ start_date, end_date }: DateRange): CalendarProps['markedDates'] {
  const markedDates: CalendarProps['markedDates'] = {};
  for (let date = start_date; date <= end_date; date = addCalendarDays(date, 1)) {
    markedDates[date] = {
      selected: true,
      startingDay: date === start_date,
      endingDay: date === end_date,
    };
  }
  return markedDates;
}

export function SummerCalendar({
  summer,
  initialDate,
  onDatePress,
}: SummerCalendarProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Calendar
        // The library reads `current` once, whereas it follows every change of its `initialDate`.
        current={initialDate}
        firstDay={MONDAY}
        disableMonthChange
        markedDates={buildMarkedDates(summer)}
        onDayPress={day => onDatePress(day.dateString)}
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the card extends into the screen's padding, so that each day is 44 points wide.
  card: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * MIN_TOUCH_TARGET_SIZE + 2 * spacing.xs,
    alignSelf: 'center',
    padding: spacing.xs,
  },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
