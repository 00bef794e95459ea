import { getAuth } from 'firebase-admin/auth';
import { logger } from 'firebase-functions/logger';
import { deleteUserAccount } from '../../../server/src/account/deleteUserAccount';
import { getAdminApp, getAdminFirestore } from '../../support/adminClient';
import { countDocuments, createAccount, hasAuthUser, NO_DOCUMENTS } from './accountFixtures';

function createServices() {
  return {
    firestore: getAdminFirestore(),
    auth: getAuth(getAdminApp()),
    appleClient: { revokeAuthorization: jest.fn().mockResolvedValue(undefined) },
  };
}

async function deleteWithFailedRevocation() {
  const { uid } = await createAccount();
  const services = createServices();
  services.appleClient.revokeAuthorization.mockRejectedValue(new Error('invalid_grant'));
  jest.spyOn(logger, 'error').mockImplementation();
  await deleteUserAccount(services, uid, { apple_authorization_code: 'expired-code' });
  return uid;
}

afterEach(() => jest.restoreAllMocks());

describe('deleteUserAccount', () => {
  it('passes the authorization code to the Apple client', async () => {
    const { uid } = await createAccount();
    const services = createServices();

    await deleteUserAccount(services, uid, { apple_authorization_code: 'fresh-code' });

    expect(services.appleClient.revokeAuthorization.mock.calls).toEqual([['fresh-code']]);
  });

  it('does not call Apple without an authorization code', async () => {
    const { uid } = await createAccount();
    const services = createServices();

    await deleteUserAccount(services, uid, {});

    expect(services.appleClient.revokeAuthorization).not.toHaveBeenCalled();
  });

  it('logs a failed revocation', async () => {
    await deleteWithFailedRevocation();

    expect(logger.error).toHaveBeenCalledWith(
      'Apple token revocation failed',
      new Error('invalid_grant'),
    );
  });

  it('deletes the account after a failed revocation', async () => {
    const uid = await deleteWithFailedRevocation();

    expect(await hasAuthUser(uid)).toBe(false);
  });

  it('finishes on a second call after Auth failed', async () => {
    const { uid } = await createAccount();
    const services = createServices();
    jest.spyOn(services.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
    await expect(deleteUserAccount(services, uid, {})).rejects.toThrow('unavailable');

    await deleteUserAccount(services, uid, {});

    expect(await hasAuthUser(uid)).toBe(false);
  });

  it('succeeds for two concurrent calls', async () => {
    const { uid } = await createAccount();

    await Promise.all([
      deleteUserAccount(createServices(), uid, {}),
      deleteUserAccount(createServices(), uid, {}),
    ]);

    expect(await countDocuments(uid)).toEqual(NO_DOCUMENTS);
  });
});
