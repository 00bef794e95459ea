import { randomUUID } from 'node:crypto';
import type { DateRange } from '@sunweeks/domain/calendarDate';
import type { Camp, Session } from '@sunweeks/domain/camp';
import {
  getAssignmentId,
  getSaveId,
  type Assignment,
  type Child,
  type Profile,
  type Save,
} from '@sunweeks/domain/userDocuments';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { writeDocuments } from './writeDocuments';

type CampSummary = Pick<Camp, 'id' | 'name'>;

export interface AssignmentSeed {
  camp: CampSummary;
  session: Session;
}

export interface ChildSeed extends Pick<Child, 'first_name' | 'birth_year'> {
  assignments?: AssignmentSeed[];
}

export interface AccountSeed {
  email: string;
  password: string;
  location: Pick<Profile, 'zip' | 'lat' | 'lng'>;
  summer: DateRange;
  /** In order of creation. */
  children?: ChildSeed[];
  /** Most recently saved first. The camp of each assignment is saved too. */
  savedCamps?: CampSummary[];
}

/** Earlier than any clock that a test or the preview sets, so that every edit is the later write. */
const SEED_TIME_MS = Date.UTC(2025, 0, 1);

function buildProfile(
  userId: string,
  seed: AccountSeed,
  children: Child[],
): Profile & { id: string } {
  const { zip, lat, lng } = seed.location;
  return {
    id: userId,
    user_id: userId,
    email: seed.email,
    zip,
    lat,
    lng,
    summer_start: seed.summer.start_date,
    summer_end: seed.summer.end_date,
    child_ids: children.map(child => child.id),
    deleted_child_ids: [],
    created_at: SEED_TIME_MS,
    updated_at: SEED_TIME_MS,
  };
}

function buildChild(userId: string, { first_name, birth_year }: ChildSeed, index: number): Child {
  const createdAt = SEED_TIME_MS + index;
  return {
    id: randomUUID(),
    user_id: userId,
    first_name,
    birth_year,
    created_at: createdAt,
    updated_at: createdAt,
  };
}

function buildAssignment(child: Child, { camp, session }: AssignmentSeed): Assignment {
  return {
    id: getAssignmentId(child.id, camp.id, session.id),
    user_id: child.user_id,
    child_id: child.id,
    camp_id: camp.id,
    session_id: session.id,
    camp_name: camp.name,
    start_date: session.start_date,
    end_date: session.end_date,
    created_at: SEED_TIME_MS,
    updated_at: SEED_TIME_MS,
  };
}

function buildSaves(
  userId: string,
  { savedCamps = [], children = [] }: AccountSeed,
): (Save & { id: string })[] {
  const assignedCamps = children.flatMap(child => child.assignments ?? []).map(({ camp }) => camp);
  const campsById = new Map([...savedCamps, ...assignedCamps].map(camp => [camp.id, camp]));
  return [...campsById.values()].map((camp, index) => ({
    id: getSaveId(userId, camp.id),
    user_id: userId,
    camp_id: camp.id,
    camp_name: camp.name,
    saved_at: SEED_TIME_MS - index,
    updated_at: SEED_TIME_MS,
  }));
}

/** Replaces the epoch milliseconds of each `*_at` field with a Timestamp. */
function convertTimestamps(document: { id: string }): { id: string } {
  const timestampEntries = Object.entries(document)
    .filter(([fieldName]) => fieldName.endsWith('_at'))
    .map(([fieldName, timeMs]) => [fieldName, Timestamp.fromMillis(Number(timeMs))]);
  return { ...document, ...Object.fromEntries(timestampEntries) };
}

/** Creates an email account with its documents, and returns its uid. */
export async function seedAccount(app: App, seed: AccountSeed): Promise<string> {
  const { email, password, children: childSeeds = [] } = seed;
  const { uid: userId } = await getAuth(app).createUser({ email, password, emailVerified: true });

  const children: Child[] = [];
  const assignments: Assignment[] = [];
  for (const [index, childSeed] of childSeeds.entries()) {
    const child = buildChild(userId, childSeed, index);
    children.push(child);
    for (const assignmentSeed of childSeed.assignments ?? []) {
      assignments.push(buildAssignment(child, assignmentSeed));
    }
  }
  const documentsByCollectionId = {
    users: [buildProfile(userId, seed, children)],
    children,
    saves: buildSaves(userId, seed),
    assignments,
  };
  await Promise.all(
    Object.entries(documentsByCollectionId).map(([collectionId, documents]) =>
      writeDocuments(getFirestore(app).collection(collectionId), documents.map(convertTimestamps)),
    ),
  );
  return userId;
}
