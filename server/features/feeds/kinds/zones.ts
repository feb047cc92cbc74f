import { isDeepStrictEqual } from 'node:util';
import { polygonSchema, type Polygon } from '@/contract/geometry';
import { toSearchText } from '@/contract/rules/searchText';
import { zoneInputSchema, type ZoneInput } from '@/contract/zones';
import { createZone, updateZone } from '@/server/features/zones/editing';
import { zones, type ZoneRow } from '@/server/features/zones/tables';
import { ApiError } from '@/server/http/ApiError';
import { RowError } from '../parsing/errors';
import { isJsonObject } from '../parsing/jsonParser';
import type { Row } from '../parsing/Row';
import type { RowLocation } from '../report';
import { createDuplicateCheck, type RowKind } from './rowKind';
import { readZoneSettings, ZONE_SETTING_FIELDS } from './zoneSettings';

const MAX_ZONE_ROWS = 1000;

const FIELDS = {
  name: {
    description: 'identifies the zone in a later import',
    aliases: ['zone name', 'lot name'],
  },
  geometry: { description: 'a Polygon or MultiPolygon', aliases: ['polygon'] },
  ...ZONE_SETTING_FIELDS,
};
type Field = keyof typeof FIELDS;

const BUILT_IN_DEFAULTS: Partial<ZoneInput> = {
  power: ['none'],
  mode: 'instant',
  cancelWindowHours: 2,
};

const REQUIRED_SETTING_FLAGS = {
  totalSpaces: '--spaces 40',
  sizes: '--sizes bobtail,chassis40',
  hourlyRateCents: '--hourly-rate 5.00',
  dailyCapCents: '--daily-cap 30.00',
};

interface ZoneRecord extends ZoneInput {
  location: RowLocation;
}

function readPolygon(row: Row<Field>): Polygon {
  const geometry = row.getValue('geometry');
  const type =
    isJsonObject(geometry) && /^\w{1,30}$/.test(String(geometry.type))
      ? String(geometry.type)
      : 'missing';
  if (type !== 'Polygon' && type !== 'MultiPolygon') {
    throw new RowError(
      `a zone needs a polygon, but the geometry is ${type}; export the outlines as GeoJSON`,
    );
  }
  const polygon = polygonSchema.safeParse(geometry).data;
  if (polygon) return polygon;
  throw new RowError(
    'the polygon needs rings of 4 to 2,000 points in longitude, latitude; export it as EPSG:4326',
  );
}

/** The properties of `input` that differ from `zone`. */
function getChanges(zone: ZoneRow, input: ZoneInput): Partial<ZoneInput> {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([key, value]) => !isDeepStrictEqual(zone[key as keyof ZoneRow], value),
    ),
  );
}

/**
 * `defaults` fill in what the file lacks. They apply to existing zones only with
 * `overwritesExisting`, so that a new export does not undo what staff have edited.
 */
export function createZonesKind(
  defaults: Partial<ZoneInput>,
  overwritesExisting = false,
): RowKind<Field, ZoneRecord> {
  function mergeSettings(row: Row<Field>, zone: ZoneRow | undefined): Partial<ZoneInput> {
    const settings = readZoneSettings(row);
    if (!zone) return { ...BUILT_IN_DEFAULTS, ...defaults, ...settings };
    const stored = zoneInputSchema
      .omit({ lat: true, lon: true, rules: true, rulesEs: true })
      .parse(zone);
    const overwritten = { ...stored, ...defaults, ...settings };
    const preserved = { ...stored, ...settings };
    if (overwritesExisting || isDeepStrictEqual(overwritten, preserved)) return overwritten;
    row.notes.push('an existing zone kept its settings; add --overwrite to apply the flags to it');
    return preserved;
  }

  return {
    summary: 'parking zones, from a GeoJSON export of their outlines',
    fields: FIELDS,
    requiredFields: [['name']],
    maxRows: MAX_ZONE_ROWS,
    async createImporter(scope) {
      // Of two zones with one name, the one that is not retired comes last and wins.
      const storedRows = await scope.db.select().from(zones).orderBy(zones.retiredAt);
      const storedZones = new Map(storedRows.map((zone) => [toSearchText(zone.name), zone]));
      const checkDuplicate = createDuplicateCheck('name');

      async function saveZone(input: ZoneInput): Promise<boolean> {
        const key = toSearchText(input.name);
        const zone = storedZones.get(key);
        const changes = zone ? getChanges(zone, input) : input;
        if (Object.keys(changes).length === 0) return false;
        const saving = zone
          ? updateZone(scope, null, zone.id, changes)
          : createZone(scope, null, input);
        storedZones.set(key, await saving);
        return true;
      }

      return {
        parseRow(row) {
          const polygon = readPolygon(row);
          const name = row.getText('name', 80) ?? row.rejectMissing('name');
          const settings = mergeSettings(row, storedZones.get(toSearchText(name)));
          const missingFlags = Object.entries(REQUIRED_SETTING_FLAGS)
            .filter(([key]) => !(key in settings))
            .map(([, flag]) => flag);
          if (missingFlags.length > 0) {
            throw new RowError(
              `the zone lacks some settings; give your values as in ${missingFlags.join(' ')}, or add --column FIELD=PROPERTY`,
            );
          }
          const input = zoneInputSchema.parse({ ...settings, name, polygon });
          checkDuplicate(row, toSearchText(name), input);
          return { ...input, location: row.location };
        },
        async saveRecords(records) {
          let changedCount = 0;
          for (const { location, ...input } of records) {
            try {
              if (await saveZone(input)) changedCount += 1;
            } catch (error) {
              if (!(error instanceof ApiError)) throw error;
              scope.rejectAcceptedRow({ ...location, reason: `${input.name}: ${error.message}` });
            }
          }
          return changedCount;
        },
      };
    },
  };
}
