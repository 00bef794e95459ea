import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Camp } from '@sunweeks/domain/camp';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useUnsaveCamp } from '../../hooks/useUnsaveCamp';
import { selectIsCampSaved } from '../../store/selectors/documentSelectors';
import { saveCamp } from '../../store/thunks/planThunks';
import { colors } from '../../theme';
import { IconButton } from '../common/IconButton';

interface SaveButtonProps {
  camp: Camp;
  onUnsave?: () => void;
  isElevated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({ camp, onUnsave, ...buttonProps }: SaveButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const unsaveCamp = useUnsaveCamp();
  const isSaved = useAppSelector(state => selectIsCampSaved(state, camp.id));
  return (
    <IconButton
      label={`${isSaved ? 'Unsave' : 'Save'} ${camp.name}`}
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? colors.primary : colors.secondaryText}
      onPress={() => (isSaved ? (onUnsave ?? unsaveCamp)(camp) : dispatch(saveCamp(camp)))}
      {...buttonProps}
    />
  );
}
