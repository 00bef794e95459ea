import { getDistanceMiles } from '@sunweeks/domain/distance';
import fc from 'fast-check';
import { getCellBounds, getCellId, listCellIdsInRadius } from '../../../server/src/search/cells';

describe('getCellBounds', () => {
  it.each([
    ['dr5', { south: 39.375, north: 40.78125, west: -74.53125, east: -73.125 }],
    ['000', { south: -90, north: -88.59375, west: -180, east: -178.59375 }],
    ['zzz', { south: 88.59375, north: 90, west: 178.59375, east: 180 }],
  ])('decodes %s', (cellId, expectedBounds) => {
    expect(getCellBounds(cellId)).toEqual(expectedBounds);
  });

  it('contains every point of the cell', () => {
    const property = fc.property(
      fc.double({ min: -90, max: 90, noNaN: true }),
      fc.double({ min: -180, max: 180, noNaN: true }),
      (lat, lng) => {
        const { south, north, west, east } = getCellBounds(getCellId({ lat, lng }));

        expect(south <= lat && lat <= north && west <= lng && lng <= east).toBe(true);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('listCellIdsInRadius', () => {
  it('returns one cell for a circle inside it', () => {
    expect(listCellIdsInRadius({ lat: 40, lng: -74 }, 5)).toEqual(['dr5']);
  });

  it.each([
    ['to the north', { lat: 44.27636, lng: -93 }, { lat: 45.00001, lng: -93 }],
    ['to the east on the equator', { lat: 0, lng: -0.72364 }, { lat: 0, lng: 0.00001 }],
    ['across the antimeridian', { lat: 52, lng: -178.8247 }, { lat: 52, lng: 179.99999 }],
    ['across the pole', { lat: -89.9976, lng: 139.2729 }, { lat: -89.2788, lng: -40.7271 }],
  ])('includes the cell of a point just inside 50 miles %s', (_description, center, point) => {
    expect(getDistanceMiles(center, point)).toBeCloseTo(49.995, 2);
    expect(listCellIdsInRadius(center, 50)).toContain(getCellId(point));
  });

  it('returns one row of cells at a pole', () => {
    expect(listCellIdsInRadius({ lat: 90, lng: 0 }, 50)).toHaveLength(256);
  });
});
