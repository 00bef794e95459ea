export const EMULATOR_PROJECT_ID = 'demo-sunweeks';
export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** The ports of `npm run dev`, as declared in firebase.json. */
export const DEFAULT_EMULATOR_PORTS: EmulatorPorts = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};
