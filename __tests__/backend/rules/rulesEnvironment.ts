import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST } from '../../../dev/emulators/emulatorSettings';
import { TEST_PORTS } from '../../../dev/emulators/testPorts';
import { PROJECT_DIRECTORY } from '../../../dev/projectPaths';
import { getAdminFirestore } from '../../support/adminClient';

/**
 * Gives the calling test file its own database, which is empty before each test. `clients.owner`
 * has the uid "owner", `clients.other` has the uid "other", and `admin` bypasses the rules.
 */
export function setUpRulesEnvironment(projectSuffix: string) {
  const projectId = `demo-sunweeks-rules-${projectSuffix}`;
  const admin = getAdminFirestore(projectId);
  const clients = { owner: null, other: null, signedOut: null };
  let environment;

  function createOwnerClient() {
    return environment.authenticatedContext('owner', { email: 'owner@example.com' }).firestore();
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(path.join(PROJECT_DIRECTORY, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK_HOST, port: TEST_PORTS.firestore, rules },
    });
    clients.owner = createOwnerClient();
    clients.other = environment.authenticatedContext('other').firestore();
    clients.signedOut = environment.unauthenticatedContext().firestore();
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return { clients, admin, createOwnerClient };
}

/** Commits one batch that sets each path to its data, or deletes it when the data is null. */
export function commitBatch(client, dataByPath: Record<string, object | null>) {
  const batch = client.batch();
  for (const [documentPath, data] of Object.entries(dataByPath)) {
    if (data === null) {
      batch.delete(client.doc(documentPath));
    } else {
      batch.set(client.doc(documentPath), data);
    }
  }
  return batch.commit();
}
