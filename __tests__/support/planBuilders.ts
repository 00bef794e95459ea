import { randomUUID } from 'node:crypto';
import { buildChildPlan } from '@sunweeks/domain/plan';
import type { ResolvedAssignment } from '@sunweeks/domain/resolvedAssignment';
import type { Child } from '@sunweeks/domain/userDocuments';
import { listWeeks } from '@sunweeks/domain/weeks';

const DOCUMENT_FIELDS = { user_id: 'user', created_at: 0, updated_at: 0 };

export const AVA: Child = { ...DOCUMENT_FIELDS, id: 'ava', first_name: 'Ava', birth_year: 2016 };

/** The four weeks of July 6, 13, 20 and 27. */
export const SUMMER = { start_date: '2026-07-06', end_date: '2026-08-02' };
export const SUMMER_WEEKS = listWeeks(SUMMER);

/** Builds an assignment of Ava to a listed day camp session. */
export function buildAssignment(
  startDate: string,
  endDate: string,
  overrides: Partial<ResolvedAssignment> = {},
): ResolvedAssignment {
  return {
    ...DOCUMENT_FIELDS,
    id: randomUUID(),
    child_id: AVA.id,
    camp_id: randomUUID(),
    session_id: randomUUID(),
    camp_name: 'Code Cabin',
    start_date: startDate,
    end_date: endDate,
    format: 'day',
    isWithdrawn: false,
    hasChangedDates: false,
    ...overrides,
  };
}

export function buildPlan(...assignments: ResolvedAssignment[]) {
  return buildChildPlan(AVA, assignments, SUMMER_WEEKS);
}
