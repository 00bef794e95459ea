import type { CampFormat, OperatorType } from '@sunweeks/domain/camp';
import type { ZipLocation } from '@sunweeks/domain/zip';
import { drawBoolean, drawElement, drawFloat, drawInteger } from './random';
import { drawZipLocation, type Region } from './regions';

/** One operator's site, which hosts one or more camps. */
export interface Venue extends ZipLocation {
  name: string;
  address: string;
  format: CampFormat;
  operator_type: OperatorType;
}

/** About a quarter of a mile, so that a venue near a shore rarely lands in the water. */
const MAX_CENTROID_OFFSET_DEGREES = 0.004;

// prettier-ignore
const NATURE_WORDS = [
  'Alder', 'Aspen', 'Bear', 'Beaver', 'Birch', 'Bluebird', 'Cedar', 'Chestnut', 'Clover', 'Copper',
  'Cottonwood', 'Deer', 'Eagle', 'Elm', 'Falcon', 'Fern', 'Firefly', 'Fox', 'Granite', 'Hawk',
  'Hawthorn', 'Heron', 'Hickory', 'Juniper', 'Laurel', 'Linden', 'Maple', 'Oak', 'Otter', 'Owl',
  'Pine', 'Raven', 'Sage', 'Silver', 'Spruce', 'Stone', 'Sycamore', 'Timber', 'Walnut', 'Willow',
];

// prettier-ignore
const LANDFORM_WORDS = [
  'Bend', 'Bluff', 'Brook', 'Creek', 'Falls', 'Glen', 'Grove', 'Hill', 'Hollow', 'Knoll', 'Lake',
  'Meadow', 'Park', 'Point', 'Pond', 'Ridge', 'Run', 'Springs', 'Trail', 'Valley', 'Woods',
];

// prettier-ignore
const NEIGHBORHOOD_NAMES = [
  'Bright Ideas', 'Brookside', 'Clocktower', 'Compass', 'Cornerstone', 'Crosstown', 'Eastside',
  'Evergreen', 'Fairview', 'Five Points', 'Greenway', 'Highland', 'Hillcrest', 'Hilltop', 'Horizon',
  'Lantern', 'Main Street', 'Market Square', 'Midtown', 'Milltown', 'North Star', 'Northside',
  'Old Town', 'Orchard', 'Parkview', 'Red Barn', 'Riverside', 'Southside', 'Summit', 'Sunnyside',
  'Treehouse', 'Union Square', 'Uptown', 'Village Green', 'West End', 'Westgate', 'Wildflower',
];

const STREET_TYPES = ['Street', 'Avenue', 'Road', 'Lane', 'Drive', 'Parkway', 'Boulevard'];

function generateVenueName(town: string, format: CampFormat, operatorType: OperatorType): string {
  if (format === 'day' && operatorType === 'municipal' && drawBoolean(0.35)) {
    return town;
  }
  if (format === 'day' && drawBoolean(0.4)) {
    return drawElement(NEIGHBORHOOD_NAMES);
  }
  return `${drawElement(NATURE_WORDS)} ${drawElement(LANDFORM_WORDS)}`;
}

function offsetCoordinate(degrees: number): number {
  const offset = drawFloat(-MAX_CENTROID_OFFSET_DEGREES, MAX_CENTROID_OFFSET_DEGREES);
  return Number((degrees + offset).toFixed(5));
}

export function generateVenue(region: Region): Venue {
  const format = drawBoolean(region.isMetroArea ? 0.1 : 0.22) ? 'overnight' : 'day';
  const { zip, town, state, lat, lng } = drawZipLocation(region, format);
  const operatorType = drawBoolean(format === 'day' ? 0.35 : 0.08) ? 'municipal' : 'private';
  return {
    name: generateVenueName(town, format, operatorType),
    format,
    operator_type: operatorType,
    address: `${drawInteger(10, 4999)} ${drawElement(NATURE_WORDS)} ${drawElement(STREET_TYPES)}`,
    town,
    state,
    zip,
    lat: offsetCoordinate(lat),
    lng: offsetCoordinate(lng),
  };
}
