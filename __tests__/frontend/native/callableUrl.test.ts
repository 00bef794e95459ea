import { inMemoryPersistence } from 'firebase/auth';
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';
import { createFirebaseServices } from '../../../src/services/firebase/createFirebaseServices';

const NodeUrl = globalThis.URL;

// The emulator's address overrides the callable URL, so no test against the emulators covers it.
describe("callable URL with React Native's URL class", () => {
  beforeEach(() => {
    globalThis.URL = ReactNativeUrl;
  });

  afterEach(() => {
    globalThis.URL = NodeUrl;
    jest.restoreAllMocks();
  });

  it('points to the deployed function', async () => {
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(Response.json({ result: {} }));
    const { catalog } = createFirebaseServices({
      firebaseOptions: { projectId: 'demo-sunweeks', apiKey: 'api-key' },
      authPersistence: inMemoryPersistence,
    });

    await catalog.resolveZip('55401');

    expect(fetchMock.mock.calls.map(([url]) => url)).toEqual([
      'https://us-central1-demo-sunweeks.cloudfunctions.net/resolveZip',
    ]);
  });
});
