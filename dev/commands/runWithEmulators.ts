import { runWithTestEmulators } from '../emulators/runWithTestEmulators';

void runWithTestEmulators(process.argv.slice(2)).then(exitCode => {
  process.exitCode = exitCode;
});
