import fc from 'fast-check';
import { buildCamp, buildSession } from '../../support/campBuilders';

const CELL_SIZE_DEGREES = 1.40625;

export const ORIGINS = [
  { name: 'a corner of four cells', lat: -45, lng: -135 },
  { name: 'Anchorage', lat: 61.2116, lng: -149.8761 },
  { name: 'Utqiagvik', lat: 71.2346, lng: -156.8174 },
  { name: 'the antimeridian in the Aleutians', lat: 51.9, lng: 179.95 },
  { name: 'Honolulu', lat: 21.3179, lng: -157.8521 },
  { name: 'Guam', lat: 13.47, lng: 144.74 },
];

const activitiesArbitrary = fc.subarray(['sports', 'arts', 'STEM', 'music'], { minLength: 1 });
const formatArbitrary = fc.constantFrom('day', 'overnight');
const operatorTypeArbitrary = fc.constantFrom('private', 'municipal');

const campFieldsArbitrary = fc.record({
  id: fc.noBias(fc.uuid()),
  name: fc.constantFrom('Soccer Stars', 'Chess Stars', 'Chess Club', 'Pottery Club'),
  activities: activitiesArbitrary,
  format: formatArbitrary,
  operator_type: operatorTypeArbitrary,
  min_age: fc.integer({ min: 4, max: 10 }),
  max_age: fc.constantFrom(10, 11, 13, 99),
  sessions: fc.subarray([
    buildSession({ start_date: '2026-06-29', end_date: '2026-07-03' }),
    buildSession({ start_date: '2026-07-05', end_date: '2026-07-13' }),
    buildSession({ start_date: '2026-07-19', end_date: '2026-07-24' }),
  ]),
});

/** Generates `undefined` in three of four cases, so that most requests still have matches. */
function createOptionalArbitrary(arbitrary) {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
}

export const filtersArbitrary = fc.record({
  distance_miles: fc.constantFrom(50, 25, 10, 5),
  keyword: createOptionalArbitrary(fc.constantFrom('s', 'chess', 'club pot', 'stem', 'ub')),
  activities: createOptionalArbitrary(activitiesArbitrary),
  child_ages: createOptionalArbitrary(fc.array(fc.integer({ min: 2, max: 15 }), { maxLength: 2 })),
  format: createOptionalArbitrary(formatArbitrary),
  operator_type: createOptionalArbitrary(operatorTypeArbitrary),
  week_start: createOptionalArbitrary(fc.constantFrom('2026-06-29', '2026-07-06', '2026-07-13')),
});

/** Generates points up to about `maxMiles` from `origin`. */
export function createNearbyVenueArbitrary(origin, maxMiles) {
  const fractionArbitrary = fc.noBias(fc.nat(1_000_000)).map(value => value / 1_000_000);
  return fc.tuple(fractionArbitrary, fractionArbitrary).map(([radiusFraction, turnFraction]) => {
    const radiusDegrees = (radiusFraction * maxMiles) / 69;
    const bearing = turnFraction * 2 * Math.PI;
    const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
    const lng = origin.lng + (radiusDegrees * Math.sin(bearing)) / longitudeScale;
    return {
      lat: origin.lat + radiusDegrees * Math.cos(bearing),
      lng: lng > 180 ? lng - 360 : lng,
    };
  });
}

function roundToCellEdge(degrees) {
  return Math.round(degrees / CELL_SIZE_DEGREES) * CELL_SIZE_DEGREES;
}

/** Generates points inside and outside the widest radius, some exactly on the edge of a cell. */
export function createVenueArbitrary(origin) {
  const venueArbitrary = createNearbyVenueArbitrary(origin, 55);
  return fc.oneof(
    venueArbitrary,
    venueArbitrary.map(venue => ({ ...venue, lat: roundToCellEdge(venue.lat) })),
    venueArbitrary.map(venue => ({ ...venue, lng: roundToCellEdge(venue.lng) })),
    createNearbyVenueArbitrary(origin, 12),
  );
}

/** Generates `campCount` camps. Each venue has up to three, so distances tie across pages. */
export function createCampsArbitrary(venueArbitrary, campCount) {
  const venueCount = Math.ceil(campCount / 3);
  return fc
    .tuple(
      fc.array(campFieldsArbitrary, { minLength: campCount, maxLength: campCount }),
      fc.array(venueArbitrary, { minLength: venueCount, maxLength: venueCount }),
    )
    .map(([campsFields, venues]) =>
      campsFields.map((fields, index) => buildCamp({ ...fields, ...venues[index % venueCount] })),
    );
}
