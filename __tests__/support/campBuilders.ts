import { randomUUID } from 'node:crypto';
import type { Camp, Session } from '@sunweeks/domain/camp';

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    start_date: '2026-07-06',
    end_date: '2026-07-10',
    hours_text: '9am-3pm',
    price_text: '$325',
    ...overrides,
  };
}

/** Builds an active day camp at the centroid of ZIP 55401. */
export function buildCamp(overrides: Partial<Camp> = {}): Camp {
  return {
    id: randomUUID(),
    name: 'Riverfront Rocket Lab',
    operator_type: 'private',
    format: 'day',
    activities: ['STEM'],
    min_age: 8,
    max_age: 12,
    address: '210 Mill Street',
    town: 'Minneapolis',
    state: 'MN',
    zip: '55401',
    lat: 44.9835,
    lng: -93.2683,
    description: 'Campers design, build and launch their own rockets.',
    active: true,
    sessions: [buildSession()],
    ...overrides,
  };
}
