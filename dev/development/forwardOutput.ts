import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

/** firebase-functions logs this for every call, and has no setting for its log level. */
const CALLABLE_DEBUG_MESSAGE = 'Callable request verification passed';

/** Copies the Firebase CLI's output, without the lines that contain `CALLABLE_DEBUG_MESSAGE`. */
export function forwardOutput(source: Readable, destination: Writable): void {
  createInterface({ input: source }).on('line', line => {
    if (!line.includes(CALLABLE_DEBUG_MESSAGE)) {
      destination.write(`${line}\n`);
    }
  });
  // The write errors of a closed terminal would crash the CLI before its export.
  destination.on('error', () => {});
}
