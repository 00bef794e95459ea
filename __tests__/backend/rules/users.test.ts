import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildProfile, LATER_TIME } from './documentBuilders';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { clients, admin } = setUpRulesEnvironment('users');

describe('a profile', () => {
  it("cannot be created under another user's id", async () => {
    await assertFails(clients.owner.doc('users/other').set(buildProfile()));
  });

  it('can have a null email when the token has none', async () => {
    await assertSucceeds(
      clients.other.doc('users/other').set(buildProfile({ user_id: 'other', email: null })),
    );
  });

  it('cannot change created_at', async () => {
    await admin.doc('users/owner').set(buildProfile());

    await assertFails(clients.owner.doc('users/owner').update({ created_at: LATER_TIME }));
  });
});

describe("a profile whose email differs from the token's", () => {
  beforeEach(() => admin.doc('users/owner').set(buildProfile({ email: 'previous@example.com' })));

  it('can change its ZIP without advancing updated_at', async () => {
    await assertSucceeds(clients.owner.doc('users/owner').update({ zip: '02906' }));
  });

  it("can take the token's email", async () => {
    await assertSucceeds(clients.owner.doc('users/owner').update({ email: 'owner@example.com' }));
  });
});

describe('a profile on which the server has set role and is_premium', () => {
  beforeEach(() =>
    admin.doc('users/owner').set(buildProfile({ role: 'parent', is_premium: false })),
  );

  it('stays updatable by its owner', async () => {
    await assertSucceeds(
      clients.owner.doc('users/owner').update({ summer_end: '2026-08-23', updated_at: LATER_TIME }),
    );
  });

  it.each([{ role: 'admin' }, { is_premium: true }])('denies a change to %j', async fields => {
    await assertFails(clients.owner.doc('users/owner').update(fields));
  });

  it('denies a write that removes those fields', async () => {
    await assertFails(clients.owner.doc('users/owner').set(buildProfile()));
  });
});
