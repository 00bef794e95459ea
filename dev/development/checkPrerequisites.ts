import { spawnSync } from 'node:child_process';
import which from 'which';
import { DEFAULT_EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { isPortListening } from './isPortListening';
import { METRO_PORT, PREVIEW_PORT } from './serverPorts';

const PORTS_BY_SERVER_NAME = {
  'the Auth emulator': DEFAULT_EMULATOR_PORTS.auth,
  'the Firestore emulator': DEFAULT_EMULATOR_PORTS.firestore,
  'the Functions emulator': DEFAULT_EMULATOR_PORTS.functions,
  Metro: METRO_PORT,
  'the preview': PREVIEW_PORT,
};

/** Rejects with a one-line message when a program is missing or a port is in use. */
export async function checkPrerequisites(): Promise<void> {
  // macOS has a `java` on PATH even without a JDK, so only running it proves anything.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not installed or not on PATH. Install JDK 17 or later.');
  }
  if ((await which('firebase', { nothrow: true })) === null) {
    throw new Error('The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14');
  }
  for (const [serverName, port] of Object.entries(PORTS_BY_SERVER_NAME)) {
    if (await isPortListening(port)) {
      throw new Error(
        `Port ${port}, which ${serverName} needs, is in use. Stop the process that listens on it.`,
      );
    }
  }
}
