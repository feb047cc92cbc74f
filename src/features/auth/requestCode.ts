import { authEndpoints } from '@/contract/auth';
import { languageSchema } from '@/contract/users';
import { callEndpoint } from '@/src/api/client';
import { i18n } from '@/src/i18n';

// The server answers only after its mail server has accepted the message.
const CODE_TIMEOUT_MS = 25_000;

export async function requestCode(email: string): Promise<void> {
  const body = { email, language: languageSchema.parse(i18n.language) };
  await callEndpoint(authEndpoints.requestCode, { body }, { timeoutMs: CODE_TIMEOUT_MS });
}
