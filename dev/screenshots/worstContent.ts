import { addCalendarDays } from '@sunweeks/domain/calendarDate';
import { ACTIVITIES, type Camp, type Session } from '@sunweeks/domain/camp';
import { getDefaultSummer } from '@sunweeks/domain/summer';
import { listWeeks } from '@sunweeks/domain/weeks';
import type { ChildSeed } from '../seed/seedAccount';
import { SCREENSHOT_YEAR } from './scenario';

/** Far from the other screenshots' camps, so that a search here finds only the worst content. */
export const WORST_CONTENT_LOCATION = { zip: '58102', lat: 46.9209, lng: -96.8318 };

const HOURS_TEXTS = ['8-11am', '9am-3pm', '12:30-4pm', '4-6pm', 'Mon-Thu 9am-3:30pm; Fri 9am-1pm'];
const LONG_PRICE_TEXT = '$375 members\n$430 non-members\n$95 extended care\nScholarships available';

function listSixtySessions(): Session[] {
  return listWeeks(getDefaultSummer(SCREENSHOT_YEAR)).flatMap(({ start_date }) =>
    HOURS_TEXTS.map((hours_text, index) => ({
      id: `${start_date}-${index}`,
      start_date,
      end_date: addCalendarDays(start_date, 4),
      hours_text,
      price_text: index === 0 ? LONG_PRICE_TEXT : '$1,176.80',
    })),
  );
}

/** No description, address, price, hours, sessions or URL. */
export const MINIMAL_CAMP: Camp = {
  ...WORST_CONTENT_LOCATION,
  id: 'minimal-camp',
  name: 'Harbor Hoops',
  operator_type: 'municipal',
  format: 'day',
  activities: ['other'],
  min_age: 7,
  max_age: 99,
  address: '',
  town: 'Fargo',
  state: 'ND',
  is_location_approximate: true,
  description: '',
  active: true,
  sessions: [],
};

/** A 90-character name, every activity, 60 sessions and a four-line price. */
export const MAXIMAL_CAMP: Camp = {
  ...MINIMAL_CAMP,
  id: 'maximal-camp',
  name: 'Advanced Engineering, Robotics and Stop-Motion Animation Adventure Workshop (9–14 yrs) PM',
  activities: [...ACTIVITIES],
  min_age: 9,
  max_age: 14,
  address: 'Red River Valley Community Recreation Center, 12500 North University Drive, Suite 200',
  is_location_approximate: false,
  description: 'Campers build a robot, write its story and film it frame by frame. '.repeat(12),
  website_url: 'https://example.com/workshop',
  sessions: listSixtySessions(),
};

/** The first has a 30-character name. */
export const TEN_CHILDREN: ChildSeed[] = [
  'Maximiliana-Josephine Adelaide',
  'Leo',
  'Zoë',
  'Mia',
  'Mia',
  "D'Andre",
  'José',
  'Noor',
  'Kai',
  'Bo',
].map((first_name, index) => ({ first_name, birth_year: SCREENSHOT_YEAR - 14 + index }));
