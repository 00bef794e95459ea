import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { getAgeInYear } from '@sunweeks/domain/ages';
import type { ChildPlan } from '@sunweeks/domain/plan';
import { formatCount, joinMetadata } from '@sunweeks/domain/textFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import { useChildColors } from '../../hooks/useChildColors';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useDeleteChild } from '../../hooks/useDeleteChild';
import { selectSummerWeeks, selectSummerYear } from '../../store/selectors/summerSelectors';
import { selectIsChildPending } from '../../store/selectors/syncSelectors';
import { colors, radii, spacing } from '../../theme';
import { ChildAvatar } from '../child/ChildAvatar';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SkeletonBlock } from '../common/Skeleton';
import { TagList } from '../common/Tag';
import { TextButton } from '../common/TextButton';
import { WeekBar } from '../common/WeekBar';
import { PendingMarker } from '../sync/PendingMarker';

/** Returns "Born 2016 · turns 11", with the age that search uses. */
function formatBirthYear(birthYear: number, summerYear: number, currentYear: number): string {
  const age = getAgeInYear(birthYear, summerYear);
  const yearSuffix = summerYear === currentYear ? '' : ` in ${summerYear}`;
  return joinMetadata([`Born ${birthYear}`, age > 0 ? `turns ${age}${yearSuffix}` : null]);
}

export function ChildCard({ plan: { child, plannedWeeks } }: { plan: ChildPlan }): ReactElement {
  const navigation = useNavigation();
  const summerWeeks = useAppSelector(selectSummerWeeks);
  const summerYear = useAppSelector(selectSummerYear);
  const currentYear = useCurrentYear();
  const isPending = useAppSelector(state => selectIsChildPending(state, child.id));
  const { foreground } = useChildColors(child.id);
  const requestDeletion = useDeleteChild(child);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ChildAvatar child={child} isLarge />
        <View style={styles.titles}>
          <AppText role="heading" variant="cardTitle" style={styles.name}>
            {child.first_name}
          </AppText>
          <TagList>
            <AppText variant="metadata" color={colors.secondaryText} style={styles.wrappingText}>
              {formatBirthYear(child.birth_year, summerYear, currentYear)}
            </AppText>
            {isPending && <PendingMarker />}
          </TagList>
        </View>
        <IconButton
          label={`Edit ${child.first_name}`}
          icon="pencil-outline"
          color={colors.secondaryText}
          onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
        />
        <IconButton
          label={`Delete ${child.first_name}`}
          icon="trash-can-outline"
          color={colors.secondaryText}
          onPress={requestDeletion}
        />
      </View>
      <WeekBar
        weeks={summerWeeks}
        isWeekFilled={week => plannedWeeks.includes(week)}
        color={foreground}
      />
      <View style={styles.footer}>
        <AppText variant="control" style={styles.coverage}>
          {plannedWeeks.length} of {formatCount(summerWeeks.length, 'week')} planned
        </AppText>
        <TextButton
          label="Find camps"
          accessibilityLabel={`Find camps for ${child.first_name}`}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Search', params: { childId: child.id } })
          }
        />
      </View>
    </Card>
  );
}

export function ChildCardSkeleton(): ReactElement {
  return (
    <Card style={[styles.card, styles.skeletonCard]}>
      <View style={styles.header}>
        <SkeletonBlock width={48} height={48} borderRadius={radii.pill} />
        <View style={[styles.titles, styles.skeletonTitles]}>
          <SkeletonBlock width="30%" height={18} />
          <SkeletonBlock width="50%" />
        </View>
      </View>
      <SkeletonBlock height={7} />
      <SkeletonBlock width="45%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 14, paddingBottom: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    marginBottom: spacing.md,
  },
  titles: { flex: 1, gap: 2, marginLeft: spacing.md },
  name: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  wrappingText: { flexShrink: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  coverage: { flex: 1, paddingVertical: spacing.sm, fontWeight: '400' },
  skeletonCard: { gap: spacing.md, paddingBottom: spacing.lg },
  skeletonTitles: { gap: spacing.sm },
});
