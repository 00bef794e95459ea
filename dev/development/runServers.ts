import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { TEST_LOGIN } from '../seed/testLogin';
import { isPortListening } from './isPortListening';
import { METRO_PORT, PREVIEW_PORT } from './serverPorts';

// A command for runWithDevelopmentEmulators: runs Metro and the preview until stdin closes.

const POLL_INTERVAL_MS = 250;

async function waitUntilListening(port: number): Promise<void> {
  while (!(await isPortListening(port))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function printInstructions(): void {
  const loginText = process.argv.includes('--empty')
    ? 'none; the database is empty and is discarded on exit'
    : `${TEST_LOGIN.email}, password ${TEST_LOGIN.password}`;
  console.log(`
Sunweeks is ready. Press Ctrl-C to stop.

  Preview     http://localhost:${PREVIEW_PORT}
  Test login  ${loginText}
  Phone       npm run ios, or npm run android, in another terminal
`);
}

const { commands, result } = concurrently(
  [
    { name: 'metro', command: `react-native start --port ${METRO_PORT}` },
    { name: 'preview', command: 'tsx dev/commands/startPreview.ts' },
  ],
  { killOthersOn: ['success', 'failure'] },
);

process.stdin.resume().on('end', () => commands.forEach(command => command.kill()));
void Promise.all([METRO_PORT, PREVIEW_PORT].map(waitUntilListening)).then(printInstructions);
// A server that exits while stdin is still open has failed.
void result.finally(() => process.exit(process.stdin.readableEnded ? 0 : 1));
