import { and, eq, gte, sql } from 'drizzle-orm';
import { DAY_MS } from '@/contract/rules/portTime';
import type { Queryable, Transaction } from '@/server/db/connection';
import { isConstraintViolation } from '@/server/db/errors';
import { buildLockSql } from '@/server/db/locks';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { queueStatement } from '@/server/db/statementQueue';
import { ApiError } from '@/server/http/ApiError';
import type { ZoneRow } from '../zones/tables';
import { QUARTERS_PER_DAY } from './quarters';
import { CAPACITY_CONSTRAINT, capacityDays } from './tables';

export function createZoneFullError(fullDates: string[] = []): ApiError {
  const suffix = fullDates.length > 0 ? `on ${fullDates.join(', ')}` : 'at that time';
  return new ApiError('zone_full', `The zone has no free space ${suffix}`, {
    details: { fullDates },
  });
}

type LedgerDay = [day: number, peak: number, counts: number[] | null];

// One JSON value for each zone decodes several times faster than one row for each day.
const selectLedgerDays = definePreparedQuery('select_ledger_days', (db) => {
  const { zoneId, day, peak, counts } = capacityDays;
  const detailedCounts = sql`case when ${day} = any(${sql.placeholder('detailedDays')}) then ${counts} end`;
  return db
    .select({
      zoneId,
      days: sql<LedgerDay[]>`json_agg(json_build_array(${day}, ${peak}, ${detailedCounts}))`,
    })
    .from(capacityDays)
    .where(
      sql`${day} = any(${sql.placeholder('days')}) and ${zoneId} = any(${sql.placeholder('zoneIds')})`,
    )
    .groupBy(zoneId);
});

/** Reads the peak of each of `days`, and the quarter-hour counts of `detailedDays` only. */
export function readLedgerDays(
  db: Queryable,
  query: { zoneIds: string[]; days: number[]; detailedDays: number[] },
) {
  return selectLedgerDays(db).execute(query);
}

// The conflict clause reads each row's latest version, so the lock can share this statement.
// Two unnest() calls in one select list advance together, in array order. A day's bound can
// exceed the zone's size (see resizeLedger); the CASE then lowers it, so that the CHECK still fails.
const ADD_DELTAS_SQL = `
  insert into capacity_days as ledger (day, zone_id, counts, peak, spaces)
  select delta.day, zones.id,
    coalesce(delta.counts, array_fill(delta.peak, array[${QUARTERS_PER_DAY}])), delta.peak, zones.total_spaces
  from ${buildLockSql('zoneLedger', '$1::uuid::text')},
    zones, json_to_recordset($2) as delta(day int, counts int[], peak int)
  where zones.id = $1
  on conflict (day, zone_id) do update set (counts, peak, spaces) = (
    select array_agg(used + added), max(used + added),
      case when bool_or(added > 0 and used + added > excluded.spaces)
        then excluded.spaces else ledger.spaces end
    from (select unnest(ledger.counts) as used, unnest(excluded.counts) as added) as quarters
  )`;

/**
 * Takes the zone's ledger lock and adds `deltasByDay` to its counts, in one queued statement. The
 * transaction rejects with `zone_full` when a count rises above the zone's size.
 */
export function addLedgerDeltas(
  tx: Transaction,
  zoneId: string,
  deltasByDay: Map<number, number[]>,
): void {
  const deltas = [...deltasByDay].map(([day, counts]) => {
    const isUniform = counts.every((count) => count === counts[0]);
    return isUniform ? { day, peak: counts[0] } : { day, counts, peak: Math.max(...counts) };
  });
  const query = {
    name: 'add_ledger_deltas',
    text: ADD_DELTAS_SQL,
    values: [zoneId, JSON.stringify(deltas)],
  };
  queueStatement(tx, () =>
    tx.$client.query(query).catch((error: unknown) => {
      throw isConstraintViolation(error, CAPACITY_CONSTRAINT) ? createZoneFullError() : error;
    }),
  );
}

/**
 * Copies the zone's size to the days that can still be booked. A day whose elapsed hours were
 * fuller than the new size keeps that peak as its bound.
 */
export async function resizeLedger(tx: Transaction, zone: ZoneRow, now: Date): Promise<void> {
  const yesterday = Math.floor(now.getTime() / DAY_MS) - 1;
  await tx
    .update(capacityDays)
    .set({ spaces: sql`greatest(${zone.totalSpaces}, ${capacityDays.peak})` })
    .where(and(eq(capacityDays.zoneId, zone.id), gte(capacityDays.day, yesterday)));
}
