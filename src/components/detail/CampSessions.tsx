import type { ReactElement } from 'react';
import { doRangesOverlap } from '@sunweeks/domain/calendarDate';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCampAssignments } from '../../hooks/useCampAssignments';
import { selectPlannedSummer } from '../../store/selectors/documentSelectors';
import { selectSummerYear } from '../../store/selectors/summerSelectors';
import { describeMissingDates } from '../camp/campPresentation';
import { Notice } from '../common/Notice';
import type { TagProps } from '../common/Tag';
import { SessionList } from '../session/SessionList';
import { DetailSection } from './DetailSection';

interface CampSessionsProps {
  camp: Camp;
  selectedSessionId: string | undefined;
  onSelect: (sessionId: string) => void;
}

export function CampSessions({ camp, ...selectionProps }: CampSessionsProps): ReactElement {
  const summer = useAppSelector(selectPlannedSummer);
  const summerYear = useAppSelector(selectSummerYear);
  const campAssignments = useCampAssignments(camp.id);

  function getChildTags(session: Session): TagProps[] {
    return campAssignments
      .filter(({ assignment }) => assignment.session_id === session.id)
      .map(({ child, colorPair }) => ({ label: child.first_name, colorPair }));
  }

  return (
    <DetailSection title="Sessions">
      {!camp.sessions.some(session => doRangesOverlap(session, summer)) && (
        <Notice
          variant="neutral"
          icon="calendar-blank-outline"
        >{`${describeMissingDates(camp, summerYear)}.`}</Notice>
      )}
      <SessionList sessions={camp.sessions} getTags={getChildTags} {...selectionProps} />
    </DetailSection>
  );
}
