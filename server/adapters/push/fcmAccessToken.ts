import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { FcmSettings } from './settings';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const JWT_BEARER_GRANT = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const RENEWAL_MARGIN_SECONDS = 300;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface AccessToken {
  value: string;
  renewAt: Date;
}

/** Exchanges a JWT signed with the service account's key for an OAuth 2.0 access token. */
export async function fetchAccessToken(settings: FcmSettings, now: Date): Promise<AccessToken> {
  const account = settings.FCM_SERVICE_ACCOUNT_FILE;
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(now)
    .setExpirationTime(addHours(now, 1))
    .sign(account.private_key);
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: JWT_BEARER_GRANT, assertion }),
    signal: AbortSignal.timeout(settings.PUSH_TIMEOUT_MS),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(
      `FCM token request failed with ${response.status}: ${responseText.slice(0, 200)}`,
    );
  }
  const token = tokenResponseSchema.parse(JSON.parse(responseText));
  return {
    value: token.access_token,
    renewAt: addSeconds(now, token.expires_in - RENEWAL_MARGIN_SECONDS),
  };
}
