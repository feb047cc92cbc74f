import { and, eq, isNull } from 'drizzle-orm';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { DownloadLink } from '@/contract/downloads';
import type { Endpoint } from '@/contract/endpoint';
import { MINUTE_MS } from '@/contract/rules/portTime';
import type { ServerContext } from '@/server/context';
import { ApiError, requireFound } from '@/server/http/ApiError';
import { users, type UserRow } from '../accounts/tables';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

interface LinkClaims {
  userId: string;
  /** The payment id of a receipt, or the month of a statement. */
  resourceId: string;
}

/** The token's audience is the path of `endpoint`, so no other route accepts it. */
export async function createDownloadLink(
  { clock, settings }: ServerContext,
  endpoint: Endpoint,
  claims: LinkClaims,
): Promise<DownloadLink> {
  const expiresAt = new Date(clock.now().getTime() + LINK_LIFETIME_MS);
  const token = await new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(endpoint.path)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(settings.JWT_SECRET));
  const url = new URL(`/api${endpoint.path}?token=${token}`, settings.PUBLIC_URL);
  return { url: url.href, expiresAt: expiresAt.toISOString() };
}

export async function verifyDownloadToken(
  { db, clock, settings }: ServerContext,
  endpoint: Endpoint,
  token: string,
): Promise<{ user: UserRow; resourceId: string }> {
  const { payload } = await jwtVerify<LinkClaims>(token, Buffer.from(settings.JWT_SECRET), {
    algorithms: ['HS256'],
    audience: endpoint.path,
    currentDate: clock.now(),
  }).catch((error: unknown) => {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError(
      'forbidden',
      'The link is invalid or has expired; open the file from the app again',
    );
  });
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, payload.userId), isNull(users.deletedAt)));
  return { user: requireFound(user, 'Account'), resourceId: payload.resourceId };
}
