import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EMULATOR_PROJECT_ID } from '../emulators/emulatorSettings';
import { FIREBASE_CLI_ENVIRONMENT } from '../emulators/firebaseCliEnvironment';
import { PROJECT_DIRECTORY } from '../projectPaths';
import { forwardOutput } from './forwardOutput';

// The CLI locates the emulators to export through a file in TMPDIR that is named after the project
// id. In a shared TMPDIR, that file could point to the emulators of a concurrent `npm test`.
const TEMPORARY_DIRECTORY = path.join(tmpdir(), 'sunweeks-dev');

/**
 * Runs `command` while the emulators listen on their default ports. Aborting `stopSignal` closes
 * the command's stdin, on which it must exit; the CLI then exports and stops the emulators.
 */
export async function runWithDevelopmentEmulators(
  command: string,
  firebaseArguments: string[],
  stopSignal: AbortSignal,
): Promise<void> {
  await mkdir(TEMPORARY_DIRECTORY, { recursive: true });
  stopSignal.throwIfAborted();
  const firebaseProcess = spawn(
    'firebase',
    [
      'emulators:exec',
      `--project=${EMULATOR_PROJECT_ID}`,
      '--log-verbosity=QUIET',
      ...firebaseArguments,
      command,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...FIREBASE_CLI_ENVIRONMENT, TMPDIR: TEMPORARY_DIRECTORY },
      // Ctrl-C must not reach the CLI: it would start one shutdown for the signal and another for
      // the command's exit, and either can stop the emulators during the other's export.
      detached: true,
    },
  );
  forwardOutput(firebaseProcess.stdout, process.stdout);
  forwardOutput(firebaseProcess.stderr, process.stderr);
  stopSignal.addEventListener('abort', () => firebaseProcess.stdin.destroy());
  const [exitCode] = await once(firebaseProcess, 'exit');
  if (exitCode !== 0) {
    throw new Error(`firebase emulators:exec exited with code ${exitCode}`);
  }
}
