import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { bookingEndpoints } from './bookings';
import { cameraEndpoints } from './cameras';
import { checkoutEndpoints } from './checkout';
import { feedEndpoints } from './feeds';
import { fleetEndpoints } from './fleet';
import { lotEndpoints } from './lot';
import { noticeEndpoints } from './notices';
import { paymentMethodEndpoints } from './paymentMethods';
import { paymentWebhookEndpoints } from './payments';
import { portEndpoints } from './port';
import { staffActionEndpoints } from './staffActions';
import { staffMemberEndpoints } from './staffMembers';
import { terminalEndpoints } from './terminals';
import { trafficEndpoints } from './traffic';
import { vesselEndpoints } from './vessels';
import { receiptEndpoints } from './receipts';
import { statementEndpoints } from './statements';
import { waitlistEndpoints } from './waitlist';
import { weatherEndpoints } from './weather';
import { zoneEndpoints } from './zones';

/** Every API route, keyed by operation id. */
export const allEndpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...bookingEndpoints,
  ...cameraEndpoints,
  ...checkoutEndpoints,
  ...feedEndpoints,
  ...fleetEndpoints,
  ...lotEndpoints,
  ...noticeEndpoints,
  ...paymentMethodEndpoints,
  ...paymentWebhookEndpoints,
  ...portEndpoints,
  ...staffActionEndpoints,
  ...staffMemberEndpoints,
  ...terminalEndpoints,
  ...trafficEndpoints,
  ...vesselEndpoints,
  ...receiptEndpoints,
  ...statementEndpoints,
  ...waitlistEndpoints,
  ...weatherEndpoints,
  ...zoneEndpoints,
};
