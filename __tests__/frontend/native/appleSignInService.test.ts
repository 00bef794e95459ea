import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import { createAppleSignInService } from '../../../src/services/native/appleSignInService';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    performRequest: jest.fn(),
  },
  appleAuthAndroid: {
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    ResponseType: { ALL: 'ALL' },
    Scope: { EMAIL: 'EMAIL' },
    configure: jest.fn(),
    signIn: jest.fn(),
  },
}));

const service = createAppleSignInService({
  servicesId: 'com.sunweeks.signin',
  redirectUri: 'https://example.com/handler',
});

function buildNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

describe('Apple sign-in on iOS', () => {
  const performRequest = jest.mocked(appleAuth.performRequest);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    performRequest.mockResolvedValue({ identityToken: 'id-token', authorizationCode: 'code' });
  });

  it('returns the ID token and the authorization code', async () => {
    expect(await service.requestCredential()).toMatchObject({
      idToken: 'id-token',
      authorizationCode: 'code',
    });
  });

  it('requests only the email, with the raw nonce of the credential', async () => {
    const { rawNonce } = await service.requestCredential();

    expect(performRequest).toHaveBeenLastCalledWith({
      requestedOperation: 1,
      requestedScopes: [0],
      nonce: rawNonce,
    });
  });

  it('uses a new nonce for each request', async () => {
    const firstCredential = await service.requestCredential();
    const secondCredential = await service.requestCredential();

    expect(secondCredential.rawNonce).not.toBe(firstCredential.rawNonce);
  });

  it('returns null when the parent cancels', async () => {
    performRequest.mockRejectedValue(buildNativeError('1001', 'AuthorizationError error 1001'));

    expect(await service.requestCredential()).toBeNull();
  });

  it('rejects when the authorization fails', async () => {
    performRequest.mockRejectedValue(buildNativeError('1004', 'AuthorizationError error 1004'));

    await expect(service.requestCredential()).rejects.toMatchObject({ code: '1004' });
  });

  it('rejects a response without an ID token', async () => {
    performRequest.mockResolvedValue({ identityToken: null, authorizationCode: null });

    await expect(service.requestCredential()).rejects.toThrow('has no ID token');
  });
});

describe('Apple sign-in on Android', () => {
  const signIn = jest.mocked(appleAuthAndroid.signIn);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    signIn.mockResolvedValue({ id_token: 'web-id-token', code: 'web-code' });
  });

  it('returns the ID token and the authorization code', async () => {
    expect(await service.requestCredential()).toMatchObject({
      idToken: 'web-id-token',
      authorizationCode: 'web-code',
    });
  });

  it('requests only the email, with the raw nonce of the credential', async () => {
    const { rawNonce } = await service.requestCredential();

    expect(appleAuthAndroid.configure).toHaveBeenLastCalledWith({
      clientId: 'com.sunweeks.signin',
      redirectUri: 'https://example.com/handler',
      responseType: 'ALL',
      scope: 'EMAIL',
      nonce: rawNonce,
    });
  });

  it('converts an empty authorization code to null', async () => {
    signIn.mockResolvedValue({ id_token: 'web-id-token', code: '' });

    expect(await service.requestCredential()).toMatchObject({ authorizationCode: null });
  });

  it('returns null when the parent cancels', async () => {
    signIn.mockRejectedValue(buildNativeError('EUNSPECIFIED', 'E_SIGNIN_CANCELLED_ERROR'));

    expect(await service.requestCredential()).toBeNull();
  });

  it('rejects when the authorization fails', async () => {
    signIn.mockRejectedValue(buildNativeError('E_SIGNIN_FAILED_ERROR', 'state does not match'));

    await expect(service.requestCredential()).rejects.toThrow('state does not match');
  });
});
