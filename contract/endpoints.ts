import { accountEndpoints } from './account';
import { authEndpoints } from './auth';
import { bookingEndpoints } from './bookings';
import { checkoutEndpoints } from './checkout';
import { fleetEndpoints } from './fleet';
import { lotEndpoints } from './lot';
import { paymentMethodEndpoints } from './paymentMethods';
import { paymentWebhookEndpoints } from './payments';
import { portEndpoints } from './port';
import { staffActionEndpoints } from './staffActions';
import { staffMemberEndpoints } from './staffMembers';
import { waitlistEndpoints } from './waitlist';
import { zoneEndpoints } from './zones';

/** Every API route, keyed by operation id. */
export const allEndpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...bookingEndpoints,
  ...checkoutEndpoints,
  ...fleetEndpoints,
  ...lotEndpoints,
  ...paymentMethodEndpoints,
  ...paymentWebhookEndpoints,
  ...portEndpoints,
  ...staffActionEndpoints,
  ...staffMemberEndpoints,
  ...waitlistEndpoints,
  ...zoneEndpoints,
};
