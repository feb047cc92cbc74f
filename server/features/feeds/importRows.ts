import type { DeliveryReport, Rejection } from '@/contract/feeds';
import type { StorageContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import type { Importer, RowKind } from './kinds/rowKind';
import { MAX_REJECTED_ROWS } from './limits';
import type { FeedMapping } from './mapping';
import { createRowLayout, type RawRow, type RowLayout } from './parsing/columns';
import { createLimitError, RowError } from './parsing/errors';
import { createInstantParser } from './parsing/instants';
import { readRows } from './parsing/readRows';
import { Row, type ValueOptions } from './parsing/Row';
import type { FeedSource } from './parsing/source';
import { surveySource } from './parsing/survey';
import { EXTRA_CELLS_PROBLEM } from './parsing/tableParser';
import { addNote, createEmptyReport, formatRejection, type RowLocation } from './report';
import { createTerminalDirectory } from './terminalDirectory';

const BATCH_SIZE = 5000;

export interface ImportOptions {
  mapping: FeedMapping;
  /** The only terminal that rows may name, and the one that they default to. */
  terminalId?: string | null;
  /** Parses and reports, and stores nothing. */
  isDryRun?: boolean;
  onRecord?: (record: object, location: RowLocation) => void;
  onProgress?: (rowCount: number, fraction: number) => void;
}

function createLayout(kind: RowKind, { mapping, terminalId }: ImportOptions): RowLayout {
  const requiredFields = kind.requiredFields.filter(
    (group) => !(terminalId && group.includes('terminal')),
  );
  return createRowLayout({ fields: kind.fields, requiredFields }, mapping.columns ?? {});
}

function addRejection(report: DeliveryReport, rejection: Rejection): void {
  report.rejectedCount = report.rejections.push(rejection);
  if (report.rejectedCount > MAX_REJECTED_ROWS) {
    const subject = `The file (${formatRejection(report.rejections[0] ?? rejection)})`;
    throw createLimitError(subject, MAX_REJECTED_ROWS, 'rejected rows');
  }
}

/** Returns the record of `raw`, or undefined if it is rejected. Either way `report` counts it. */
async function parseRecord(
  importer: Importer<string, object>,
  raw: RawRow,
  valueOptions: ValueOptions,
  report: DeliveryReport,
): Promise<object | undefined> {
  try {
    if (raw.problem) throw new RowError(raw.problem);
    const row = new Row(raw, valueOptions);
    const record = await importer.parseRow(row);
    report.acceptedCount += 1;
    if (raw.hasExtraCells) addNote(report, 'cells beyond the last header were ignored');
    for (const note of row.notes) addNote(report, note);
    return record;
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    const hint = raw.hasExtraCells && !raw.problem ? ` (${EXTRA_CELLS_PROBLEM})` : '';
    addRejection(report, { ...raw.location, reason: error.message + hint });
    return undefined;
  }
}

/** Streams `source` into the database in batches, keeping good rows and reporting bad ones. */
export async function importRows(
  { db, clock }: StorageContext,
  kind: RowKind,
  source: FeedSource,
  options: ImportOptions,
): Promise<DeliveryReport> {
  const { mapping, terminalId, isDryRun } = options;
  const layout = createLayout(kind, options);
  const { dateOrder, presentFields, ignoredColumns = [] } = await surveySource(source, layout);
  const report = { ...createEmptyReport(), ignoredColumns };
  const valueOptions = {
    now: clock.now(),
    parseInstant: createInstantParser({ ...mapping, dateOrder: mapping.dateOrder ?? dateOrder }),
    decimalMark: mapping.decimalMark,
  };
  const importer = await kind.createImporter({
    db,
    clock,
    terminalId,
    presentFields,
    directory: await createTerminalDirectory(db, { ...mapping, terminalId, isDryRun }),
    rejectAcceptedRow(rejection) {
      report.acceptedCount -= 1;
      addRejection(report, rejection);
    },
  });

  const batch: object[] = [];
  let savedCount = 0;
  async function saveBatch(): Promise<void> {
    const records = batch.splice(0);
    if (isDryRun) return;
    report.changedCount += await importer.saveRecords(records);
    savedCount += records.length;
    if (!mapping.replace || !importer.removeOthers || records.length === 0) return;
    // A rejected row may be a stored record that the list still has.
    if (report.rejectedCount > 0)
      report.notes.push({
        text: 'nothing was removed, because of rejected rows',
        rowCount: report.rejectedCount,
      });
    else report.removedCount = await importer.removeOthers(records);
  }

  let previousSave = Promise.resolve();
  try {
    for await (const { rows, readByteCount } of readRows(source, layout)) {
      const rowCount = report.acceptedCount + report.rejectedCount + rows.length;
      if (kind.maxRows && rowCount > kind.maxRows)
        throw createLimitError('The file', kind.maxRows, 'rows');
      for (const raw of rows) {
        const record = await parseRecord(importer, raw, valueOptions, report);
        if (!record) continue;
        batch.push(record);
        options.onRecord?.(record, raw.location);
      }
      // A kind with a row limit is saved in one batch, so that a refused file changes nothing.
      if (!kind.maxRows && batch.length >= BATCH_SIZE) {
        await previousSave;
        // PostgreSQL stores this batch while the next is parsed. A failure surfaces at the next await.
        previousSave = saveBatch();
        previousSave.catch(() => undefined);
      }
      options.onProgress?.(rowCount, readByteCount / source.byteCount);
    }
    await previousSave;
    await saveBatch();
    return report;
  } catch (error) {
    await previousSave;
    if (!(error instanceof ApiError) || savedCount === 0) throw error;
    throw new ApiError(error.code, `${error.message} The first ${savedCount} good rows were kept.`);
  } finally {
    await importer.finishImport?.();
  }
}
