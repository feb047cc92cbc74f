import { and, between, desc, eq, gte, isNotNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { DAY_MS, getPortHourStart, HOUR_MS, QUARTER_HOUR_MS } from '@/contract/rules/portTime';
import {
  FORECAST_HISTORY_WEEKS,
  TREND_HOURS,
  type Terminal,
  type TerminalDetail,
  type TurnTimeSample,
} from '@/contract/terminals';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/connection';
import { requireFound } from '@/server/http/ApiError';
import { listCameras } from '../cameras/queries';
import { buildForecast, type HourlyTotal } from './forecast';
import { listTerminalOpenWindows, toTerminal } from './status';
import { terminalReadings, terminals } from './tables';
import { getMinuteStart } from './versions';

const { observedAt, pregateWaitMin, turnTimeMin } = terminalReadings;

/** The latest observation time that is served. A source's clock may run slightly ahead of ours. */
function getObservationLimit(now: Date): Date {
  return new Date(getMinuteStart(now).getTime() + QUARTER_HOUR_MS);
}

function selectWithLatestReading(db: Queryable, now: Date, filter?: SQL) {
  const reading = db
    .select()
    .from(terminalReadings)
    .where(
      and(eq(terminalReadings.terminalId, terminals.id), lte(observedAt, getObservationLimit(now))),
    )
    .orderBy(desc(observedAt))
    .limit(1)
    .as('reading');
  return db
    .select()
    .from(terminals)
    .leftJoinLateral(reading, sql`true`)
    .where(filter)
    .orderBy(terminals.searchName);
}

/** Keeps the last reading of each five minutes, which bounds the response for a frequent feed. */
async function listSamples(
  db: Queryable,
  terminalId: string,
  now: Date,
): Promise<TurnTimeSample[]> {
  const trendStart = new Date(getMinuteStart(now).getTime() - TREND_HOURS * HOUR_MS);
  const bucket = sql`date_bin('5 minutes', ${observedAt}, 'epoch')`;
  const rows = await db
    .selectDistinctOn([bucket], { observedAt, turnTimeMin: sql<number>`${turnTimeMin}` })
    .from(terminalReadings)
    .where(
      and(
        eq(terminalReadings.terminalId, terminalId),
        between(observedAt, trendStart, getObservationLimit(now)),
        isNotNull(turnTimeMin),
      ),
    )
    .orderBy(bucket, desc(observedAt));
  return rows.map((row) => ({ at: row.observedAt.toISOString(), turnTimeMin: row.turnTimeMin }));
}

function listHourlyTotals(
  db: Queryable,
  terminalId: string,
  currentHourStart: Date,
): Promise<HourlyTotal[]> {
  const historyStart = new Date(currentHourStart.getTime() - FORECAST_HISTORY_WEEKS * 7 * DAY_MS);
  const totalMin = sql`${pregateWaitMin} + ${turnTimeMin}`;
  return db
    .select({
      hourStart: sql`date_bin('1 hour', ${observedAt}, ${currentHourStart})`
        .mapWith(observedAt)
        .as('hour_start'),
      totalMin: sql<number>`round(avg(${totalMin}))::int`,
    })
    .from(terminalReadings)
    .where(
      and(
        eq(terminalReadings.terminalId, terminalId),
        gte(observedAt, historyStart),
        lt(observedAt, currentHourStart),
        isNotNull(totalMin),
      ),
    )
    .groupBy(({ hourStart }) => hourStart);
}

export async function listTerminals(
  { db, settings }: ServerContext,
  now: Date,
): Promise<Terminal[]> {
  const rows = await selectWithLatestReading(db, now);
  return rows.map((row) => toTerminal(row.terminals, row.reading, now, settings.PORT_TIME_ZONE));
}

export async function getTerminalDetail(
  { db, clock, settings }: ServerContext,
  terminalId: string,
  now = clock.now(),
): Promise<TerminalDetail> {
  const timeZone = settings.PORT_TIME_ZONE;
  const [[row], samples, history, cameras] = await Promise.all([
    selectWithLatestReading(db, now, eq(terminals.id, terminalId)),
    listSamples(db, terminalId, now),
    listHourlyTotals(db, terminalId, getPortHourStart(now, timeZone)),
    listCameras(db, { terminalId }),
  ]);
  const { terminals: terminal, reading } = requireFound(row, 'Terminal');
  const openWindows = listTerminalOpenWindows(terminal, now, timeZone);
  return {
    ...toTerminal(terminal, reading, now, timeZone),
    lat: terminal.lat,
    lon: terminal.lon,
    gateHours: terminal.gateHours,
    busyAboveMin: terminal.busyAboveMin,
    severeAboveMin: terminal.severeAboveMin,
    samples,
    cameras,
    forecast: buildForecast(history, openWindows, now, timeZone),
  };
}
