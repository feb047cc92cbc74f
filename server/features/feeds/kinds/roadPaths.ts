import { roadGeometrySchema, type RoadGeometry } from '@/contract/traffic';
import { getMedian } from '../median';
import { RowError } from '../parsing/errors';
import { isJsonObject } from '../parsing/jsonParser';

/** Longitude, latitude. */
type Position = [number, number];

interface RoadPath {
  geometry: RoadGeometry;
  /** Whether damaged points were left out. */
  isRepaired?: boolean;
}

const MAX_POINTS = 2000;
const KM_PER_DEGREE = 111.2;
const POINT_PATTERN = /^(-?\d{1,2}(?:\.\d+)?),(-?\d{1,3}(?:\.(\d+))?)$/;
/** About 10 m. A longitude that is cut off after this many decimals is still usable. */
const USABLE_DECIMAL_COUNT = 4;
/** Shorter than any column width at which a source would cut a list off. */
const MIN_TRUNCATED_LENGTH = 100;
const MIN_OUTLIER_KM = 5;
const OUTLIER_STEP_RATIO = 10;
const MAX_STEP_KM = 50;

function getDistanceKm([lonA, latA]: Position, [lonB, latB]: Position): number {
  const longitudeScale = Math.cos((latA * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot((lonB - lonA) * longitudeScale, latB - latA);
}

function getStepsKm(positions: Position[]): number[] {
  return positions
    .slice(1)
    .map((position, index) => getDistanceKm(position, positions[index] ?? position));
}

/** Removes points that are far from both neighbors, as when a source has dropped a digit. */
function removeOutliers(positions: Position[]): Position[] {
  const stepsKm = getStepsKm(positions);
  const limitKm = Math.max(MIN_OUTLIER_KM, OUTLIER_STEP_RATIO * (getMedian(stepsKm) ?? 0));
  return positions.filter(
    (_, index) => Math.min(stepsKm[index - 1] ?? Infinity, stepsKm[index] ?? Infinity) <= limitKm,
  );
}

function parsePointList(text: string): RoadPath {
  const points = text
    .trim()
    .replace(/ ?, ?/g, ',')
    .split(/[\s;|]+/, MAX_POINTS + 1);
  const matches = points.map((point) => POINT_PATTERN.exec(point));
  const decimalCounts = matches.map((match) => match?.[3]?.length ?? 0);
  const isTruncated =
    text.length >= MIN_TRUNCATED_LENGTH &&
    (decimalCounts.at(-1) ?? 0) < USABLE_DECIMAL_COUNT &&
    (getMedian(decimalCounts) ?? 0) >= USABLE_DECIMAL_COUNT;
  assertPointCount(points.length);

  const coordinates = removeOutliers(
    (isTruncated ? matches.slice(0, -1) : matches)
      .filter((match) => match !== null)
      .map(([, lat, lon]): Position => [Number(lon), Number(lat)]),
  );
  const geometry = roadGeometrySchema.safeParse({ type: 'LineString', coordinates }).data;
  if (!geometry) throw new RowError('is not a list of at least two lat,lon points');
  if (getStepsKm(coordinates).some((stepKm) => stepKm > MAX_STEP_KM)) {
    throw new RowError(`has neighboring points more than ${MAX_STEP_KM} km apart`);
  }
  return { geometry, isRepaired: coordinates.length < points.length };
}

function assertPointCount(pointCount: number): void {
  if (pointCount > MAX_POINTS) throw new RowError(`has more than ${MAX_POINTS} points`);
}

function removeAltitudes(coordinates: unknown): unknown {
  if (!Array.isArray(coordinates)) return coordinates;
  return Array.isArray(coordinates[0]) ? coordinates.map(removeAltitudes) : coordinates.slice(0, 2);
}

function parseGeoJson({ type, coordinates }: Record<string, unknown>): RoadPath {
  const geometry = roadGeometrySchema.safeParse({
    type,
    coordinates: removeAltitudes(coordinates),
  }).data;
  if (!geometry)
    throw new RowError('is not a LineString or MultiLineString in longitude, latitude');
  assertPointCount(geometry.coordinates.flat(2).length / 2);
  return { geometry };
}

/** Reads a GeoJSON geometry or a list of `lat,lon` points. */
export function parseRoadPath(value: unknown): RoadPath {
  if (isJsonObject(value)) return parseGeoJson(value);
  if (typeof value === 'string') return parsePointList(value);
  throw new RowError('is neither a GeoJSON geometry nor text with lat,lon points');
}
