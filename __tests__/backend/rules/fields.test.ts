import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  MAX_CAMP_NAME_LENGTH,
  MAX_CAMP_TOWN_LENGTH,
  MAX_FEEDBACK_MESSAGE_LENGTH,
  MAX_FIRST_NAME_LENGTH,
  MAX_ID_LENGTH,
} from '@sunweeks/domain/userDocuments';
import { EARLIER_TIME, LATER_TIME, VALID_DOCUMENTS } from './documentBuilders';
import { commitBatch, setUpRulesEnvironment } from './rulesEnvironment';

const { clients, admin } = setUpRulesEnvironment('fields');

const EDITABLE_COLLECTION_IDS = ['users', 'children', 'saves', 'assignments'];
const FORBIDDEN_FIELDS = [
  { role: 'admin' },
  { is_premium: true },
  { notes: 'Shy at first' },
  { allergies: ['peanuts'] },
];

async function createDocument(collectionId: string, overrides = {}, omittedFieldName = '') {
  const { path, data, prerequisites } = VALID_DOCUMENTS[collectionId];
  const fields = { ...data, ...overrides };
  delete fields[omittedFieldName];
  await commitBatch(admin, prerequisites);
  return clients.owner.doc(path).set(fields);
}

describe.each([...EDITABLE_COLLECTION_IDS, 'feedback'])('creating in %s', collectionId => {
  const requiredFieldNames = Object.keys(VALID_DOCUMENTS[collectionId].data);

  it.each(FORBIDDEN_FIELDS)('denies %j', async fields => {
    await assertFails(createDocument(collectionId, fields));
  });

  it.each(requiredFieldNames)('denies a missing %s', async fieldName => {
    await assertFails(createDocument(collectionId, {}, fieldName));
  });

  it.each(requiredFieldNames)('denies a map in %s', async fieldName => {
    await assertFails(createDocument(collectionId, { [fieldName]: { allergies: 'peanuts' } }));
  });

  it("denies another user's user_id", async () => {
    await assertFails(createDocument(collectionId, { user_id: 'other' }));
  });

  it('denies a deleted account', async () => {
    await admin.doc('deleted_users/owner').set({ expires_at: LATER_TIME });

    await assertFails(createDocument(collectionId));
  });
});

describe.each(EDITABLE_COLLECTION_IDS)('updating in %s', collectionId => {
  const { path, data } = VALID_DOCUMENTS[collectionId];

  beforeEach(() => admin.doc(path).set(data));

  it.each(FORBIDDEN_FIELDS)('denies %j', async fields => {
    await assertFails(clients.owner.doc(path).update(fields));
  });

  it.each(['owner', 'other'])('denies a change of user_id by the %s client', async clientName => {
    await assertFails(clients[clientName].doc(path).update({ user_id: 'other' }));
  });

  it('allows an updated_at from a clock that is years ahead', async () => {
    await assertSucceeds(clients.owner.doc(path).update({ updated_at: new Date('2099-01-01') }));
  });

  it('denies an earlier updated_at', async () => {
    await assertFails(clients.owner.doc(path).update({ updated_at: EARLIER_TIME }));
  });

  it('denies a deleted account', async () => {
    await admin.doc('deleted_users/owner').set({ expires_at: LATER_TIME });

    await assertFails(clients.owner.doc(path).update({ updated_at: LATER_TIME }));
  });
});

describe.each([
  ['children', 'first_name', MAX_FIRST_NAME_LENGTH],
  ['saves', 'camp_name', MAX_CAMP_NAME_LENGTH],
  ['assignments', 'camp_name', MAX_CAMP_NAME_LENGTH],
  ['assignments', 'session_id', MAX_ID_LENGTH],
  ['feedback', 'message', MAX_FEEDBACK_MESSAGE_LENGTH],
  ['feedback', 'camp_id', MAX_ID_LENGTH],
  ['feedback', 'camp_name', MAX_CAMP_NAME_LENGTH],
  ['feedback', 'camp_town', MAX_CAMP_TOWN_LENGTH],
])('%s.%s', (collectionId, fieldName, maxLength) => {
  it.each(['a', 'é', '😀'])(`allows ${maxLength} code points of "%s"`, async character => {
    await assertSucceeds(
      createDocument(collectionId, { [fieldName]: character.repeat(maxLength) }),
    );
  });

  it(`denies ${maxLength + 1} code points`, async () => {
    await assertFails(createDocument(collectionId, { [fieldName]: 'a'.repeat(maxLength + 1) }));
  });
});

describe.each([
  ['users', { zip: '5540' }],
  ['users', { zip: '55401-1234' }],
  ['users', { lat: 91 }],
  ['users', { lng: -181 }],
  ['users', { summer_start: '2026-06-01 or later' }],
  ['users', { summer_end: '2026-05-31' }],
  ['users', { email: 'other@example.com' }],
  ['children', { first_name: '' }],
  ['children', { first_name: 'Ava2' }],
  ['children', { birth_year: 1900 }],
  ['children', { birth_year: 2016.5 }],
  ['saves', { camp_name: '' }],
  ['saves', { camp_id: 'another-camp' }],
  ['assignments', { end_date: '2026-07-05' }],
  ['feedback', { kind: 'complaint' }],
  ['feedback', { message: '' }],
])('%s with %j', (collectionId, invalidFields) => {
  it('cannot be created', async () => {
    await assertFails(createDocument(collectionId, invalidFields));
  });

  it('cannot result from an update', async () => {
    const { path, data } = VALID_DOCUMENTS[collectionId];
    await admin.doc(path).set(data);

    await assertFails(clients.owner.doc(path).update(invalidFields));
  });
});
