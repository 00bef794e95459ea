import { getErrorCode } from '../../../src/services/serviceError';
import { selectAppPhase } from '../../../src/store/selectors/authSelectors';
import { resolveZip } from '../../../src/store/thunks/profileThunks';
import { FARGO, startOneDevice } from '../../support/syncScenario';

const SEARCH_REQUEST = { lat: FARGO.lat, lng: FARGO.lng, distance_miles: 5, page: 1 } as const;

afterEach(() => jest.restoreAllMocks());

function respondOnce(status: number, body: object = {}) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(Response.json(body, { status }));
}

describe('resolveZip', () => {
  it('returns the town of a ZIP', async () => {
    const { device } = await startOneDevice();

    expect(await device.dispatch(resolveZip('58102'))).toMatchObject({
      town: 'Fargo',
      state: 'ND',
    });
  });

  it('rejects an unknown ZIP with zip_not_found', async () => {
    const { device } = await startOneDevice();

    expect(await device.dispatch(resolveZip('00000')).catch(getErrorCode)).toBe('zip_not_found');
  });

  it('does not report a network failure as an unknown ZIP', async () => {
    const { device } = await startOneDevice();
    device.setNetworkMode('reset');

    expect(await device.dispatch(resolveZip('58102')).catch(getErrorCode)).toBe('network');
  });

  it('does not report a missing function as an unknown ZIP', async () => {
    const { device } = await startOneDevice();
    respondOnce(404);

    expect(await device.dispatch(resolveZip('58102')).catch(getErrorCode)).toBe('unknown');
  });
});

describe('searchCamps', () => {
  it('times out at 8 s, even while it is still waiting for the ID token', async () => {
    const { device } = await startOneDevice();
    device.setNetworkMode('stall');
    await device.restart();
    jest.useFakeTimers();
    const errorCodes = [];

    device.services.catalog.searchCamps(SEARCH_REQUEST).catch(error => errorCodes.push(error.code));

    await jest.advanceTimersByTimeAsync(7999);
    expect(errorCodes).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(errorCodes).toEqual(['timeout']);
  });

  it('keeps the user signed in after a 401 response', async () => {
    const { device } = await startOneDevice();
    respondOnce(401, { error: { status: 'UNAUTHENTICATED', message: 'Unauthenticated' } });

    const errorCode = await device.services.catalog.searchCamps(SEARCH_REQUEST).catch(getErrorCode);

    expect(errorCode).toBe('network');
    expect(device.select(selectAppPhase)).toBe('ready');
  });
});
