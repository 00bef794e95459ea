import { callFunction } from './callableClient';

// The emulator starts a process for each concurrent call, and searches often overlap.
const FUNCTION_NAMES = ['searchCamps', 'searchCamps', 'searchCamps', 'resolveZip', 'deleteAccount'];

/**
 * Starts the callables before any test, because a cold start on a busy machine can exceed the app's
 * timeout. A signed-out call is refused, but only after its function has loaded.
 */
export default async function startFunctions(): Promise<void> {
  await Promise.allSettled(
    FUNCTION_NAMES.map(functionName => callFunction(functionName, {}, null)),
  );
}
