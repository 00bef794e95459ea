import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAgeRange } from '@sunweeks/domain/ages';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import { formatDateRange } from '@sunweeks/domain/dateFormatting';
import { formatDistance, getDistanceMiles } from '@sunweeks/domain/distance';
import { formatHoursText } from '@sunweeks/domain/hours';
import { formatPartialWeek } from '@sunweeks/domain/planFormatting';
import type { SessionSuggestion } from '@sunweeks/domain/planSuggestions';
import { summarizePrices } from '@sunweeks/domain/prices';
import { joinLabelParts, joinMetadata } from '@sunweeks/domain/textFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/selectors/documentSelectors';
import { colors, radii, spacing, statusColors } from '../../theme';
import { CampCover } from '../camp/CampCover';
import { FORMAT_PRESENTATIONS } from '../camp/campPresentation';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TagList, type TagProps } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { MARK_PRESENTATIONS } from './markPresentation';

const CONFLICT_PREFIXES = { clash: 'Clashes with', possible_clash: 'Possible clash with' };

interface SuggestionRowProps {
  suggestion: SessionSuggestion;
  week: DateRange;
  onPress: () => void;
}

function listWarningTags(
  { camp, session, isAgeApproximate, conflicts }: SessionSuggestion,
  week: DateRange,
): TagProps[] {
  const partialWeekText = formatPartialWeek(session, week);
  const ageText = `${formatAgeRange(camp)}, approx.`;
  return [
    ...(partialWeekText === null
      ? []
      : [{ label: partialWeekText, colorPair: statusColors.neutral }]),
    ...(isAgeApproximate ? [{ label: ageText, colorPair: statusColors.warning }] : []),
    ...conflicts.map(({ assignment, severity }) => ({
      label: `${CONFLICT_PREFIXES[severity]} ${assignment.camp_name}, ${formatDateRange(assignment)}`,
      ...MARK_PRESENTATIONS[severity],
    })),
  ];
}

/** A session that one press assigns. */
export function SuggestionRow({ suggestion, week, onPress }: SuggestionRowProps): ReactElement {
  const { camp, session } = suggestion;
  const profile = useAppSelector(selectProfile);
  const detailTexts = [
    formatDateRange(session),
    camp.format === 'overnight'
      ? FORMAT_PRESENTATIONS.overnight.label
      : formatHoursText(session.hours_text),
  ];
  const distanceText =
    profile && formatDistance(getDistanceMiles(profile, camp), camp.is_location_approximate);
  const priceText = summarizePrices([session]) ?? session.price_text?.trim() ?? '';
  const tags = listWarningTags(suggestion, week);
  const labelParts = [
    `Assign ${camp.name}`,
    ...detailTexts,
    distanceText,
    priceText,
    ...tags.map(tag => tag.label),
  ];
  return (
    <Touchable label={joinLabelParts(labelParts)} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <CampCover camp={camp} style={styles.cover} />
        <View style={styles.texts}>
          <AppText variant="cardTitle">{camp.name}</AppText>
          <AppText variant="metadata" color={colors.secondaryText}>
            {joinMetadata(detailTexts)}
          </AppText>
          <AppText variant="label">{joinMetadata([priceText, distanceText])}</AppText>
        </View>
        <Icon name="plus-circle" size={28} color={colors.primary} />
      </View>
      {tags.length > 0 && <TagList tags={tags} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 56, height: 56, borderRadius: radii.cell },
  texts: { flex: 1 },
});
