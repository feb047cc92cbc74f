import { RowError } from '../parsing/errors';
import { roundNumber } from '../parsing/numbers';
import type { Row } from '../parsing/Row';

/** metric value = (value - zero) * scale */
export interface Unit {
  scale: number;
  zero?: number;
  /** Matches the symbol that may follow a number. */
  pattern?: RegExp;
}

export interface MetricRange {
  min: number;
  max: number;
  decimalCount: number;
}

const KM_PER_MILE = 1.609344;

export const UNITS = {
  celsius: { scale: 1, pattern: /°? ?C$/i },
  fahrenheit: { scale: 5 / 9, zero: 32, pattern: /°? ?F$/i },
  kelvin: { scale: 1, zero: 273.15 },
  kilometersPerHour: { scale: 1, pattern: /(km\/h|kph)$/i },
  milesPerHour: { scale: KM_PER_MILE, pattern: /mph$/i },
  metersPerSecond: { scale: 3.6 },
  knots: { scale: 1.852 },
  kilometers: { scale: 1, pattern: /km$/i },
  miles: { scale: KM_PER_MILE, pattern: /mi(les?)?$/i },
  meters: { scale: 0.001 },
} satisfies Record<string, Unit>;

export function convertToMetric(value: number, unit: Unit, range: MetricRange): number {
  return roundNumber((value - (unit.zero ?? 0)) * unit.scale, range.decimalCount);
}

/** `range` expressed in `unit`. */
export function convertRange({ min, max }: MetricRange, { scale, zero = 0, pattern }: Unit) {
  return {
    min: Math.round(min / scale + zero),
    max: Math.round(max / scale + zero),
    unitPattern: pattern,
  };
}

/** Reads the first of several fields that hold one quantity in different units. */
export function readMeasure<Field extends string>(
  row: Row<Field>,
  fieldUnits: [NoInfer<Field>, Unit][],
  range: MetricRange,
): number | null {
  for (const [field, unit] of fieldUnits) {
    const value = row.getNumber(field, convertRange(range, unit));
    if (value !== null) return convertToMetric(value, unit, range);
  }
  return null;
}

export function createMissingUnitError(fieldUnits: [string, Unit][], header: string): RowError {
  const flags = fieldUnits.map(([field]) => `--column ${field}=${header}`);
  return new RowError(`has no unit; add ${flags.join(' or ')}`);
}
