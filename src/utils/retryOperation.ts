const RETRY_DELAYS_MS = [100, 400, 1500];

/** Repeats a failed storage `operation` for two seconds, then rejects with its last error. */
export async function retryOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await operation();
    } catch {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return operation();
}
