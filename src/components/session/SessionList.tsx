import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Session } from '@sunweeks/domain/camp';
import { hasSessionEnded } from '@sunweeks/domain/sessionSelection';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentDate } from '../../store/selectors/deviceSelectors';
import { spacing } from '../../theme';
import type { TagProps } from '../common/Tag';
import { TextButton } from '../common/TextButton';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  sessions: Session[];
  selectedSessionId: string | undefined;
  onSelect: (sessionId: string) => void;
  getTags: (session: Session) => TagProps[];
  onSessionLayout?: (session: Session, event: LayoutChangeEvent) => void;
}

/** A radio group of sessions, in which those that have ended are collapsed. */
export function SessionList({
  sessions,
  selectedSessionId,
  onSelect,
  getTags,
  onSessionLayout,
}: SessionListProps): ReactElement {
  const currentDate = useAppSelector(selectCurrentDate);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSessions = sessions.filter(
    session =>
      isExpanded || session.id === selectedSessionId || !hasSessionEnded(session, currentDate),
  );
  const collapsedCount = sessions.length - visibleSessions.length;

  return (
    <View role="radiogroup" aria-label="Sessions" style={styles.list}>
      {collapsedCount > 0 && (
        <TextButton
          label={`Show ${formatCount(collapsedCount, 'ended session')}`}
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
      {visibleSessions.map(session => (
        <View key={session.id} onLayout={event => onSessionLayout?.(session, event)}>
          <SessionRow
            session={session}
            tags={getTags(session)}
            isSelected={session.id === selectedSessionId}
            onSelect={() => onSelect(session.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  expandButton: { alignSelf: 'flex-start' },
});
