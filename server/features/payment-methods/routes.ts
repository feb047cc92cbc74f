import { paymentMethodEndpoints, type PaymentMethod } from '@/contract/paymentMethods';
import { defineRoute } from '@/server/http/route';
import { runRateLimitedPayment } from '../payments/rateLimit';
import { readConsent } from '../payments/sources';
import { addMethod } from './addMethod';
import { removeSavedMethod, setDefaultMethod } from './editing';
import { listSavedMethods } from './savedMethods';
import type { PaymentMethodRow } from './tables';

function toPaymentMethod(row: PaymentMethodRow): PaymentMethod {
  const { id, userId, type, label, last4, providerRef, isDefault } = row;
  return { id, userId, type, label, last4, providerRef, isDefault };
}

export const paymentMethodRoutes = [
  defineRoute(paymentMethodEndpoints.listPaymentMethods, async ({ db }, { user }) => ({
    items: (await listSavedMethods(db, user.id)).map(toPaymentMethod),
  })),
  defineRoute(paymentMethodEndpoints.addPaymentMethod, (context, { user, body, httpRequest }) =>
    runRateLimitedPayment(context, user.id, async () =>
      toPaymentMethod(await addMethod(context, user.id, body, readConsent(context, httpRequest))),
    ),
  ),
  defineRoute(paymentMethodEndpoints.setDefaultPaymentMethod, async ({ db }, { user, params }) =>
    toPaymentMethod(await setDefaultMethod(db, user.id, params.id)),
  ),
  defineRoute(paymentMethodEndpoints.removePaymentMethod, ({ db }, { user, params }) =>
    removeSavedMethod(db, user.id, params.id),
  ),
];
