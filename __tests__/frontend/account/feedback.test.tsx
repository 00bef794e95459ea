import { screen } from '@testing-library/react-native';
import {
  expectServerDocuments,
  findHeading,
  renderAndPressSetting,
  selectOption,
} from '../../support/accountActions';
import { getAdminFirestore } from '../../support/adminClient';
import {
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  setDeviceOnline,
} from '../../support/renderApp';
import { writeCamps } from '../../support/seedCamps';
import { buildFargoCamp, silenceConsole } from '../../support/syncScenario';

silenceConsole('warn');

it('keeps the message when a rejected suggestion becomes an idea', async () => {
  const { account } = await renderAndPressSetting('Suggest a camp');
  await fillField('Message (optional)', 'Add carpools');
  await pressControl('Send');
  await screen.findByText("Enter the camp's name");

  await selectOption('Type', 'Idea');
  await pressControl('Send');

  await expectServerDocuments('feedback', account.uid, [{ kind: 'idea', message: 'Add carpools' }]);
});

it('stores a message of 2,000 characters', async () => {
  const message = '🌞'.repeat(2000);
  const { account } = await renderAndPressSetting('Send feedback');

  await fillField('Message', message);
  await pressControl('Send');

  await expectServerDocuments('feedback', account.uid, [{ kind: 'feedback', message }]);
});

it('rejects a message of 2,001 characters without truncating it', async () => {
  await renderAndPressSetting('Send feedback');

  await fillField('Message', 'a'.repeat(2001));
  await pressControl('Send');

  expect(await screen.findByText('Use 2,000 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
});

it('queues a message offline and sends it afterwards', async () => {
  const { account, device } = await renderAndPressSetting('Send feedback');
  await setDeviceOnline(device, false);

  await fillField('Message', 'Hello');
  await pressControl('Send');

  expect(await screen.findByText(/We'll send it when you're back online/)).toBeOnTheScreen();
  await setDeviceOnline(device, true);
  await expectServerDocuments('feedback', account.uid, [{ message: 'Hello' }]);
});

it('asks before discarding an unsent message', async () => {
  await renderAndPressSetting('Send feedback');
  await fillField('Message', 'Hello');

  await pressControl('Back');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

it('closes without asking once the message is sent', async () => {
  await renderAndPressSetting('Send feedback');
  await fillField('Message', 'Hello');
  await pressControl('Send');

  await pressControl('Done');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});

it('identifies the camp in a problem report', async () => {
  const camp = buildFargoCamp({ name: 'Rocket Lab' });
  await writeCamps(getAdminFirestore(), [camp]);
  const { account } = await renderSignedInApp({ savedCamps: [camp] });
  await openTab('Saved');
  await pressControl(/^Rocket Lab/);
  await pressControl('Report a problem');

  await fillField('Message', 'The price is wrong');
  await pressControl('Send');

  await expectServerDocuments('feedback', account.uid, [
    { kind: 'feedback', message: 'The price is wrong', camp_id: camp.id, camp_name: 'Rocket Lab' },
  ]);
});
