import { addCalendarDays, type DateRange } from '@sunweeks/domain/calendarDate';
import type { Camp } from '@sunweeks/domain/camp';
import { getDefaultSummer } from '@sunweeks/domain/summer';
import { DAYS_PER_WEEK } from '@sunweeks/domain/weeks';
import { v5 as createUuidV5 } from 'uuid';
import { buildSessionCalendar } from './sessionCalendar';
import { getWebsiteUrl } from './websiteUrl';

interface SampleCamp
  extends
    Pick<Camp, 'name' | 'activities' | 'min_age' | 'max_age' | 'description'>,
    Partial<Pick<Camp, 'format' | 'operator_type' | 'town'>> {
  location: Pick<Camp, 'address' | 'zip' | 'lat' | 'lng'>;
  /** The zero-based summer weeks in which a session starts. */
  weekIndexes: number[];
  sessionTexts: { hours_text?: string; price_text: string };
}

/** From a Monday to the Saturday of the following week. */
const OVERNIGHT_NIGHT_COUNT = 12;

const SAMPLE_CAMPS: SampleCamp[] = [
  {
    name: 'Riverfront Rocket Lab',
    activities: ['STEM', 'outdoor'],
    min_age: 8,
    max_age: 12,
    description:
      'Campers design, build and launch their own rockets, then code a rover to find them. Families are invited to the launch on the last afternoon. Bring a lunch and a water bottle.',
    location: { address: '210 Mill Street', zip: '55401', lat: 44.9797, lng: -93.2573 },
    weekIndexes: [1, 2, 4, 5, 6, 7, 9, 10],
    sessionTexts: { hours_text: '9 am – 3 pm', price_text: '$325' },
  },
  {
    name: 'North Loop Art Studio',
    activities: ['arts'],
    min_age: 6,
    max_age: 10,
    description:
      'Painting, printmaking and pottery in a sunny warehouse studio, with a gallery show on Friday.',
    location: { address: '1120 Foundry Avenue', zip: '55411', lat: 44.9951, lng: -93.2838 },
    weekIndexes: [0, 1, 2, 3, 5, 6, 8, 9],
    sessionTexts: { hours_text: '9 am – 3 pm', price_text: '$240' },
  },
  {
    name: 'Camp Birch Hollow',
    format: 'overnight',
    activities: ['outdoor', 'sports'],
    min_age: 10,
    max_age: 15,
    description:
      'Two weeks of canoeing, archery and campfires. Campers sleep in cabins of eight, and all meals are included.',
    location: { address: '48 Birch Hollow Road', zip: '55405', lat: 44.9818, lng: -93.3172 },
    weekIndexes: [2, 5, 8],
    sessionTexts: { price_text: '$1,480' },
  },
  {
    name: 'Parkside Soccer Week',
    operator_type: 'municipal',
    activities: ['sports'],
    min_age: 5,
    max_age: 11,
    description:
      'Mornings of soccer skills and small-sided games. Run by the parks and recreation department.',
    location: { address: '2600 Parkside Drive', zip: '55407', lat: 44.9484, lng: -93.2571 },
    weekIndexes: [1, 2, 3, 6, 7, 10],
    sessionTexts: { hours_text: '9 am – noon', price_text: '$110' },
  },
  {
    name: 'Code Cabin',
    activities: ['STEM'],
    min_age: 9,
    max_age: 14,
    description:
      'Campers learn coding and robotics by making a game and a controller to play it with. Laptops are provided.',
    location: { address: '715 Linden Street', zip: '55414', lat: 44.9868, lng: -93.2391 },
    weekIndexes: [2, 3, 5, 8, 9],
    sessionTexts: { hours_text: '9 am – 4 pm', price_text: '$395' },
  },
  {
    name: 'Young Stage Players',
    activities: ['theater', 'music'],
    min_age: 7,
    max_age: 13,
    description:
      'The cast rehearses a short musical, paints the set and performs for families. Everyone gets a part.',
    location: { address: '1430 Laurel Avenue', zip: '55403', lat: 44.9642, lng: -93.2831 },
    weekIndexes: [1, 4, 7, 10],
    sessionTexts: { hours_text: '9:30 am – 3:30 pm', price_text: '$215' },
  },
  {
    name: 'Little Naturalists',
    operator_type: 'municipal',
    activities: ['outdoor', 'STEM'],
    min_age: 4,
    max_age: 8,
    description:
      'Pond dipping, bug hunts and fort building with a park naturalist. Expect muddy boots.',
    location: { address: '3300 Heron Parkway', zip: '55418', lat: 45.0214, lng: -93.2532 },
    weekIndexes: [0, 2, 4, 6, 8, 10],
    sessionTexts: { hours_text: '9 am – 3 pm', price_text: '$150' },
  },
  {
    name: 'Garage Band Week',
    activities: ['music'],
    min_age: 5,
    max_age: 12,
    description:
      'Campers try guitar, drums and keys, form a band and play a Friday show. Instruments are provided.',
    location: { address: '3012 Alder Avenue', zip: '55408', lat: 44.9452, lng: -93.2926 },
    weekIndexes: [1, 3, 6, 7, 9, 11],
    sessionTexts: { hours_text: '1 – 4 pm', price_text: '$165' },
  },
  {
    name: 'Northern Lights Space Camp',
    format: 'overnight',
    town: 'Hamel',
    activities: ['STEM', 'outdoor'],
    min_age: 9,
    max_age: 14,
    description:
      'Rockets and rovers by day, telescopes by night. Lodging and all meals are included.',
    location: { address: '9 Observatory Road', zip: '55340', lat: 45.082, lng: -93.574 },
    weekIndexes: [1, 7, 9],
    sessionTexts: { price_text: '$1,795' },
  },
];

function listSessionDates({ format, weekIndexes }: SampleCamp, year: number): DateRange[] {
  if (format !== 'overnight') {
    return buildSessionCalendar(year).dayWeeks.filter((_week, index) =>
      weekIndexes.includes(index),
    );
  }
  return weekIndexes.map(weekIndex => {
    const startDate = addCalendarDays(getDefaultSummer(year).start_date, weekIndex * DAYS_PER_WEEK);
    return { start_date: startDate, end_date: addCalendarDays(startDate, OVERNIGHT_NIGHT_COUNT) };
  });
}

/** Returns the fixed camps near ZIP 55401 that every fictional catalog contains. */
export function listSampleCamps(year: number): Camp[] {
  return SAMPLE_CAMPS.map(sampleCamp => {
    const { location, weekIndexes, sessionTexts, ...fields } = sampleCamp;
    const websiteUrl = getWebsiteUrl(fields.name);
    return {
      id: createUuidV5(websiteUrl, createUuidV5.URL),
      format: 'day',
      operator_type: 'private',
      town: 'Minneapolis',
      state: 'MN',
      ...location,
      ...fields,
      website_url: websiteUrl,
      active: true,
      sessions: listSessionDates(sampleCamp, year).map(({ start_date, end_date }) => {
        const registerUrl = `${websiteUrl}/register/${start_date}`;
        const id = createUuidV5(registerUrl, createUuidV5.URL);
        return { id, start_date, end_date, ...sessionTexts, register_url: registerUrl };
      }),
    };
  });
}
