import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { getComingSummerYear } from '../catalog/comingSummer';
import { PROJECT_DIRECTORY } from '../projectPaths';
import { runWithDevelopmentEmulators } from './runWithDevelopmentEmulators';

const DATA_ROOT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.emulator-data');
const STAGING_DIRECTORY = path.join(DATA_ROOT_DIRECTORY, 'staging');

function hasEmulatorExport(directory: string): boolean {
  return existsSync(path.join(directory, 'firebase-export-metadata.json'));
}

/** The CLI also exports after a failed seed, so only a complete export is moved into place. */
async function seedDataDirectory(dataDirectory: string, stopSignal: AbortSignal): Promise<void> {
  await rm(STAGING_DIRECTORY, { recursive: true, force: true });
  await runWithDevelopmentEmulators(
    'tsx dev/development/seedEmulators.ts',
    ['--only=auth,firestore', `--export-on-exit=${STAGING_DIRECTORY}`],
    stopSignal,
  );
  // The CLI exits with code 0 when its export fails.
  if (!hasEmulatorExport(STAGING_DIRECTORY)) {
    throw new Error(`The emulators wrote no export to ${STAGING_DIRECTORY}`);
  }
  await rename(STAGING_DIRECTORY, dataDirectory);
}

/**
 * Returns the directory of the coming summer's emulator data, seeding it when it is absent. Each
 * year has its own directory, so the first run after a summer ends seeds the next one.
 */
export async function prepareDataDirectory(stopSignal: AbortSignal): Promise<string> {
  const year = getComingSummerYear();
  const dataDirectory = path.join(DATA_ROOT_DIRECTORY, String(year));
  if (!hasEmulatorExport(dataDirectory)) {
    console.log(`Seeding the fictional catalog for summer ${year}. Later runs skip this step.`);
    await seedDataDirectory(dataDirectory, stopSignal);
  }
  return dataDirectory;
}
