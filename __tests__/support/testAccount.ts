import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { USER_COLLECTIONS, type UserDocuments } from '@sunweeks/domain/documentChanges';
import type { ChildFields } from '@sunweeks/domain/pendingWrite';
import { getAssignmentId, getSaveId } from '@sunweeks/domain/userDocuments';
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

const CREATION_TIME = Date.UTC(2026, 0, 15);

/** Creates an Auth user with no documents, whose first sign-in opens onboarding. */
export async function createTestUser(): Promise<TestAccount> {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'test-password' };
  const { uid } = await getAuth(getAdminApp()).createUser(credentials);
  return { uid, ...credentials, childIds: [] };
}

/** Creates an onboarded account on the server, with one batch of the Admin SDK. */
export async function createTestAccount({
  location: { zip, lat, lng } = { zip: '55401', lat: 44.9835, lng: -93.2683 },
  summer = { start_date: '2026-06-01', end_date: '2026-08-30' },
  children = [],
  savedCamps = [],
  assignments = [],
}: TestAccountOptions = {}): Promise<TestAccount> {
  const { uid, email, password } = await createTestUser();
  const childIds = children.map(() => randomUUID());
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  let documentCount = 0;

  function addDocument(path: string, fields: object, creationField = 'created_at') {
    const time = Timestamp.fromMillis(CREATION_TIME + documentCount++);
    const data = { user_id: uid, ...fields, [creationField]: time, updated_at: time };
    batch.set(firestore.doc(path), data);
  }

  addDocument(`users/${uid}`, {
    email,
    zip,
    lat,
    lng,
    summer_start: summer.start_date,
    summer_end: summer.end_date,
    child_ids: childIds,
    deleted_child_ids: [],
  });
  children.forEach((child, index) => addDocument(`children/${childIds[index]}`, child));
  for (const camp of new Set([...savedCamps, ...assignments.map(({ camp }) => camp)])) {
    const fields = { camp_id: camp.id, camp_name: camp.name };
    addDocument(`saves/${getSaveId(uid, camp.id)}`, fields, 'saved_at');
  }
  for (const { childIndex, camp, session = camp.sessions[0]! } of assignments) {
    const childId = childIds[childIndex]!;
    addDocument(`assignments/${getAssignmentId(childId, camp.id, session.id)}`, {
      child_id: childId,
      camp_id: camp.id,
      camp_name: camp.name,
      session_id: session.id,
      start_date: session.start_date,
      end_date: session.end_date,
    });
  }
  await batch.commit();
  return { uid, email, password, childIds };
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
