import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildAssignment, buildChild, buildSave } from './documentBuilders';
import { commitBatch, setUpRulesEnvironment } from './rulesEnvironment';

const { clients, admin } = setUpRulesEnvironment('assignments');

function setAssignment(overrides) {
  return clients.owner.doc('assignments/assignment').set(buildAssignment(overrides));
}

beforeEach(() =>
  commitBatch(admin, {
    'children/ava': buildChild(),
    'children/other-child': buildChild({ user_id: 'other' }),
    'saves/owner_camp': buildSave(),
  }),
);

describe('creating an assignment', () => {
  it('is allowed in the write that creates its save', async () => {
    await assertSucceeds(
      commitBatch(clients.owner, {
        'saves/owner_new-camp': buildSave({ camp_id: 'new-camp' }),
        'assignments/assignment': buildAssignment({ camp_id: 'new-camp' }),
      }),
    );
  });

  it("is denied for another user's child", async () => {
    await assertFails(setAssignment({ child_id: 'other-child' }));
  });

  it('is denied for a missing child', async () => {
    await assertFails(setAssignment({ child_id: 'missing-child' }));
  });

  it('is denied for a camp that is not saved', async () => {
    await assertFails(setAssignment({ camp_id: 'unsaved-camp' }));
  });
});

describe('updating an assignment', () => {
  beforeEach(() => admin.doc('assignments/assignment').set(buildAssignment()));

  it('can change the copied name and dates', async () => {
    await assertSucceeds(
      setAssignment({ camp_name: 'Code Lodge', start_date: '2026-07-13', end_date: '2026-07-17' }),
    );
  });

  it.each([{ child_id: 'other-child' }, { camp_id: 'camp-2' }, { session_id: 'session-2' }])(
    'cannot change to %j',
    async fields => {
      await assertFails(setAssignment(fields));
    },
  );
});

describe('deleting assignments', () => {
  it('is allowed for 100 in one batch after their children and saves are gone', async () => {
    const ids = Array.from({ length: 100 }, (_value, index) => String(index));
    await commitBatch(
      admin,
      Object.fromEntries(
        ids.map(id => [`assignments/${id}`, buildAssignment({ child_id: id, camp_id: id })]),
      ),
    );

    await assertSucceeds(
      commitBatch(clients.owner, Object.fromEntries(ids.map(id => [`assignments/${id}`, null]))),
    );
  });
});
