import { MAX_CLOCK_SKEW_MS } from '../limits';
import type { DecimalMark } from '../mapping';
import type { RowLocation } from '../report';
import type { RawRow } from './columns';
import { quoteValue, RowError } from './errors';
import type { InstantParser } from './instants';
import { parseNumber, type NumberRange } from './numbers';
import { parseIdentifier, parseText } from './text';

const MAX_SCALAR_LENGTH = 80;
const MISSING_VALUE_PATTERN = /^(|[-–—]+|n\/?a|null|none|tb[acd])( \1)?$/i;

export interface ValueOptions {
  now: Date;
  parseInstant: InstantParser;
  decimalMark?: DecimalMark;
}

interface InstantRules {
  allowsFuture?: boolean;
  allowsDateOnly?: boolean;
}

/** Typed access to a row. Getters return null for an empty value and throw a RowError for a bad one. */
export class Row<Field extends string = string> {
  readonly location: RowLocation;
  /** Added to the report if the row is accepted. */
  readonly notes: string[] = [];
  private readonly values: RawRow['values'];

  constructor(
    raw: RawRow,
    private readonly options: ValueOptions,
  ) {
    this.location = raw.location;
    this.values = raw.values;
  }

  hasField(field: Field): boolean {
    return field in this.values;
  }

  getValue(field: Field): unknown {
    return this.values[field] ?? '';
  }

  /** Runs `parse`, and prefixes the message of its RowError with the field and the value. */
  parseValue<Value>(field: Field, parse: (value: unknown) => Value | null): Value | null {
    const value = this.getValue(field);
    if (value === '') return null;
    try {
      return parse(value);
    } catch (error) {
      if (error instanceof RowError) this.rejectValue(field, error.message);
      throw error;
    }
  }

  rejectValue(field: Field, predicate: string): never {
    throw new RowError(`${field} ${quoteValue(this.getValue(field))} ${predicate}`);
  }

  rejectMissing(field: Field): never {
    throw new RowError(
      this.hasField(field)
        ? `${field} has no value`
        : `missing ${field} (add --column ${field}=HEADER)`,
    );
  }

  getText(field: Field, maxLength: number): string | null {
    return this.parseValue(field, (value) => parseText(value, maxLength) || null);
  }

  getIdentifier(field: Field): string | null {
    return this.parseScalar(field, parseIdentifier);
  }

  getNumber(field: Field, range: NumberRange): number | null {
    const isJsonNumber = typeof this.getValue(field) === 'number';
    const decimalMark = isJsonNumber ? 'point' : this.options.decimalMark;
    return this.parseScalar(field, (text) => parseNumber(text, range, decimalMark));
  }

  getInstant(field: Field, { allowsFuture, allowsDateOnly }: InstantRules = {}): Date | null {
    return this.parseScalar(field, (text) => {
      const { instant, hasTime } = this.options.parseInstant(text);
      if (!hasTime && !allowsDateOnly) {
        throw new RowError(`has no time of day; join two columns with --column ${field}=DATE+TIME`);
      }
      if (!allowsFuture && instant.getTime() > this.options.now.getTime() + MAX_CLOCK_SKEW_MS) {
        throw new RowError(`is in the future (${instant.toISOString()}); check --time-zone`);
      }
      if (!hasTime) this.notes.push(`${field} has no time of day and was read as midnight`);
      return instant;
    });
  }

  private parseScalar<Value>(field: Field, parse: (text: string) => Value): Value | null {
    return this.parseValue(field, (value) => {
      // NFKC turns full-width digits into ASCII.
      const text = parseText(value, MAX_SCALAR_LENGTH).normalize('NFKC');
      return MISSING_VALUE_PATTERN.test(text) ? null : parse(text);
    });
  }
}
