/** Tests, screenshots and benchmarks use ten consecutive ports, from EMULATOR_BASE_PORT. */
export const TEST_BASE_PORT = Number(process.env.EMULATOR_BASE_PORT ?? 18000);

export const TEST_PORTS = {
  auth: TEST_BASE_PORT,
  firestore: TEST_BASE_PORT + 1,
  functions: TEST_BASE_PORT + 2,
  firestoreWebSocket: TEST_BASE_PORT + 3,
  hub: TEST_BASE_PORT + 4,
  logging: TEST_BASE_PORT + 5,
  eventarc: TEST_BASE_PORT + 6,
  tasks: TEST_BASE_PORT + 7,
  preview: TEST_BASE_PORT + 8,
};
