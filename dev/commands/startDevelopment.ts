import path from 'node:path';
import { parseArgs } from 'node:util';
import firebaseConfig from '../../firebase.json';
import { buildFunctions } from '../../server/scripts/buildFunctions';
import { checkPrerequisites } from '../development/checkPrerequisites';
import { prepareDataDirectory } from '../development/prepareDataDirectory';
import { runWithDevelopmentEmulators } from '../development/runWithDevelopmentEmulators';
import { writeLocalSecrets } from '../emulators/writeLocalSecrets';
import { PROJECT_DIRECTORY } from '../projectPaths';

// Usage: npm run dev [-- --empty]

const FUNCTIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, firebaseConfig.functions.source);

async function startDevelopment(stopSignal: AbortSignal): Promise<void> {
  const { empty: isEmpty } = parseArgs({ options: { empty: { type: 'boolean' } } }).values;
  await checkPrerequisites();
  const dataArguments = isEmpty
    ? []
    : [`--import=${await prepareDataDirectory(stopSignal)}`, '--export-on-exit'];

  console.log('Starting the emulators…');
  await buildFunctions(FUNCTIONS_DIRECTORY);
  await writeLocalSecrets(FUNCTIONS_DIRECTORY);
  await runWithDevelopmentEmulators(
    `tsx dev/development/runServers.ts${isEmpty ? ' --empty' : ''}`,
    [...dataArguments, '--only=auth,firestore,functions'],
    stopSignal,
  );
}

const stopController = new AbortController();
stopController.signal.addEventListener('abort', () => console.log('\nStopping…'));
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => stopController.abort());
}

startDevelopment(stopController.signal).catch((error: Error) => {
  if (!stopController.signal.aborted) {
    console.error(error.message);
  }
  process.exitCode = 1;
});
