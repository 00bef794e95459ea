import { randomUUID } from 'node:crypto';
import { MAX_CHILD_COUNT } from '@sunweeks/domain/userDocuments';
import type { AccountSeed, AssignmentSeed } from './seedAccount';
import { buildTestAccountSeed } from './testLogin';

const YEAR = 2026;

function buildAssignmentSeed(): AssignmentSeed {
  return {
    camp: { id: randomUUID(), name: 'Unlisted Camp' },
    session: { id: randomUUID(), start_date: `${YEAR}-07-06`, end_date: `${YEAR}-07-10` },
  };
}

/** Returns an account with a unique email and 10 children. Each assignment adds its own save. */
export function buildLargeAccountSeed(assignmentsPerChild: number): AccountSeed {
  return {
    ...buildTestAccountSeed(YEAR),
    email: `${randomUUID()}@example.com`,
    savedCamps: [],
    children: Array.from({ length: MAX_CHILD_COUNT }, () => ({
      first_name: 'Ava',
      birth_year: YEAR - 10,
      assignments: Array.from({ length: assignmentsPerChild }, buildAssignmentSeed),
    })),
  };
}
