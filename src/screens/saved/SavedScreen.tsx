import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import type { Camp } from '@sunweeks/domain/camp';
import type { Save } from '@sunweeks/domain/userDocuments';
import { AssignSheet } from '../../components/assign/AssignSheet';
import { ChildFilterChips } from '../../components/child/ChildFilterChips';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SavedCampRow } from '../../components/saved/SavedCampRow';
import { SavedEmptyState } from '../../components/saved/SavedEmptyState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useAppSelector } from '../../hooks/useAppStore';
import { useChildFilter } from '../../hooks/useChildFilter';
import { useSavedCampsRefresh } from '../../hooks/useSavedCampsRefresh';
import {
  selectAssignments,
  selectChildren,
  selectSaves,
} from '../../store/selectors/documentSelectors';
import { spacing } from '../../theme';

export function SavedScreen(): ReactElement {
  const saves = useAppSelector(selectSaves);
  const assignments = useAppSelector(selectAssignments);
  const hasChildren = useAppSelector(selectChildren).length > 0;
  const [child, selectChild] = useChildFilter();
  const [campToAssign, setCampToAssign] = useState<Camp | null>(null);
  const { isRefreshing, refreshCamps } = useSavedCampsRefresh();
  const listRef = useRef<FlatList<Save>>(null);
  useScrollToTop(listRef);

  const childCampIds = new Set(
    assignments.filter(({ child_id }) => child_id === child?.id).map(({ camp_id }) => camp_id),
  );
  const visibleSaves =
    child === null ? saves : saves.filter(save => childCampIds.has(save.camp_id));

  return (
    <Screen>
      <ScreenHeader title="Saved" />
      <OfflineBanner />
      {hasChildren && saves.length > 0 && (
        <ChildFilterChips selectedChildId={child?.id ?? null} onSelect={selectChild} />
      )}
      <FlatList
        ref={listRef}
        data={visibleSaves}
        keyExtractor={save => save.camp_id}
        renderItem={({ item: save }) => (
          <SavedCampRow
            campId={save.camp_id}
            campName={save.camp_name}
            childId={child?.id}
            onAssign={setCampToAssign}
          />
        )}
        ListEmptyComponent={
          <SavedEmptyState
            child={saves.length > 0 ? child : null}
            onClearFilter={() => selectChild(null)}
          />
        }
        refreshing={isRefreshing}
        onRefresh={refreshCamps}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
      {campToAssign !== null && (
        <AssignSheet
          camp={campToAssign}
          initialSelection={{}}
          onHidden={() => setCampToAssign(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
