import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { colors, REDUCED_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The props that `Calendar` passes to its `customHeader`. */
interface CalendarHeaderProps {
  /** An XDate in the visible month. */
  month: { toString(pattern: string): string };
  addMonth: (monthCount: number) => void;
}

/** Pages through this year and the next, which are the years that camps publish dates for. */
export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactElement {
  const currentYear = useCurrentYear();
  const isoMonth = month.toString('yyyy-MM');
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          label="Previous month"
          icon="chevron-left"
          isDisabled={isoMonth <= `${currentYear}-01`}
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="cardTitle" style={styles.text}>
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton
          label="Next month"
          icon="chevron-right"
          isDisabled={isoMonth >= `${currentYear + 1}-12`}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map(name => (
          <AppText
            key={name}
            variant="tag"
            color={colors.secondaryText}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
            style={styles.text}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, textAlign: 'center' },
});
