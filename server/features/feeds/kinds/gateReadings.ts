import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import type { Database, Transaction } from '@/server/db/connection';
import { groupRows } from '@/server/db/rows';
import { getMedian } from '../median';
import { changeReadings, upsertReadings, type ReadingValues } from './readings';

/** A longer wait or turn is a recording error, such as a missed exit scan. */
export const MAX_STAGE_HOURS = 12;

const BUCKET_MS = 5 * MINUTE_MS;
const WINDOW_BUCKETS = HOUR_MS / BUCKET_MS;
/** Bounds the memory and the lock time of one derivation. */
const SPAN_BUCKETS = (4 * DAY_MS) / BUCKET_MS;

/** Inclusive bucket indexes, counted from the Unix epoch. */
interface BucketRange {
  first: number;
  last: number;
}

/** The gate events of five minutes. Durations are in seconds. */
interface Bucket {
  index: number;
  lastEventAt: Date;
  entryWaits: number[] | null;
  exitWaits: number[] | null;
  exitTurns: number[] | null;
}

async function loadBuckets(
  tx: Transaction,
  terminalId: string,
  { first, last }: BucketRange,
): Promise<Bucket[]> {
  const { rows } = await tx.$client.query<Bucket>(
    `select floor(date_part('epoch', event.at) * 1000 / $4)::int as index,
       max(event.at) as "lastEventAt",
       json_agg(wait) filter (where not is_exit and wait is not null) as "entryWaits",
       json_agg(wait) filter (where is_exit and wait is not null) as "exitWaits",
       json_agg(turn) filter (where is_exit) as "exitTurns"
     from gate_visits,
       lateral (select date_part('epoch', gate_in_at - joined_at)::int as wait,
         date_part('epoch', gate_out_at - gate_in_at)::int as turn) as duration,
       lateral (values (gate_in_at, false), (gate_out_at, true)) as event (at, is_exit)
     where terminal_id = $1 and event.at >= $2 and event.at < $3
       and gate_in_at >= $2 - make_interval(hours => $5) and gate_in_at < $3
     group by 1 order by 1`,
    [
      terminalId,
      new Date(first * BUCKET_MS),
      new Date((last + 1) * BUCKET_MS),
      BUCKET_MS,
      MAX_STAGE_HOURS,
    ],
  );
  return rows;
}

function getMedianMinutes(
  buckets: Bucket[],
  durations: 'entryWaits' | 'exitWaits' | 'exitTurns',
): number | null {
  // concat is several times faster than flatMap.
  const seconds = getMedian(
    new Array<number>().concat(...buckets.map((bucket) => bucket[durations] ?? [])),
  );
  return seconds === undefined ? null : Math.round(seconds / 60);
}

function computeReading(bucket: Bucket, position: number, buckets: Bucket[]): ReadingValues {
  const window = buckets
    .slice(Math.max(0, position - WINDOW_BUCKETS), position + 1)
    .filter(({ index }) => index > bucket.index - WINDOW_BUCKETS);
  return {
    observedAt: bucket.lastEventAt,
    // A feed of completed visits has no recent entries while turns take over an hour.
    pregateWaitMin: getMedianMinutes(window, 'entryWaits') ?? getMedianMinutes(window, 'exitWaits'),
    turnTimeMin: getMedianMinutes(window, 'exitTurns'),
  };
}

/** Recomputes every reading whose window includes a bucket of `range`. */
async function deriveRange(
  tx: Transaction,
  terminalId: string,
  range: BucketRange,
): Promise<number> {
  const margin = WINDOW_BUCKETS - 1;
  const start = new Date(range.first * BUCKET_MS);
  const buckets = await loadBuckets(tx, terminalId, {
    first: range.first - margin,
    last: range.last + margin,
  });
  const readings = buckets.map(computeReading).filter(({ observedAt }) => observedAt >= start);
  const instants = readings.map(({ observedAt }) => observedAt.toISOString());

  // A bucket's reading moves to its last event, so the one from an earlier delivery is removed.
  const { rowCount: removedCount } = await tx.$client.query(
    `delete from terminal_readings
     where terminal_id = $1 and observed_at between $2 and $3 and observed_at <> all($4)
       and floor(date_part('epoch', observed_at) * 1000 / $5)::int = any($6)`,
    [terminalId, start, instants.at(-1), instants, BUCKET_MS, buckets.map(({ index }) => index)],
  );
  return (removedCount ?? 0) + (await upsertReadings(tx, terminalId, readings));
}

/** Collects the times of gate events, then derives the wait and turn times that depend on them. */
export function createReadingDeriver(db: Database) {
  const bucketsByTerminal = new Map<string, Set<number>>();
  return {
    addEvent(terminalId: string, at: Date): void {
      const indexes = bucketsByTerminal.get(terminalId) ?? new Set();
      bucketsByTerminal.set(terminalId, indexes.add(Math.floor(at.getTime() / BUCKET_MS)));
    },
    async deriveReadings(): Promise<void> {
      for (const [terminalId, indexes] of bucketsByTerminal) {
        const spans = groupRows([...indexes], (index) => Math.floor(index / SPAN_BUCKETS));
        for (const span of spans.values()) {
          const range = { first: Math.min(...span), last: Math.max(...span) };
          await changeReadings(db, terminalId, (tx) => deriveRange(tx, terminalId, range));
        }
      }
    },
  };
}
