import { spawnSync } from 'node:child_process';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { quote } from 'shell-quote';
import { buildFunctions } from '../../server/scripts/buildFunctions';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../projectPaths';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorSettings';
import { FIREBASE_CLI_ENVIRONMENT } from './firebaseCliEnvironment';
import { TEST_BASE_PORT, TEST_PORTS } from './testPorts';
import { writeLocalSecrets } from './writeLocalSecrets';

export interface TestEmulatorOptions {
  emulatorNames?: ('auth' | 'firestore' | 'functions')[];
  /** Further arguments for `firebase emulators:exec`, such as `--import`. */
  firebaseArguments?: string[];
  /** The module whose exports the Functions emulator serves. The default is the deployed one. */
  functionsEntryPoint?: string;
}

const CONFIG_DIRECTORY = path.join(BUILD_DIRECTORY, `emulators-${TEST_BASE_PORT}`);

/** Writes a Firebase project on the test ports and returns the path of its firebase.json. */
async function writeTestProject(functionsEntryPoint?: string): Promise<string> {
  const host = LOOPBACK_HOST;
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: TEST_PORTS.auth },
      firestore: { host, port: TEST_PORTS.firestore, websocketPort: TEST_PORTS.firestoreWebSocket },
      functions: { host, port: TEST_PORTS.functions },
      hub: { host, port: TEST_PORTS.hub },
      logging: { host, port: TEST_PORTS.logging },
      eventarc: { host, port: TEST_PORTS.eventarc },
      tasks: { host, port: TEST_PORTS.tasks },
      ui: { enabled: false },
      // A test that needs a database to itself uses another project id.
      singleProjectMode: false,
    },
  };
  const configPath = path.join(CONFIG_DIRECTORY, 'firebase.json');
  await mkdir(CONFIG_DIRECTORY, { recursive: true });
  await writeFile(configPath, JSON.stringify(config, null, 2));
  await copyFile(
    path.join(PROJECT_DIRECTORY, 'firestore.rules'),
    path.join(CONFIG_DIRECTORY, 'firestore.rules'),
  );
  await buildFunctions(path.join(CONFIG_DIRECTORY, 'functions'), functionsEntryPoint);
  await writeLocalSecrets(path.join(CONFIG_DIRECTORY, 'functions'));
  return configPath;
}

/** Runs `command` while temporary emulators listen on the test ports, and returns its exit code. */
export async function runWithTestEmulators(
  command: string[],
  {
    emulatorNames = ['auth', 'firestore', 'functions'],
    firebaseArguments = [],
    functionsEntryPoint,
  }: TestEmulatorOptions = {},
): Promise<number> {
  const configPath = await writeTestProject(functionsEntryPoint);
  const { status, error } = spawnSync(
    'firebase',
    [
      'emulators:exec',
      `--config=${configPath}`,
      `--project=${EMULATOR_PROJECT_ID}`,
      `--only=${emulatorNames.join(',')}`,
      `--log-verbosity=${process.env.EMULATOR_LOG_VERBOSITY ?? 'SILENT'}`,
      ...firebaseArguments,
      quote(command),
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, ...FIREBASE_CLI_ENVIRONMENT },
    },
  );
  if (error) {
    throw new Error('Could not start the Firebase CLI; `firebase` must be on PATH', {
      cause: error,
    });
  }
  return status ?? 1;
}
