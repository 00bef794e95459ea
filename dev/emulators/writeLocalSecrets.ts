import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { APPLE_SIGN_IN_SECRET_NAME } from '../../server/src/account/appleSignInSecret';

/**
 * The Functions emulator requests from Secret Manager each secret that has no value in
 * .secret.local. `{}` holds no Apple key, so a revocation fails before it sends a request.
 */
export async function writeLocalSecrets(functionsDirectory: string): Promise<void> {
  await writeFile(
    path.join(functionsDirectory, '.secret.local'),
    `${APPLE_SIGN_IN_SECRET_NAME}={}\n`,
  );
}
