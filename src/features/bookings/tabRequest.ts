import type { BookingTab } from '@/contract/bookings';

/** The tabs whose bookings have a pass. */
const PASS_TABS: BookingTab[] = ['active', 'upcoming'];

// Only a list's first page is stored on the device, so these tabs ask for the largest page.
const PASS_PAGE_SIZE = 200;

/** The `listBookings` argument of a tab. The dashboard and the offline passes share its cache. */
export function getTabRequest(tab: BookingTab) {
  return { query: PASS_TABS.includes(tab) ? { tab, limit: PASS_PAGE_SIZE } : { tab } };
}
