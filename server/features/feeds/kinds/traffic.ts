import { notInArray } from 'drizzle-orm';
import { roadSegments, type RoadSegmentRow } from '@/server/features/traffic/tables';
import { MAX_LIST_ROWS } from '../limits';
import type { Row } from '../parsing/Row';
import { upsertRows } from '../upsertRows';
import { readMeasure, UNITS } from './measures';
import { parseRoadPath } from './roadPaths';
import type { RowKind } from './rowKind';

const FIELDS = {
  id: {
    description: "the source's id for the segment",
    aliases: ['code', 'segment id', 'link id'],
  },
  name: { description: "the road's name", aliases: ['link name', 'segment name', 'road'] },
  path: {
    description: 'lat,lon points, or a GeoJSON line; optional for a known segment',
    aliases: ['geometry', 'link points', 'points'],
  },
  speedKph: { description: 'current speed in km/h' },
  speedMph: { description: 'the same in mph' },
  freeFlowKph: { description: 'speed on an empty road in km/h' },
  freeFlowMph: { description: 'the same in mph' },
  observedAt: {
    description: 'time of the reading',
    aliases: ['timestamp', 'data as of', 'updated at'],
    isInstant: true,
  },
  status: { description: 'a negative number means that the sensor has no reading' },
};
type Field = keyof typeof FIELDS;

type RoadSegment = Omit<RoadSegmentRow, 'id'>;

const SPEED_RANGE = { min: 0, max: 250, decimalCount: 2 };
/** Sources write a date such as 1/1/1978 for a sensor that has never reported. */
const MIN_READING_TIME = new Date('2000-01-01T00:00:00Z');
/** Includes the accounting spellings (101) and 101-. */
const NEGATIVE_NUMBER_PATTERN = /^[-−–(] ?\d|\d-$/;

function readSpeed(row: Row<Field>, kphField: Field, mphField: Field): number | null {
  return readMeasure(
    row,
    [
      [kphField, UNITS.kilometersPerHour],
      [mphField, UNITS.milesPerHour],
    ],
    SPEED_RANGE,
  );
}

function readReading(row: Row<Field>): Pick<RoadSegment, 'speedKph' | 'observedAt'> {
  const instant = row.getInstant('observedAt');
  const isPlaceholder = instant !== null && instant < MIN_READING_TIME;
  const isFaulty = NEGATIVE_NUMBER_PATTERN.test(row.getText('status', 200) ?? '');
  const speedKph = isPlaceholder || isFaulty ? null : readSpeed(row, 'speedKph', 'speedMph');
  if (speedKph === null) row.notes.push('the segment has no reading');
  else if (!instant) row.rejectMissing('observedAt');
  return { speedKph, observedAt: isPlaceholder ? null : instant };
}

export const trafficKind: RowKind<Field, RoadSegment> = {
  summary: 'road speeds, as a table, JSON or GeoJSON',
  fields: FIELDS,
  requiredFields: [['id'], ['speedKph', 'speedMph'], ['observedAt']],
  maxRows: MAX_LIST_ROWS,
  replaceSummary: 'all other segments',
  async createImporter({ db }) {
    const storedRows = await db.select().from(roadSegments);
    const segments = new Map<string, RoadSegment>(storedRows.map((row) => [row.code, row]));
    return {
      parseRow(row) {
        const code = row.getIdentifier('id') ?? row.rejectMissing('id');
        const known = segments.get(code);
        if (!known && segments.size >= MAX_LIST_ROWS) {
          row.rejectValue('id', `would exceed the limit of ${MAX_LIST_ROWS} segments`);
        }
        const path = row.parseValue('path', parseRoadPath);
        if (path?.isRepaired) row.notes.push('truncated or outlying points were left out of path');
        const segment = {
          code,
          name: row.getText('name', 200) ?? known?.name ?? '',
          ...readReading(row),
          freeFlowKph: readSpeed(row, 'freeFlowKph', 'freeFlowMph') || known?.freeFlowKph || null,
          geometry: path?.geometry ?? known?.geometry ?? row.rejectMissing('path'),
        };
        segments.set(code, segment);
        return segment;
      },
      saveRecords: (records) =>
        upsertRows(db, roadSegments, records, {
          key: ['code'],
          getRecency: (alias) => `coalesce(${alias}.observed_at, '-infinity')`,
        }),
      async removeOthers(records) {
        const codes = records.map(({ code }) => code);
        const { rowCount } = await db
          .delete(roadSegments)
          .where(notInArray(roadSegments.code, codes));
        return rowCount ?? 0;
      },
    };
  },
};
