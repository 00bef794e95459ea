import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import type { Camp } from '@sunweeks/domain/camp';
import { useSelectedSession } from '../../hooks/useSelectedSession';
import type { PlanningParams } from '../../navigation/routes';
import { AssignSheet } from '../assign/AssignSheet';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { OfflineBanner } from '../sync/OfflineBanner';
import { CampActions } from './CampActions';
import { CampAssignments } from './CampAssignments';
import { CampDescription } from './CampDescription';
import { CampDetailLayout } from './CampDetailLayout';
import { CampLocation } from './CampLocation';
import { CampSessions } from './CampSessions';
import { CampSummary } from './CampSummary';

interface CampDetailProps extends PlanningParams {
  camp: Camp;
  initialSessionId?: string;
}

export function CampDetail({
  camp,
  initialSessionId,
  childId,
  weekStart,
}: CampDetailProps): ReactElement {
  const navigation = useNavigation();
  const [session, selectSession] = useSelectedSession(camp, initialSessionId, {
    childId,
    weekStart,
  });
  const [isAssigning, setIsAssigning] = useState(false);

  function reportProblem(): void {
    navigation.navigate('Feedback', { kind: 'feedback', camp: { id: camp.id, name: camp.name } });
  }

  return (
    <>
      <CampDetailLayout camp={camp}>
        <CampSummary camp={camp} />
        <OfflineBanner isInsidePadding />
        {!camp.active && <Notice variant="warning">This camp is no longer listed.</Notice>}
        {camp.description !== '' && <CampDescription description={camp.description} />}
        <CampLocation camp={camp} />
        <CampAssignments campId={camp.id} />
        {camp.active && (
          <CampSessions camp={camp} selectedSessionId={session?.id} onSelect={selectSession} />
        )}
        <TextButton label="Report a problem" onPress={reportProblem} />
      </CampDetailLayout>
      {camp.active && (
        <CampActions camp={camp} session={session} onAssign={() => setIsAssigning(true)} />
      )}
      {isAssigning && (
        <AssignSheet
          camp={camp}
          initialSelection={{ childId, sessionId: session?.id }}
          onAssigned={selectSession}
          onHidden={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
