import type { Camp, Session } from '@sunweeks/domain/camp';
import { getAssignmentId, type Assignment } from '@sunweeks/domain/userDocuments';
import {
  selectDocuments,
  selectIsCampSaved,
  selectSave,
  selectSaves,
} from '../selectors/documentSelectors';
import { campSeen } from '../slices/campsSlice';
import type { AppThunk, RootState } from '../storeTypes';
import { enqueueWrite, listUpdateTimes } from './enqueueWrite';

export interface SessionAssignment {
  childId: string;
  camp: Camp;
  session: Session;
}

/** Returns the times that a write of this save must follow. A new save must sort first. */
function listKnownSaveTimes(state: RootState, campId: string): number[] {
  const save = selectSave(state, campId);
  const [newestSave] = selectSaves(state);
  return [save?.updated_at ?? newestSave?.saved_at ?? 0];
}

export function saveCamp(camp: Camp): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsCampSaved(getState(), camp.id)) {
      dispatch(campSeen(camp));
      dispatch(
        enqueueWrite(
          { type: 'save_camp', camp_id: camp.id, camp_name: camp.name },
          listKnownSaveTimes(getState(), camp.id),
        ),
      );
    }
  };
}

/**
 * Also deletes `agreedAssignments`, by default all of the camp's that this device knows. A caller
 * that waited for a confirmation passes those that it named, because more can arrive meanwhile.
 */
export function unsaveCamp(campId: string, agreedAssignments?: readonly Assignment[]): AppThunk {
  return (dispatch, getState) => {
    const save = selectSave(getState(), campId);
    if (!save) {
      return;
    }
    const assignments =
      agreedAssignments ??
      Object.values(selectDocuments(getState()).assignments).filter(
        assignment => assignment.camp_id === campId,
      );
    dispatch(
      enqueueWrite(
        {
          type: 'unsave_camp',
          camp_id: campId,
          camp_name: save.camp_name,
          assignment_ids: assignments.map(assignment => assignment.id),
        },
        listUpdateTimes(save, ...assignments),
      ),
    );
  };
}

/** Also saves the camp. Returns the assignment's id; a repeated call queues nothing. */
export function assignSession({ childId, camp, session }: SessionAssignment): AppThunk<string> {
  return (dispatch, getState) => {
    const assignmentId = getAssignmentId(childId, camp.id, session.id);
    if (!(assignmentId in selectDocuments(getState()).assignments)) {
      dispatch(campSeen(camp));
      dispatch(
        enqueueWrite(
          {
            type: 'assign_session',
            assignment_id: assignmentId,
            child_id: childId,
            camp_id: camp.id,
            camp_name: camp.name,
            session_id: session.id,
            start_date: session.start_date,
            end_date: session.end_date,
          },
          listKnownSaveTimes(getState(), camp.id),
        ),
      );
    }
    return assignmentId;
  };
}

/** The save remains. */
export function removeAssignment(assignmentId: string): AppThunk {
  return (dispatch, getState) => {
    const assignment = selectDocuments(getState()).assignments[assignmentId];
    if (assignment) {
      const knownTimes = [assignment.updated_at];
      dispatch(
        enqueueWrite({ type: 'remove_assignment', assignment_id: assignmentId }, knownTimes),
      );
    }
  };
}
