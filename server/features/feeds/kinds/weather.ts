import { weatherObservations, type WeatherObservationRow } from '@/server/features/weather/tables';
import { RowError } from '../parsing/errors';
import { isJsonObject } from '../parsing/jsonParser';
import { parseNumber } from '../parsing/numbers';
import type { Row } from '../parsing/Row';
import { parseText } from '../parsing/text';
import { upsertRows } from '../upsertRows';
import {
  convertRange,
  convertToMetric,
  createMissingUnitError,
  readMeasure,
  UNITS,
  type MetricRange,
  type Unit,
} from './measures';
import type { RowKind } from './rowKind';

const FIELDS = {
  observedAt: { description: 'time of the observation', aliases: ['timestamp'], isInstant: true },
  condition: { description: 'such as Mostly Cloudy', aliases: ['textDescription', 'conditions'] },
  tempC: { description: 'temperature in °C' },
  tempF: { description: 'the same in °F' },
  temperature: { description: 'the same as an NWS { value, unitCode }' },
  windKph: { description: 'wind speed in km/h' },
  windMph: { description: 'the same in mph' },
  windSpeed: { description: 'the same as an NWS { value, unitCode }' },
  visibilityKm: { description: 'visibility in km' },
  visibilityMi: { description: 'the same in miles' },
  visibility: { description: 'the same as an NWS { value, unitCode }' },
};
type Field = keyof typeof FIELDS;

interface Quantity {
  range: MetricRange;
  fieldUnits: [Field, Unit][];
  nwsField: Field;
  /** Keyed by WMO unit code, without the `wmoUnit:` or `unit:` prefix. */
  nwsUnits: Record<string, Unit>;
}

const TEMPERATURE: Quantity = {
  range: { min: -90, max: 60, decimalCount: 1 },
  fieldUnits: [
    ['tempC', UNITS.celsius],
    ['tempF', UNITS.fahrenheit],
  ],
  nwsField: 'temperature',
  nwsUnits: { degC: UNITS.celsius, Cel: UNITS.celsius, degF: UNITS.fahrenheit, K: UNITS.kelvin },
};

const WIND_SPEED: Quantity = {
  range: { min: 0, max: 450, decimalCount: 2 },
  fieldUnits: [
    ['windKph', UNITS.kilometersPerHour],
    ['windMph', UNITS.milesPerHour],
  ],
  nwsField: 'windSpeed',
  nwsUnits: { 'km_h-1': UNITS.kilometersPerHour, 'm_s-1': UNITS.metersPerSecond, kt: UNITS.knots },
};

const VISIBILITY: Quantity = {
  range: { min: 0, max: 500, decimalCount: 2 },
  fieldUnits: [
    ['visibilityKm', UNITS.kilometers],
    ['visibilityMi', UNITS.miles],
  ],
  nwsField: 'visibility',
  nwsUnits: { m: UNITS.meters, km: UNITS.kilometers },
};

function parseNwsValue(input: unknown, quantity: Quantity): number | null {
  if (!isJsonObject(input)) throw createMissingUnitError(quantity.fieldUnits, quantity.nwsField);
  const text = parseText(input.value ?? '', 40);
  if (text === '') return null;
  const unitCode = parseText(input.unitCode ?? '', 80).replace(/^.*[:/]/, '');
  const unit = Object.entries(quantity.nwsUnits).find(([code]) => code === unitCode)?.[1];
  if (!unit) {
    throw new RowError(`has a unitCode other than ${Object.keys(quantity.nwsUnits).join(', ')}`);
  }
  const value = parseNumber(text, convertRange(quantity.range, unit), 'point');
  return convertToMetric(value, unit, quantity.range);
}

function readQuantity(row: Row<Field>, quantity: Quantity): number | null {
  return quantity.fieldUnits.some(([field]) => row.hasField(field))
    ? readMeasure(row, quantity.fieldUnits, quantity.range)
    : row.parseValue(quantity.nwsField, (value) => parseNwsValue(value, quantity));
}

export const weatherKind: RowKind<Field, WeatherObservationRow> = {
  summary: 'National Weather Service (NWS) observations, or a table or JSON',
  fields: FIELDS,
  requiredFields: [['observedAt']],
  createImporter: ({ db }) => ({
    parseRow(row) {
      const valueFields = (Object.keys(FIELDS) as Field[]).filter(
        (field) => field !== 'observedAt',
      );
      if (!valueFields.some((field) => row.hasField(field))) row.rejectMissing('tempC');
      return {
        observedAt: row.getInstant('observedAt') ?? row.rejectMissing('observedAt'),
        tempC: readQuantity(row, TEMPERATURE),
        condition: row.getText('condition', 120),
        windKph: readQuantity(row, WIND_SPEED),
        visibilityKm: readQuantity(row, VISIBILITY),
      };
    },
    saveRecords: (records) => upsertRows(db, weatherObservations, records, { key: ['observedAt'] }),
  }),
};
