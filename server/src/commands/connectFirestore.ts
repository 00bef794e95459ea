import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import firebaseConfig from '../../../firebase.json';

/** Firebase reserves this prefix for projects that exist only in the emulators. */
const EMULATOR_PROJECT_PREFIX = 'demo-';
const DEFAULT_PROJECT_ID = 'demo-sunweeks';
const EMULATOR_PROBE_TIMEOUT_MS = 10_000;

async function selectEmulator(): Promise<void> {
  const { host, port } = firebaseConfig.emulators.firestore;
  const emulatorAddress = process.env.FIRESTORE_EMULATOR_HOST || `${host}:${port}`;
  // Unlike AbortSignal.timeout, this timer keeps the process alive while the probe is unsettled.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), EMULATOR_PROBE_TIMEOUT_MS);
  // Without this probe, the Admin SDK retries a refused connection for minutes.
  try {
    await fetch(`http://${emulatorAddress}/`, { signal: controller.signal });
  } catch (error) {
    throw new Error(
      `No Firestore emulator is running at ${emulatorAddress}; run "npm run dev" or pass --project ID`,
      { cause: error },
    );
  } finally {
    clearTimeout(timer);
  }
  process.env.FIRESTORE_EMULATOR_HOST = emulatorAddress;
  // Stops the Admin SDK from probing for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
}

/**
 * Connects a command to the project given as `--project`, with Application Default Credentials.
 * Without `projectId`, or with a `demo-` id, it connects to the running emulator. Rejects with a
 * one-line message. The caller ends the connection with `terminate()`.
 */
export async function connectFirestore(projectId = DEFAULT_PROJECT_ID): Promise<Firestore> {
  if (projectId.startsWith(EMULATOR_PROJECT_PREFIX)) {
    await selectEmulator();
  } else if (process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(`FIRESTORE_EMULATOR_HOST must be unset to use --project ${projectId}`);
  }
  return getFirestore(initializeApp({ projectId }, randomUUID()));
}
