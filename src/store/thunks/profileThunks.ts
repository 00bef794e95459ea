import type { DateRange } from '@sunweeks/domain/calendarDate';
import type { ChildFields } from '@sunweeks/domain/pendingWrite';
import type { ZipLocation } from '@sunweeks/domain/zip';
import { selectUser } from '../selectors/authSelectors';
import { selectPlannedSummer, selectProfile } from '../selectors/documentSelectors';
import type { AppThunk } from '../storeTypes';
import { addChild } from './childThunks';
import { enqueueWrite, listUpdateTimes } from './enqueueWrite';

type ZipCentroid = Pick<ZipLocation, 'zip' | 'lat' | 'lng'>;

/** Rejects with a `ServiceError`, whose code is `zip_not_found` only when the server says so. */
export function resolveZip(zip: string): AppThunk<Promise<ZipLocation>> {
  return (_dispatch, _getState, { catalog }) => catalog.resolveZip(zip);
}

export function completeOnboarding(
  { zip, lat, lng }: ZipCentroid,
  firstChild?: ChildFields,
): AppThunk {
  return (dispatch, getState) => {
    const summer = selectPlannedSummer(getState());
    dispatch(
      enqueueWrite({
        type: 'complete_onboarding',
        email: selectUser(getState())?.email ?? null,
        zip,
        lat,
        lng,
        summer_start: summer.start_date,
        summer_end: summer.end_date,
      }),
    );
    if (firstChild) {
      dispatch(addChild(firstChild));
    }
  };
}

export function changeZip({ zip, lat, lng }: ZipCentroid): AppThunk {
  return enqueueWrite({ type: 'change_zip', zip, lat, lng });
}

export function changeSummerRange({ start_date, end_date }: DateRange): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      enqueueWrite(
        { type: 'change_summer_range', summer_start: start_date, summer_end: end_date },
        listUpdateTimes(selectProfile(getState())),
      ),
    );
  };
}
