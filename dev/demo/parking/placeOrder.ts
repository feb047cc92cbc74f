import { and, eq } from 'drizzle-orm';
import { checkoutInputSchema } from '@/contract/checkout';
import { TEST_BANK_ACCOUNT, TEST_CARDS } from '@/dev/server/testCards';
import { createBookings } from '@/server/features/checkout/createBookings';
import { paymentMethods } from '@/server/features/payment-methods/tables';
import type { DemoOrder } from './orders';
import { getUserId, getZoneId } from './records';
import type { SeedContext } from './step';

const METHOD_NUMBERS = {
  visa: TEST_CARDS.pays,
  mastercard: '5555555555554444',
  bank: TEST_BANK_ACCOUNT.accountNumber,
};

async function buildPayment(
  { db, clock }: SeedContext,
  userId: string,
  { account, method = 'visa' }: DemoOrder,
) {
  const number = METHOD_NUMBERS[method];
  const [saved] = await db
    .select({ methodId: paymentMethods.id })
    .from(paymentMethods)
    .where(and(eq(paymentMethods.userId, userId), eq(paymentMethods.last4, number.slice(-4))));
  if (saved) return saved;
  if (method === 'bank') {
    return {
      save: true,
      bank: { ...TEST_BANK_ACCOUNT, holderName: account.company, consent: true },
    };
  }
  const expYear = clock.now().getUTCFullYear() + 4;
  return {
    save: true,
    card: { number, expMonth: 9, expYear, cvc: '123', holderName: account.name },
  };
}

export async function placeOrder(
  context: SeedContext,
  order: DemoOrder,
  idempotencyKey: string,
): Promise<void> {
  const { account, trucks, recurrence } = order;
  const userId = await getUserId(context, account);
  const input = checkoutInputSchema.parse({
    zoneId: await getZoneId(context, order.zone),
    start: order.stay.start.toISOString(),
    end: order.stay.end.toISOString(),
    plate: order.plate ?? account.defaultPlate,
    equipment: order.equipment ?? account.defaultEquipment ?? 'chassis40',
    power: order.power ?? 'none',
    trucks,
    recurrence,
    payment: await buildPayment(context, userId, order),
  });
  const consent = {
    acceptedAt: context.clock.now().toISOString(),
    ipAddress: '127.0.0.1',
    userAgent: 'Drayside demo',
  };
  await createBookings(context, { userId, idempotencyKey, consent }, input);
}
