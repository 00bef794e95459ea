export const FIREBASE_CLI_ENVIRONMENT = {
  // Stops the Admin SDK from probing for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // Seconds. The default of 10 is too short for a busy 2-core machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};
