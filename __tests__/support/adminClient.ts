import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings';
import { TEST_PORTS } from '../../dev/emulators/testPorts';

// Set here too, so that a test started without `npm test` cannot reach a real project.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${TEST_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${TEST_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** Returns the Admin SDK app of `projectId` on the test emulators. */
export function getAdminApp(projectId = EMULATOR_PROJECT_ID): App {
  const existingApp = getApps().find(app => app.name === projectId);
  if (existingApp !== undefined) {
    return existingApp;
  }
  const app = initializeApp({ projectId }, projectId);
  getFirestore(app).settings({ ignoreUndefinedProperties: true });
  return app;
}

/**
 * Returns a Firestore client that bypasses the security rules. Functions and triggers run only in
 * the default project; any other `demo-` id is a separate, empty database.
 */
export function getAdminFirestore(projectId = EMULATOR_PROJECT_ID): Firestore {
  return getFirestore(getAdminApp(projectId));
}
