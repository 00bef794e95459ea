import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildFeedback } from './documentBuilders';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { clients } = setUpRulesEnvironment('feedback');

function setFeedback(overrides = {}, client = clients.owner) {
  return client.doc('feedback/feedback').set(buildFeedback(overrides));
}

describe('feedback', () => {
  it('allows a camp suggestion without a message', async () => {
    await assertSucceeds(
      setFeedback({ kind: 'camp_suggestion', message: '', camp_name: 'Code Cabin' }),
    );
  });

  it('denies a camp suggestion without camp_name', async () => {
    await assertFails(setFeedback({ kind: 'camp_suggestion' }));
  });

  it('allows a message of several lines', async () => {
    await assertSucceeds(setFeedback({ message: 'First line\nSecond line' }));
  });

  it('allows an identical replay', async () => {
    await setFeedback();

    await assertSucceeds(setFeedback());
  });

  it('denies a replay with another message', async () => {
    await setFeedback();

    await assertFails(setFeedback({ message: 'Edited' }));
  });

  it("denies overwriting another user's feedback", async () => {
    await setFeedback();

    await assertFails(setFeedback({ user_id: 'other' }, clients.other));
  });
});
