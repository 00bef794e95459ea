import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { getDistanceMiles } from '@sunweeks/domain/distance';
import { CampCard } from '../../components/camp/CampCard';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSavedCampsById } from '../../store/selectors/campSelectors';
import { selectProfile, selectSaves } from '../../store/selectors/documentSelectors';
import { spacing } from '../../theme';

export function SavedScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const campsById = useAppSelector(selectSavedCampsById);
  const camps = useAppSelector(selectSaves).flatMap(save => campsById[save.camp_id]?.camp ?? []);
  return (
    <Screen>
      <ScreenHeader title="Saved" />
      <OfflineBanner />
      <FlatList
        data={camps}
        contentContainerStyle={styles.list}
        renderItem={({ item: camp }) =>
          profile && (
            <CampCard
              camp={camp}
              distanceMiles={getDistanceMiles(profile, camp)}
              onPress={() => navigation.navigate('CampDetail', { campId: camp.id })}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
});
