import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { getAgeMatch } from '@sunweeks/domain/ages';
import { doRangesOverlap } from '@sunweeks/domain/calendarDate';
import type { Camp } from '@sunweeks/domain/camp';
import { getDistanceMiles } from '@sunweeks/domain/distance';
import type { SearchQuery } from '@sunweeks/domain/searchQuery';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectResultChildren } from '../../store/selectors/searchSelectors';
import { selectSummerWeeks, selectSummerYear } from '../../store/selectors/summerSelectors';
import { campSeen } from '../../store/slices/campsSlice';
import { CampCard } from '../camp/CampCard';
import { describeMissingDates, getApproximateAgeTag } from '../camp/campPresentation';
import { IconText } from '../common/IconText';
import { WeekBar } from '../common/WeekBar';
import { formatChildLabels } from './searchLabels';

interface SearchResultCardProps {
  camp: Camp;
  /** The query that `camp` matched. */
  query: SearchQuery;
}

export const SearchResultCard = memo(function SearchResultCard({
  camp,
  query,
}: SearchResultCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const weeks = useAppSelector(selectSummerWeeks);
  const summerYear = useAppSelector(selectSummerYear);
  const approximateChildren = useAppSelector(selectResultChildren).filter(
    child => getAgeMatch(camp, child.age) === 'approximate',
  );
  const ageTag =
    approximateChildren.length > 0
      ? getApproximateAgeTag(formatChildLabels(approximateChildren))
      : undefined;
  const offeredWeeks = weeks.filter(week =>
    camp.sessions.some(session => doRangesOverlap(session, week)),
  );
  const weeksText =
    offeredWeeks.length > 0
      ? `Sessions in ${formatCount(offeredWeeks.length, 'week')}`
      : describeMissingDates(camp, summerYear);

  function openCamp(): void {
    const { childIds, weekStart } = query.filters;
    dispatch(campSeen(camp));
    navigation.navigate('CampDetail', {
      campId: camp.id,
      weekStart: weekStart ?? undefined,
      childId: childIds.length === 1 ? childIds[0] : undefined,
    });
  }

  return (
    <CampCard
      camp={camp}
      distanceMiles={getDistanceMiles(query.location, camp)}
      ageTag={ageTag}
      accessibilityDetails={[weeksText]}
      onPress={openCamp}
    >
      <View style={styles.weeks}>
        {offeredWeeks.length > 0 ? (
          <WeekBar weeks={weeks} isWeekFilled={week => offeredWeeks.includes(week)} />
        ) : (
          <IconText icon="calendar-blank-outline" text={weeksText} />
        )}
      </View>
    </CampCard>
  );
});

const styles = StyleSheet.create({
  weeks: { marginTop: 2 },
});
