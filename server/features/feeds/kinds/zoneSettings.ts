import { EQUIPMENT_SIZES, POWER_TYPES } from '@/contract/primitives';
import { AMENITIES, MAX_ZONE_SPACES, ZONE_MODES, type ZoneInput } from '@/contract/zones';
import { createFileError, RowError } from '../parsing/errors';
import { createInstantParser } from '../parsing/instants';
import { Row } from '../parsing/Row';
import { parseChoice, parseChoices } from '../parsing/text';

/** The fields that have a command flag for their default. */
export const ZONE_SETTING_FIELDS = {
  spaces: { description: 'number of spaces', aliases: ['total spaces', 'capacity'] },
  sizes: { description: `any of ${EQUIPMENT_SIZES.join(',')}` },
  power: { description: `any of ${POWER_TYPES.join(',')} (default none)` },
  hourlyRate: { description: 'price per hour in dollars' },
  dailyCap: { description: 'highest price per day in dollars' },
  mode: { description: `${ZONE_MODES.join(' or ')} (default instant)` },
  cancelWindowHours: { description: 'hours before a stay when cancellation closes (default 2)' },
  amenities: { description: `any of ${AMENITIES.join(',')}` },
};
type ZoneSettingField = keyof typeof ZONE_SETTING_FIELDS;

function readCents(
  row: Row<ZoneSettingField>,
  field: ZoneSettingField,
  max: number,
): number | null {
  const dollars = row.getNumber(field, { min: 0, max, unitPattern: /^\$/ });
  if (dollars === null) return null;
  const cents = Math.round(dollars * 100);
  return cents / 100 === dollars ? cents : row.rejectValue(field, 'has a fraction of a cent');
}

/** Returns only the settings that `row` has. */
export function readZoneSettings(row: Row<ZoneSettingField>): Partial<ZoneInput> {
  const settings = {
    totalSpaces: row.getNumber('spaces', { min: 1, max: MAX_ZONE_SPACES, isInteger: true }),
    sizes: row.parseValue('sizes', (value) => parseChoices(value, EQUIPMENT_SIZES)),
    power: row.parseValue('power', (value) => parseChoices(value, POWER_TYPES)),
    hourlyRateCents: readCents(row, 'hourlyRate', 1000),
    dailyCapCents: readCents(row, 'dailyCap', 100_000),
    mode: row.parseValue('mode', (value) => parseChoice(value, ZONE_MODES)),
    cancelWindowHours: row.getNumber('cancelWindowHours', { min: 0, max: 720, isInteger: true }),
    amenities: row.parseValue('amenities', (value) => parseChoices(value, AMENITIES)),
  };
  return Object.fromEntries(Object.entries(settings).filter(([, value]) => value !== null));
}

/** Reads command flags by the same rules as a file's values. */
export function parseZoneDefaults(values: Record<string, unknown>): Partial<ZoneInput> {
  // No setting is an instant, so the time options are never used.
  const options = { now: new Date(0), parseInstant: createInstantParser({}) };
  try {
    return readZoneSettings(new Row({ location: {}, values }, options));
  } catch (error) {
    throw error instanceof RowError ? createFileError(`The flag for ${error.message}.`) : error;
  }
}
