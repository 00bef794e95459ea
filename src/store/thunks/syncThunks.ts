import { toCalendarDate } from '@sunweeks/domain/calendarDate';
import { selectPendingWriteCount } from '../selectors/syncSelectors';
import { currentDateChanged } from '../slices/deviceSlice';
import { writeDiscarded } from '../slices/queueSlice';
import type { AppThunk } from '../storeTypes';
import { refreshSavedCamps } from './campThunks';

const FLUSH_TIMEOUT_MS = 5000;

export function refreshCurrentDate(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(currentDateChanged(toCalendarDate(clock.getTime())));
  };
}

/** Retries whatever has failed: the listeners, the oldest pending write and the saved camps. */
export function retrySync(): AppThunk {
  return (_dispatch, _getState, { getSyncEngine }) => getSyncEngine().retry();
}

/** Drops the write of a `SyncFailure` with `canDiscard`, and continues with the next one. */
export function discardWrite(writeId: string): AppThunk {
  return dispatch => {
    dispatch(writeDiscarded(writeId));
    dispatch(retrySync());
  };
}

/** Tries to send the queue before a sign-out. Resolves with the number of writes that remain. */
export function flushPendingWrites(timeoutMs = FLUSH_TIMEOUT_MS): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { getSyncEngine }) => {
    await getSyncEngine().flushQueue(timeoutMs);
    return selectPendingWriteCount(getState());
  };
}

export function handleAppForeground(): AppThunk {
  return dispatch => {
    dispatch(refreshCurrentDate());
    dispatch(retrySync());
    void dispatch(refreshSavedCamps());
  };
}
