import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildSave } from './documentBuilders';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { clients } = setUpRulesEnvironment('saves');

describe("another user's save key", () => {
  it('cannot be created', async () => {
    await assertFails(clients.owner.doc('saves/other_camp').set(buildSave()));
  });

  it('cannot be read even when the save is missing', async () => {
    await assertFails(clients.owner.doc('saves/other_camp').get({ source: 'server' }));
  });

  it('cannot be deleted even when the save is missing', async () => {
    await assertFails(clients.owner.doc('saves/other_camp').delete());
  });

  it("cannot be read when that uid starts with the caller's", async () => {
    await assertFails(clients.owner.doc('saves/owner2_camp').get({ source: 'server' }));
  });
});

describe("a save's camp_id", () => {
  it('can contain an underscore', async () => {
    const save = clients.owner.doc('saves/owner_camp_7');
    await save.set(buildSave({ camp_id: 'camp_7' }));

    await assertSucceeds(save.get({ source: 'server' }));
  });

  it('cannot have 129 characters', async () => {
    const campId = 'a'.repeat(129);

    await assertFails(
      clients.owner.doc(`saves/owner_${campId}`).set(buildSave({ camp_id: campId })),
    );
  });
});
