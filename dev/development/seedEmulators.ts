import { formatCount } from '@sunweeks/domain/textFormatting';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getComingSummerYear } from '../catalog/comingSummer';
import { generateFictionalCatalog } from '../catalog/generateFictionalCatalog';
import { EMULATOR_PROJECT_ID } from '../emulators/emulatorSettings';
import { seedAccount } from '../seed/seedAccount';
import { seedCatalog } from '../seed/seedCatalog';
import { buildTestAccountSeed } from '../seed/testLogin';

// A command for runWithDevelopmentEmulators.

async function seedEmulators(): Promise<void> {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });
  const year = getComingSummerYear();
  const camps = generateFictionalCatalog({ year });
  console.log(`Writing and indexing ${formatCount(camps.length, 'camp')}…`);
  await seedCatalog(getFirestore(app), camps);
  console.log('Creating the test login…');
  await seedAccount(app, buildTestAccountSeed(year));
}

process.stdin.resume().on('end', () => process.exit(1));
void seedEmulators().then(() => process.exit(0));
