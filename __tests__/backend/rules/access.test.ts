import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildProfile, VALID_DOCUMENTS } from './documentBuilders';
import { commitBatch, setUpRulesEnvironment } from './rulesEnvironment';

const { clients, admin } = setUpRulesEnvironment('access');

const ALL_OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];

/** Every combination that is absent here must be denied. */
const ALLOWED_OPERATIONS = {
  users: { owner: ['get', 'create', 'update'] },
  children: { owner: ALL_OPERATIONS },
  saves: { owner: ALL_OPERATIONS },
  assignments: { owner: ALL_OPERATIONS },
  feedback: { owner: ['create', 'update'] },
  camps: { owner: ['get', 'list'], other: ['get', 'list'] },
  deleted_users: { owner: ['get'] },
};

/** An update rewrites the stored data unchanged, so only the caller decides the result. */
async function runOperation(client, operation: string, collectionId: string) {
  const { path, data, prerequisites } = VALID_DOCUMENTS[collectionId];
  await commitBatch(admin, {
    'users/other': buildProfile({ user_id: 'other' }),
    ...(operation === 'create' ? prerequisites : { 'users/owner': buildProfile(), [path]: data }),
  });
  switch (operation) {
    case 'get':
      return client.doc(path).get({ source: 'server' });
    case 'list':
      return client
        .collection(collectionId)
        .where('user_id', '==', 'owner')
        .limit(30)
        .get({ source: 'server' });
    case 'delete':
      return client.doc(path).delete();
    default:
      return client.doc(path).set(data);
  }
}

describe.each(Object.keys(VALID_DOCUMENTS))('%s', collectionId => {
  describe.each(Object.keys(clients))('for the %s client', clientName => {
    for (const operation of ALL_OPERATIONS) {
      const isAllowed = ALLOWED_OPERATIONS[collectionId]?.[clientName]?.includes(operation);
      const assertResult = isAllowed ? assertSucceeds : assertFails;

      it(`${isAllowed ? 'allows' : 'denies'} ${operation}`, async () => {
        await assertResult(runOperation(clients[clientName], operation, collectionId));
      });
    }
  });
});

describe.each(['children', 'saves', 'assignments'])('%s', collectionId => {
  const { path } = VALID_DOCUMENTS[collectionId];

  it('denies a list without a user_id filter', async () => {
    await assertFails(clients.owner.collection(collectionId).get({ source: 'server' }));
  });

  it('allows a get of a missing document', async () => {
    await assertSucceeds(clients.owner.doc(path).get({ source: 'server' }));
  });

  it('allows a delete of a missing document', async () => {
    await assertSucceeds(clients.owner.doc(path).delete());
  });

  it('denies a signed-out get of a missing document', async () => {
    await assertFails(clients.signedOut.doc(path).get({ source: 'server' }));
  });
});

describe('camps', () => {
  it('denies a list without a limit', async () => {
    await assertFails(clients.owner.collection('camps').get({ source: 'server' }));
  });

  it('denies a list with a limit of 31', async () => {
    await assertFails(clients.owner.collection('camps').limit(31).get({ source: 'server' }));
  });
});
