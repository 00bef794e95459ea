import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { formatMonthDay } from '@sunweeks/domain/dateFormatting';
import type { SessionSuggestion } from '@sunweeks/domain/planSuggestions';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { selectChildPlan, selectSessionSuggestions } from '../../store/selectors/planSelectors';
import { assignSession, removeAssignment } from '../../store/thunks/planThunks';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import type { OpenWeek } from './OpenWeekBlock';
import { SuggestionList } from './SuggestionList';

interface OpenWeekSheetProps extends OpenWeek {
  /** Called after the closing animation, when the sheet can be unmounted. */
  onHidden: () => void;
}

/** Offers the saved camps that fit an open week, and a search for others. It opens on mount. */
export function OpenWeekSheet({ child, week, onHidden }: OpenWeekSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOnline = useAppSelector(selectIsOnline);
  const [isOpen, setIsOpen] = useState(true);
  const isChildDeleted = useAppSelector(state => selectChildPlan(state, child.id) === undefined);
  const isVisible = isOpen && !isChildDeleted;
  // A closing sheet keeps its list, in which every row would now clash with the new assignment.
  const suggestions = useAppSelector(
    state => selectSessionSuggestions(state, child.id, week),
    (previous, next) => !isVisible || previous === next,
  );

  function assignSuggestion({ camp, session }: SessionSuggestion): void {
    if (!isVisible) {
      return;
    }
    setIsOpen(false);
    const assignmentId = dispatch(assignSession({ childId: child.id, camp, session }));
    showSnackbar({
      message: `Added to ${child.first_name}'s plan.`,
      action: { label: 'Undo', onPress: () => dispatch(removeAssignment(assignmentId)) },
    });
  }

  function openSearch(): void {
    setIsOpen(false);
    navigation.navigate('Tabs', {
      screen: 'Search',
      params: { childId: child.id, weekStart: week.start_date },
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Week of ${formatMonthDay(week.start_date)}`}
      subtitle={`Saved camps that fit ${child.first_name}`}
      footer={
        <Button
          variant={suggestions.length === 0 ? 'primary' : 'secondary'}
          icon="magnify"
          label={isOnline ? 'Search this week' : 'Search needs a connection'}
          isDisabled={!isOnline}
          onPress={openSearch}
        />
      }
      onClose={() => setIsOpen(false)}
      onHidden={onHidden}
    >
      <SuggestionList
        child={child}
        week={week}
        suggestions={suggestions}
        onSelect={assignSuggestion}
      />
    </Sheet>
  );
}
