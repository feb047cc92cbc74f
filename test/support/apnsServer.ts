import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createSecureServer } from 'node:http2';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { generate } from 'selfsigned';

const KEY_ID = 'KEY1234567';
const TEAM_ID = 'TEAM123456';
const BUNDLE_ID = 'com.example.drayside';
const MAX_PAYLOAD_BYTES = 4096;
const IP_ADDRESS_NAME_TYPE = 7;

async function findRefusal(headers, body, publicKey) {
  const providerToken = await jwtVerify(headers.authorization?.replace('bearer ', ''), publicKey, {
    algorithms: ['ES256'],
    issuer: TEAM_ID,
    maxTokenAge: '1h',
  }).catch(() => undefined);
  if (providerToken?.protectedHeader.kid !== KEY_ID)
    return { status: 403, reason: 'InvalidProviderToken' };
  if (headers[':method'] !== 'POST') return { status: 405, reason: 'MethodNotAllowed' };
  if (!/^\/3\/device\/[\da-f]{64}$/.test(headers[':path']))
    return { status: 400, reason: 'BadDeviceToken' };
  if (headers['apns-topic'] !== BUNDLE_ID) return { status: 400, reason: 'DeviceTokenNotForTopic' };
  if (body.length > MAX_PAYLOAD_BYTES) return { status: 413, reason: 'PayloadTooLarge' };
  return undefined;
}

/**
 * A local APNs: HTTP/2 over TLS with token authentication. Accepted requests collect in `messages`.
 * Each item of `failures`, `{ status, reason }` or `'hang'`, answers one request in its place.
 */
export async function startApnsServer(credentialsDirectory) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  const keyFile = join(credentialsDirectory, 'apns.p8');
  const certificateFile = join(credentialsDirectory, 'apns-ca.pem');
  await writeFile(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(certificateFile, certificate.cert);

  const messages = [];
  const failures = [];
  const sessions = [];
  const server = createSecureServer({ key: certificate.private, cert: certificate.cert });
  server.on('session', (session) => sessions.push(session));
  server.on('request', async (request, response) => {
    const { headers } = request;
    const body = await buffer(request);
    const failure = failures.shift() ?? (await findRefusal(headers, body, publicKey));
    if (failure === 'hang') return;
    if (failure) {
      response.writeHead(failure.status).end(JSON.stringify({ reason: failure.reason }));
      return;
    }
    messages.push({ token: request.url.split('/').at(-1), headers, payload: JSON.parse(body) });
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    messages,
    failures,
    sessions,
    environment: {
      APNS_URL: `https://127.0.0.1:${server.address().port}`,
      APNS_CA_FILE: certificateFile,
      APNS_KEY_FILE: keyFile,
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
      APNS_BUNDLE_ID: BUNDLE_ID,
    },
    async stop() {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
