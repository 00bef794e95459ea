const DEFAULT_INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 60_000;

export interface BackoffTimer {
  /** Runs the callback after a delay that doubles with each call. */
  schedule(): void;
  isScheduled(): boolean;
  /** Cancels the scheduled call and returns to the initial delay. */
  reset(): void;
}

export function createBackoffTimer(
  callback: () => void,
  initialDelayMs = DEFAULT_INITIAL_DELAY_MS,
): BackoffTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = initialDelayMs;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    schedule() {
      cancelTimer();
      timer = setTimeout(() => {
        timer = undefined;
        callback();
      }, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    isScheduled: () => timer !== undefined,
    reset() {
      cancelTimer();
      delayMs = initialDelayMs;
    },
  };
}
