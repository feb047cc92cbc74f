import { HOUR_MS } from '@/contract/rules/portTime';
import type { Traffic, TrafficFlow } from '@/contract/traffic';
import type { Queryable } from '@/server/db/connection';
import { roadSegments, type RoadSegmentRow } from './tables';

const MAX_LISTED_SEGMENTS = 5000;
const DEFAULT_FREE_FLOW_KPH = 80;
const MIN_FREE_RATIO = 0.7;
const MIN_SLOW_RATIO = 0.4;

/** The map has one update time, so a sensor that lags the feed by this much shows no flow. */
const MAX_READING_LAG_MS = HOUR_MS;

function getReadingTimeMs({ speedKph, observedAt }: RoadSegmentRow): number {
  return speedKph === null || observedAt === null ? 0 : observedAt.getTime();
}

function getFlow(segment: RoadSegmentRow, newestReadingMs: number): TrafficFlow {
  const lagMs = newestReadingMs - getReadingTimeMs(segment);
  if (segment.speedKph === null || lagMs > MAX_READING_LAG_MS) return 'unknown';
  const freeFlowKph = segment.freeFlowKph ?? DEFAULT_FREE_FLOW_KPH;
  if (segment.speedKph >= freeFlowKph * MIN_FREE_RATIO) return 'free';
  return segment.speedKph >= freeFlowKph * MIN_SLOW_RATIO ? 'slow' : 'jammed';
}

export async function getTraffic(db: Queryable): Promise<Traffic> {
  const segments = await db
    .select()
    .from(roadSegments)
    .orderBy(roadSegments.code)
    .limit(MAX_LISTED_SEGMENTS);
  const newestReadingMs = Math.max(0, ...segments.map(getReadingTimeMs));
  return {
    items: segments.map((segment) => ({
      ...segment,
      flow: getFlow(segment, newestReadingMs),
      observedAt: segment.observedAt?.toISOString() ?? null,
    })),
    updatedAt: newestReadingMs > 0 ? new Date(newestReadingMs).toISOString() : null,
  };
}
