import { useState } from 'react';
import type { CalendarDate } from '@sunweeks/domain/calendarDate';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { getDefaultSession } from '@sunweeks/domain/sessionSelection';
import { selectCurrentDate } from '../store/selectors/deviceSelectors';
import { useAppSelector } from './useAppStore';
import { useCampAssignments } from './useCampAssignments';

/** Holds the selected session of `camp`. Among equal defaults, an assigned session comes first. */
export function useSelectedSession(
  camp: Camp,
  initialSessionId: string | undefined,
  weekStart?: CalendarDate,
): [Session | undefined, (sessionId: string) => void] {
  const currentDate = useAppSelector(selectCurrentDate);
  const assignedIds = useCampAssignments(camp.id).map(({ assignment }) => assignment.session_id);
  const [sessionId, setSessionId] = useState(initialSessionId);
  const assignedSessions = camp.sessions.filter(({ id }) => assignedIds.includes(id));
  const session =
    camp.sessions.find(({ id }) => id === sessionId) ??
    getDefaultSession([...assignedSessions, ...camp.sessions], currentDate, weekStart);
  return [session, setSessionId];
}
