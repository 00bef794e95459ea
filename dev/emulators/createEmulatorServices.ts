import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { BackendServices } from '../../src/services/backendServices';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { EMULATOR_PROJECT_ID, type EmulatorPorts } from './emulatorSettings';

export interface EmulatorServicesOptions {
  host: string;
  ports: EmulatorPorts;
  authPersistence: Persistence;
  appName?: string;
}

/** Creates the app's real Firebase services, connected to the emulators. */
export function createEmulatorServices({
  host,
  ports,
  authPersistence,
  appName,
}: EmulatorServicesOptions): BackendServices {
  return createFirebaseServices({
    // The Auth emulator accepts any API key.
    firebaseOptions: { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator-api-key' },
    authPersistence,
    appName,
    configureAuth: auth =>
      connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true }),
    configureFirestore: firestore => connectFirestoreEmulator(firestore, host, ports.firestore),
    configureFunctions: functions => connectFunctionsEmulator(functions, host, ports.functions),
  });
}
