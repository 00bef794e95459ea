import { getDefaultSession, getRegistrationUrl } from '@sunweeks/domain/sessionSelection';
import { buildCamp, buildSession } from '../support/campBuilders';

describe('getDefaultSession', () => {
  const sessions = [
    buildSession({ id: 'june', start_date: '2026-06-28', end_date: '2026-07-03' }),
    buildSession({ id: 'july', start_date: '2026-07-05', end_date: '2026-07-10' }),
  ];

  it.each([
    ['the session with weekdays in the searched week', '2026-03-01', '2026-07-06', 'july'],
    ['a session that only touches the searched week', '2026-07-01', '2026-06-22', 'june'],
    ['the next to start when no week was searched', '2026-07-01', undefined, 'july'],
    ['the next to start when the searched week has none', '2026-03-01', '2026-08-03', 'june'],
    ['a session in progress when none is left to start', '2026-07-08', undefined, 'july'],
    ['nothing when every session has ended', '2026-07-11', undefined, undefined],
  ])('selects %s', (_description, currentDate, weekStart, expectedId) => {
    expect(getDefaultSession(sessions, currentDate, weekStart)?.id).toBe(expectedId);
  });
});

describe('getRegistrationUrl', () => {
  it.each([
    ['https://example.com/session', 'https://example.com', 'https://example.com/session'],
    [undefined, 'http://example.com', 'http://example.com'],
    ['mailto:office@example.com', 'https://example.com', 'https://example.com'],
    ['javascript:alert(1)', 'example.com', undefined],
    [undefined, undefined, undefined],
  ])(
    'with register_url %s and website_url %s returns %s',
    (register_url, website_url, expectedUrl) => {
      expect(getRegistrationUrl(buildCamp({ website_url }), buildSession({ register_url }))).toBe(
        expectedUrl,
      );
    },
  );
});
