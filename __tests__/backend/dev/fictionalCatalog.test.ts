import { countDays } from '@sunweeks/domain/calendarDate';
import { parseCampDocument } from '@sunweeks/domain/camp';
import { getDistanceMiles } from '@sunweeks/domain/distance';
import { validate as isUuid } from 'uuid';
import { lookup as lookUpZip } from 'zipcodes';
import { generateFictionalCatalog } from '../../../dev/catalog/generateFictionalCatalog';

const camps = generateFictionalCatalog({ year: 2026 });
const sessions = camps.flatMap(camp => camp.sessions);

function getZipCentroid(zip: string) {
  const { latitude, longitude } = lookUpZip(zip);
  return { lat: latitude, lng: longitude };
}

function listActiveCampsNear(zip: string, radiusMiles: number) {
  const centroid = getZipCentroid(zip);
  return camps.filter(camp => camp.active && getDistanceMiles(centroid, camp) <= radiusMiles);
}

describe('generateFictionalCatalog', () => {
  it('returns 25,000 camps by default', () => {
    expect(camps).toHaveLength(25_000);
  });

  it('returns about 150,000 sessions by default', () => {
    expect(sessions.length / 150_000).toBeCloseTo(1, 1);
  });

  it.each([0, 5, 1234])('returns exactly %i camps on request', campCount => {
    expect(generateFictionalCatalog({ campCount })).toHaveLength(campCount);
  });

  it('returns the same camps for the same options', () => {
    const options = { campCount: 100, year: 2026 };

    expect(generateFictionalCatalog(options)).toEqual(generateFictionalCatalog(options));
  });

  it('gives each camp its own uuid', () => {
    expect(new Set(camps.map(camp => camp.id).filter(isUuid)).size).toBe(25_000);
  });

  it('returns only valid camps and sessions', () => {
    expect(camps.flatMap(camp => parseCampDocument(camp.id, camp).errorMessages)).toEqual([]);
  });

  it.each([
    [1800, '10001'],
    [500, '55401'],
  ])('has about %i camps within 50 miles of %s', (expectedCampCount, zip) => {
    expect(listActiveCampsNear(zip, 50).length / expectedCampCount).toBeCloseTo(1, 1);
  });

  it('has camps in all 50 states', () => {
    const nonStates = ['AS', 'DC', 'GU', 'MP', 'PR', 'VI'];
    const states = camps.map(camp => camp.state).filter(state => !nonStates.includes(state));

    expect(new Set(states).size).toBe(50);
  });

  it("puts each camp within 2 miles of its ZIP's centroid", () => {
    const distancesMiles = camps.map(camp => getDistanceMiles(getZipCentroid(camp.zip), camp));

    expect(Math.max(...distancesMiles)).toBeLessThan(2);
  });

  it('repeats fewer than 3% of the names in New York', () => {
    const names = listActiveCampsNear('10001', 50).map(camp => camp.name);

    expect(new Set(names).size / names.length).toBeGreaterThan(0.97);
  });

  it('has several overnight STEM camps within 25 miles of 55401', () => {
    const matches = listActiveCampsNear('55401', 25).filter(
      camp => camp.format === 'overnight' && camp.activities.includes('STEM'),
    );

    expect(matches.length).toBeGreaterThanOrEqual(3);
  });

  it('keeps every session inside the default summer', () => {
    expect(
      sessions.filter(
        ({ start_date, end_date }) => start_date < '2026-06-01' || end_date > '2026-08-30',
      ),
    ).toEqual([]);
  });

  it('takes no child under 8 overnight', () => {
    expect(camps.filter(camp => camp.format === 'overnight' && camp.min_age < 8)).toEqual([]);
  });

  it('links only to example.com', () => {
    const urls = [
      ...camps.map(camp => camp.website_url),
      ...sessions.map(session => session.register_url),
    ];

    expect(
      urls.filter(url => url !== undefined && !url.startsWith('https://example.com/')),
    ).toEqual([]);
  });

  it('puts some camps at a shared venue', () => {
    expect(new Set(camps.map(camp => `${camp.lat},${camp.lng}`)).size).toBeLessThan(20_000);
  });

  it.each([
    ['is inactive', camp => !camp.active],
    ['has no URL', camp => camp.website_url === undefined],
    ['has no sessions', camp => camp.sessions.length === 0],
    [
      'runs twice a day',
      camp => new Set(camp.sessions.map(session => session.hours_text)).size === 2,
    ],
  ])('includes a camp that %s', (_description, isMatch) => {
    expect(camps.some(isMatch)).toBe(true);
  });

  it.each([
    ['has no price', session => session.price_text === undefined],
    ['has an unclear price', session => session.price_text === 'Sliding scale'],
    ['lasts 4 days', session => countDays(session) === 4],
    ['lasts 14 days', session => countDays(session) === 14],
  ])('includes a session that %s', (_description, isMatch) => {
    expect(sessions.some(isMatch)).toBe(true);
  });
});
