import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { MethodType, PaymentStatus, Refusal } from '@/contract/payments';
import type { Consent } from '@/server/adapters/paymentProcessor';
import { idColumn, instantColumn, sequenceColumn } from '@/server/db/columns';
import { users } from '../accounts/tables';
import { bookings } from '../bookings/tables';

export const orderNumbers = pgSequence('order_numbers', { startWith: 100_001 });

export type PaymentOperation = 'charge' | 'authorize' | 'save_method' | 'capture' | 'void';

export const payments = pgTable(
  'payments',
  {
    id: idColumn(),
    sequence: sequenceColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** An order's first payment draws its number; later payments repeat it. */
    orderNo: text()
      .notNull()
      .default(sql`'DS-' || nextval('order_numbers')`),
    checkoutId: uuid().notNull(),
    /** The first booking that the payment covers. */
    bookingId: uuid().notNull(),
    purpose: text().$type<'booking' | 'extension' | 'repayment'>().notNull(),
    /** Whether the bookings need staff approval before money is collected. */
    isRequest: boolean().notNull(),

    idempotencyKey: text(),
    /** Hash of the request without its payment details. */
    requestHash: text(),
    /** What the user was told. Null until the first outcome is known. */
    outcome: text().$type<'completed' | 'refused'>(),
    refusal: jsonb().$type<Refusal>(),

    /** `pending` until the processor's first answer. The API derives the refunded statuses. */
    status: text()
      .$type<Exclude<PaymentStatus, 'refunded' | 'partially_refunded'> | 'pending'>()
      .notNull(),
    /** The processor call whose result is not yet recorded. */
    operation: text().$type<PaymentOperation>(),
    operationStartedAt: instantColumn().notNull(),
    /** When recovery next looks the payment up. */
    nextCheckAt: instantColumn(),
    processorPaymentId: text().unique(),

    amountCents: integer().notNull(),
    refundedCents: integer().notNull().default(0),
    deferredRefundCents: integer().notNull().default(0),

    /** The method fields are null when nothing was due. */
    methodType: text().$type<MethodType>(),
    methodLabel: text(),
    methodLast4: text('method_last4'),
    methodRef: text(),
    /** `temporary`: kept only until the request is decided. `saved`: added to the user's methods. */
    methodRetention: text().$type<'temporary' | 'saved'>(),
    consent: jsonb().$type<Consent>(),

    createdAt: instantColumn().notNull(),
    /** When the money was collected, or the ACH debit was accepted. */
    chargedAt: instantColumn(),
    /** When the bank returned the ACH debit. */
    returnedAt: instantColumn(),
  },
  (table) => [
    index('payments_user').on(table.userId, table.sequence),
    index('payments_idempotency_key').on(table.userId, table.idempotencyKey),
    // The amount lets a statement's totals run as an index-only scan.
    index('payments_user_charged').on(table.userId, table.chargedAt, table.amountCents),
    index('payments_user_returned')
      .on(table.userId, table.returnedAt)
      .where(sql`${table.returnedAt} is not null`),
    index('payments_order').on(table.orderNo),
    index('payments_due')
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
    check(
      'payments_refund_range',
      sql`${table.refundedCents} + ${table.deferredRefundCents} between 0 and ${table.amountCents}`,
    ),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;
export type NewPayment = typeof payments.$inferInsert;

/** Excludes attempts that are unresolved, or were refused without moving money. */
export const isVisiblePayment = sql`(${payments.outcome} = 'completed' or ${payments.chargedAt} is not null)`;

/** The part of a payment that pays for one booking, with the period that it bought. */
export const paymentShares = pgTable(
  'payment_shares',
  {
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    start: instantColumn().notNull(),
    end: instantColumn().notNull(),
    /** Includes `taxCents`. */
    amountCents: integer().notNull(),
    taxCents: integer().notNull(),
    /** Includes deferred refunds. */
    refundedCents: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.paymentId, table.bookingId] }),
    index('payment_shares_booking').on(table.bookingId),
    check(
      'payment_shares_refund_range',
      sql`${table.refundedCents} between 0 and ${table.amountCents}`,
    ),
  ],
);
export type ShareRow = typeof paymentShares.$inferSelect;

export const refunds = pgTable(
  'refunds',
  {
    id: idColumn(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amountCents: integer().notNull(),
    /**
     * `deferred`: waits for an ACH debit to settle. `pending`: issued, and retried until the
     * processor confirms it. `cancelled`: the debit was returned before the refund was paid.
     */
    status: text().$type<'deferred' | 'pending' | 'succeeded' | 'cancelled'>().notNull(),
    processorRefundId: text().notNull().unique(),
    nextCheckAt: instantColumn(),
    createdAt: instantColumn().notNull(),
    /** When the refund became `pending`. */
    issuedAt: instantColumn(),
  },
  (table) => [
    index('refunds_payment').on(table.paymentId),
    index('refunds_user_issued').on(table.userId, table.issuedAt),
    index('refunds_due')
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
  ],
);
export type RefundRow = typeof refunds.$inferSelect;

export const refundShares = pgTable(
  'refund_shares',
  {
    refundId: uuid()
      .notNull()
      .references(() => refunds.id),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    amountCents: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.refundId, table.bookingId] })],
);
