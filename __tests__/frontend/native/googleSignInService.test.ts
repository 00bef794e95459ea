import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createGoogleSignInService } from '../../../src/services/native/googleSignInService';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const { configure, hasPlayServices, signIn, signOut } = jest.mocked(GoogleSignin);
const service = createGoogleSignInService({ webClientId: 'web-id', iosClientId: 'ios-id' });

beforeEach(() => {
  jest.clearAllMocks();
  hasPlayServices.mockResolvedValue(true);
  signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });
  signOut.mockResolvedValue(null);
});

describe('createGoogleSignInService', () => {
  it('returns the ID token', async () => {
    expect(await service.requestIdToken()).toBe('id-token');
  });

  it('passes the client ids and no additional scope', async () => {
    await service.requestIdToken();

    expect(configure).toHaveBeenCalledWith({ webClientId: 'web-id', iosClientId: 'ios-id' });
  });

  it('leaves no Google session on the device', async () => {
    await service.requestIdToken();

    expect(signOut).toHaveBeenCalledTimes(1);
  });

  it('returns the ID token when ending the Google session fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    signOut.mockRejectedValue(new Error('INTERNAL_ERROR'));

    expect(await service.requestIdToken()).toBe('id-token');
  });

  it('returns null when the parent cancels', async () => {
    signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await service.requestIdToken()).toBeNull();
  });

  it('rejects when Play services are unavailable', async () => {
    hasPlayServices.mockRejectedValue(new Error('Play services not available'));

    await expect(service.requestIdToken()).rejects.toThrow('Play services not available');
  });

  it('rejects a response without an ID token', async () => {
    signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(service.requestIdToken()).rejects.toThrow('check GOOGLE_WEB_CLIENT_ID');
  });
});
