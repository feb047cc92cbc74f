import type { DeliveryReport, Rejection } from '@/contract/feeds';

export type RowLocation = Omit<Rejection, 'reason'>;

export function createEmptyReport(): DeliveryReport {
  return {
    acceptedCount: 0,
    changedCount: 0,
    removedCount: 0,
    rejectedCount: 0,
    rejections: [],
    notes: [],
    ignoredColumns: [],
  };
}

export function addNote(report: DeliveryReport, text: string): void {
  const note = report.notes.find((candidate) => candidate.text === text);
  if (note) note.rowCount += 1;
  else report.notes.push({ text, rowCount: 1 });
}

export function formatLocation({ line, item }: RowLocation): string {
  return line === undefined ? `item ${item}` : `line ${line}`;
}

export function formatRejection(rejection: Rejection): string {
  return `${formatLocation(rejection)}: ${rejection.reason}`;
}

/** Describes a delivery in which every row was rejected. Returns undefined for any other. */
export function describeRefusal({ acceptedCount, rejections }: DeliveryReport): string | undefined {
  const [rejection] = rejections;
  if (acceptedCount > 0 || !rejection) return undefined;
  return `No row was accepted; ${formatRejection(rejection)}`;
}
