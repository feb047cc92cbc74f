import { pruneCodes } from '@/server/features/accounts/codes';
import { emailChangedJob, sendEmailChangedMail } from '@/server/features/accounts/emailChangedJob';
import { pruneSessions } from '@/server/features/accounts/sessions';
import { expireDueRequests } from '@/server/features/approvals/expiry';
import { cancelUnpaidStays } from '@/server/features/bookings/cancellation';
import { sendDueReminders } from '@/server/features/bookings/reminders';
import { completeDueStays, startDueStays } from '@/server/features/bookings/stayLifecycle';
import { autoBookOffer } from '@/server/features/checkout/autoBook';
import { pruneFeedData } from '@/server/features/feeds/prune';
import { emailNotice, pushNotice } from '@/server/features/notices/delivery';
import { pruneNotices } from '@/server/features/notices/inbox';
import { emailNoticeJob, pushNoticeJob } from '@/server/features/notices/jobs';
import {
  reconcilePaymentJob,
  removeMethodJob,
  sendRefundJob,
} from '@/server/features/payments/jobs';
import { reconcilePayment } from '@/server/features/payments/operations';
import { queueDuePaymentChecks } from '@/server/features/payments/recovery';
import { removeUnusedMethod } from '@/server/features/payments/removeMethod';
import { sendRefund } from '@/server/features/payments/sendRefund';
import { expireDueEntries } from '@/server/features/waitlist/expiry';
import { autoBookJob } from '@/server/features/waitlist/jobs';
import { pruneRateLimits } from '@/server/http/pruneRateLimits';
import { defineJobHandler, type JobHandler, type Sweep } from './job';

export const jobHandlers: JobHandler[] = [
  defineJobHandler(autoBookJob, autoBookOffer),
  defineJobHandler(emailChangedJob, sendEmailChangedMail),
  defineJobHandler(emailNoticeJob, emailNotice),
  defineJobHandler(pushNoticeJob, pushNotice),
  defineJobHandler(reconcilePaymentJob, reconcilePayment),
  defineJobHandler(removeMethodJob, removeUnusedMethod),
  defineJobHandler(sendRefundJob, sendRefund),
];

/** Run every few seconds, in this order: stays end before others start and need their numbers. */
export const dueSweeps: Sweep[] = [
  expireDueEntries,
  expireDueRequests,
  cancelUnpaidStays,
  completeDueStays,
  startDueStays,
  sendDueReminders,
  queueDuePaymentChecks,
];

/** Run hourly. */
export const pruneSweeps: Sweep[] = [
  pruneFeedData,
  pruneCodes,
  pruneNotices,
  pruneSessions,
  pruneRateLimits,
];
