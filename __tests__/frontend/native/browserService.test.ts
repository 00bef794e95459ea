import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import { createBrowserService } from '../../../src/services/native/browserService';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: jest.fn(), open: jest.fn() },
}));

const REGISTER_URL = 'https://example.com/register';
const { isAvailable, open } = jest.mocked(InAppBrowser);

beforeEach(() => {
  jest.clearAllMocks();
  isAvailable.mockResolvedValue(true);
  open.mockResolvedValue({ type: 'cancel' });
});

describe('createBrowserService', () => {
  it('opens the URL in a tab that stays open when the parent switches apps', async () => {
    await createBrowserService().openUrl(REGISTER_URL);

    expect(open).toHaveBeenCalledWith(
      REGISTER_URL,
      expect.objectContaining({ showInRecents: true }),
    );
  });

  it('opens the system browser when the in-app browser is unavailable', async () => {
    isAvailable.mockResolvedValue(false);

    await createBrowserService().openUrl(REGISTER_URL);

    expect(Linking.openURL).toHaveBeenCalledWith(REGISTER_URL);
  });

  it('opens one browser on a double tap', async () => {
    const service = createBrowserService();

    await Promise.all([service.openUrl(REGISTER_URL), service.openUrl(REGISTER_URL)]);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('opens again after the browser closes', async () => {
    const service = createBrowserService();

    await service.openUrl(REGISTER_URL);
    await service.openUrl(REGISTER_URL);

    expect(open).toHaveBeenCalledTimes(2);
  });

  it('opens again after a failure', async () => {
    const service = createBrowserService();
    open.mockRejectedValueOnce(new Error('Unable to open url.'));

    await expect(service.openUrl(REGISTER_URL)).rejects.toThrow('Unable to open url.');
    await service.openUrl(REGISTER_URL);

    expect(open).toHaveBeenCalledTimes(2);
  });
});
