import { setGenericPassword } from 'react-native-keychain';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createSecureStorage } from '../../../src/services/native/secureStorage';

const mockPasswordByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: async () => [...mockPasswordByService.keys()],
  getGenericPassword: async ({ service }) =>
    mockPasswordByService.has(service) && { password: mockPasswordByService.get(service) },
  resetGenericPassword: async ({ service }) => mockPasswordByService.delete(service),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockPasswordByService.set(service, password);
    return { service, storage: 'keychain' };
  }),
}));

beforeEach(() => mockPasswordByService.clear());

describe('createSecureStorage', () => {
  it('returns null for a removed key', async () => {
    const storage = createSecureStorage(createMemoryStorage());
    await storage.setItem('session', 'token');

    await storage.removeItem('session');

    expect(await storage.getItem('session')).toBeNull();
  });

  it('keeps the session when Auth writes and removes its probe key', async () => {
    const storage = createSecureStorage(createMemoryStorage());
    await storage.setItem('session', 'token');

    await storage.setItem('__sak', '1');
    await storage.removeItem('__sak');

    expect(await storage.getItem('session')).toBe('token');
  });

  it('restricts an entry to this device', async () => {
    await createSecureStorage(createMemoryStorage()).setItem('session', 'token');

    expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
      service: 'sunweeks.session',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  it('rejects when the keychain does not store the entry', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
    const storage = createSecureStorage(createMemoryStorage());

    await expect(storage.setItem('session', 'token')).rejects.toThrow(
      'setGenericPassword returned false for key "session"',
    );
  });

  it('keeps the session after a restart', async () => {
    const keyValueStorage = createMemoryStorage();
    await createSecureStorage(keyValueStorage).setItem('session', 'token');

    expect(await createSecureStorage(keyValueStorage).getItem('session')).toBe('token');
  });

  it('removes the session of a previous installation before the first read', async () => {
    await createSecureStorage(createMemoryStorage()).setItem('session', 'token');

    expect(await createSecureStorage(createMemoryStorage()).getItem('session')).toBeNull();
  });

  it('keeps the session when one read of the installation marker fails', async () => {
    const keyValueStorage = createMemoryStorage();
    await createSecureStorage(keyValueStorage).setItem('session', 'token');
    jest.spyOn(keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
    const storage = createSecureStorage(keyValueStorage);

    await expect(storage.getItem('session')).rejects.toThrow('database is locked');
    expect(await storage.getItem('session')).toBe('token');
  });

  it('clears its own entries only', async () => {
    mockPasswordByService.set('com.example.sdk', 'identifier');
    const storage = createSecureStorage(createMemoryStorage());
    await storage.setItem('session', 'token');
    await storage.setItem('__sak', '1');

    await storage.clear();

    expect([...mockPasswordByService.keys()]).toEqual(['com.example.sdk']);
  });
});
