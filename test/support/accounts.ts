import { createApiClient } from './apiClient';

export const EMAIL = 'ana@example.com';
export const PASSWORD = 'harbor lights at dawn';

export function buildSignUp(fields = {}) {
  return {
    email: EMAIL,
    password: PASSWORD,
    name: 'Ana Reyes',
    phone: '+13105550100',
    company: 'Reyes Trucking',
    role: 'driver',
    ...fields,
  };
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Requests a one-time code and reads it from the outbox. */
export async function requestCode(server, email = EMAIL, headers = {}) {
  const { status } = await server.guest.post('/auth/code', { email }, headers);
  if (status !== 200) throw new Error(`Code request failed with ${status}`);
  const messages = await server.outbox.listMessages();
  return messages.find(({ to }) => to === email.trim().toLowerCase()).text.match(/\d{6}/)[0];
}

/** Signs up through the API and returns a client for the new session, with `user` and `token`. */
export async function signUp(server, fields = {}) {
  const input = buildSignUp(fields);
  const code = await requestCode(server, input.email);
  const { status, body } = await server.guest.post('/auth/sign-up', { ...input, code });
  if (status !== 201) throw new Error(`Sign-up failed with ${status}: ${JSON.stringify(body)}`);
  return { ...createApiClient(server.url, body.token), ...body };
}

/** Resolves with the response. */
export function postSignIn(server, fields, headers = {}) {
  return server.guest.post('/auth/sign-in', { email: EMAIL, ...fields }, headers);
}

/** Returns a client for another session of the default account. */
export async function signInAgain(server) {
  const { body } = await postSignIn(server, { password: PASSWORD });
  return createApiClient(server.url, body.token);
}

export async function isSignedIn(client) {
  return (await client.get('/me')).status === 200;
}

export function runConcurrently(count, task) {
  return Promise.all(Array.from({ length: count }, (_value, index) => task(index)));
}
