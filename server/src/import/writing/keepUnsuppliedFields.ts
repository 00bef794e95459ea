import type { Field } from '../fields';
import { normalizeTown } from '../parsing/gazetteer';
import type { CampContent } from './campContent';

function hasSameAddress(left: CampContent, right: CampContent): boolean {
  return (
    left.address.toLowerCase() === right.address.toLowerCase() &&
    normalizeTown(left.town) === normalizeTown(right.town) &&
    left.state === right.state &&
    left.zip === right.zip
  );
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
  const content = {
    ...listed,
    activities: keepValue('activities', stored.activities) ?? listed.activities,
    address: keepValue('address', stored.address) ?? listed.address,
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
  const shouldKeepCoordinates =
    !suppliedFields.has('lat') &&
    !stored.is_location_approximate &&
    hasSameAddress(content, stored);
  return shouldKeepCoordinates
    ? { ...content, lat: stored.lat, lng: stored.lng, is_location_approximate: false }
    : content;
}
