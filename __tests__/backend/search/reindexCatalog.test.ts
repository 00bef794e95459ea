import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { getAdminFirestore } from '../../support/adminClient';
import { buildCamp } from '../../support/campBuilders';
import { writeCamps } from '../../support/seedCamps';
import { createProjectId } from './isolatedDatabase';

function runReindexCommand(commandArguments, environment = {}) {
  const scriptPath = require.resolve('../../../server/src/commands/reindexCatalog.ts');
  return promisify(execFile)(process.execPath, ['--import=tsx', scriptPath, ...commandArguments], {
    env: { ...process.env, NODE_NO_WARNINGS: '1', ...environment },
  });
}

describe('catalog:reindex', () => {
  it('prints the counts and each skipped record', async () => {
    const projectId = createProjectId();
    await writeCamps(getAdminFirestore(projectId), [
      buildCamp(),
      buildCamp({ id: 'a', format: 1 }),
    ]);

    expect(await runReindexCommand(['--project', projectId])).toEqual({
      stdout: 'Rebuilding the search index…\nIndexed camps: 1; cells: 1; skipped records: 1\n',
      stderr: 'Skipped camps/a: format must be day or overnight; received 1\n',
    });
  });

  it('fails with one line when the emulator does not answer', async () => {
    const server = createServer(socket => socket.resetAndDestroy()).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const address = `127.0.0.1:${server.address().port}`;

    const resultPromise = runReindexCommand([], { FIRESTORE_EMULATOR_HOST: address });

    await expect(resultPromise.finally(() => server.close())).rejects.toMatchObject({
      code: 1,
      stderr: `No Firestore emulator is running at ${address}; run "npm run dev" or pass --project ID\n`,
    });
  });

  it('refuses a real project while FIRESTORE_EMULATOR_HOST is set', async () => {
    await expect(runReindexCommand(['--project', 'example'])).rejects.toMatchObject({
      code: 1,
      stderr: 'FIRESTORE_EMULATOR_HOST must be unset to use --project example\n',
    });
  });
});
