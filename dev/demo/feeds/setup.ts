import { and, between, eq, gt, inArray, or } from 'drizzle-orm';
import type { FeedKind } from '@/contract/feeds';
import { addCalendarDays, toInstant, toPortDate } from '@/contract/rules/portTime';
import { toSearchText } from '@/contract/rules/searchText';
import type { ServerContext } from '@/server/context';
import { cameras, cameraSnapshots } from '@/server/features/cameras/tables';
import { createFeedKey } from '@/server/features/feeds/keys';
import { feeds, gateVisits, type FeedRow } from '@/server/features/feeds/tables';
import { loadTerminalIndex } from '@/server/features/feeds/terminalDirectory';
import { insertTerminal } from '@/server/features/terminals/editing';
import { incrementReadingsRevision } from '@/server/features/terminals/readingsRevision';
import { terminalReadings, terminals } from '@/server/features/terminals/tables';
import { roadSegments } from '@/server/features/traffic/tables';
import { vesselCalls } from '@/server/features/vessels/tables';
import { weatherObservations } from '@/server/features/weather/tables';
import { ROAD_IDS } from './roads';
import { DEMO_NOTICE, DEMO_TERMINALS } from './terminals';
import { DEMO_CAMERAS } from './cameras';

const FEED_NAMES: Record<FeedKind, string> = {
  vessels: 'Harbor pilots',
  weather: 'Harbor weather station',
  traffic: 'Freeway sensors',
  cameras: 'Camera inventory',
  'gate-visits': 'Gate tag readers',
  'terminal-times': 'Terminal reports',
  snapshots: 'Camera uploader',
};

export async function findOrCreateFeed(context: ServerContext, kind: FeedKind): Promise<FeedRow> {
  const name = FEED_NAMES[kind];
  const [feed] = await context.db
    .select()
    .from(feeds)
    .where(and(eq(feeds.kind, kind), eq(feeds.name, name)));
  return feed ?? (await createFeedKey(context, { kind, name })).feed;
}

export async function createTerminals({ db }: ServerContext): Promise<void> {
  const index = await loadTerminalIndex(db);
  for (const { name, code, lat, lon, gateHours } of DEMO_TERMINALS) {
    if (!index.has(toSearchText(code)))
      await insertTerminal(db, { name, code, lat, lon, gateHours });
  }
  const { terminalCode, ...notice } = DEMO_NOTICE;
  await db.update(terminals).set(notice).where(eq(terminals.code, terminalCode));
}

/** Keeps the demo notice in force until staff change or clear it. */
export async function renewNotice({ db, clock, settings }: ServerContext): Promise<void> {
  const tomorrow = addCalendarDays(toPortDate(clock.now(), settings.PORT_TIME_ZONE), 1);
  await db
    .update(terminals)
    .set({ noticeExpiresAt: toInstant(tomorrow, '18:00', settings.PORT_TIME_ZONE) })
    .where(eq(terminals.noticeText, DEMO_NOTICE.noticeText));
}

/** After the clock has moved back, later demo data would keep new readings from replacing it. */
export async function deleteFutureData(
  { db, clock }: ServerContext,
  deliveredUntil: Date,
): Promise<void> {
  const now = clock.now();
  const codes = DEMO_TERMINALS.map(({ code }) => code);
  const terminalIds = (await db.select().from(terminals).where(inArray(terminals.code, codes))).map(
    ({ id }) => id,
  );
  const cameraIds = db
    .select({ id: cameras.id })
    .from(cameras)
    .where(
      inArray(
        cameras.code,
        DEMO_CAMERAS.map(({ id }) => id),
      ),
    );

  await db
    .delete(gateVisits)
    .where(
      and(
        inArray(gateVisits.terminalId, terminalIds),
        or(gt(gateVisits.gateInAt, now), gt(gateVisits.gateOutAt, now)),
      ),
    );
  await db
    .delete(terminalReadings)
    .where(
      and(inArray(terminalReadings.terminalId, terminalIds), gt(terminalReadings.observedAt, now)),
    );
  await incrementReadingsRevision(db, terminalIds);
  await db
    .delete(vesselCalls)
    .where(and(inArray(vesselCalls.terminalId, terminalIds), gt(vesselCalls.observedAt, now)));
  await db
    .update(roadSegments)
    .set({ observedAt: null })
    .where(inArray(roadSegments.code, ROAD_IDS));
  await db
    .update(cameraSnapshots)
    .set({ capturedAt: now })
    .where(inArray(cameraSnapshots.cameraId, cameraIds));
  await db
    .delete(weatherObservations)
    .where(between(weatherObservations.observedAt, now, deliveredUntil));
}
