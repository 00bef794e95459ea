import { screen, waitFor } from '@testing-library/react-native';
import { ServiceError } from '../../../src/services/serviceError';
import { pressControl } from '../../support/renderApp';
import { buildSavedCamp, renderCampDetail } from '../../support/renderSavedCamps';
import { readServerCollection } from '../../support/testAccount';

/** Unsaves a camp while `sendWrite` is replaced by `implementation`. */
async function unsaveCampWith(implementation) {
  const app = await renderCampDetail(buildSavedCamp());
  const sendWrite = jest
    .spyOn(app.device.services.userData, 'sendWrite')
    .mockImplementation(implementation);
  await pressControl('Unsave Rocket Lab');
  return { ...app, sendWrite };
}

it('sends an unreachable write again on Retry', async () => {
  const { account, sendWrite } = await unsaveCampWith(() =>
    Promise.reject(new ServiceError('network', 'Unreachable')),
  );
  await screen.findByText("Couldn't sync your changes.");
  sendWrite.mockRestore();

  await pressControl('Retry');

  await waitFor(async () => expect(await readServerCollection('saves', account.uid)).toEqual({}));
});

it('reverts a refused write on Discard', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await unsaveCampWith(() => Promise.reject(new ServiceError('unknown', 'Refused')));

  await pressControl('Discard');
  await pressControl('Discard change');

  expect(await screen.findByRole('button', { name: 'Unsave Rocket Lab' })).toBeOnTheScreen();
});

it('explains an unsave that another device overrode', async () => {
  await unsaveCampWith(async () => ({ result: 'save_has_assignments', changes: [] }));

  expect(
    await screen.findByText(
      'Rocket Lab is still saved, because it was assigned on another device.',
    ),
  ).toBeOnTheScreen();
});
