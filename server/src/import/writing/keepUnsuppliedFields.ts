import type { Field } from '../fields';
import { normalizeTown } from '../parsing/gazetteer';
import type { CampContent } from './campContent';

const ADDRESS_FIELDS = ['address', 'town', 'state', 'zip'] as const;

/** Returns the stored location fields that the file lacks; none if the file moves the camp. */
function getRetainedLocation(
  listed: CampContent,
  stored: CampContent,
  suppliedFields: ReadonlySet<Field>,
): Partial<CampContent> {
  const hasMoved = ADDRESS_FIELDS.filter(
    field => suppliedFields.has(field) && listed[field] && stored[field],
  ).some(field => normalizeTown(listed[field]) !== normalizeTown(stored[field]));
  if (hasMoved) {
    return {};
  }
  const location: Partial<CampContent> =
    suppliedFields.has('lat') || stored.is_location_approximate
      ? {}
      : { lat: stored.lat, lng: stored.lng, is_location_approximate: false };
  for (const field of ADDRESS_FIELDS) {
    if (!suppliedFields.has(field) && stored[field]) {
      location[field] = stored[field];
    }
  }
  return location;
}

/**
 * Completes `listed` with the stored values of the fields for which the file has no column. An
 * empty cell clears a value, but a file without a price column does not clear prices.
 */
export function keepUnsuppliedFields(
  listed: CampContent,
  stored: CampContent,
  suppliedFields: ReadonlySet<Field>,
): CampContent {
  function keepValue<Value>(field: Field, storedValue: Value): Value | undefined {
    return suppliedFields.has(field) ? undefined : storedValue;
  }

  const storedSessionsById = new Map(stored.sessions.map(session => [session.id, session]));
  const hoursField = suppliedFields.has('start_time') ? 'start_time' : 'hours_text';
  return {
    ...listed,
    ...getRetainedLocation(listed, stored, suppliedFields),
    activities: keepValue('activities', stored.activities) ?? listed.activities,
    description: keepValue('description', stored.description) ?? listed.description,
    website_url: listed.website_url ?? keepValue('website_url', stored.website_url),
    sessions: listed.sessions.map(session => {
      const storedSession = storedSessionsById.get(session.id);
      return {
        ...session,
        hours_text: session.hours_text ?? keepValue(hoursField, storedSession?.hours_text),
        price_text: session.price_text ?? keepValue('price_text', storedSession?.price_text),
        register_url:
          session.register_url ?? keepValue('register_url', storedSession?.register_url),
      };
    }),
  };
}
