import { getAuth } from 'firebase-admin/auth';
import { buildLargeAccountSeed } from '../../../dev/seed/largeAccount';
import { seedAccount } from '../../../dev/seed/seedAccount';
import { getAdminApp, getAdminFirestore } from '../../support/adminClient';

export const NO_DOCUMENTS = { users: 0, children: 0, saves: 0, assignments: 0, feedback: 0 };

/** Creates an account that has documents in every collection. */
export async function createAccount(assignmentsPerChild = 1) {
  const seed = buildLargeAccountSeed(assignmentsPerChild);
  const uid = await seedAccount(getAdminApp(), seed);
  await getAdminFirestore()
    .collection('feedback')
    .add({ user_id: uid, kind: 'idea', message: 'Add carpools', created_at: new Date() });
  return { uid, email: seed.email, password: seed.password };
}

export async function countDocuments(uid: string) {
  const counts = {};
  for (const collectionId of Object.keys(NO_DOCUMENTS)) {
    const query = getAdminFirestore().collection(collectionId).where('user_id', '==', uid);
    counts[collectionId] = (await query.count().get()).data().count;
  }
  return counts;
}

export async function hasAuthUser(uid: string) {
  const { users } = await getAuth(getAdminApp()).getUsers([{ uid }]);
  return users.length === 1;
}
