import { getUnixTime } from 'date-fns/getUnixTime';
import { and, eq, getTableColumns, lte, ne, sql } from 'drizzle-orm';
import { DAY_MS } from '@/contract/rules/portTime';
import type { ServerContext, StorageContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { packColumns } from '@/server/db/packColumns';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { getFirstRow } from '@/server/db/rows';
import { signSessionToken, verifySessionToken } from './sessionTokens';
import { sessions, users, type UserRow } from './tables';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

type SessionContext = Pick<ServerContext, 'clock' | 'settings'> & { db: Queryable };

export interface Session {
  sessionId: string;
  user: UserRow;
}

function getExpiry(issuedAt: Date): Date {
  return new Date(issuedAt.getTime() + SESSION_LIFETIME_MS);
}

function signToken(
  context: SessionContext,
  { sessionId, user }: Session,
  issuedAt: Date,
): Promise<string> {
  return signSessionToken(context, {
    sub: user.authId,
    sid: sessionId,
    role: user.role,
    iat: getUnixTime(issuedAt),
    exp: getUnixTime(getExpiry(issuedAt)),
  });
}

/** Starts a session for `user` and returns its token. */
export async function createSession(context: SessionContext, user: UserRow): Promise<string> {
  const now = context.clock.now();
  const rows = await context.db
    .insert(sessions)
    .values({ userId: user.id, expiresAt: getExpiry(now) })
    .returning();
  return signToken(context, { sessionId: getFirstRow(rows).id, user }, now);
}

/** Returns a new token for the same session, so a client that loses the reply stays signed in. */
export async function renewSession(context: SessionContext, session: Session): Promise<string> {
  const now = context.clock.now();
  await context.db
    .update(sessions)
    .set({ expiresAt: getExpiry(now) })
    .where(eq(sessions.id, session.sessionId));
  return signToken(context, session, now);
}

export async function isSessionOpen(db: Queryable, sessionId: string): Promise<boolean> {
  return (await db.$count(sessions, eq(sessions.id, sessionId))) > 0;
}

export async function endSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** Ends every session of the user, except `keptSessionId`. */
export async function endUserSessions(db: Queryable, userId: string, keptSessionId?: string) {
  const isOtherSession = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await db.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
}

export async function pruneSessions({ db, clock }: StorageContext): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}

const selectSession = definePreparedQuery('select_session', (db) =>
  db
    .select({ sessionId: sessions.id, user: packColumns(getTableColumns(users)) })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

/** Resolves with undefined when `token` is invalid or expired, or its session has ended. */
export async function findSession(
  context: SessionContext,
  token: string,
): Promise<Session | undefined> {
  const claims = await verifySessionToken(context, token);
  if (!claims) return undefined;
  const [session] = await selectSession(context.db).execute({ sessionId: claims.sid });
  return session;
}
