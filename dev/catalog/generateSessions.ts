import type { Session } from '@sunweeks/domain/camp';
import { formatDollars } from '@sunweeks/domain/prices';
import {
  drawBoolean,
  drawElement,
  drawElements,
  drawInteger,
  drawUuid,
  drawWeighted,
  type Weighted,
} from './random';
import type { Venue } from './generateVenue';
import { WEEKDAY_COUNT, type SessionCalendar, type SessionDates } from './sessionCalendar';
import type { CampTheme } from './themes/campTheme';

interface DailySchedule {
  /** The camp runs one session a week for each entry; null leaves `hours_text` out. */
  hoursTexts: (string | null)[];
  priceFactor: number;
}

interface Price {
  weekDollars: number;
  sessionDollars: number;
}

/** Returns null to leave `price_text` out. */
type PriceFormatter = (price: Price) => string | null;

const MUNICIPAL_PRICE_FACTOR = 0.55;
const OVERNIGHT_SCHEDULE: DailySchedule = { hoursTexts: [null], priceFactor: 2.6 };

const DAY_SCHEDULES: Weighted<DailySchedule>[] = [
  { weight: 28, value: { hoursTexts: ['9 am – 3 pm'], priceFactor: 1 } },
  { weight: 20, value: { hoursTexts: ['9 am – 4 pm'], priceFactor: 1.05 } },
  { weight: 10, value: { hoursTexts: ['8:30 am – 3:30 pm'], priceFactor: 1.05 } },
  { weight: 7, value: { hoursTexts: ['8 am – 5:30 pm'], priceFactor: 1.2 } },
  { weight: 12, value: { hoursTexts: ['9 am – noon'], priceFactor: 0.55 } },
  { weight: 6, value: { hoursTexts: ['1 – 4 pm'], priceFactor: 0.55 } },
  { weight: 12, value: { hoursTexts: ['9 am – noon', '1 – 4 pm'], priceFactor: 0.55 } },
  { weight: 2, value: { hoursTexts: ['Half day 9–12 or full day 9–4'], priceFactor: 0.9 } },
  { weight: 3, value: { hoursTexts: [null], priceFactor: 1 } },
];

/** Rounds to a multiple of $5. */
function formatRoundedDollars(dollars: number): string {
  return formatDollars(Math.round(dollars / 5) * 5);
}

const PRICE_FORMATTERS: Weighted<PriceFormatter>[] = [
  { weight: 76, value: price => formatRoundedDollars(price.sessionDollars) },
  { weight: 7, value: price => `${formatRoundedDollars(price.weekDollars)}/week` },
  { weight: 4, value: price => `${formatRoundedDollars(price.sessionDollars)} per session` },
  {
    weight: 4,
    value: ({ sessionDollars }) =>
      `${formatRoundedDollars(sessionDollars)} members, ${formatRoundedDollars(sessionDollars * 1.15)} others`,
  },
  { weight: 2, value: price => `${formatRoundedDollars(price.weekDollars / WEEKDAY_COUNT)} a day` },
  { weight: 2, value: () => 'Sliding scale' },
  { weight: 5, value: () => null },
];

function drawSessionDates(venue: Venue, calendar: SessionCalendar): SessionDates[] {
  return venue.format === 'day'
    ? drawElements(calendar.dayWeeks, drawInteger(2, 10))
    : drawElements(drawElement(calendar.overnightSchedules), drawInteger(2, 7));
}

function drawPriceFormatter(venue: Venue): PriceFormatter {
  const isFree = venue.operator_type === 'municipal' && venue.format === 'day' && drawBoolean(0.04);
  return isFree ? () => 'Free' : drawWeighted(PRICE_FORMATTERS);
}

/** Returns sessions in date order. With `registrationUrl`, each has its own page under it. */
export function generateSessions(
  venue: Venue,
  theme: CampTheme,
  calendar: SessionCalendar,
  registrationUrl: string | null,
): Session[] {
  const schedule = venue.format === 'day' ? drawWeighted(DAY_SCHEDULES) : OVERNIGHT_SCHEDULE;
  const operatorPriceFactor = venue.operator_type === 'municipal' ? MUNICIPAL_PRICE_FACTOR : 1;
  const weekDollars =
    drawInteger(260, 460) * (theme.priceFactor ?? 1) * schedule.priceFactor * operatorPriceFactor;
  const formatPrice = drawPriceFormatter(venue);

  return drawSessionDates(venue, calendar).flatMap(({ start_date, end_date, billedWeekCount }) => {
    const priceText = formatPrice({ weekDollars, sessionDollars: weekDollars * billedWeekCount });
    return schedule.hoursTexts.map(hoursText => ({
      id: drawUuid(),
      start_date,
      end_date,
      ...(hoursText !== null && { hours_text: hoursText }),
      ...(priceText !== null && { price_text: priceText }),
      ...(registrationUrl !== null && { register_url: `${registrationUrl}/${start_date}` }),
    }));
  });
}
