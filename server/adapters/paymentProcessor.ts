import type { IncomingHttpHeaders } from 'node:http';
import type { BankInput, CardInput } from '@/contract/paymentInput';
import type { Refusal } from '@/contract/payments';

/** Holds card or bank numbers: keep it in memory only. */
export type PaymentSource =
  | { type: 'card'; card: CardInput }
  | { type: 'bank'; bank: BankInput }
  | { type: 'saved'; methodRef: string };

/** Evidence that the user agreed to a debit or to storing a method. */
export interface Consent {
  acceptedAt: string;
  ipAddress: string;
  userAgent: string;
}

export interface SetupRequest {
  /** Chosen by the caller: 30 characters. The processor never runs one id twice. */
  paymentId: string;
  customerId: string;
  source: PaymentSource;
  /** Present for a new bank account and whenever a reusable reference is requested. */
  consent: Consent | null;
}

export interface ChargeRequest extends SetupRequest {
  amountCents: number;
  orderNo: string;
  /** Requests a reusable `methodRef` for a new card or bank account. */
  keepMethod: boolean;
}

export interface ProcessorPayment {
  /**
   * `pending`: no outcome yet. `processing`: accepted but unsettled, which is a success only for
   * ACH. `voided`: cancelled, or an authorization that lapsed.
   */
  status: 'pending' | 'authorized' | 'processing' | 'succeeded' | 'failed' | 'voided';
  methodRef?: string;
  /** Present when `status` is `failed`. */
  refusal?: Refusal;
}

export interface RefundRequest {
  /** Chosen by the caller: 30 characters. The processor never runs one id twice. */
  refundId: string;
  paymentId: string;
  amountCents: number;
}

export interface ProcessorRefund {
  status: 'pending' | 'succeeded' | 'failed';
}

/** The object that a webhook concerns. Its state is always looked up, never read from the body. */
export interface WebhookSubject {
  paymentId?: string;
  refundId?: string;
}

/** An adapter gives up on a call within this time, so that recovery never races a live call. */
export const PROCESSOR_TIMEOUT_MS = 35_000;

/**
 * A method resolves with the object's current state, also for a decline, a repeated id or a call in
 * the wrong state. A rejection means that the outcome is unknown.
 */
export interface PaymentProcessor {
  chargePayment(request: ChargeRequest): Promise<ProcessorPayment>;
  authorizePayment(request: ChargeRequest): Promise<ProcessorPayment>;
  /** `amountCents` may be less than was authorized; the remainder is released. */
  capturePayment(paymentId: string, amountCents: number): Promise<ProcessorPayment>;
  voidPayment(paymentId: string): Promise<ProcessorPayment>;
  /** Resolves with null when the processor has never seen `paymentId`. */
  findPayment(paymentId: string): Promise<ProcessorPayment | null>;
  refundPayment(request: RefundRequest): Promise<ProcessorRefund>;
  findRefund(refundId: string): Promise<ProcessorRefund | null>;
  /** A zero-amount payment whose `methodRef` is the saved method. */
  saveMethod(request: SetupRequest): Promise<ProcessorPayment>;
  /** Also resolves when the method is already gone. */
  removeMethod(methodRef: string): Promise<void>;
  /** Returns null when the signature is invalid. */
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookSubject | null;
}
