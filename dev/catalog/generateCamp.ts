import type { AgeRange } from '@sunweeks/domain/ages';
import type { Camp, CampFormat, OperatorType } from '@sunweeks/domain/camp';
import { generateSessions } from './generateSessions';
import type { Venue } from './generateVenue';
import { drawBoolean, drawElement, drawInteger, drawUuid } from './random';
import type { SessionCalendar } from './sessionCalendar';
import type { CampTheme } from './themes/campTheme';
import { getWebsiteUrl } from './websiteUrl';

const MIN_OVERNIGHT_AGE = 8;
const MIN_AGE_SPAN = 3;
const MAX_AGE_SPAN = 7;

const FORMAT_SENTENCES: Record<CampFormat, string[]> = {
  day: [
    'Bring a water bottle and a snack.',
    'Campers are grouped by age, with one counselor for every eight.',
    'Drop-off opens 15 minutes before the start.',
    'Families are invited for the last half hour of the final day.',
    'Each week is different, so campers can come more than once.',
    'Friends who register together are placed in the same group.',
    'A camp T-shirt and a daily snack are included.',
    'Extended care is available for an extra fee.',
  ],
  overnight: [
    'Campers sleep in cabins of eight with two counselors, and all meals are included.',
    'Evenings bring campfires, talent shows and stargazing.',
    'Lodging, meals and laundry are included. Phones stay at home.',
    'First-time campers are paired with a returning cabin buddy.',
    'Campers share supervised bunk rooms and eat together in the dining hall.',
  ],
};

const OPERATOR_SENTENCES: Record<OperatorType, string[]> = {
  private: [
    'Siblings get 10% off.',
    'Need-based scholarships are available.',
    'Family-run for more than twenty summers.',
    'Cancel up to two weeks ahead for a full refund.',
    'Groups are small and popular weeks fill early.',
    'All staff are trained in first aid and CPR.',
  ],
  municipal: [
    'Run by the parks and recreation department.',
    'Residents can register one week early.',
    'A community education program, open to residents and non-residents.',
    'Led by county recreation staff.',
  ],
};

function generateName(venue: Venue, { dayTitles, overnightTitles = dayTitles }: CampTheme): string {
  return `${venue.name} ${drawElement(venue.format === 'day' ? dayTitles : overnightTitles)}`;
}

function generateAgeRange(format: CampFormat, theme: CampTheme): AgeRange {
  const [themeMinAge, themeMaxAge] = theme.ageLimits;
  const lowestAge = format === 'day' ? themeMinAge : Math.max(themeMinAge, MIN_OVERNIGHT_AGE);
  const minAge = Math.min(lowestAge + drawInteger(0, 4), themeMaxAge - MIN_AGE_SPAN);
  return {
    min_age: minAge,
    max_age: Math.min(minAge + drawInteger(MIN_AGE_SPAN, MAX_AGE_SPAN), themeMaxAge),
  };
}

function generateDescription(venue: Venue, theme: CampTheme): string {
  return [theme.summaries, FORMAT_SENTENCES[venue.format], OPERATOR_SENTENCES[venue.operator_type]]
    .map(drawElement)
    .join(' ');
}

export function generateCamp(venue: Venue, theme: CampTheme, calendar: SessionCalendar): Camp {
  const name = generateName(venue, theme);
  const websiteUrl = drawBoolean(0.94) ? getWebsiteUrl(name) : null;
  const registrationUrl = websiteUrl !== null && drawBoolean(0.4) ? `${websiteUrl}/register` : null;
  return {
    ...venue,
    id: drawUuid(),
    name,
    activities: theme.activities,
    ...generateAgeRange(venue.format, theme),
    description: generateDescription(venue, theme),
    ...(websiteUrl !== null && { website_url: websiteUrl }),
    active: drawBoolean(0.99),
    sessions: drawBoolean(0.96) ? generateSessions(venue, theme, calendar, registrationUrl) : [],
  };
}
