import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { arrayUnion } from 'firebase/firestore';
import { buildChild, buildProfile } from './documentBuilders';
import { commitBatch, setUpRulesEnvironment } from './rulesEnvironment';

const { clients, admin, createOwnerClient } = setUpRulesEnvironment('children');

function seedChildren(childIds: string[], deletedChildIds: string[] = []) {
  return commitBatch(admin, {
    'users/owner': buildProfile({ child_ids: childIds, deleted_child_ids: deletedChildIds }),
    ...Object.fromEntries(childIds.map(childId => [`children/${childId}`, buildChild()])),
  });
}

function listChildIds(childCount: number) {
  return Array.from({ length: childCount }, (_value, index) => `child-${index}`);
}

function addChild(childId: string, client = clients.owner) {
  return client
    .batch()
    .update(client.doc('users/owner'), { child_ids: arrayUnion(childId) })
    .set(client.doc(`children/${childId}`), buildChild())
    .commit();
}

describe('creating a child', () => {
  it('is allowed in the write that creates the profile', async () => {
    await assertSucceeds(
      commitBatch(clients.owner, {
        'users/owner': buildProfile({ child_ids: ['ava'] }),
        'children/ava': buildChild(),
      }),
    );
  });

  it('is allowed for a tenth child', async () => {
    await seedChildren(listChildIds(9));

    await assertSucceeds(addChild('ava'));
  });

  it('is denied for an eleventh child', async () => {
    await seedChildren(listChildIds(10));

    await assertFails(addChild('ava'));
  });

  it('is allowed for only one of two phones that add a tenth child at once', async () => {
    await seedChildren(listChildIds(9));

    const results = await Promise.allSettled([
      addChild('ava'),
      addChild('leo', createOwnerClient()),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
    expect((await admin.collection('children').get()).size).toBe(10);
  });

  it('is denied without its id in child_ids', async () => {
    await seedChildren([]);

    await assertFails(clients.owner.doc('children/ava').set(buildChild()));
  });

  it('is denied for two children in one write', async () => {
    await assertFails(
      commitBatch(clients.owner, {
        'users/owner': buildProfile({ child_ids: ['ava', 'leo'] }),
        'children/ava': buildChild(),
        'children/leo': buildChild(),
      }),
    );
  });

  it('is denied for the id of a deleted child', async () => {
    await seedChildren([], ['ava']);

    await assertFails(addChild('ava'));
  });
});

describe('deleting a child', () => {
  beforeEach(() => seedChildren(['ava']));

  it('is allowed when its id moves to deleted_child_ids', async () => {
    await assertSucceeds(
      commitBatch(clients.owner, {
        'users/owner': buildProfile({ deleted_child_ids: ['ava'] }),
        'children/ava': null,
      }),
    );
  });

  it('is denied when its id stays in child_ids', async () => {
    await assertFails(clients.owner.doc('children/ava').delete());
  });

  it('is denied when its id does not enter deleted_child_ids', async () => {
    await assertFails(
      commitBatch(clients.owner, { 'users/owner': buildProfile(), 'children/ava': null }),
    );
  });
});

describe('a profile write without a child write', () => {
  it.each([
    ['add the id of a missing child', { child_ids: ['ava', 'leo'] }],
    ["add the id of another user's child", { child_ids: ['ava', 'other-child'] }],
    ['repeat an id', { child_ids: ['ava', 'ava'] }],
    ['remove the id of a stored child', { child_ids: [], deleted_child_ids: ['mia', 'ava'] }],
    ['clear deleted_child_ids', { deleted_child_ids: [] }],
    ['add text to deleted_child_ids', { deleted_child_ids: ['mia', 'peanut allergy'] }],
  ])('cannot %s', async (_description, fields) => {
    await seedChildren(['ava'], ['mia']);
    await admin.doc('children/other-child').set(buildChild({ user_id: 'other' }));

    await assertFails(clients.owner.doc('users/owner').update(fields));
  });
});
