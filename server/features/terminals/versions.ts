import { eq, sql } from 'drizzle-orm';
import { MINUTE_MS } from '@/contract/rules/portTime';
import type { Queryable } from '@/server/db/connection';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { cameras, cameraSnapshots } from '../cameras/tables';
import { terminals } from './tables';

export const LIST_KEY = 'all';

// xmin is the transaction that last wrote a row, so it changes with each edit from any process.
// New readings change it through incrementReadingsRevision.
const terminalVersion = sql`concat(
  ${terminals.id}, ${terminals}.xmin, ${terminals.noticeExpiresAt} > ${sql.placeholder('now')})`;

const listVersionQuery = definePreparedQuery('terminal_list_version', (db) =>
  db.select({ version: sql<string | null>`string_agg(${terminalVersion}, ',')` }).from(terminals),
);

const detailVersionQuery = definePreparedQuery('terminal_detail_version', (db) =>
  db
    .select({
      id: terminals.id,
      version: sql<string>`string_agg(
        concat_ws(':', ${terminalVersion}, ${cameras}.xmin, ${cameraSnapshots}.xmin), ',')`,
    })
    .from(terminals)
    .leftJoin(cameras, eq(cameras.terminalId, terminals.id))
    .leftJoin(cameraSnapshots, eq(cameraSnapshots.cameraId, cameras.id))
    .groupBy(terminals.id),
);

/** Apart from the expiry of a notice, a response depends on the time only to the minute. */
export function getMinuteStart(now: Date): Date {
  return new Date(now.getTime() - (now.getTime() % MINUTE_MS));
}

export async function readListVersions(db: Queryable, now: Date): Promise<Map<string, string>> {
  const [row] = await listVersionQuery(db).execute({ now });
  return new Map([[LIST_KEY, `${getMinuteStart(now).getTime()}:${row?.version}`]]);
}

/** Reads every terminal at once, so that requests for different terminals share the query. */
export async function readDetailVersions(db: Queryable, now: Date): Promise<Map<string, string>> {
  const rows = await detailVersionQuery(db).execute({ now });
  return new Map(
    rows.map(({ id, version }) => [id, `${getMinuteStart(now).getTime()}:${version}`]),
  );
}
