import { and, eq, lt, max, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { DAY_MS } from '@/contract/rules/portTime';
import { FORECAST_HISTORY_WEEKS } from '@/contract/terminals';
import type { StorageContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { runInBatches, SWEEP_BATCH_SIZE } from '@/server/jobs/job';
import { terminalReadings, terminals } from '../terminals/tables';
import { vesselCalls } from '../vessels/tables';
import { weatherObservations } from '../weather/tables';
import { gateVisits } from './tables';

const RETENTION_DAYS = {
  gateVisits: 14,
  // Beyond what the forecast reads, so that pruning invalidates no cache.
  terminalReadings: (FORECAST_HISTORY_WEEKS + 2) * 7,
  vesselCalls: 30,
  weatherObservations: 7,
};

function deleteInBatches(db: Queryable, table: PgTable, condition?: SQL): Promise<number> {
  return runInBatches(async () => {
    const batch = sql`select ctid from ${table} where ${condition} limit ${SWEEP_BATCH_SIZE}`;
    const { rowCount } = await db.delete(table).where(sql`ctid = any(array(${batch}))`);
    return rowCount ?? 0;
  });
}

/** Keeps each source's newest reading, so that a dead feed shows as stale rather than as empty. */
export async function pruneFeedData({ db, clock }: StorageContext): Promise<void> {
  const getCutoff = (table: keyof typeof RETENTION_DAYS) =>
    new Date(clock.now().getTime() - RETENTION_DAYS[table] * DAY_MS);

  for (const { id } of await db.select({ id: terminals.id }).from(terminals)) {
    const isOldVisit = lt(gateVisits.gateInAt, getCutoff('gateVisits'));
    await deleteInBatches(db, gateVisits, and(eq(gateVisits.terminalId, id), isOldVisit));

    const { terminalId, observedAt } = terminalReadings;
    const newestAt = db
      .select({ at: max(observedAt) })
      .from(terminalReadings)
      .where(eq(terminalId, id));
    const isOldReading = and(
      lt(observedAt, getCutoff('terminalReadings')),
      lt(observedAt, newestAt),
    );
    await deleteInBatches(db, terminalReadings, and(eq(terminalId, id), isOldReading));
  }

  const { eta, etd, ata, observedAt: confirmedAt } = vesselCalls;
  const callCutoff = getCutoff('vesselCalls');
  const isOldCall = and(
    lt(confirmedAt, callCutoff),
    sql`greatest(${eta}, ${etd}, ${ata}, ${confirmedAt}) < ${callCutoff}`,
  );
  await deleteInBatches(db, vesselCalls, isOldCall);

  const { observedAt } = weatherObservations;
  const newestAt = db.select({ at: max(observedAt) }).from(weatherObservations);
  const isOldObservation = and(
    lt(observedAt, getCutoff('weatherObservations')),
    lt(observedAt, newestAt),
  );
  await deleteInBatches(db, weatherObservations, isOldObservation);
}
