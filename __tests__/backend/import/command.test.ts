import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { COUNTY_EXPORT_PATH, writeCsv } from './importFiles';
import { createTestCatalog } from './testCatalog';

function runCommand(catalog, commandArguments) {
  return spawnSync(
    'npm',
    [
      'run',
      '--silent',
      'catalog:import',
      '--',
      `--project=${catalog.projectId}`,
      ...commandArguments,
    ],
    {
      cwd: __dirname,
      // West of UTC, where midnight UTC falls on the previous date.
      env: { ...process.env, TZ: 'Pacific/Honolulu' },
      encoding: 'utf8',
    },
  );
}

describe('npm run catalog:import', () => {
  describe('with a workbook at a relative path', () => {
    const catalog = createTestCatalog();
    let result;
    beforeAll(() => {
      result = runCommand(catalog, [
        path.relative(__dirname, COUNTY_EXPORT_PATH),
        '--set=state=MN',
        '--set=operator_type=municipal',
        '--set=format=day',
        '--json',
      ]);
    }, 60_000);

    it('ends with the JSON summary', () => {
      expect(JSON.parse(result.stdout.trim().split('\n').at(-1))).toEqual({
        row_count: 6,
        camp_count: 3,
        session_count: 5,
        changed_camp_count: 3,
        rejected_rows: [
          { row_number: 12, column: 'Community', value: 'Virtual', reason: expect.any(String) },
        ],
      });
    });

    it('exits with 2, because a row is rejected', () => {
      expect(result.status).toBe(2);
    });

    it('does not shift Excel dates and times with the time zone', async () => {
      const { sessions } = await catalog.getFirstCamp();

      expect(sessions[0]).toMatchObject({
        start_date: '2027-06-14',
        hours_text: '9:00 AM - 4:00 PM',
      });
    });
  });

  it('applies --column, --overwrite and --prune', async () => {
    const catalog = createTestCatalog();
    await catalog.importRows([{}]);
    await catalog.editFirstCamp({ description: 'Corrected' });

    runCommand(catalog, [
      writeCsv({ dates: '', Blurb: 'Frogs' }),
      '--column=Blurb=description',
      '--overwrite',
      '--prune',
    ]);

    expect(await catalog.getFirstCamp()).toMatchObject({ description: 'Frogs', sessions: [] });
  });

  it('exits with 1 and a one-line message for a missing file', () => {
    const { status, stderr } = runCommand(createTestCatalog(), ['missing.csv']);

    expect(status).toBe(1);
    expect(stderr).toMatch(/^FILE must be an existing file; received ".*missing\.csv"\.$/m);
  });
});
