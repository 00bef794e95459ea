import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { UNLIMITED_MAX_AGE } from './ages';
import { calendarDateSchema, compareDateRanges, type DateRange } from './calendarDate';
import { latitudeSchema, longitudeSchema } from './distance';
import { MAX_CAMP_NAME_LENGTH, MAX_ID_LENGTH } from './userDocuments';
import { validateInput } from './validation';

export const ACTIVITIES = [
  'sports',
  'arts',
  'STEM',
  'music',
  'outdoor',
  'academic',
  'theater',
  'other',
] as const;
export const CAMP_FORMATS = ['day', 'overnight'] as const;
export const OPERATOR_TYPES = ['private', 'municipal'] as const;
export const MAX_SESSION_DAY_COUNT = 366;

export type Activity = (typeof ACTIVITIES)[number];
export type CampFormat = (typeof CAMP_FORMATS)[number];
export type OperatorType = (typeof OPERATOR_TYPES)[number];

export const activitySchema = z.enum(ACTIVITIES, `must be one of ${ACTIVITIES.join(', ')}`);
export const campFormatSchema = z.enum(CAMP_FORMATS, 'must be day or overnight');
export const operatorTypeSchema = z.enum(OPERATOR_TYPES, 'must be private or municipal');
export const ageSchema = z
  .int(`must be an integer from 0 to ${UNLIMITED_MAX_AGE}`)
  .min(0)
  .max(UNLIMITED_MAX_AGE);

// Saves and assignments copy names and ids, and the security rules limit the length of the copies.
function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string(`must be a string of 1 to ${maxLength} characters`).trim().min(1).max(maxLength);
}

// The Firebase console clears a field by deleting it or by setting it to null.
const nullishTextSchema = z.string('must be a string').nullish();
const defaultedTextSchema = nullishTextSchema.transform(text => text ?? '');
const optionalTextSchema = nullishTextSchema.transform(text => text ?? undefined).optional();

/** Screens iterate over a session's weeks, so a mistyped year must not reach them. */
export function isSessionLengthValid({ start_date, end_date }: DateRange): boolean {
  return Date.parse(end_date) - Date.parse(start_date) < MAX_SESSION_DAY_COUNT * millisecondsInDay;
}

export const sessionSchema = z
  .object(
    {
      id: createRequiredTextSchema(MAX_ID_LENGTH),
      start_date: calendarDateSchema,
      end_date: calendarDateSchema,
      hours_text: optionalTextSchema,
      price_text: optionalTextSchema,
      register_url: optionalTextSchema,
    },
    'must be a map',
  )
  .refine(session => session.start_date <= session.end_date, {
    path: ['end_date'],
    error: 'must not be before start_date',
  })
  .refine(isSessionLengthValid, {
    path: ['end_date'],
    error: `must be within ${MAX_SESSION_DAY_COUNT} days of start_date`,
  });

const campDocumentSchema = z
  .object(
    {
      name: createRequiredTextSchema(MAX_CAMP_NAME_LENGTH),
      operator_type: operatorTypeSchema,
      format: campFormatSchema,
      activities: z
        .array(activitySchema, 'must be a non-empty array')
        .min(1)
        .transform(activities => [...new Set(activities)]),
      min_age: ageSchema,
      max_age: ageSchema,
      address: defaultedTextSchema,
      town: defaultedTextSchema,
      state: defaultedTextSchema,
      zip: defaultedTextSchema,
      lat: latitudeSchema,
      lng: longitudeSchema,
      is_location_approximate: z
        .boolean('must be a boolean')
        .nullable()
        .transform(value => value ?? undefined)
        .optional(),
      description: defaultedTextSchema,
      website_url: optionalTextSchema,
      active: z.boolean('must be a boolean'),
      // Sessions are validated one by one, so that an invalid session does not hide its camp.
      sessions: z.array(z.unknown(), 'must be an array').nullish(),
    },
    'must be a map',
  )
  .refine(camp => camp.min_age <= camp.max_age, {
    path: ['max_age'],
    error: 'must not be less than min_age',
  });

export type Session = z.output<typeof sessionSchema>;

export interface Camp extends Omit<z.output<typeof campDocumentSchema>, 'sessions'> {
  id: string;
  /** Ordered by `start_date`, then `end_date`. */
  sessions: Session[];
}

export interface ParsedCampDocument {
  /** Null when a field of the camp itself is invalid. */
  camp: Camp | null;
  /** One message for an invalid camp, or one for each skipped session. */
  errorMessages: string[];
}

/** Parses the data of `camps/{id}`, which curators can edit without validation. Never throws. */
export function parseCampDocument(id: string, data: unknown): ParsedCampDocument {
  const campResult = validateInput(campDocumentSchema, data, 'camp');
  if (!campResult.isValid) {
    return { camp: null, errorMessages: [campResult.errorMessage] };
  }
  const sessions: Session[] = [];
  const errorMessages: string[] = [];
  campResult.value.sessions?.forEach((sessionData, index) => {
    const sessionResult = validateInput(sessionSchema, sessionData, 'session');
    if (!sessionResult.isValid) {
      errorMessages.push(`sessions[${index}]: ${sessionResult.errorMessage}`);
    } else if (sessions.some(session => session.id === sessionResult.value.id)) {
      errorMessages.push(
        `sessions[${index}]: id must be unique; received "${sessionResult.value.id}"`,
      );
    } else {
      sessions.push(sessionResult.value);
    }
  });
  return {
    camp: { ...campResult.value, id, sessions: sessions.sort(compareDateRanges) },
    errorMessages,
  };
}

/** Returns the activity that represents the camp on its cover and its map pin. */
export function getPrimaryActivity(camp: Pick<Camp, 'activities'>): Activity {
  return camp.activities[0] ?? 'other';
}
