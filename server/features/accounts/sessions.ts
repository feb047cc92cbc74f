import { getUnixTime } from 'date-fns/getUnixTime';
import { eq, sql } from 'drizzle-orm';
import { errors, jwtVerify, SignJWT } from 'jose';
import { DAY_MS } from '@/contract/rules/portTime';
import type { TokenClaims } from '@/contract/users';
import type { ServerContext } from '@/server/context';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { getFirstRow } from '@/server/db/rows';
import { sessions, users, type UserRow } from './tables';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
// Keeps other tokens signed with JWT_SECRET from passing as session tokens.
const SESSION_AUDIENCE = 'session';

type SessionContext = Pick<ServerContext, 'db' | 'clock' | 'settings'>;

export interface Session {
  sessionId: string;
  user: UserRow;
}

/** Starts a session for `user` and returns its token. */
export async function createSession(
  { db, clock, settings }: SessionContext,
  user: UserRow,
): Promise<string> {
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  const session = getFirstRow(
    await db.insert(sessions).values({ userId: user.id, expiresAt }).returning(),
  );
  const claims = {
    sub: user.authId,
    sid: session.id,
    role: user.role,
    iat: getUnixTime(now),
    exp: getUnixTime(expiresAt),
  } satisfies TokenClaims;
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(SESSION_AUDIENCE)
    .sign(Buffer.from(settings.JWT_SECRET));
}

async function verifyToken(
  { clock, settings }: SessionContext,
  token: string,
): Promise<TokenClaims | undefined> {
  try {
    const { payload } = await jwtVerify<TokenClaims>(token, Buffer.from(settings.JWT_SECRET), {
      algorithms: ['HS256'],
      audience: SESSION_AUDIENCE,
      currentDate: clock.now(),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

const selectSession = definePreparedQuery('select_session', (db) =>
  db
    .select({ sessionId: sessions.id, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

/** Resolves with undefined when `token` is invalid or expired, or its session has ended. */
export async function findSession(
  context: SessionContext,
  token: string,
): Promise<Session | undefined> {
  const claims = await verifyToken(context, token);
  if (!claims) return undefined;
  const [session] = await selectSession(context.db).execute({ sessionId: claims.sid });
  return session;
}
