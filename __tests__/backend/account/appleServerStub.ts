import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const APPLE_SECRET = {
  team_id: 'TEAM123456',
  key_id: 'KEY1234567',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  bundle_id: 'com.example.app',
  services_id: 'com.example.signin',
  redirect_uri: 'https://example.com/callback',
};

const GRANTS_BY_CODE = {
  'ios-code': { clientId: 'com.example.app', refreshToken: 'ios-token' },
  'android-code': {
    clientId: 'com.example.signin',
    redirectUri: 'https://example.com/callback',
    refreshToken: 'android-token',
  },
};

function isValidClientSecret(form) {
  return jwtVerify(form.client_secret, publicKey, {
    algorithms: ['ES256'],
    issuer: 'TEAM123456',
    subject: form.client_id,
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({ protectedHeader }) => protectedHeader.kid === 'KEY1234567',
    () => false,
  );
}

/** Serves Apple's token and revoke endpoints on loopback. It never answers for `stalled-code`. */
export async function startAppleServerStub() {
  const stub = { origin: '', revokeStatus: 200, revocations: [], stop };

  async function handleRequest(request, response) {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const grant = GRANTS_BY_CODE[form.code];
    if (!request.headers['content-type'].startsWith('application/x-www-form-urlencoded')) {
      response.writeHead(400).end('{"error":"invalid_request"}');
    } else if (!(await isValidClientSecret(form))) {
      response.writeHead(400).end('{"error":"invalid_client"}');
    } else if (request.url === '/auth/revoke') {
      const { client_secret, ...revocation } = form;
      stub.revocations.push(revocation);
      response.writeHead(stub.revokeStatus).end();
    } else if (request.url !== '/auth/token' || form.grant_type !== 'authorization_code') {
      response.writeHead(400).end('{"error":"unsupported_grant_type"}');
    } else if (grant?.clientId === form.client_id && grant.redirectUri === form.redirect_uri) {
      response.end(JSON.stringify({ refresh_token: grant.refreshToken }));
    } else if (form.code !== 'stalled-code') {
      response.writeHead(400).end('{"error":"invalid_grant"}');
    }
  }

  function stop() {
    server.close();
    server.closeAllConnections();
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  stub.origin = `http://127.0.0.1:${server.address().port}`;
  return stub;
}
