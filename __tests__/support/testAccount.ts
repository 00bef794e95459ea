import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { USER_COLLECTIONS, type UserDocuments } from '@sunweeks/domain/documentChanges';
import type { ChildFields } from '@sunweeks/domain/pendingWrite';
import { seedAccount } from '../../dev/seed/seedAccount';
import { getAdminApp, getAdminFirestore } from './adminClient';

export interface TestAccountOptions {
  location?: { zip: string; lat: number; lng: number };
  summer?: DateRange;
  children?: ChildFields[];
  /** Oldest first. Put them in the catalog too, or the app marks them as removed. */
  savedCamps?: Camp[];
  /** Each also saves its camp. `session` defaults to the camp's first. */
  assignments?: { childIndex: number; camp: Camp; session?: Session }[];
}

export interface TestAccount {
  uid: string;
  email: string;
  password: string;
  childIds: string[];
}

function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'test-password' };
}

/** Creates an Auth user with no documents, whose first sign-in opens onboarding. */
export async function createTestUser(): Promise<TestAccount> {
  const credentials = createCredentials();
  const { uid } = await getAuth(getAdminApp()).createUser(credentials);
  return { uid, ...credentials, childIds: [] };
}

/** Creates an onboarded account on the server, through the Admin SDK. */
export async function createTestAccount({
  location = { zip: '55401', lat: 44.9835, lng: -93.2683 },
  summer = { start_date: '2026-06-01', end_date: '2026-08-30' },
  children = [],
  savedCamps = [],
  assignments = [],
}: TestAccountOptions = {}): Promise<TestAccount> {
  const credentials = createCredentials();
  const uid = await seedAccount(getAdminApp(), {
    ...credentials,
    location,
    summer,
    savedCamps: [...new Set([...savedCamps, ...assignments.map(({ camp }) => camp)])].reverse(),
    children: children.map((child, index) => ({
      ...child,
      assignments: assignments
        .filter(({ childIndex }) => childIndex === index)
        .map(({ camp, session = camp.sessions[0]! }) => ({ camp, session })),
    })),
  });
  const profile = await getAdminFirestore().doc(`users/${uid}`).get();
  return { uid, ...credentials, childIds: [...profile.get('child_ids')] };
}

/** Returns a user's documents in one collection by id, with timestamps as epoch milliseconds. */
export async function readServerCollection(collectionId: string, uid: string) {
  const query = getAdminFirestore().collection(collectionId).where('user_id', '==', uid);
  const hasIdField = collectionId !== 'users' && collectionId !== 'saves';
  const documents = (await query.get()).docs.map(snapshot => {
    const fields = Object.entries(snapshot.data()).map(([field, value]) => [
      field,
      value instanceof Timestamp ? value.toMillis() : value,
    ]);
    return [snapshot.id, { ...Object.fromEntries(fields), ...(hasIdField && { id: snapshot.id }) }];
  });
  return Object.fromEntries(documents);
}

/** Returns what the server holds for a user, in the shape of the store's documents. */
export async function readServerDocuments(uid: string): Promise<UserDocuments> {
  const collections = USER_COLLECTIONS.map(async id => [id, await readServerCollection(id, uid)]);
  return Object.fromEntries(await Promise.all(collections));
}
