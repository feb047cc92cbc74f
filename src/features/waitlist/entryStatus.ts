import type { WaitlistEntry, WaitlistStatus } from '@/contract/waitlist';

/** The status at `now`. An offer expires on time, whether or not the list has been refetched. */
export function getEntryStatus(
  { status, offerExpiresAt }: WaitlistEntry,
  now: Date,
): WaitlistStatus {
  const isPastExpiry = offerExpiresAt !== null && new Date(offerExpiresAt) <= now;
  return status === 'offered' && isPastExpiry ? 'expired' : status;
}

/** Whether `entry` counts toward the limit of open entries. */
export function isOpenEntry(entry: WaitlistEntry, now: Date): boolean {
  const status = getEntryStatus(entry, now);
  return status === 'waiting' || status === 'offered';
}
