import { Client } from '@grpc/grpc-js';
import { setLogLevel } from 'firebase/firestore';

const AUTH_REQUEST_TIMEOUT_MS = 30_000;
const CLOSE_CHANNEL_DELAY_MS = 1000;

/** Lets many Firebase clients start, lose their network and stop within one Node process. */
export function applyFirebaseNodeWorkarounds(): void {
  // Firestore logs every dropped connection, which tests cause on purpose.
  setLogLevel('silent');

  // Auth never clears its request timer after a failed fetch, so Jest would not exit.
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply(target, _this, timerArguments: Parameters<typeof setTimeout>) {
      const timer = target(...timerArguments);
      return (timerArguments[1] ?? 0) >= AUTH_REQUEST_TIMEOUT_MS ? timer.unref() : timer;
    },
  });

  // grpc-js 1.9, Firestore's Node transport, loops forever if a channel closes as a call starts.
  const closeClient = Client.prototype.close;
  Client.prototype.close = function closeClientLater() {
    setTimeout(() => closeClient.call(this), CLOSE_CHANNEL_DELAY_MS).unref();
  };
}
