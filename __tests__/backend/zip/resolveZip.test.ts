import { callFunction, createSignedInUser } from '../../support/callableClient';

async function resolveZip(data) {
  return callFunction('resolveZip', data, await createSignedInUser());
}

describe('resolveZip', () => {
  it('returns the centroid, town and state of a ZIP', async () => {
    expect(await resolveZip({ zip: '55401' })).toEqual({
      zip: '55401',
      lat: 44.9835,
      lng: -93.2683,
      town: 'Minneapolis',
      state: 'MN',
    });
  });

  it.each([
    ['02906', 'Providence', 'RI'],
    ['00901', 'San Juan', 'PR'],
    ['96910', 'Hagatna', 'GU'],
    ['99546', 'Adak', 'AK'],
  ])('resolves %s to %s, %s', async (zip, town, state) => {
    expect(await resolveZip({ zip })).toMatchObject({ zip, town, state });
  });

  it('corrects the sign of the longitude of 10200', async () => {
    expect(await resolveZip({ zip: '10200' })).toMatchObject({ state: 'NY', lng: -73.95 });
  });

  it.each([
    ['is not in the table', '00000'],
    ['has no centroid', '34001'],
  ])('returns not-found for a ZIP that %s', async (_description, zip) => {
    await expect(resolveZip({ zip })).rejects.toMatchObject({ code: 'not-found' });
  });

  it.each([
    [{ zip: '5540' }, 'zip must be a string of 5 digits; received "5540"'],
    [{ zip: '55401-1234' }, 'zip must be a string of 5 digits; received "55401-1234"'],
    [{ zip: 'K1A0B' }, 'zip must be a string of 5 digits; received "K1A0B"'],
    [{ zip: 55401 }, 'zip must be a string of 5 digits; received 55401'],
    [{}, 'zip must be a string of 5 digits; received undefined'],
    [null, 'request must be an object; received null'],
  ])('rejects %j with invalid-argument', async (data, message) => {
    await expect(resolveZip(data)).rejects.toMatchObject({ code: 'invalid-argument', message });
  });

  it('rejects a signed-out caller', async () => {
    await expect(callFunction('resolveZip', { zip: '55401' }, null)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});
