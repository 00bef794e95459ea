import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import { formatCalendarDate } from '@sunweeks/domain/dateFormatting';
import { colors, radii } from '../../theme';
import { AppText } from './AppText';

/** A month with a smaller fraction of the bar is too narrow for its label. */
const MIN_LABELLED_FRACTION = 0.15;

interface WeekBarProps {
  weeks: DateRange[];
  isWeekFilled: (week: DateRange) => boolean;
  color?: string;
}

function countWeeksByMonth(weeks: DateRange[]): Map<string, number> {
  const weekCounts = new Map<string, number>();
  for (const week of weeks) {
    const monthStart = `${week.start_date.slice(0, 7)}-01`;
    weekCounts.set(monthStart, (weekCounts.get(monthStart) ?? 0) + 1);
  }
  return weekCounts;
}

/** One segment for each summer week. Screen readers skip it, so state the same fact in a label. */
export function WeekBar({
  weeks,
  isWeekFilled,
  color = colors.decoration,
}: WeekBarProps): ReactElement {
  return (
    <View aria-hidden>
      <View style={styles.segments}>
        {weeks.map(week => (
          <View
            key={week.start_date}
            style={[styles.segment, isWeekFilled(week) && { backgroundColor: color }]}
          />
        ))}
      </View>
      <View style={styles.months}>
        {[...countWeeksByMonth(weeks)].map(([monthStart, weekCount]) => (
          <AppText
            key={monthStart}
            variant="caption"
            color={colors.secondaryText}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ flex: weekCount }}
          >
            {weekCount / weeks.length >= MIN_LABELLED_FRACTION
              ? formatCalendarDate(monthStart, 'MMM')
              : ''}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 7, borderRadius: radii.pill, backgroundColor: colors.border },
  months: { flexDirection: 'row', marginTop: 3 },
});
