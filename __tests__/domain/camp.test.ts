import { parseCampDocument } from '@sunweeks/domain/camp';
import { buildCamp, buildSession } from '../support/campBuilders';

function parseCampWith(overrides) {
  return parseCampDocument('camp-1', { ...buildCamp(), ...overrides });
}

describe('parseCampDocument', () => {
  it('returns a valid camp unchanged', () => {
    const camp = buildCamp({ id: 'camp-1' });

    expect(parseCampDocument('camp-1', camp)).toStrictEqual({ camp, errorMessages: [] });
  });

  it('names the invalid field and its value', () => {
    expect(parseCampWith({ lat: 95 })).toEqual({
      camp: null,
      errorMessages: ['lat must be a number from -90 to 90; received 95'],
    });
  });

  it('skips an invalid session and keeps the others', () => {
    const sessions = [buildSession({ end_date: '2026-06-31' }), buildSession({ id: 'valid' })];

    expect(parseCampWith({ sessions }).camp.sessions.map(session => session.id)).toEqual(['valid']);
  });

  it('skips a session that is longer than 366 days', () => {
    const sessions = [buildSession({ end_date: '9999-12-31' })];

    expect(parseCampWith({ sessions }).errorMessages).toEqual([
      'sessions[0]: end_date must be within 366 days of start_date; received "9999-12-31"',
    ]);
  });

  it('keeps a session of 366 days', () => {
    const sessions = [buildSession({ start_date: '2028-01-01', end_date: '2028-12-31' })];

    expect(parseCampWith({ sessions }).camp.sessions).toEqual(sessions);
  });

  it('skips a session that repeats an id', () => {
    const sessions = [buildSession({ id: 'a' }), buildSession({ id: 'a' })];

    expect(parseCampWith({ sessions }).errorMessages).toEqual([
      'sessions[1]: id must be unique; received "a"',
    ]);
  });

  it('orders sessions by date', () => {
    const sessions = [
      buildSession({ id: 'july' }),
      buildSession({ id: 'june', start_date: '2026-06-08', end_date: '2026-06-12' }),
    ];

    expect(parseCampWith({ sessions }).camp.sessions.map(session => session.id)).toEqual([
      'june',
      'july',
    ]);
  });

  it('reads a null description as empty', () => {
    expect(parseCampWith({ description: null }).camp.description).toBe('');
  });

  it('accepts a null is_location_approximate', () => {
    expect(parseCampWith({ is_location_approximate: null }).errorMessages).toEqual([]);
  });

  it('reads a deleted address field as empty', () => {
    const { address, ...data } = buildCamp();

    expect(parseCampDocument('camp-1', data).camp.address).toBe('');
  });
});
