import type { DateOrder } from '../mapping';
import type { RowLayout } from './columns';
import { getImpliedOrder } from './dates';
import { readRows } from './readRows';
import type { FeedSource } from './source';
import { normalizeText } from './text';
import { parseTimestamp } from './timestamps';

const MIN_SURVEYED_ROWS = 2000;

interface Survey {
  /** Undefined when no date implies an order, or when dates contradict each other. */
  dateOrder?: DateOrder;
  /** The fields that some row has, even if empty. */
  presentFields: Set<string>;
  ignoredColumns?: string[];
}

/** Reads the start of `source`, and further only while its date order is in doubt. */
export async function surveySource(source: FeedSource, layout: RowLayout): Promise<Survey> {
  const presentFields = new Set(Object.keys(layout.columns));
  const impliedOrders = new Set<DateOrder>();
  let hasAmbiguousDate = false;
  let ignoredColumns: string[] | undefined;
  let rowCount = 0;

  for await (const { rows } of readRows(source, layout)) {
    for (const [field, value] of rows.flatMap(({ values }) => Object.entries(values))) {
      presentFields.add(field);
      if (!layout.fields[field]?.isInstant || typeof value !== 'string') continue;
      const text = normalizeText(value);
      const date = parseTimestamp(text)?.date;
      const order = date && getImpliedOrder(date);
      if (order) impliedOrders.add(order);
      else if (date?.dependsOnOrder) hasAmbiguousDate = true;
    }
    ignoredColumns ??= rows[0]?.ignoredColumns;
    rowCount += rows.length;
    if (rowCount >= MIN_SURVEYED_ROWS && (impliedOrders.size > 0 || !hasAmbiguousDate)) break;
  }
  return {
    presentFields,
    ignoredColumns,
    dateOrder: impliedOrders.size === 1 ? [...impliedOrders][0] : undefined,
  };
}
