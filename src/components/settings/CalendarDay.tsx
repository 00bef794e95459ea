import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';
import { getIsoWeekday, MONDAY, SUNDAY } from '@sunweeks/domain/calendarDate';
import { formatCalendarDate } from '@sunweeks/domain/dateFormatting';
import { colors, MIN_TOUCH_TARGET_SIZE, radii, REDUCED_MAX_FONT_SCALE } from '../../theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** Replaces the library's day, which is 34 points tall and is announced as having "no entries". */
export function CalendarDay({
  date,
  marking = {},
  state,
  onPress,
}: CalendarDayProps): ReactElement | null {
  if (date === undefined) {
    return null;
  }
  const weekday = getIsoWeekday(date.dateString);
  const isBoundary = marking.startingDay || marking.endingDay;
  // The library reports the days of adjacent months as disabled.
  const isInMonth = state !== 'disabled';
  const textColor = isInMonth ? colors.text : colors.secondaryText;

  return (
    <Touchable
      label={formatCalendarDate(date.dateString, 'EEEE, MMMM d, yyyy')}
      aria-selected={marking.selected === true}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        marking.selected && styles.selectedDay,
        weekday === MONDAY && styles.monday,
        weekday === SUNDAY && styles.sunday,
      ]}
    >
      <View style={[styles.number, isBoundary && styles.boundaryNumber]}>
        <AppText
          variant={isInMonth || isBoundary ? 'cardTitle' : 'body'}
          color={isBoundary ? colors.inverseText : textColor}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', height: MIN_TOUCH_TARGET_SIZE },
  selectedDay: { backgroundColor: colors.selectedFill },
  monday: { borderTopLeftRadius: radii.input, borderBottomLeftRadius: radii.input },
  sunday: { borderTopRightRadius: radii.input, borderBottomRightRadius: radii.input },
  number: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  boundaryNumber: { borderRadius: radii.input, backgroundColor: colors.primary },
});
