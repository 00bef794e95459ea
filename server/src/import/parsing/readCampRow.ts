import { UNLIMITED_MAX_AGE, type AgeRange } from '@sunweeks/domain/ages';
import type { Activity, CampFormat, OperatorType } from '@sunweeks/domain/camp';
import { parseActivities } from '../values/activities';
import { createAgeRange, parseAge, parseAgeRange, parseMaxAge } from '../values/ages';
import { parseFormat, parseOperatorType } from '../values/enums';
import type { Gazetteer } from './gazetteer';
import { readLocation, type CampLocation } from './readLocation';
import { readSession, type ListedSession } from './readSession';
import type { RowReader } from './RowReader';

export interface CampRow {
  reader: RowReader;
  /** The lowercase `camp_id`, or ''. */
  explicitId: string;
  name: string;
  operatorType: OperatorType;
  format: CampFormat;
  activities: Activity[];
  ageRange: AgeRange;
  address: string;
  location: CampLocation;
  description: string;
  websiteUrl: string;
  session: ListedSession | undefined;
}

function readAgeRange(reader: RowReader): AgeRange {
  const hasBothAges = reader.getText('min_age') && reader.getText('max_age');
  if (!hasBothAges && (reader.hasColumn('ages') || reader.getText('ages'))) {
    return reader.readRequired('ages', parseAgeRange);
  }
  const minAge = reader.readRequired('min_age', parseAge);
  return reader.readRequired(
    'max_age',
    text => createAgeRange(minAge, parseMaxAge(text)),
    `is required; ${UNLIMITED_MAX_AGE} means no upper limit`,
  );
}

/** Throws a RejectedRowError for the first invalid cell. */
export function readCampRow(
  reader: RowReader,
  gazetteer: Gazetteer,
  dayFirstDate: string | undefined,
): CampRow {
  reader.validateWidth();
  const row = {
    reader,
    explicitId: reader.readText('camp_id').toLowerCase(),
    name: reader.readRequired('name', String),
    operatorType: reader.readRequired('operator_type', parseOperatorType),
    format: reader.readRequired('format', parseFormat),
    activities: reader.readOptional('activities', parseActivities) ?? [],
    ageRange: readAgeRange(reader),
    address: reader.readText('address'),
    location: readLocation(reader, gazetteer),
    description: reader.readText('description'),
    websiteUrl: reader.readUrl('website_url') ?? '',
    session: readSession(reader, dayFirstDate),
  };
  // Without a session, the app's Register button can only open the camp's URL.
  if (!row.session) {
    row.websiteUrl ||= reader.readUrl('register_url') ?? '';
  }
  return row;
}
