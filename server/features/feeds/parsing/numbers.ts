import { DECIMAL_MARKS, type DecimalMark } from '../mapping';
import { RowError } from './errors';

export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Matches a unit that may accompany the number, such as `$` or `min`. */
  unitPattern?: RegExp;
}

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, ']\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  comma: /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
};

function parseWithMark(text: string, mark: DecimalMark): number {
  return mark === 'point'
    ? Number(text.replace(/[, ']/g, ''))
    : Number(text.replace(/[. ']/g, '').replace(',', '.'));
}

/**
 * Without `decimalMark`, a text such as "1,250" is read both ways, and `range` must leave only one.
 * Throws a RowError whose message continues a sentence about the value.
 */
export function parseNumber(text: string, range: NumberRange, decimalMark?: DecimalMark): number {
  const { min, max, isInteger, unitPattern } = range;
  const digits = (unitPattern ? text.replace(unitPattern, '') : text).replace('−', '-').trim();
  const readings = (decimalMark ? [decimalMark] : DECIMAL_MARKS)
    .filter((mark) => NUMBER_PATTERNS[mark].test(digits))
    .map((mark) => parseWithMark(digits, mark));
  if (readings.length === 0) throw new RowError('is not a number');

  const [value, otherValue = value] = readings.filter(
    (reading) => reading >= min && reading <= max && (!isInteger || Number.isInteger(reading)),
  );
  if (value === undefined) {
    throw new RowError(`is not a ${isInteger ? 'whole ' : ''}number from ${min} to ${max}`);
  }
  if (value !== otherValue) {
    throw new RowError('is ambiguous; add --decimal-mark point or --decimal-mark comma');
  }
  return value;
}

export function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
