import {
  MAX_CAMP_NAME_LENGTH,
  MAX_CAMP_TOWN_LENGTH,
  MAX_ID_LENGTH,
} from '@sunweeks/domain/userDocuments';
import type { Field } from './fields';

export const KIBIBYTE = 1024;
export const MEBIBYTE = 1024 * KIBIBYTE;

export const MAX_FILE_BYTES = 200 * MEBIBYTE;
export const MAX_UNCOMPRESSED_XLSX_BYTES = 400 * MEBIBYTE;
/** Counts the cells from A1 to the last value of each sheet, empty cells included. */
export const MAX_XLSX_CELL_COUNT = 30_000_000;
/** Counts the non-empty rows of a sheet, titles and header included. */
export const MAX_ROW_COUNT = 300_000;
/** The header must be among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 100;

export const MAX_SESSION_COUNT = 500;
/** The size of a camp as JSON. Firestore limits a document to 1 MiB. */
export const MAX_CAMP_BYTES = 256 * KIBIBYTE;

const DEFAULT_MAX_FIELD_LENGTH = 300;
const MAX_URL_LENGTH = 2000;
const MAX_FIELD_LENGTHS: Partial<Record<Field, number>> = {
  camp_id: MAX_ID_LENGTH,
  name: MAX_CAMP_NAME_LENGTH,
  town: MAX_CAMP_TOWN_LENGTH,
  description: 5000,
  website_url: MAX_URL_LENGTH,
  register_url: MAX_URL_LENGTH,
};

export function getMaxFieldLength(field: Field): number {
  return MAX_FIELD_LENGTHS[field] ?? DEFAULT_MAX_FIELD_LENGTH;
}
