import type { WaitlistEntry } from '@/contract/waitlist';
import { createId } from '../ids';
import { DRIVER } from '../users';
import { STAY, ZONE } from './zones';

export const WAITLIST_ENTRY: WaitlistEntry = {
  ...STAY,
  id: createId(400),
  userId: DRIVER.id,
  zoneId: ZONE.id,
  zoneName: ZONE.name,
  date: '2027-06-01',
  equipment: 'chassis40',
  power: 'none',
  status: 'waiting',
  position: 1,
  offeredZoneId: null,
  offeredZoneName: null,
  offerExpiresAt: null,
  autoBook: null,
  bookingId: null,
};

export const waitlistReplies = {
  listWaitlist: { items: [WAITLIST_ENTRY] },
  joinWaitlist: WAITLIST_ENTRY,
};
