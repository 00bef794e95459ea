import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countDays, getCalendarYear } from '@sunweeks/domain/calendarDate';
import type { Session } from '@sunweeks/domain/camp';
import { formatDateRange, formatWeekdayRange } from '@sunweeks/domain/dateFormatting';
import { formatHoursText } from '@sunweeks/domain/hours';
import { formatCount, joinLabelParts, joinMetadata } from '@sunweeks/domain/textFormatting';
import { DAYS_PER_WEEK } from '@sunweeks/domain/weeks';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSummerYear } from '../../store/selectors/summerSelectors';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TagList, type TagProps } from '../common/Tag';
import { Touchable } from '../common/Touchable';

/** A longer price goes on a line of its own. */
const MAX_INLINE_PRICE_LENGTH = 10;

interface SessionRowProps {
  session: Session;
  tags: TagProps[];
  isSelected: boolean;
  onSelect: () => void;
}

function formatSchedule(session: Session): string {
  const dayCount = countDays(session);
  return joinMetadata([
    formatWeekdayRange(session),
    dayCount > DAYS_PER_WEEK ? formatCount(dayCount, 'day') : null,
    formatHoursText(session.hours_text),
  ]);
}

export function SessionRow({ session, tags, isSelected, onSelect }: SessionRowProps): ReactElement {
  const summerYear = useAppSelector(selectSummerYear);
  const sessionYear = getCalendarYear(session.start_date);
  const datesText =
    formatDateRange(session) + (sessionYear === summerYear ? '' : `, ${sessionYear}`);
  const scheduleText = formatSchedule(session);
  const priceText = session.price_text?.trim() ?? '';
  const isPriceInline = priceText.length <= MAX_INLINE_PRICE_LENGTH;
  const label = joinLabelParts([datesText, scheduleText, priceText, ...tags.map(tag => tag.label)]);

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? colors.primary : colors.secondaryText}
      />
      <View style={styles.details}>
        <TagList tags={tags}>
          <AppText variant="cardTitle" style={styles.dates}>
            {datesText}
          </AppText>
        </TagList>
        <AppText variant="metadata" color={colors.secondaryText}>
          {scheduleText}
        </AppText>
        {!isPriceInline && <AppText variant="label">{priceText}</AppText>}
      </View>
      {isPriceInline && <AppText variant="cardTitle">{priceText}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.selectedFill },
  details: { flex: 1, gap: 2 },
  dates: { marginRight: spacing.xs },
});
