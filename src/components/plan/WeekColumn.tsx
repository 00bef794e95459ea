import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import { formatCalendarDate } from '@sunweeks/domain/dateFormatting';
import { getWeekStart } from '@sunweeks/domain/weeks';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentDate } from '../../store/selectors/deviceSelectors';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { GRID_GAP, MIN_ROW_HEIGHT, MIN_WEEK_COLUMN_WIDTH } from './gridLayout';

/** Both lines fit `MIN_ROW_HEIGHT` at this scale. */
const MAX_LABEL_FONT_SCALE = 1.4;

interface WeekColumnProps {
  weeks: DateRange[];
  rowHeights: number[];
  onWidthChange: (width: number) => void;
}

/** Screen readers skip this column, because the label of every block names its week. */
export function WeekColumn({ weeks, rowHeights, onWidthChange }: WeekColumnProps): ReactElement {
  const currentWeekStart = getWeekStart(useAppSelector(selectCurrentDate));
  return (
    <View
      aria-hidden
      style={styles.column}
      onLayout={event => onWidthChange(event.nativeEvent.layout.width)}
    >
      {weeks.map(({ start_date }, rowIndex) => {
        const isCurrentWeek = start_date === currentWeekStart;
        return (
          <View key={start_date} style={{ height: rowHeights[rowIndex] }}>
            {rowIndex > 0 && <View style={styles.separator} />}
            <View style={[styles.label, isCurrentWeek && styles.currentWeekLabel]}>
              <AppText
                variant="caption"
                color={isCurrentWeek ? colors.inverseText : colors.secondaryText}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.month}
              >
                {formatCalendarDate(start_date, 'MMM')}
              </AppText>
              <AppText
                variant="cardTitle"
                color={isCurrentWeek ? colors.inverseText : colors.text}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.day}
              >
                {formatCalendarDate(start_date, 'd')}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    minWidth: MIN_WEEK_COLUMN_WIDTH,
    gap: GRID_GAP,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  separator: {
    position: 'absolute',
    top: -GRID_GAP / 2,
    left: spacing.xs,
    right: spacing.xs,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.inputBorder,
  },
  label: {
    minHeight: MIN_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.cell,
  },
  currentWeekLabel: { backgroundColor: colors.primary },
  month: { fontWeight: '600', textTransform: 'uppercase' },
  day: { fontSize: 18, fontWeight: '700' },
});
