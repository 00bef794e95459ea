import { memo, useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { Camp } from '@sunweeks/domain/camp';
import { getDistanceMiles } from '@sunweeks/domain/distance';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCampAssignments } from '../../hooks/useCampAssignments';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUnsaveCamp } from '../../hooks/useUnsaveCamp';
import { selectCachedCamp } from '../../store/selectors/campSelectors';
import { selectProfile } from '../../store/selectors/documentSelectors';
import { saveCamp } from '../../store/thunks/planThunks';
import { CampCard } from '../camp/CampCard';
import { TagList } from '../common/Tag';
import { CampNameCard } from './CampNameCard';
import { listSavedCampTags } from './savedCampTags';
import { SwipeToRemove } from './SwipeToRemove';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from Saved' }];

interface SavedCampRowProps {
  campId: string;
  /** The save's copy of the name, shown when the camp's data is unavailable. */
  campName: string;
  /** The child that the list is filtered by. */
  childId: string | undefined;
  onAssign: (camp: Camp) => void;
}

export const SavedCampRow = memo(function SavedCampRow({
  campId,
  campName,
  childId,
  onAssign,
}: SavedCampRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const unsaveCamp = useUnsaveCamp();
  const showSnackbar = useSnackbar();
  const profile = useAppSelector(selectProfile);
  const { camp, status } = useAppSelector(state => selectCachedCamp(state, campId));
  const campAssignments = useCampAssignments(campId);
  const [isSwipeOpen, setIsSwipeOpen] = useState(false);
  const isUnassigned = campAssignments.length === 0;
  const tags = listSavedCampTags(campAssignments, status === 'removed');
  const tagList = tags.length > 0 && <TagList tags={tags} />;

  function openDetail(): void {
    // A tap on an open row only closes it.
    if (!isSwipeOpen) {
      navigation.navigate('CampDetail', { campId, childId });
    }
  }

  async function removeSave(): Promise<void> {
    await unsaveCamp({ id: campId, name: camp?.name ?? campName });
    // Without assignments there was no confirmation, so a mistaken tap needs an undo.
    if (isUnassigned && camp !== null) {
      showSnackbar({
        message: 'Removed from Saved.',
        action: { label: 'Undo', onPress: () => dispatch(saveCamp(camp)) },
      });
    }
  }

  return (
    <SwipeToRemove label={`Remove ${campName}`} onRemove={removeSave} onOpenChange={setIsSwipeOpen}>
      {camp === null || profile === null ? (
        <CampNameCard campName={campName} isRemoved={status === 'removed'} onUnsave={removeSave}>
          {tagList}
        </CampNameCard>
      ) : (
        <CampCard
          camp={camp}
          distanceMiles={getDistanceMiles(profile, camp)}
          onPress={openDetail}
          onUnsave={removeSave}
          action={
            isUnassigned && camp.active && camp.sessions.length > 0
              ? { label: 'Assign to child…', onPress: () => onAssign(camp) }
              : undefined
          }
          accessibilityDetails={tags.map(tag => tag.label)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={removeSave}
        >
          {tagList}
        </CampCard>
      )}
    </SwipeToRemove>
  );
});
