import { selectAppPhase } from '../../../src/store/selectors/authSelectors';
import { signOut } from '../../../src/store/thunks/authThunks';
import { startOneDevice } from '../../support/syncScenario';

const KEYCHAIN_ERROR = new Error('The keychain is unavailable');

it('stays signed in when the keychain is briefly unreadable at start-up', async () => {
  const { device } = await startOneDevice();

  await device.restart(({ secureStorage }) => {
    jest
      .spyOn(secureStorage, 'getItem')
      .mockRejectedValueOnce(KEYCHAIN_ERROR)
      .mockRejectedValueOnce(KEYCHAIN_ERROR);
  });
  await device.waitUntil(state => state.auth.hasAuthStarted);

  expect(device.select(selectAppPhase)).toBe('ready');
});

it('lets the user sign in again after the keychain failed once at sign-out', async () => {
  const { account, device } = await startOneDevice();
  jest.spyOn(device.services.secureStorage, 'removeItem').mockRejectedValueOnce(KEYCHAIN_ERROR);
  await device.dispatch(signOut());

  await device.signIn(account);
  await device.waitUntilSynced();

  expect(device.select(selectAppPhase)).toBe('ready');
});
