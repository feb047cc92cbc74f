import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { startListening } from '@/server/http/listen';

const PROJECT_ID = 'drayside-test';
const CLIENT_EMAIL = 'sender@drayside-test.example';
const MAX_DATA_BYTES = 4096;
const STATUS_NAMES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  503: 'UNAVAILABLE',
};

const sendRequestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string(),
    android: z.strictObject({
      priority: z.enum(['NORMAL', 'HIGH']),
      ttl: z.string().regex(/^\d+s$/),
    }),
    data: z
      .record(z.string(), z.string())
      .refine((data) => Buffer.byteLength(JSON.stringify(data)) <= MAX_DATA_BYTES),
  }),
});

function sendError(response, { status, reason }) {
  const details = reason && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: reason },
  ];
  response.status(status).json({ error: { code: status, status: STATUS_NAMES[status], details } });
}

/**
 * A local FCM HTTP v1 API with its OAuth 2.0 token endpoint. Accepted messages collect in
 * `messages`. Each item of `failures`, `{ status, reason? }` or `'hang'`, answers one send request.
 */
export async function startFcmServer(credentialsDirectory) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const messages = [];
  const failures = [];
  const accessTokens = [];
  const app = express();
  const listener = await startListening(app, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;
  const tokenUrl = `${url}/token`;

  app.post('/token', express.urlencoded(), async ({ body }, response) => {
    const assertion = await jwtVerify(body.assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: tokenUrl,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => undefined);
    const isValid =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      assertion?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isValid) return response.status(400).json({ error: 'invalid_grant' });
    accessTokens.push(randomUUID());
    response.json({ access_token: accessTokens.at(-1), expires_in: 3599, token_type: 'Bearer' });
  });

  app.post(`/v1/projects/${PROJECT_ID}/messages\\:send`, express.json(), (request, response) => {
    const failure = failures.shift();
    if (failure === 'hang') return;
    if (failure) return sendError(response, failure);
    if (!accessTokens.some((token) => request.get('authorization') === `Bearer ${token}`)) {
      return sendError(response, { status: 401 });
    }
    if (!sendRequestSchema.safeParse(request.body).success)
      return sendError(response, { status: 400 });
    messages.push(request.body.message);
    response.json({ name: `projects/${PROJECT_ID}/messages/${messages.length}` });
  });

  const serviceAccountFile = join(credentialsDirectory, 'service-account.json');
  const serviceAccount = {
    type: 'service_account',
    project_id: PROJECT_ID,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: tokenUrl,
  };
  await writeFile(serviceAccountFile, JSON.stringify(serviceAccount));

  return {
    messages,
    failures,
    accessTokens,
    environment: { FCM_URL: url, FCM_SERVICE_ACCOUNT_FILE: serviceAccountFile },
    stop: () => listener.close(0),
  };
}
