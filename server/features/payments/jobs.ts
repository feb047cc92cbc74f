import { z } from 'zod';
import { defineJob } from '@/server/jobs/job';

// These two run once: `nextCheckAt` schedules their retries, without a limit on attempts.
export const reconcilePaymentJob = defineJob({
  name: 'reconcile_payment',
  payloadSchema: z.object({ paymentId: z.string() }),
  maxAttempts: 1,
});

export const sendRefundJob = defineJob({
  name: 'send_refund',
  payloadSchema: z.object({ refundId: z.string() }),
  maxAttempts: 1,
});

export const removeMethodJob = defineJob({
  name: 'remove_payment_method',
  payloadSchema: z.object({ userId: z.string(), methodRef: z.string() }),
});
