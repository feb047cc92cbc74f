import { finished } from 'node:stream/promises';
import { parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { sumRows } from '@/server/db/rows';
import {
  describeMissingFields,
  matchColumns,
  pickValues,
  type ColumnIndexes,
  type RawRow,
  type RowLayout,
  type RowParser,
} from './columns';
import { createFileError } from './errors';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_ROWS_TO_HEADER = 30;
const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;

export const EXTRA_CELLS_PROBLEM =
  'the row has more cells than the header, so an unquoted separator may have shifted its columns';

const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_error: true,
  // With rtrim too, text after a closing quote would be a fatal error.
  ltrim: true,
} satisfies Options;

interface Header {
  delimiter: string;
  /** The line below the header. */
  nextLine: number;
  /** The same line by csv-parse's count, in which a quoted CRLF is two line breaks. */
  nextParserLine: number;
  cells: string[];
  indexes: ColumnIndexes;
  ignoredColumns: string[];
}

/** csv-parse keeps the quotes of a cell whose closing quote is followed by a space. */
function unquoteCell(cell: string): string {
  return cell.replace(/^"([^"]*)" +$/, '$1');
}

/** The number of lines that a record with `text` spans. */
function countLines(text: string): number {
  return 1 + (text.match(LINE_BREAK_PATTERN)?.length ?? 0);
}

function listHeaderCandidates(firstChunk: Buffer, delimiter: string, layout: RowLayout) {
  const records = parseSync(firstChunk, { ...CSV_OPTIONS, delimiter, to: MAX_ROWS_TO_HEADER });
  return records.map((cells, index) => ({
    delimiter,
    nextLine: 1 + sumRows(records.slice(0, index + 1), (record) => countLines(record.join(''))),
    nextParserLine:
      1 + sumRows(records.slice(0, index + 1), (record) => record.join('').split(/[\r\n]/).length),
    cells,
    labelCount: cells.filter((cell) => /^\p{L}/u.test(cell)).length,
    ...matchColumns(cells, layout),
  }));
}

/** The header is the row, under any delimiter, that names the most fields. */
function findHeader(firstChunk: Buffer, layout: RowLayout): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    listHeaderCandidates(firstChunk, delimiter, layout),
  );
  const [header] = candidates.sort(
    (a, b) => b.indexes.size - a.indexes.size || b.labelCount - a.labelCount,
  );
  if (!header || (header.indexes.size === 0 && firstChunk.includes('\0\0'))) {
    throw createFileError('The file is neither a table nor JSON. Save a spreadsheet as CSV.');
  }
  if (header.ambiguity) throw createFileError(header.ambiguity);
  const mappedFields = Object.keys(layout.columns).map((field) => [field]);
  const expectedFields = [...layout.requiredFields, ...mappedFields];
  const problem = describeMissingFields(expectedFields, layout, header.cells, header.indexes);
  if (problem) throw createFileError(`The header is ${problem}.`);
  return header;
}

/**
 * An unquoted separator does no harm in an unused column that follows all the used ones. Anywhere
 * earlier it shifts used cells, which is detected only if a date column follows it.
 */
function canDetectShift({ indexes }: Header, { fields }: RowLayout, width: number): boolean {
  const lastUsedIndex = Math.max(...[...indexes.values()].flat());
  const dateIndexes = [...indexes].flatMap(([field, columns]) =>
    fields[field]?.isInstant ? columns : [],
  );
  return lastUsedIndex < width - 1 && lastUsedIndex <= Math.max(...dateIndexes) + 1;
}

export function createTableParser(
  firstChunk: Buffer,
  layout: RowLayout,
  onRow: (row: RawRow) => void,
): RowParser {
  const header = findHeader(firstChunk, layout);
  const width = header.cells.findLastIndex((cell) => cell !== '') + 1;
  const allowsExtraCells = canDetectShift(header, layout, width);
  let rowCount = 0;
  let quotedCrlfCount = header.nextParserLine - header.nextLine;
  let nextLine = header.nextLine;
  let hasOpenQuote = false;

  /** Returns null, which keeps the record out of the parser's output stream. */
  function handleRecord(cells: string[], { lines: parserEndLine }: { lines: number }): null {
    const text = cells.join('');
    const lineCount = countLines(text);
    if (lineCount > 1) quotedCrlfCount += text.split('\r\n').length - 1;
    nextLine = parserEndLine - quotedCrlfCount + 1;
    const line = nextLine - lineCount;
    rowCount += 1;
    if (text.trim() === '') return null;
    const isShifted = !allowsExtraCells && cells.slice(width).some((cell) => cell !== '');
    onRow({
      location: { line },
      values: pickValues(text.includes('"') ? cells.map(unquoteCell) : cells, header.indexes),
      problem: isShifted ? EXTRA_CELLS_PROBLEM : undefined,
      hasExtraCells: cells.length > header.cells.length,
      ignoredColumns: header.ignoredColumns,
    });
    return null;
  }

  // csv-parse is slow on rows whose width differs from its first row's, so it is given only
  // the data rows.
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: header.delimiter,
    from_line: header.nextParserLine,
    skip_empty_lines: true,
    on_record: handleRecord,
  });
  parser.resume();
  // An unclosed quote is the only error that CSV_OPTIONS leave possible.
  parser.on('skip', () => (hasOpenQuote = true));

  return {
    write: (chunk) => new Promise((resolve) => parser.write(chunk, () => resolve())),
    async end() {
      await finished(parser.end());
      const problem = 'a quote is never closed, so the rest of the file was not read';
      if (hasOpenQuote) onRow({ location: { line: nextLine }, values: {}, problem });
    },
    getRowCount: () => rowCount,
  };
}
