import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, 'fixtures/printPlans.ts');

const EXPECTED_PLANS = {
  defaultSummer: { start_date: '2026-06-01', end_date: '2026-08-30' },
  julyPlan: {
    weekStarts: [['2026-07-06'], ['2026-07-06'], ['2026-07-13', '2026-07-20']],
    lines: [
      'Jul 6 – Aug 2 · About $900, plus 2 without a clear price',
      'Ava (2 open weeks)',
      '• Jul 6 – 7: Code Cabin · Mon–Tue only · Possible clash (different days)',
      '• Jul 8 – 10: Code Cabin · Wed–Fri only · Possible clash (different days)',
      '• Week of Jul 13: Open',
      '• Jul 19 – 26: Code Cabin · First week: Sun only · $900',
      '• Week of Jul 27: Open',
    ],
  },
  clockChangePlan: {
    weekStarts: [['2026-10-26', '2026-11-02']],
    lines: [
      'Oct 26 – Nov 15 · About $200',
      'Ava (1 open week)',
      '• Oct 26 – Nov 6: Code Cabin · $200',
      '• Week of Nov 9: Open',
    ],
  },
};

// Jest gives each test file a copy of process.env, so only a child process can change the zone.
it.each([
  ['Pacific/Honolulu', -10],
  ['America/New_York', -4],
  ['Pacific/Guam', 10],
])('builds the same plan in %s, at a UTC offset of %i hours', (timeZone, utcOffsetHours) => {
  const output = execFileSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({ utcOffsetHours, ...EXPECTED_PLANS });
});
