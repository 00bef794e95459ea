import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Repeats `assertion` until it passes, and rejects with its last error after `timeoutMs`. */
export async function waitForAssertion(
  assertion: () => unknown,
  timeoutMs = 45_000,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (true) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
