import type { Camp, Session } from '@sunweeks/domain/camp';
import type { AssignmentSeed, ChildSeed } from '../../seed/seedAccount';
import { SCREENSHOT_YEAR } from '../scenario';
import { MAXIMAL_CAMP, MINIMAL_CAMP, TEN_CHILDREN } from '../worstContent';

/** `startDay` and `endDay` are `MM-DD`. */
function buildSession(startDay: string, endDay: string, fields: Partial<Session> = {}): Session {
  return {
    id: startDay,
    start_date: `${SCREENSHOT_YEAR}-${startDay}`,
    end_date: `${SCREENSHOT_YEAR}-${endDay}`,
    hours_text: '9am-3pm',
    price_text: '$240',
    ...fields,
  };
}

/** Builds a camp that lists `session` alone. */
function buildAssignment(
  name: string,
  session: Session,
  fields: Partial<Camp> = {},
): AssignmentSeed & { camp: Camp } {
  const id = `plan-${name.toLowerCase().replaceAll(' ', '-')}`;
  return { camp: { ...MINIMAL_CAMP, id, name, sessions: [session], ...fields }, session };
}

const OVERNIGHT_TEXTS = { hours_text: undefined, price_text: '$1,480' };

const swimming = buildAssignment(
  'Sunrise Swim Team',
  buildSession('06-07', '06-25', { hours_text: '8-11am' }),
);
const pottery = buildAssignment(
  'Clay Club',
  buildSession('06-14', '06-18', { hours_text: '1-4pm' }),
);
const canoeing = buildAssignment(
  'Loon Lake Camp',
  buildSession('07-04', '07-17', OVERNIGHT_TEXTS),
  { format: 'overnight' },
);
const chess = buildAssignment(
  'Chess Academy',
  buildSession('07-12', '07-16', { price_text: 'Call us' }),
);
const strings = buildAssignment('Lakeside Strings', buildSession('06-07', '06-11'), {
  sessions: [],
});
const farm = buildAssignment('Farm Days', buildSession('06-16', '06-18'));
const tennis = buildAssignment('Tennis Starters', buildSession('06-28', '07-02'));
const spring = buildAssignment('Spring Break Makers', buildSession('03-29', '04-02'));
const previousSummer = buildAssignment('Prairie Explorers', {
  id: 'previous-summer',
  start_date: `${SCREENSHOT_YEAR - 1}-07-06`,
  end_date: `${SCREENSHOT_YEAR - 1}-07-10`,
});
const sailing = buildAssignment('Sailing School', buildSession('07-14', '07-23'), { min_age: 12 });

export const PLAN_CAMPS = [
  swimming,
  pottery,
  canoeing,
  chess,
  strings,
  farm,
  tennis,
  spring,
  previousSummer,
  sailing,
].map(({ camp }) => camp);

/** Together they show every mark that a block can have. */
export const MARKED_CHILDREN: ChildSeed[] = [
  {
    first_name: 'Ava',
    birth_year: SCREENSHOT_YEAR - 11,
    assignments: [swimming, pottery, canoeing, chess, spring, previousSummer],
  },
  {
    first_name: 'Leo',
    birth_year: SCREENSHOT_YEAR - 8,
    assignments: [
      strings,
      { camp: farm.camp, session: buildSession('06-14', '06-18', { id: farm.session.id }) },
      tennis,
      canoeing,
    ],
  },
];

/** The first child has two sessions in the first week, and each other child has one later. */
export const WORST_CHILDREN: ChildSeed[] = TEN_CHILDREN.map((child, childIndex) => ({
  ...child,
  assignments: MAXIMAL_CAMP.sessions
    .filter((_session, index) => index === childIndex * 6 || (childIndex === 0 && index === 4))
    .map((session): AssignmentSeed => ({ camp: MAXIMAL_CAMP, session }))
    .concat(childIndex === 1 ? swimming : []),
}));
