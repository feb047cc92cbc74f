import type { Quote } from '@/contract/quotes';
import type { Zone, ZoneResult } from '@/contract/zones';
import { createId } from '../ids';

/** 1 June, 08:00 to 11:00 at the port. */
export const STAY = { start: '2027-06-01T15:00:00.000Z', end: '2027-06-01T18:00:00.000Z' };
export const CANCEL_DEADLINE = '2027-06-01T13:00:00.000Z';
export const RATES = { hourlyRateCents: 500, dailyCapCents: 3000, taxRatePercent: 10.25 };
export const PRICE = { subtotalCents: 1500, taxCents: 154, totalCents: 1654 };

export const ZONE: Zone = {
  id: createId(100),
  name: 'Causeway Lot',
  lat: 33.739,
  lon: -118.257,
  polygon: {
    type: 'Polygon',
    coordinates: [
      [
        [-118.258, 33.738],
        [-118.256, 33.738],
        [-118.256, 33.74],
        [-118.258, 33.738],
      ],
    ],
  },
  sizes: ['bobtail', 'chassis20', 'chassis40'],
  power: ['none', '120V'],
  totalSpaces: 40,
  hourlyRateCents: RATES.hourlyRateCents,
  dailyCapCents: RATES.dailyCapCents,
  mode: 'instant',
  cancelWindowHours: 2,
  amenities: ['restrooms', 'lighting'],
  rules: 'No idling.',
  rulesEs: 'Apaga el motor.',
  retiredAt: null,
};

export const QUOTE: Quote = {
  ...RATES,
  ...PRICE,
  lines: [{ ...PRICE, hours: 3, days: 1, capApplied: false, stayCount: 1 }],
};

export const ZONE_RESULT: ZoneResult = { ...ZONE, freeSpaces: 12, fullDates: [], quote: QUOTE };

export const zoneReplies = {
  searchZones: { items: [ZONE_RESULT] },
  getZone: ZONE,
  getZoneQuote: { ...ZONE_RESULT, occurrences: [{ ...STAY, cancelDeadline: CANCEL_DEADLINE }] },
  listAllZones: { items: [ZONE] },
  createZone: ZONE,
  updateZone: ZONE,
  getZoneOccupancy: { totalSpaces: ZONE.totalSpaces, items: [{ date: '2027-06-01', peakUse: 28 }] },
  listClosures: { items: [] },
};
