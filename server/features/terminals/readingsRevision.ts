import { inArray, sql } from 'drizzle-orm';
import type { Queryable } from '@/server/db/connection';
import { terminals } from './tables';

/** Invalidates the cached trend and forecast of `terminalIds` in every server process. */
export async function incrementReadingsRevision(
  db: Queryable,
  terminalIds: readonly string[],
): Promise<void> {
  await db
    .update(terminals)
    .set({ readingsRevision: sql`${terminals.readingsRevision} + 1` })
    .where(inArray(terminals.id, [...terminalIds]));
}
