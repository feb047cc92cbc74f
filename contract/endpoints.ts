import { authEndpoints } from './auth';
import { bookingEndpoints } from './bookings';
import { checkoutEndpoints } from './checkout';
import { fleetEndpoints } from './fleet';
import { lotEndpoints } from './lot';
import { paymentMethodEndpoints } from './paymentMethods';
import { paymentWebhookEndpoints } from './payments';
import { portEndpoints } from './port';
import { waitlistEndpoints } from './waitlist';
import { zoneEndpoints } from './zones';

/** Every API route, keyed by operation id. */
export const allEndpoints = {
  ...authEndpoints,
  ...bookingEndpoints,
  ...checkoutEndpoints,
  ...fleetEndpoints,
  ...lotEndpoints,
  ...paymentMethodEndpoints,
  ...paymentWebhookEndpoints,
  ...portEndpoints,
  ...waitlistEndpoints,
  ...zoneEndpoints,
};
