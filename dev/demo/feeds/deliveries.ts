import type { FeedKind } from '@/contract/feeds';
import { HOUR_MS, MINUTE_MS, type TimeWindow } from '@/contract/rules/portTime';
import { TREND_HOURS } from '@/contract/terminals';
import type { ServerContext } from '@/server/context';
import { receiveDelivery } from '@/server/features/feeds/delivery';
import { DEMO_CAMERAS, OFFLINE_CAMERA_ID, renderSnapshot } from './cameras';
import { listGateVisits, listTerminalTimes } from './gates';
import { listSteps } from './random';
import { listRoadSpeeds } from './roads';
import { findOrCreateFeed } from './setup';
import { DEMO_TERMINALS } from './terminals';
import { listVesselCalls } from './vessels';
import { buildWeatherObservation } from './weather';

const DETAILED_HISTORY_MS = (TREND_HOURS + 1) * HOUR_MS;
const PUBLISHED_TIMES_INTERVAL_MS = 5 * MINUTE_MS;
const SNAPSHOT_INTERVAL_MS = 5 * MINUTE_MS;

async function deliverItems(
  context: ServerContext,
  kind: FeedKind,
  items: object[],
): Promise<void> {
  const feed = await findOrCreateFeed(context, kind);
  if (!feed.revokedAt)
    await receiveDelivery(context, feed, () => Buffer.from(JSON.stringify(items)));
}

/** History older than the trend chart goes as one reading per hour, which the forecast needs. */
async function deliverGateData(context: ServerContext, { start, end }: TimeWindow): Promise<void> {
  const timeZone = context.settings.PORT_TIME_ZONE;
  const detailStart = new Date(Math.max(start.getTime(), end.getTime() - DETAILED_HISTORY_MS));
  const older = { start, end: detailStart };
  const recent = { start: detailStart, end };
  const visits = DEMO_TERMINALS.flatMap((terminal) =>
    terminal.publishesTimes ? [] : listGateVisits(terminal, recent, timeZone),
  );
  await deliverItems(context, 'gate-visits', visits);
  const times = DEMO_TERMINALS.flatMap((terminal) => [
    ...listTerminalTimes(terminal, older, HOUR_MS, timeZone),
    ...(terminal.publishesTimes
      ? listTerminalTimes(terminal, recent, PUBLISHED_TIMES_INTERVAL_MS, timeZone)
      : []),
  ]);
  await deliverItems(context, 'terminal-times', times);
}

/** Cameras upload in different minutes of the interval, which spreads the rendering. */
async function deliverSnapshots(context: ServerContext, { start, end }: TimeWindow): Promise<void> {
  const feed = await findOrCreateFeed(context, 'snapshots');
  if (feed.revokedAt) return;
  for (const [index, camera] of DEMO_CAMERAS.entries()) {
    const offsetMs = index * MINUTE_MS;
    const isDue =
      listSteps(start.getTime() + offsetMs, end.getTime() + offsetMs, SNAPSHOT_INTERVAL_MS).length >
      0;
    if (!isDue || camera.id === OFFLINE_CAMERA_ID) continue;
    const render = () => renderSnapshot(camera, end, context.settings.PORT_TIME_ZONE);
    await receiveDelivery(context, feed, render, { camera: camera.id, capturedAt: end });
  }
}

/** Delivers what the demo port's sources would have sent during `window`. */
export async function deliverWindow(context: ServerContext, window: TimeWindow): Promise<void> {
  const timeZone = context.settings.PORT_TIME_ZONE;
  await deliverItems(context, 'weather', [buildWeatherObservation(window.end, timeZone)]);
  await deliverItems(context, 'traffic', listRoadSpeeds(window.end, timeZone));
  await deliverItems(context, 'vessels', listVesselCalls(window.end));
  await deliverGateData(context, window);
  await deliverItems(context, 'cameras', DEMO_CAMERAS);
  await deliverSnapshots(context, window);
}
