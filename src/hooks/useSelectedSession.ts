import { useState } from 'react';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { getDefaultSession } from '@sunweeks/domain/sessionSelection';
import type { PlanningParams } from '../navigation/routes';
import { selectCurrentDate } from '../store/selectors/deviceSelectors';
import { useAppSelector } from './useAppStore';
import { useCampAssignments } from './useCampAssignments';

/**
 * Holds the selected session of `camp`. The default prefers the sessions assigned to `childId`, or
 * to any child when it is undefined.
 */
export function useSelectedSession(
  camp: Camp,
  initialSessionId: string | undefined,
  { childId, weekStart }: PlanningParams = {},
): [Session | undefined, (sessionId: string) => void] {
  const currentDate = useAppSelector(selectCurrentDate);
  const assignedSessionIds = useCampAssignments(camp.id)
    .filter(({ child }) => childId === undefined || child.id === childId)
    .map(({ assignment }) => assignment.session_id);
  const [sessionId, setSessionId] = useState(initialSessionId);
  const assignedSessions = camp.sessions.filter(({ id }) => assignedSessionIds.includes(id));
  const session =
    camp.sessions.find(({ id }) => id === sessionId) ??
    getDefaultSession([...assignedSessions, ...camp.sessions], currentDate, weekStart);
  return [session, setSessionId];
}
