import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Booking } from '@/contract/bookings';
import { getFirstRow } from '@/server/db/rows';
import { approveRequest, rejectRequest } from '@/server/features/approvals/decisions';
import { cancelOwnBooking } from '@/server/features/bookings/cancellation';
import { completeDueStays, startDueStays } from '@/server/features/bookings/stayLifecycle';
import { findCheckout } from '@/server/features/checkout/attempts';
import { checkIn, checkOut } from '@/server/features/gate/movements';
import { queueWebhookChecks } from '@/server/features/payments/recovery';
import { STAFF } from './accounts';
import type { DemoOrder } from './orders';
import { runPaymentJobs } from './paymentJobs';
import { placeOrder } from './placeOrder';
import { getUserId } from './records';
import type { SeedContext, SeedStep } from './step';

const DECISION_DELAY_MINUTES = 85;
const ARRIVAL_DELAY_MINUTES = 9;
const SETTLEMENT_DELAY_HOURS = 70;
const REJECT_REASON = 'The yard is closed for repaving that night.';

type OrderAction = (context: SeedContext, bookings: Booking[], order: DemoOrder) => Promise<void>;

const applyDecision: OrderAction = async (context, bookings, { outcome }) => {
  const { id, userId } = getFirstRow(bookings);
  const staffId = await getUserId(context, STAFF);
  if (outcome === 'approved') await approveRequest(context, staffId, id);
  if (outcome === 'rejected') await rejectRequest(context, staffId, id, REJECT_REASON);
  if (outcome === 'cancelled') await cancelOwnBooking(context, userId, id, 'one');
  await runPaymentJobs(context);
};

const resolveDebit: OrderAction = async (context, bookings, { outcome }) => {
  const paymentIds = await context.payments.resolveAchDebits(
    getFirstRow(bookings).orderNo,
    outcome === 'debit_returned' ? 'return' : 'settle',
  );
  for (const paymentId of paymentIds) await queueWebhookChecks(context, { paymentId });
  await runPaymentJobs(context);
};

function createGateAction(recordMovement: typeof checkIn): OrderAction {
  return async (context, bookings) => {
    const staffId = await getUserId(context, STAFF);
    for (const { id } of bookings) await recordMovement(context, staffId, id);
  };
}

/** Everything that happens to `order`, including what is still in the future. */
export function listOrderSteps(order: DemoOrder, idempotencyKey: string): SeedStep[] {
  const { bookedAt, stay, outcome } = order;
  const createStep = (at: Date, action: OrderAction): SeedStep => ({
    at,
    async run(context) {
      const userId = await getUserId(context, order.account);
      const checkout = await findCheckout(context.db, userId, idempotencyKey);
      // A process that was killed during the payment leaves the checkout incomplete.
      if (checkout.status === 'completed') await action(context, checkout.bookings, order);
    },
  });

  const steps: SeedStep[] = [
    { at: bookedAt, run: (context) => placeOrder(context, order, idempotencyKey) },
  ];
  if (order.method === 'bank') {
    steps.push(createStep(addHours(bookedAt, SETTLEMENT_DELAY_HOURS), resolveDebit));
  }
  const isReleased = outcome === 'rejected' || outcome === 'cancelled';
  if (isReleased || outcome === 'approved') {
    steps.push(createStep(addMinutes(bookedAt, DECISION_DELAY_MINUTES), applyDecision));
  }
  if (isReleased) return steps;

  steps.push({ at: stay.start, run: startDueStays }, { at: stay.end, run: completeDueStays });
  if (outcome === 'not_arrived') return steps;
  steps.push(createStep(addMinutes(stay.start, ARRIVAL_DELAY_MINUTES), createGateAction(checkIn)));
  if (outcome !== 'overstay') steps.push(createStep(stay.end, createGateAction(checkOut)));
  return steps;
}
