import { DEMO_LOGINS } from '@/dev/demo/logins';
import { createApiClient } from './apiClient';

/** Returns an API client of the seeded user with `role`, with `user` and `token`. */
export async function signInDemoUser(server, role) {
  const { email, password } = DEMO_LOGINS.find((login) => login.role === role);
  const { body } = await server.guest.post('/auth/sign-in', { email, password });
  return { ...createApiClient(server.url, body.token), user: body.user, token: body.token };
}
