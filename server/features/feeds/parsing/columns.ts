import { toSearchText } from '@/contract/rules/searchText';
import { MAX_COLUMNS } from '../limits';
import type { RowLocation } from '../report';
import { createFileError, createLimitError, quoteValue } from './errors';
import { memoize } from './memoize';

const MAX_LISTED_HEADERS = 25;

const getHeaderKey = memoize(toSearchText);

export interface FieldSpec {
  description: string;
  /** Other headers that need no mapping, in order of preference. */
  aliases?: string[];
  /** An instant also matches a pair of columns such as `eta_date` and `eta_time`. */
  isInstant?: boolean;
}

export interface RowFormat<Field extends string = string> {
  fields: Record<Field, FieldSpec>;
  /** A file must have at least one field of each group. */
  requiredFields: NoInfer<Field>[][];
}

/** A format together with one source's headers. */
export interface RowLayout extends RowFormat {
  columns: Record<string, string>;
}

export interface RawRow {
  location: RowLocation;
  /** Keyed by field. A field that the source lacks has no key. */
  values: Record<string, unknown>;
  /** Why the row is unusable, whatever its values. */
  problem?: string;
  /** Whether a table's row has more cells than its header. */
  hasExtraCells?: boolean;
  ignoredColumns?: string[];
}

/** Receives a file in chunks and passes each complete row to a callback. */
export interface RowParser {
  write(chunk: Buffer): Promise<void> | void;
  end(): Promise<void> | void;
  /** Counts empty rows too. */
  getRowCount(): number;
}

/** Field name to the indexes of the columns that hold it. */
export type ColumnIndexes = Map<string, number[]>;

interface ColumnMatch {
  indexes: ColumnIndexes;
  ignoredColumns: string[];
  /** Set when several headers match one field equally well. */
  ambiguity?: string;
}

export function createRowLayout(format: RowFormat, columns: Record<string, string>): RowLayout {
  const fields = Object.keys(format.fields);
  const entries = Object.entries(columns).map(([name, header]) => {
    const field = fields.find((candidate) => toSearchText(candidate) === toSearchText(name));
    if (field) return [field, header] as const;
    throw createFileError(
      `--column names the unknown field ${quoteValue(name)}. The fields are ${fields.join(', ')}.`,
    );
  });
  return { ...format, columns: Object.fromEntries(entries) };
}

/** Each candidate is a list of headers whose cells are joined. */
function listHeaderCandidates(field: string, spec: FieldSpec, mappedHeader?: string): string[][] {
  if (mappedHeader !== undefined) return [mappedHeader.split('+'), [mappedHeader]];
  return [field, ...(spec.aliases ?? [])].flatMap((name) =>
    spec.isInstant
      ? [
          [`${name} date`, `${name} time`],
          [name, `${name} time`],
          [name],
          [`${name} time`],
          [`${name} date`],
        ]
      : [[name]],
  );
}

/** Matches headers whatever their letter case, spacing and punctuation. An exact match wins. */
export function matchColumns(headers: string[], layout: RowLayout): ColumnMatch {
  if (headers.length > MAX_COLUMNS) throw createLimitError('A row', MAX_COLUMNS, 'columns');
  const columns = headers.map((header, index) => ({ header, index, key: getHeaderKey(header) }));
  function findColumns(name: string) {
    const key = getHeaderKey(name);
    const exactMatches = columns.filter(({ header }) => header.trim() === name.trim());
    if (exactMatches.length > 0 || key === '') return exactMatches;
    return columns.filter((column) => column.key === key);
  }

  const indexes: ColumnIndexes = new Map();
  let ambiguity: string | undefined;
  for (const [field, spec] of Object.entries(layout.fields)) {
    const candidate = listHeaderCandidates(field, spec, layout.columns[field]).find((names) =>
      names.every((name) => findColumns(name).length > 0),
    );
    if (!candidate) continue;
    const found = candidate.flatMap(findColumns);
    indexes.set(
      field,
      found.map(({ index }) => index),
    );
    if (found.length > candidate.length) {
      ambiguity ??= describeAmbiguity(
        field,
        found.map(({ header }) => header),
      );
    }
  }
  const usedIndexes = new Set([...indexes.values()].flat());
  const ignoredColumns = headers.filter((header, index) => header && !usedIndexes.has(index));
  return { indexes, ambiguity, ignoredColumns };
}

export function listHeaders(headers: string[]): string {
  const names = headers.filter((header) => header.trim() !== '');
  const list = names.slice(0, MAX_LISTED_HEADERS).map(quoteValue).join(', ');
  return names.length > MAX_LISTED_HEADERS ? `${list}, …` : list || 'none';
}

function describeAmbiguity(field: string, headers: string[]): string {
  const remedy =
    new Set(headers).size === headers.length
      ? `Choose one, as in --column ${field}=${quoteValue(headers[0])}`
      : 'Rename or remove the repeated one';
  return `Several columns match ${field}: ${listHeaders(headers)}. ${remedy}.`;
}

/** Says which of `fieldGroups` have no column, or returns undefined when all have one. */
export function describeMissingFields(
  fieldGroups: string[][],
  { fields, columns }: RowLayout,
  headers: string[],
  indexes: ColumnIndexes,
): string | undefined {
  const missingGroups = fieldGroups.filter((group) => !group.some((field) => indexes.has(field)));
  if (missingGroups.length === 0) return undefined;
  const descriptions = missingGroups.map((group) => {
    const mappedField = group.find((field) => field in columns);
    if (mappedField) return `${quoteValue(columns[mappedField])} (from --column ${mappedField})`;
    const [field = ''] = group;
    if (group.length > 1) return `one of ${group.join(', ')} (add --column FIELD=HEADER)`;
    const names = [field, ...(fields[field]?.aliases?.slice(0, 1) ?? [])];
    return `${names.join(' or ')} (add --column ${field}=HEADER)`;
  });
  return `missing ${[...new Set(descriptions)].join('; ')}. Found: ${listHeaders(headers)}`;
}

export function pickValues(cells: unknown[], indexes: ColumnIndexes): RawRow['values'] {
  const values: RawRow['values'] = {};
  for (const [field, columnIndexes] of indexes) {
    const parts = columnIndexes.map((index) => cells[index] ?? '');
    const isJoinable = parts.length > 1 && parts.every((part) => typeof part !== 'object');
    values[field] = isJoinable ? parts.map(String).join(' ') : parts[0];
  }
  return values;
}
