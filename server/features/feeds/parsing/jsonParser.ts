import { JSONParser, TokenType, type ParsedElementInfo } from '@streamparser/json';
import { ApiError } from '@/server/http/ApiError';
import { MAX_JSON_DEPTH } from '../limits';
import {
  describeMissingFields,
  matchColumns,
  pickValues,
  type RawRow,
  type RowLayout,
  type RowParser,
} from './columns';
import { createFileError, createLimitError } from './errors';
import { memoize } from './memoize';
import { normalizeText } from './text';

const LIST_KEYS: unknown[] = ['features', 'items'];

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A GeoJSON Feature is read as its properties, plus `geometry` and, if they lack one, its `id`. */
function flattenFeature(item: Record<string, unknown>): Record<string, unknown> {
  if (item.type !== 'Feature' && !isJsonObject(item.properties)) return item;
  const properties = isJsonObject(item.properties) ? item.properties : {};
  const hasOwnId = Object.keys(properties).some((key) => key.toLowerCase() === 'id');
  return {
    ...properties,
    geometry: item.geometry,
    ...(!hasOwnId && 'id' in item && { id: item.id }),
  };
}

/** Reads an array of items, an object that holds such an array, single items, or JSON Lines. */
export function createJsonParser(layout: RowLayout, onRow: (row: RawRow) => void): RowParser {
  const parser = new JSONParser({ paths: ['$', '$.*', '$.*.*'], separator: '' });
  const itemLists = new WeakSet<object>();
  let itemCount = 0;
  let depth = 0;
  let byteOffset = 0;

  const matchKeys = memoize((keysJson: string) => {
    const keys = JSON.parse(keysJson) as string[];
    const { indexes, ambiguity, ignoredColumns } = matchColumns(keys, layout);
    if (ambiguity) throw createFileError(ambiguity);
    return {
      indexes,
      ignoredColumns,
      problem: describeMissingFields(layout.requiredFields, layout, keys, indexes),
    };
  });

  function readItem(item: unknown): Omit<RawRow, 'location'> {
    if (!isJsonObject(item)) return { values: {}, problem: 'the item is not a JSON object' };
    const properties = flattenFeature(item);
    const { indexes, ...match } = matchKeys(JSON.stringify(Object.keys(properties)));
    return { values: pickValues(Object.values(properties), indexes), ...match };
  }

  function emitItem(item: unknown): void {
    itemCount += 1;
    onRow({ location: { item: itemCount }, ...readItem(item) });
  }

  function resemblesItem(value: unknown): boolean {
    return Object.keys(readItem(value).values).length >= 2;
  }

  /** Whether a top-level object only wraps a list of items, which may be empty. */
  function isEnvelope(value: unknown): boolean {
    if (!isJsonObject(value)) return false;
    const hasFields = Object.keys(readItem(value).values).length > 0;
    return Object.entries(value).some(
      ([key, member]) =>
        Array.isArray(member) &&
        (LIST_KEYS.includes(key) || itemLists.has(member) || (member.length === 0 && !hasFields)),
    );
  }

  function handleValue({ value, parent, stack }: ParsedElementInfo): void {
    if (Array.isArray(parent)) {
      const listKey = stack[1]?.key;
      if (typeof listKey === 'number') return;
      const isItemList =
        listKey === undefined ||
        LIST_KEYS.includes(listKey) ||
        itemLists.has(parent) ||
        resemblesItem(value);
      if (!isItemList) return;
      itemLists.add(parent);
      // Removing each item from its list keeps memory constant.
      emitItem(parent.pop());
    } else if (stack.length === 0 && !Array.isArray(value) && !isEnvelope(value)) {
      emitItem(value);
    }
  }

  parser.onValue = handleValue;
  parser.onToken = ({ token, offset }) => {
    byteOffset = offset;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    if (depth > MAX_JSON_DEPTH) throw createLimitError('JSON nesting', MAX_JSON_DEPTH, 'levels');
  };

  function runParser(step: () => void): void {
    try {
      step();
    } catch (error) {
      if (error instanceof ApiError) throw error;
      const [cause] = normalizeText((error as Error).message.slice(0, 120)).split(
        / (at chunk|in state)|\. /,
      );
      throw createFileError(`The JSON is invalid near byte ${byteOffset}: ${cause}.`);
    }
  }

  return {
    write: (chunk) => runParser(() => parser.write(chunk)),
    end: () => runParser(() => parser.end()),
    getRowCount: () => itemCount,
  };
}
