import { getUnixTime } from 'date-fns/getUnixTime';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { TokenClaims } from '@/contract/users';
import type { ServerContext } from '@/server/context';

// Keeps other tokens signed with JWT_SECRET from passing as session tokens.
const SESSION_AUDIENCE = 'session';

type TokenContext = Pick<ServerContext, 'clock' | 'settings'>;

// A client sends the same token with each request, so its signature is checked once.
const verifiedTokens = new LRUCache<string, { secret: string; claims: TokenClaims }>({
  max: 10_000,
});

export function signSessionToken({ settings }: TokenContext, claims: TokenClaims): Promise<string> {
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(SESSION_AUDIENCE)
    .sign(Buffer.from(settings.JWT_SECRET));
}

/** Resolves with undefined when `token` is invalid or expired. Its session may still have ended. */
export async function verifySessionToken(
  { clock, settings }: TokenContext,
  token: string,
): Promise<TokenClaims | undefined> {
  const now = clock.now();
  const verified = verifiedTokens.get(token);
  if (verified?.secret === settings.JWT_SECRET && getUnixTime(now) < verified.claims.exp) {
    return verified.claims;
  }
  try {
    const { payload: claims } = await jwtVerify<TokenClaims>(
      token,
      Buffer.from(settings.JWT_SECRET),
      {
        algorithms: ['HS256'],
        audience: SESSION_AUDIENCE,
        currentDate: now,
      },
    );
    verifiedTokens.set(token, { secret: settings.JWT_SECRET, claims });
    return claims;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
