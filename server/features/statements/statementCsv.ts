import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { toWallClockMs } from '@/contract/rules/portTime';
import { STATEMENT_KIND_LABELS } from '@/contract/statementLabels';
import type { StatementLine } from '@/contract/statements';
import type { Language } from '@/contract/users';
import type { ServerContext } from '@/server/context';
import type { UserRow } from '../accounts/tables';
import type { DownloadFile } from '../downloads/sendUserFile';
import { listAllStatementLines } from './statement';

const HEADERS: Record<Language, string[]> = {
  en: [
    'Date',
    'Type',
    'Order',
    'Zone',
    'Plate',
    'Driver',
    'Reference',
    'Start',
    'End',
    'Method',
    'Tax',
    'Amount',
  ],
  es: [
    'Fecha',
    'Tipo',
    'Pedido',
    'Zona',
    'Placa',
    'Conductor',
    'Referencia',
    'Inicio',
    'Fin',
    'Método',
    'Impuesto',
    'Importe',
  ],
};

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  // Applies to strings, so a negative amount stays a number.
  escape_formulas: true,
  // Some spreadsheets also split on these, which would start a new cell inside a user's text.
  quoted_match: /[;\t]/,
  cast: { number: (dollars) => dollars.toFixed(2) },
};

const LINES_PER_CHUNK = 500;

/** `YYYY-MM-DD HH:mm`, which spreadsheets read as a date in every locale. */
function formatPortDateTime(instant: string, timeZone: string): string {
  return new Date(toWallClockMs(new Date(instant), timeZone))
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

function toRecord(line: StatementLine, language: Language, timeZone: string) {
  return [
    formatPortDateTime(line.at, timeZone),
    STATEMENT_KIND_LABELS[language][line.kind],
    line.orderNo,
    line.zoneName,
    line.plate,
    line.driverName,
    line.reference,
    formatPortDateTime(line.start, timeZone),
    formatPortDateTime(line.end, timeZone),
    line.method,
    line.taxCents / 100,
    line.amountCents / 100,
  ];
}

export async function buildStatementCsv(
  context: ServerContext,
  { id: userId, language }: UserRow,
  month: string,
): Promise<DownloadFile> {
  const lines = await listAllStatementLines(context, userId, month);
  // Excel reads a CSV as UTF-8 only when it starts with a byte order mark.
  const chunks = [stringify([HEADERS[language]], { ...CSV_OPTIONS, bom: true })];
  for (let index = 0; index < lines.length; index += LINES_PER_CHUNK) {
    const records = lines
      .slice(index, index + LINES_PER_CHUNK)
      .map((line) => toRecord(line, language, context.settings.PORT_TIME_ZONE));
    chunks.push(stringify(records, CSV_OPTIONS));
    await yieldToEventLoop();
  }
  return {
    filename: `drayside-${month}.csv`,
    contentType: 'text/csv; charset=utf-8',
    content: Buffer.from(chunks.join('')),
  };
}
