import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@sunweeks/domain/callables';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings';
import { TEST_PORTS } from '../../dev/emulators/testPorts';

const SIGN_UP_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`;

export interface SignedInUser {
  uid: string;
  email: string;
  idToken: string;
}

interface CallableResponseBody<Result> {
  result: Result;
  error?: { status: string; message: string };
}

async function postJson<Body>(url: string, body: unknown, idToken?: string): Promise<Body> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken === undefined ? {} : { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify(body),
  });
  // JSON.parse creates the objects in the test's realm, which `toStrictEqual` requires.
  return JSON.parse(await response.text());
}

/** Creates an account with a unique email in the Auth emulator. */
export async function createSignedInUser(): Promise<SignedInUser> {
  const email = `${randomUUID()}@example.com`;
  const { localId, idToken } = await postJson<{ localId: string; idToken: string }>(SIGN_UP_URL, {
    email,
    password: randomUUID(),
    returnSecureToken: true,
  });
  return { uid: localId, email, idToken };
}

/**
 * Calls a callable in the Functions emulator as `user`, or signed out when `user` is null. Rejects
 * with an error whose `code` is the `HttpsError` code, such as `invalid-argument`.
 */
export async function callFunction<Result>(
  functionName: string,
  data: unknown,
  user: SignedInUser | null,
): Promise<Result> {
  const { result, error } = await postJson<CallableResponseBody<Result>>(
    `${FUNCTIONS_URL}/${functionName}`,
    { data },
    user?.idToken,
  );
  if (error !== undefined) {
    const code = error.status.toLowerCase().replaceAll('_', '-');
    throw Object.assign(new Error(error.message), { code });
  }
  return result;
}
