import type { Rejection } from '@/contract/feeds';
import type { StorageContext } from '@/server/context';
import type { RowFormat } from '../parsing/columns';
import { RowError } from '../parsing/errors';
import type { Row } from '../parsing/Row';
import { formatLocation } from '../report';
import type { TerminalDirectory } from '../terminalDirectory';

/** What one import shares between its rows. */
export interface ImportScope extends StorageContext {
  directory: TerminalDirectory;
  /** The terminal to which the import is limited. */
  terminalId?: string | null;
  presentFields: Set<string>;
  /** For a row that turns out to be unacceptable only when it is saved. */
  rejectAcceptedRow(rejection: Rejection): void;
}

export interface Importer<Field extends string, Parsed extends object> {
  /** Throws a RowError to reject the row. The result is what a dry run prints. */
  parseRow(row: Row<Field>): Parsed | Promise<Parsed>;
  /** Returns the number of records that were new or different. */
  saveRecords(records: Parsed[]): Promise<number>;
  /** Removes what a complete list omits, and returns the count. The kind must set `maxRows`. */
  removeOthers?(records: Parsed[]): Promise<number>;
  /** Runs after the last batch, even when the rest of the file was refused. */
  finishImport?(): Promise<void>;
}

/** A kind of data that arrives as a table or as JSON items. */
export interface RowKind<
  Field extends string = string,
  Parsed extends object = object,
> extends RowFormat<Field> {
  summary: string;
  maxRows?: number;
  /** What `--replace` removes, for a kind whose importer has `removeOthers`. */
  replaceSummary?: string;
  createImporter(scope: ImportScope): Importer<Field, Parsed> | Promise<Importer<Field, Parsed>>;
}

/** Returns a check that rejects a record which has an earlier record's key and other values. */
export function createDuplicateCheck(keyDescription: string) {
  const earlierRows = new Map<string, { location: string; json: string }>();
  return ({ location }: Pick<Row, 'location'>, key: string, record: object): void => {
    const json = JSON.stringify(record);
    const earlier = earlierRows.get(key);
    if (!earlier) earlierRows.set(key, { location: formatLocation(location), json });
    else if (earlier.json !== json) {
      throw new RowError(
        `has the same ${keyDescription} as ${earlier.location}, with other values`,
      );
    }
  };
}
