import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { compareText } from '@sunweeks/domain/compareText';
import { areDocumentsEqual, type UserDocument } from '@sunweeks/domain/documentChanges';
import type { PendingWrite } from '@sunweeks/domain/pendingWrite';
import { applyPendingWrites } from '@sunweeks/domain/resolvePendingWrite';
import { getPlannedSummer } from '@sunweeks/domain/summer';
import { getSaveId, type Assignment, type Child, type Save } from '@sunweeks/domain/userDocuments';
import type { RootState } from '../storeTypes';
import { createStableSelector } from './createStableSelector';
import { selectCurrentDate } from './deviceSelectors';

const NO_WRITES: PendingWrite[] = [];

function areDocumentListsEqual(left: UserDocument[], right: UserDocument[]): boolean {
  return (
    left.length === right.length &&
    left.every((document, index) => areDocumentsEqual(document, right[index]))
  );
}

function compareByCreation(left: Child | Assignment, right: Child | Assignment): number {
  return left.created_at - right.created_at || compareText(left.id, right.id);
}

/** Oldest first. The writes that a revoked session left are hidden until their user returns. */
export function selectPendingWrites({ auth, queue }: RootState): PendingWrite[] {
  return auth.user && queue.writes[0]?.user_id === auth.user.uid ? queue.writes : NO_WRITES;
}

/** The confirmed documents with the pending writes applied, which is what every screen shows. */
export const selectDocuments = createSelector(
  [(state: RootState) => state.documents.confirmed, selectPendingWrites],
  applyPendingWrites,
);

export const selectProfile = createStableSelector(
  selectDocuments,
  documents => Object.values(documents.users)[0] ?? null,
  areDocumentsEqual,
);

export const selectPlannedSummer = createStableSelector(
  createSelector([selectProfile, selectCurrentDate], (profile, currentDate) => ({
    storedSummer: profile && { start_date: profile.summer_start, end_date: profile.summer_end },
    currentDate,
  })),
  ({ storedSummer, currentDate }) => getPlannedSummer(storedSummer, currentDate),
  shallowEqual,
);

/** Ordered by `created_at`. */
export const selectChildren = createStableSelector(
  selectDocuments,
  documents => Object.values(documents.children).sort(compareByCreation),
  areDocumentListsEqual,
);

/** Newest first. */
export const selectSaves = createStableSelector(
  selectDocuments,
  documents =>
    Object.values(documents.saves).sort(
      (left, right) => right.saved_at - left.saved_at || compareText(left.camp_id, right.camp_id),
    ),
  areDocumentListsEqual,
);

/** Ordered by `created_at`. Omits those of a deleted child, which the server removes afterwards. */
export const selectAssignments = createStableSelector(
  selectDocuments,
  documents =>
    Object.values(documents.assignments)
      .filter(assignment => assignment.child_id in documents.children)
      .sort(compareByCreation),
  areDocumentListsEqual,
);

export const selectCampAssignments = createSelector(
  [selectAssignments, (_state: RootState, campId: string) => campId],
  (assignments, campId) => assignments.filter(assignment => assignment.camp_id === campId),
);

export function selectSave(state: RootState, campId: string): Save | undefined {
  const { user } = state.auth;
  return user ? selectDocuments(state).saves[getSaveId(user.uid, campId)] : undefined;
}

export function selectIsCampSaved(state: RootState, campId: string): boolean {
  return selectSave(state, campId) !== undefined;
}
