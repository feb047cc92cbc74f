import { bookingReplies } from './bookings';
import { fleetReplies } from './fleet';
import { liveReplies } from './live';
import { lotReplies } from './lot';
import { noticeReplies } from './notices';
import { paymentReplies } from './payments';
import { portReplies } from './port';
import { waitlistReplies } from './waitlist';
import { zoneReplies } from './zones';

/** The default response body of each operation. One without an entry answers `not_found`. */
export const CANNED_REPLIES = {
  ...bookingReplies,
  ...fleetReplies,
  ...liveReplies,
  ...lotReplies,
  ...noticeReplies,
  ...paymentReplies,
  ...portReplies,
  ...waitlistReplies,
  ...zoneReplies,
};
