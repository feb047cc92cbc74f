import { and, eq, ne } from 'drizzle-orm';
import type { PushDevice } from '@/contract/notices';
import type { Database } from '@/server/db/connection';
import { runTransaction } from '@/server/db/transaction';
import { ApiError } from '@/server/http/ApiError';
import { sessions } from '../accounts/tables';
import { pushDevices } from './tables';

/**
 * Replaces the session's token. The token is taken from any other session, which covers a previous
 * user of the phone whose sign-out never reached the server.
 */
export function registerPushDevice(
  db: Database,
  sessionId: string,
  { token, platform }: PushDevice,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    if (!session) throw new ApiError('unauthenticated', 'The session has ended');
    await tx
      .delete(pushDevices)
      .where(and(eq(pushDevices.sessionId, sessionId), ne(pushDevices.token, token)));
    await tx
      .insert(pushDevices)
      .values({ token, platform, sessionId })
      .onConflictDoUpdate({ target: pushDevices.token, set: { platform, sessionId } });
  });
}
