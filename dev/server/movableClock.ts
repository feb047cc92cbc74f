import { setTimeout as delay } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Clock } from '@/server/adapters/clock';

/** A fixed instant, or the distance from real time. */
type ClockSetting = { frozenAtMs: number } | { offsetMs: number };

export interface MovableClock extends Clock {
  /** Stops the clock at `now`, or lets it run on from there. Null returns to real time. */
  moveTo(now: Date | null, options?: { running?: boolean }): Promise<void>;
  isMoved(): boolean;
  /** Picks up moves made by other processes until `signal` aborts. */
  followOtherProcesses(signal: AbortSignal): Promise<void>;
}

const REAL_TIME: ClockSetting = { offsetMs: 0 };
const POLL_INTERVAL_MS = 200;

export async function createMovableClock(pool: Pool): Promise<MovableClock> {
  async function readSetting(): Promise<ClockSetting> {
    const { rows } = await pool.query<{ setting: ClockSetting }>('select setting from dev.clock');
    return rows[0]?.setting ?? REAL_TIME;
  }

  let setting = await readSetting();
  return {
    now: () =>
      new Date('frozenAtMs' in setting ? setting.frozenAtMs : Date.now() + setting.offsetMs),
    isMoved: () => 'frozenAtMs' in setting || setting.offsetMs !== 0,
    async moveTo(now, { running = false } = {}) {
      let next: ClockSetting = { ...REAL_TIME };
      if (now)
        next = running ? { offsetMs: now.getTime() - Date.now() } : { frozenAtMs: now.getTime() };
      await pool.query(
        'insert into dev.clock (setting) values ($1) on conflict (id) do update set setting = $1',
        [next],
      );
      setting = next;
    },
    async followOtherProcesses(signal) {
      while (!signal.aborted) {
        const settingBeforeRead = setting;
        const stored = await readSetting().catch(() => settingBeforeRead);
        // A move made here during the read is newer than what the read saw.
        if (setting === settingBeforeRead) setting = stored;
        await delay(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
      }
    },
  };
}
