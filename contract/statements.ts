import { z } from 'zod';
import { downloadLinkSchema, downloadQuerySchema } from './downloads';
import { defineEndpoint } from './endpoint';
import {
  centsSchema,
  createListSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';
import { receiptLineSchema } from './receipts';

/** `month` is `YYYY-MM` in port time. */
const monthParamsSchema = z.object({ month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/) });

/** One booking's share of a charge, a refund or a returned ACH debit. */
export const statementLineSchema = receiptLineSchema.omit({ subtotalCents: true }).extend({
  /** Unique within a statement. */
  id: z.string(),
  kind: z.enum(['charge', 'refund', 'return']),
  at: instantSchema,
  paymentId: idSchema,
  orderNo: z.string(),
  method: z.string(),
  /** Includes `taxCents`. Both are negative for a refund or a return. */
  amountCents: z.int(),
  taxCents: z.int(),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

export const statementTotalsSchema = z.object({
  chargedCents: centsSchema,
  refundedCents: centsSchema,
  returnedCents: centsSchema,
  /** The sum of all lines. Negative when more came back than was charged in the month. */
  netCents: z.int(),
});
export type StatementTotals = z.infer<typeof statementTotalsSchema>;

export const statementSchema = createListSchema(statementLineSchema).extend({
  /** Of the whole month, on every page. */
  totals: statementTotalsSchema,
});
export type Statement = z.infer<typeof statementSchema>;

export const statementEndpoints = {
  getStatementCsv: defineEndpoint({
    method: 'get',
    path: '/statements/:month.csv',
    summary: "Get a month's statement as CSV",
    access: 'dispatcher',
    params: monthParamsSchema,
    fileResponseType: 'text/csv',
  }),
  getStatement: defineEndpoint({
    method: 'get',
    path: '/statements/:month',
    summary: "Get a month's totals and its charges, refunds and returned debits, oldest first",
    access: 'dispatcher',
    params: monthParamsSchema,
    query: pageQuerySchema,
    response: statementSchema,
  }),
  createStatementLink: defineEndpoint({
    method: 'post',
    path: '/statements/:month/link',
    summary: 'Issue a short-lived signed link to a CSV statement',
    access: 'dispatcher',
    params: monthParamsSchema,
    response: downloadLinkSchema,
  }),
  downloadStatement: defineEndpoint({
    method: 'get',
    path: '/downloads/statement.csv',
    summary: 'Get the CSV statement that a signed link names',
    access: 'guest',
    query: downloadQuerySchema,
    fileResponseType: 'text/csv',
  }),
};
