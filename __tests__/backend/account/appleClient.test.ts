import { createAppleClient } from '../../../server/src/account/appleClient';
import { APPLE_SECRET, startAppleServerStub } from './appleServerStub';

let appleServer;

function createClient(options = {}) {
  return createAppleClient({
    origin: appleServer.origin,
    readSecret: () => APPLE_SECRET,
    timeoutMs: 30_000,
    ...options,
  });
}

beforeEach(async () => {
  appleServer = await startAppleServerStub();
});

afterEach(() => {
  appleServer.stop();
  jest.restoreAllMocks();
});

describe('revokeAuthorization', () => {
  it('revokes the token of an iOS code as the bundle id', async () => {
    await createClient().revokeAuthorization('ios-code');

    expect(appleServer.revocations).toEqual([
      { client_id: 'com.example.app', token: 'ios-token', token_type_hint: 'refresh_token' },
    ]);
  });

  it('revokes the token of an Android code as the Services ID', async () => {
    await createClient().revokeAuthorization('android-code');

    expect(appleServer.revocations).toEqual([
      { client_id: 'com.example.signin', token: 'android-token', token_type_hint: 'refresh_token' },
    ]);
  });

  it("rejects with Apple's error for each client when the code has expired", async () => {
    await expect(createClient().revokeAuthorization('expired-code')).rejects.toThrow(
      /com\.example\.app.*invalid_grant.*com\.example\.signin.*invalid_grant/,
    );
  });

  it('rejects when the revoke endpoint fails', async () => {
    appleServer.revokeStatus = 503;

    await expect(createClient().revokeAuthorization('ios-code')).rejects.toThrow(
      '/auth/revoke returned status 503',
    );
  });

  it('rejects after timeoutMs when Apple does not answer', async () => {
    await expect(
      createClient({ timeoutMs: 50 }).revokeAuthorization('stalled-code'),
    ).rejects.toThrow('TimeoutError');
  });

  it('sends no request when the secret holds no key', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await expect(
      createClient({ readSecret: () => ({}) }).revokeAuthorization('ios-code'),
    ).rejects.toThrow('private_key');

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});
