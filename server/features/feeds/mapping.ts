export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** How to read one source's files. A feed key stores it; the import command takes it as flags. */
export interface FeedMapping {
  /** Field name to header. `a+b` joins two columns with a space. */
  columns?: Record<string, string>;
  /** The IANA zone of times that have no offset. */
  timeZone?: string;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Whether a row may create the terminal that it names. */
  addTerminals?: boolean;
  /** Whether each delivery is a complete list, so that what it omits is removed. */
  replace?: boolean;
}
