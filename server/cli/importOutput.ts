import type { DeliveryReport } from '@/contract/feeds';
import { groupRows } from '@/server/db/rows';
import type { ImportOptions } from '@/server/features/feeds/importRows';
import { listHeaders } from '@/server/features/feeds/parsing/columns';
import { isJsonObject } from '@/server/features/feeds/parsing/jsonParser';
import { formatLocation, formatRejection } from '@/server/features/feeds/report';

const MAX_PREVIEW_ROWS = 200;
const PROGRESS_STEP_ROWS = 10_000;
const MAX_UNGROUPED_REJECTIONS = 5;

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

function formatRowCount(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'row' : 'rows'}`;
}

function formatValue(value: unknown): string {
  if (value === null) return 'none';
  if (value instanceof Date) return value.toISOString().replace('.000', '');
  if (Array.isArray(value)) return value.join(',') || 'none';
  if (!isJsonObject(value)) return JSON.stringify(value);
  if (!Array.isArray(value.coordinates)) return formatValue(value.name);
  return `${String(value.type)}(${value.coordinates.flat(Infinity).length / 2} points)`;
}

/** Prints the first records as they were understood. */
export function createPreviewPrinter(): ImportOptions['onRecord'] {
  let recordCount = 0;
  return (record, location) => {
    recordCount += 1;
    if (recordCount === MAX_PREVIEW_ROWS + 1)
      console.log('Further rows are checked but not shown.');
    if (recordCount > MAX_PREVIEW_ROWS) return;
    const fields = Object.entries(record)
      .filter(([field, value]) => field !== 'location' && value !== undefined)
      .map(([field, value]) => `${field}=${formatValue(value)}`);
    console.log(`${formatLocation(location)}: ${fields.join(' ')}`);
  };
}

/** Prints at each further 10,000 rows, but no more often than at each 5% of the file. */
export function createProgressPrinter(): ImportOptions['onProgress'] {
  let next = { rowCount: PROGRESS_STEP_ROWS, percent: 0 };
  return (rowCount, fraction) => {
    const percent = Math.floor(fraction * 100);
    if (rowCount < next.rowCount || percent < next.percent) return;
    next = { rowCount: rowCount + PROGRESS_STEP_ROWS, percent: percent + 5 };
    console.error(`Read ${formatRowCount(rowCount)} (${percent}%)`);
  };
}

export function printReport(report: DeliveryReport, isDryRun = false): void {
  for (const [reason, rejections] of groupRows(report.rejections, ({ reason }) => reason)) {
    if (rejections.length > MAX_UNGROUPED_REJECTIONS) {
      console.log(`Rejected ${formatRowCount(rejections.length)}: ${reason}`);
      console.log(`  ${rejections.map(formatLocation).join(', ')}`);
    } else {
      for (const rejection of rejections) console.log(`Rejected ${formatRejection(rejection)}`);
    }
  }
  for (const { text, rowCount } of report.notes) {
    console.log(`Note: ${text} (${formatRowCount(rowCount)})`);
  }
  if (report.ignoredColumns.length > 0) {
    console.log(`Ignored columns: ${listHeaders(report.ignoredColumns)}`);
  }
  if (report.removedCount > 0) console.log(`Removed ${formatRowCount(report.removedCount)}.`);
  const counts = `${formatRowCount(report.acceptedCount)} accepted, ${formatCount(report.rejectedCount)} rejected`;
  console.log(
    isDryRun
      ? `Dry run: ${counts}; nothing was stored.`
      : `${counts}; ${formatCount(report.changedCount)} new or changed.`,
  );
}
