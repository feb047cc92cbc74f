import { getCongestion, type Peak } from './congestion';

export const FREE_FLOW_MPH = 60;
const MIN_SPEED_MPH = 7;
const RUSH_HOURS: Peak[] = [
  [7.5, 1.8, 0.85],
  [12, 3, 0.35],
  [16.2, 2.6, 0.85],
];

/** Approximate centerlines. `load` scales how much rush hours slow the segment. */
const ROADS = {
  '110-1': [
    'I-110, Gaffey St to C St',
    0.2,
    '33.7460,-118.2919 33.7560,-118.2910 33.7640,-118.2837 33.7730,-118.2819',
  ],
  '110-2': ['I-110, C St to Pacific Coast Hwy', 0.5, '33.7730,-118.2819 33.7900,-118.2840'],
  '110-3': [
    'I-110, Pacific Coast Hwy to I-405',
    0.25,
    '33.7900,-118.2840 33.8100,-118.2865 33.8350,-118.2869 33.8570,-118.2852',
  ],
  '710-1': ['I-710, Ocean Blvd to Anaheim St', 0.55, '33.7670,-118.2084 33.7820,-118.2075'],
  '710-2': ['I-710, Anaheim St to Willow St', 1, '33.7820,-118.2075 33.8000,-118.2075'],
  '710-3': [
    'I-710, Willow St to I-405',
    0.85,
    '33.8000,-118.2075 33.8200,-118.2072 33.8265,-118.2064',
  ],
  '710-4': [
    'I-710, I-405 to Del Amo Blvd',
    0.5,
    '33.8265,-118.2064 33.8320,-118.2056 33.8520,-118.2031',
  ],
  '47-1': [
    'SR-47, Vincent Thomas Bridge',
    0.6,
    '33.7500,-118.2910 33.7488,-118.2837 33.7495,-118.2715 33.7500,-118.2612',
  ],
  '47-2': ['SR-47, Seaside Ave', 0.2, '33.7500,-118.2612 33.7532,-118.2519 33.7595,-118.2387'],
  '47-3': [
    'Ocean Blvd, SR-47 to I-710',
    0.9,
    '33.7595,-118.2387 33.7630,-118.2275 33.7648,-118.2214 33.7670,-118.2084',
  ],
  '103-1': [
    'SR-103, Ocean Blvd to Anaheim St',
    0.15,
    '33.7595,-118.2387 33.7660,-118.2397 33.7750,-118.2397 33.7810,-118.2337',
  ],
  '103-2': [
    'SR-103, Anaheim St to Willow St',
    0.2,
    '33.7810,-118.2337 33.7870,-118.2260 33.8040,-118.2244',
  ],
  '405-1': [
    'I-405, I-110 to Alameda St',
    0.7,
    '33.8570,-118.2850 33.8350,-118.2550 33.8255,-118.2325',
  ],
  '405-2': ['I-405, Alameda St to I-710', 0.5, '33.8255,-118.2325 33.8265,-118.2069'],
  '405-3': [
    'I-405, I-710 to Lakewood Blvd',
    0.25,
    '33.8265,-118.2069 33.8150,-118.1762 33.8030,-118.1387',
  ],
} satisfies Record<string, [name: string, load: number, path: string]>;
export type RoadId = keyof typeof ROADS;

export function getRoadSpeedMph(roadId: RoadId, at: Date, timeZone: string): number {
  const [, load] = ROADS[roadId];
  const slowdown = load * getCongestion(RUSH_HOURS, roadId, at, timeZone);
  return Math.max(MIN_SPEED_MPH, Math.round(FREE_FLOW_MPH * (1 - slowdown)));
}

export const ROAD_IDS = Object.keys(ROADS) as RoadId[];

export function listRoadSpeeds(now: Date, timeZone: string) {
  return ROAD_IDS.map((id) => {
    const [name, , path] = ROADS[id];
    const speedMph = getRoadSpeedMph(id, now, timeZone);
    return { id, name, path, speedMph, freeFlowMph: FREE_FLOW_MPH, observedAt: now };
  });
}
