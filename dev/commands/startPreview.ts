import { parseArgs } from 'node:util';
import { startPreviewServer } from '../browser/startPreviewServer';
import { PREVIEW_PORT } from '../development/serverPorts';
import { DEFAULT_EMULATOR_PORTS } from '../emulators/emulatorSettings';
import { TEST_PORTS } from '../emulators/testPorts';

const { values } = parseArgs({ options: { 'test-ports': { type: 'boolean' } } });

void startPreviewServer(
  values['test-ports']
    ? { port: TEST_PORTS.preview, emulatorPorts: TEST_PORTS, shouldWatchFiles: false }
    : { port: PREVIEW_PORT, emulatorPorts: DEFAULT_EMULATOR_PORTS, shouldWatchFiles: true },
).then(() => process.send?.('listening'));
