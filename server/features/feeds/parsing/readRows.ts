import { MAX_ROW_BYTES, MEGABYTE } from '../limits';
import type { RawRow, RowLayout, RowParser } from './columns';
import { createFileError, createLimitError } from './errors';
import { createJsonParser } from './jsonParser';
import type { FeedSource } from './source';
import { createTableParser } from './tableParser';

// A bracket followed by a letter starts a table's title, such as "[Draft] Schedule". A comment or
// a code fence above JSON goes to the JSON parser, whose error names it.
const JSON_START_PATTERN = /^\s*((\/\/|```)[^\n]*\n\s*)?(\{|\[(?!\p{Lu}))/u;

interface RowChunk {
  rows: RawRow[];
  readByteCount: number;
}

/** Streams the rows of a table or of JSON. The content decides which, since senders mislabel it. */
export async function* readRows(source: FeedSource, layout: RowLayout): AsyncGenerator<RowChunk> {
  const rows: RawRow[] = [];
  const addRow = (row: RawRow) => rows.push(row);
  let parser: RowParser | undefined;
  let readByteCount = 0;
  let pendingByteCount = 0;

  for await (const chunk of source.readChunks()) {
    parser ??= JSON_START_PATTERN.test(chunk.toString())
      ? createJsonParser(layout, addRow)
      : createTableParser(chunk, layout, addRow);
    const previousRowCount = parser.getRowCount();
    await parser.write(chunk);
    readByteCount += chunk.length;
    pendingByteCount =
      parser.getRowCount() > previousRowCount ? 0 : pendingByteCount + chunk.length;
    if (pendingByteCount > MAX_ROW_BYTES) {
      throw createLimitError('A row', MAX_ROW_BYTES / MEGABYTE, 'MB (is a quote left open?)');
    }
    if (parser.getRowCount() > source.maxRows) {
      throw createLimitError('The file', source.maxRows, 'rows');
    }
    yield { rows: rows.splice(0), readByteCount };
  }

  if (!parser) throw createFileError('The file is empty.');
  await parser.end();
  yield { rows, readByteCount };
}
