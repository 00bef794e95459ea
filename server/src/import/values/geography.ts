import type { Coordinates } from '@sunweeks/domain/distance';
import zipcodes from 'zipcodes';
import { InvalidValueError } from '../errors';
import { normalizeDashes } from './text';

// A ZIP stored as a number loses up to two leading zeros, with or without its +4 suffix.
const ZIP_TEXT_PATTERN = /^(\d{3,5})(?:(?: ?- ?| )?\d{4})?(?:\.0+)?$/;

/** Coarse boxes around the states and territories, to catch a swapped pair or a lost minus sign. */
const US_BOUNDING_BOXES = [
  { minLat: 17, maxLat: 72, minLng: -180, maxLng: -64 }, // The states and the Caribbean
  { minLat: 51, maxLat: 54, minLng: 172, maxLng: 180 }, // The western Aleutians
  { minLat: 13, maxLat: 21, minLng: 144, maxLng: 147 }, // Guam and the Northern Marianas
  { minLat: -15, maxLat: -11, minLng: -172, maxLng: -168 }, // American Samoa
];

export function parseZip(text: string): string {
  const [, digits] = ZIP_TEXT_PATTERN.exec(normalizeDashes(text)) ?? [];
  if (!digits) {
    throw new InvalidValueError('must be a 5-digit ZIP or a ZIP+4');
  }
  return digits.padStart(5, '0');
}

/** Returns the postal code of a state, given that code or the state's name. */
export function parseState(text: string, stateCodes: ReadonlySet<string>): string {
  const stateText = text.toUpperCase().replaceAll('.', '');
  const stateCode = zipcodes.states.full[stateText] ?? stateText;
  if (!stateCodes.has(stateCode)) {
    throw new InvalidValueError('must be a US state, such as "MN" or "Minnesota"');
  }
  return stateCode;
}

export function parseDegrees(text: string): number {
  const numberText = normalizeDashes(text).replace(',', '.');
  if (!/^[+-]?\d{1,3}(?:\.\d+)?$/.test(numberText)) {
    throw new InvalidValueError('must be decimal degrees, such as "44.98" or "-93.27"');
  }
  return Number(numberText);
}

export function isInUnitedStates({ lat, lng }: Coordinates): boolean {
  return US_BOUNDING_BOXES.some(
    box => lat >= box.minLat && lat <= box.maxLat && lng >= box.minLng && lng <= box.maxLng,
  );
}
