import type { Coordinates } from '@sunweeks/domain/distance';
import type { ZipLocation } from '@sunweeks/domain/zip';
import type { Field } from '../fields';
import { isInUnitedStates, parseDegrees, parseState, parseZip } from '../values/geography';
import type { Gazetteer } from './gazetteer';
import type { RowReader } from './RowReader';

export interface CampLocation extends ZipLocation {
  is_location_approximate: boolean;
}

const LOCATION_FIELDS: Field[] = ['zip', 'town', 'lat'];

function readCoordinates(reader: RowReader): Coordinates | undefined {
  const lat = reader.readOptional('lat', parseDegrees);
  const lng = reader.readOptional('lng', parseDegrees);
  // Exports write 0, 0 for an address that they could not locate.
  if (!lat && !lng) {
    return undefined;
  }
  if (lat === undefined || lng === undefined) {
    reader.rejectRow(lat === undefined ? 'lat' : 'lng', 'is required with the other coordinate');
  }
  if (!isInUnitedStates({ lat, lng })) {
    reader.rejectRow(
      lng > 0 || lng < -180 ? 'lng' : 'lat',
      `must give a point in the United States; received lat ${lat}, lng ${lng}`,
    );
  }
  return { lat, lng };
}

/** Locates a row by its coordinates, else its ZIP, else its town and state. */
export function readLocation(reader: RowReader, gazetteer: Gazetteer): CampLocation {
  const zip = reader.readOptional('zip', parseZip) ?? '';
  const zipLocation = gazetteer.zipTable.get(zip);
  const typedState = reader.readOptional('state', text => parseState(text, gazetteer.stateCodes));
  const state = typedState ?? zipLocation?.state ?? '';
  const town = reader.readText('town') || (zipLocation?.town ?? '');

  const coordinates = readCoordinates(reader);
  if (coordinates) {
    return { town, state, zip, ...coordinates, is_location_approximate: false };
  }
  if (zipLocation) {
    if (zipLocation.state !== state) {
      reader.rejectRow('zip', `must be in ${state}; ${zip} is in ${zipLocation.state}`);
    }
    return { ...zipLocation, town, is_location_approximate: true };
  }
  const townLocation = gazetteer.findTown(town, state);
  if (townLocation) {
    return { ...townLocation, zip, is_location_approximate: true };
  }

  if (zip) {
    reader.rejectRow('zip', 'is not a known ZIP; correct it, or add lat and lng');
  }
  if (town && state) {
    reader.rejectRow('town', `is not a postal town in ${state}; add a ZIP`);
  }
  if (town) {
    reader.rejectRow('state', 'is required to locate a town');
  }
  return reader.rejectRow(
    LOCATION_FIELDS.find(field => reader.hasColumn(field)) ?? 'zip',
    'is required: a row needs lat and lng, a ZIP, or a town and state',
  );
}
