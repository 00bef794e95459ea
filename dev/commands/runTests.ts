import { runWithTestEmulators } from '../emulators/runWithTestEmulators';

// The browser test runs alone: Metro needs both cores of a small machine, and a page that closes
// with open listeners can make the Firestore emulator fail another client's commit.
const DEFAULT_ARGUMENT_LISTS = [
  ['--selectProjects', 'e2e'],
  ['--ignoreProjects', 'e2e'],
];

async function runTests(jestArguments: string[]): Promise<void> {
  for (const argumentList of jestArguments.length > 0 ? [jestArguments] : DEFAULT_ARGUMENT_LISTS) {
    const exitCode = await runWithTestEmulators(['jest', ...argumentList]);
    process.exitCode ||= exitCode;
  }
}

void runTests(process.argv.slice(2));
