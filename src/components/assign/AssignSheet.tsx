import { useRef, useState, type ReactElement } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { formatAgeRange, getAgeInYear } from '@sunweeks/domain/ages';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { joinMetadata } from '@sunweeks/domain/textFormatting';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAssignmentDraft, type AssignmentSelection } from '../../hooks/useAssignmentDraft';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectChildren } from '../../store/selectors/documentSelectors';
import { assignSession } from '../../store/thunks/planThunks';
import { ChildChip } from '../child/ChildChip';
import { ChipRow } from '../common/ChipRow';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import type { TagProps } from '../common/Tag';
import { SessionList } from '../session/SessionList';
import { AssignSheetFooter } from './AssignSheetFooter';
import { SESSION_FIT_TAGS } from './sessionFitTags';

/** Keeps part of the previous session in view, to show that the list scrolls. */
const SCROLL_MARGIN = 40;

interface AssignSheetProps {
  camp: Camp;
  initialSelection: AssignmentSelection;
  onAssigned?: (sessionId: string) => void;
  /** Called after the closing animation, when the sheet can be unmounted. */
  onHidden: () => void;
}

/** Opens when it mounts. */
export function AssignSheet({
  camp,
  initialSelection,
  onAssigned,
  onHidden,
}: AssignSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const children = useAppSelector(selectChildren);
  const { child, session, year, getFit, selectChild, selectSession } = useAssignmentDraft(
    camp,
    initialSelection,
  );
  const [isOpen, setIsOpen] = useState(true);
  // The sheet hides while the child form is on top, and returns with the new child.
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollToInitialSession({ id }: Session, event: LayoutChangeEvent): void {
    if (id === session?.id && !hasScrolled.current) {
      hasScrolled.current = true;
      scrollRef.current?.scrollTo({
        y: Math.max(0, event.nativeEvent.layout.y - SCROLL_MARGIN),
        animated: false,
      });
    }
  }

  function getTags(candidate: Session): TagProps[] {
    const { status } = getFit(candidate);
    return status === null ? [] : [SESSION_FIT_TAGS[status]];
  }

  function confirmAssignment(): void {
    if (child === undefined || session === undefined) {
      return;
    }
    dispatch(assignSession({ childId: child.id, camp, session }));
    onAssigned?.(session.id);
    setIsOpen(false);
    showSnackbar({
      message: `Added to ${child.first_name}'s plan.`,
      action: {
        label: 'View plan',
        onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
      },
    });
  }

  const sheetProps = {
    title: 'Assign to child',
    subtitle: joinMetadata([camp.name, formatAgeRange(camp)]),
    isVisible: isOpen && isFocused,
    onClose: () => setIsOpen(false),
    onHidden: isOpen ? undefined : onHidden,
  };

  if (child === undefined) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          artwork="other"
          title="Add a child to start planning."
          actions={[{ label: 'Add a child', onPress: () => navigation.navigate('ChildForm') }]}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      scrollRef={scrollRef}
      toolbar={
        <ChipRow>
          {children.map(candidate => (
            <ChildChip
              key={candidate.id}
              role="radio"
              child={candidate}
              age={getAgeInYear(candidate.birth_year, year)}
              isSelected={candidate.id === child.id}
              onPress={() => selectChild(candidate.id)}
            />
          ))}
        </ChipRow>
      }
      footer={
        <AssignSheetFooter
          camp={camp}
          child={child}
          year={year}
          fit={session && getFit(session)}
          onAssign={confirmAssignment}
        />
      }
    >
      <SessionList
        sessions={camp.sessions}
        selectedSessionId={session?.id}
        onSelect={selectSession}
        getTags={getTags}
        onSessionLayout={scrollToInitialSession}
      />
    </Sheet>
  );
}
