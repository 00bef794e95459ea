import type { CampPin } from '@sunweeks/domain/search';
import {
  fitCameraToRadius,
  getPointsPerMile,
  panCameraToReveal,
  projectCoordinates,
} from '../../../src/utils/mapProjection';
import { buildPinIndex, listPinGroups } from '../../../src/utils/pinClusters';

const CENTER = { lat: 40, lng: -100 };
const PHONE_SIZE = { width: 390, height: 520 };

function buildPin(id: string, latOffset = 0, lngOffset = 0): CampPin {
  return { id, lat: CENTER.lat + latOffset, lng: CENTER.lng + lngOffset, activity: 'arts' };
}

function listGroups(pins: CampPin[], zoom: number, size = PHONE_SIZE) {
  return listPinGroups(buildPinIndex(pins), { center: CENTER, zoom }, size);
}

describe('listPinGroups', () => {
  it('clusters nearby pins until their expansion zoom', () => {
    const pins = [buildPin('a'), buildPin('b', 0.01)];

    expect(listGroups(pins, 11.4)).toMatchObject([
      { type: 'cluster', campCount: 2, expansionZoom: 12 },
    ]);
    expect(listGroups(pins, 12)).toMatchObject([{ campIds: ['a'] }, { campIds: ['b'] }]);
  });

  it.each([5, 22])('groups the pins of one point as a venue at zoom %d', zoom => {
    const pins = ['a', 'b', 'c'].map(id => buildPin(id));

    expect(listGroups(pins, zoom)).toMatchObject([{ type: 'venue', campIds: ['a', 'b', 'c'] }]);
  });

  it('omits the pins outside the visible area', () => {
    expect(listGroups([buildPin('a'), buildPin('b', 1)], 12)).toMatchObject([{ campIds: ['a'] }]);
  });

  it('returns no marker without pins', () => {
    expect(listGroups([], 10)).toEqual([]);
  });

  it('covers 2,000 visible pins with at most 80 markers', () => {
    const pins = Array.from({ length: 2000 }, (_value, index) =>
      buildPin(String(index), (index % 40) / 50 - 0.4, Math.floor(index / 40) / 50 - 0.5),
    );

    const groups = listGroups(pins, 10, { width: 1600, height: 1600 });

    expect(groups.length).toBeLessThanOrEqual(80);
    expect(groups.reduce((sum, group) => sum + group.campCount, 0)).toBe(2000);
  });
});

describe('the camera', () => {
  it('fits a radius in miles to a radius in points', () => {
    const { zoom } = fitCameraToRadius(CENTER, 25, 150);

    expect(getPointsPerMile(CENTER.lat, zoom)).toBeCloseTo(6);
  });

  it('pans to reveal a pin that its card would cover', () => {
    const pin = buildPin('a', -0.1);

    const { center } = panCameraToReveal({ center: CENTER, zoom: 10 }, pin, 20);

    expect(projectCoordinates(pin, 10).y - projectCoordinates(center, 10).y).toBeCloseTo(20);
  });

  it('does not pan for a pin above the card', () => {
    const { center } = panCameraToReveal({ center: CENTER, zoom: 10 }, buildPin('a', 0.1), 20);

    expect(center.lat).toBeCloseTo(40, 6);
  });
});
