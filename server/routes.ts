import { accountRoutes } from './features/accounts/routes';
import { approvalRoutes } from './features/approvals/routes';
import { bookingRoutes } from './features/bookings/routes';
import { cameraRoutes } from './features/cameras/routes';
import { checkoutRoutes } from './features/checkout/routes';
import { feedRoutes } from './features/feeds/routes';
import { fleetRoutes } from './features/fleet/routes';
import { gateRoutes } from './features/gate/routes';
import { noticeRoutes } from './features/notices/routes';
import { paymentMethodRoutes } from './features/payment-methods/routes';
import { paymentWebhookRoutes } from './features/payments/routes';
import { portRoutes } from './features/port/routes';
import { staffActionRoutes } from './features/staff-actions/routes';
import { terminalRoutes } from './features/terminals/routes';
import { trafficRoutes } from './features/traffic/routes';
import { vesselRoutes } from './features/vessels/routes';
import { receiptRoutes } from './features/receipts/routes';
import { statementRoutes } from './features/statements/routes';
import { waitlistRoutes } from './features/waitlist/routes';
import { weatherRoutes } from './features/weather/routes';
import { zoneRoutes } from './features/zones/routes';
import type { Route } from './http/route';

export const allRoutes: Route[] = [
  ...accountRoutes,
  ...approvalRoutes,
  ...bookingRoutes,
  ...cameraRoutes,
  ...checkoutRoutes,
  ...feedRoutes,
  ...fleetRoutes,
  ...gateRoutes,
  ...noticeRoutes,
  ...paymentMethodRoutes,
  ...paymentWebhookRoutes,
  ...portRoutes,
  ...staffActionRoutes,
  ...terminalRoutes,
  ...trafficRoutes,
  ...vesselRoutes,
  ...receiptRoutes,
  ...statementRoutes,
  ...waitlistRoutes,
  ...weatherRoutes,
  ...zoneRoutes,
];
