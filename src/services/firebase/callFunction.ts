import { httpsCallable, type Functions } from 'firebase/functions';
import { enforceDeadline } from './enforceDeadline';

export async function callFunction<Response>(
  functions: Functions,
  functionName: string,
  request: object,
  timeoutMs: number,
): Promise<Response> {
  const callable = httpsCallable<object, Response>(functions, functionName, { timeout: timeoutMs });
  // The SDK's own timer starts only after it has fetched an ID token, which can take a minute.
  const { data } = await enforceDeadline(callable(request), functionName, timeoutMs);
  return data;
}
