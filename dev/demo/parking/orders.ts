import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { CheckoutInput } from '@/contract/checkout';
import {
  addCalendarDays,
  getPortHourStart,
  toInstant,
  toPortDate,
  type TimeWindow,
} from '@/contract/rules/portTime';
import type { ZoneInput } from '@/contract/zones';
import { DISPATCHER, DRIVER, OTHER_ACCOUNTS, ROSTER_TRUCKS, type DemoAccount } from './accounts';
import { DEMO_ZONES } from './zones';

export interface DemoOrder extends Partial<
  Pick<CheckoutInput, 'plate' | 'trucks' | 'equipment' | 'power' | 'recurrence'>
> {
  account: DemoAccount;
  zone: ZoneInput;
  bookedAt: Date;
  stay: TimeWindow;
  /** Defaults to `visa`. A method is saved at its first use. */
  method?: 'visa' | 'mastercard' | 'bank';
  /** What follows the checkout. Without it, a request stays pending. */
  outcome?: 'approved' | 'rejected' | 'cancelled' | 'debit_returned' | 'overstay' | 'not_arrived';
}

function listRosterTrucks(startIndex: number, endIndex: number, firstLoadNumber: number) {
  return ROSTER_TRUCKS.slice(startIndex, endIndex).map((truck, index) => ({
    ...truck,
    reference: `BW-${firstLoadNumber + index}`,
  }));
}

/** The demo port's orders, dated relative to `now`. */
export function listDemoOrders(now: Date, timeZone: string): DemoOrder[] {
  const getDate = (dayOffset: number) => addCalendarDays(toPortDate(now, timeZone), dayOffset);
  const getTime = (dayOffset: number, time: string) =>
    toInstant(getDate(dayOffset), time, timeZone);
  const getHour = (hourOffset: number) => addHours(getPortHourStart(now, timeZone), hourOffset);
  const getHours = (startOffset: number, endOffset: number) => ({
    start: getHour(startOffset),
    end: getHour(endOffset),
  });
  const getNights = (dayOffset: number, nightCount = 1) => ({
    start: getTime(dayOffset, '20:00'),
    end: getTime(dayOffset + nightCount, '06:00'),
  });
  const { harborGate, reeferYard, cannery, restStop, staging, secureYard, longStay } = DEMO_ZONES;
  const { gill, tran, boyd, arce } = OTHER_ACCOUNTS;

  const driverOrders: Omit<DemoOrder, 'account'>[] = [
    { zone: harborGate, bookedAt: getTime(-19, '15:42'), stay: getNights(-19) },
    {
      zone: staging,
      bookedAt: getTime(-12, '21:08'),
      stay: { start: getTime(-11, '04:00'), end: getTime(-11, '07:00') },
      method: 'mastercard',
    },
    { zone: secureYard, bookedAt: getTime(-8, '09:17'), stay: getNights(-6), outcome: 'rejected' },
    { zone: restStop, bookedAt: getTime(-5, '11:26'), stay: getNights(-4), outcome: 'cancelled' },
    {
      zone: harborGate,
      bookedAt: getTime(-3, '17:53'),
      stay: getNights(5),
      recurrence: { freq: 'weekly', until: getDate(26) },
    },
    { zone: restStop, bookedAt: getTime(-2, '12:34'), stay: getNights(3) },
    { zone: longStay, bookedAt: subMinutes(now, 310), stay: getNights(8, 3) },
    // A second truck, so that the default plate can be booked from now on.
    {
      zone: restStop,
      bookedAt: subMinutes(now, 170),
      stay: getHours(-1, 8),
      plate: '7TRM482',
      equipment: 'bobtail',
    },
  ];

  const dispatcherOrders: Omit<DemoOrder, 'account'>[] = [
    {
      zone: staging,
      bookedAt: getTime(-33, '10:05'),
      stay: getNights(-32),
      trucks: listRosterTrucks(0, 3, 20418),
    },
    {
      zone: reeferYard,
      bookedAt: getTime(-15, '14:21'),
      stay: getNights(-14),
      trucks: listRosterTrucks(10, 12, 20673),
      power: 'reefer480V',
      method: 'bank',
    },
    {
      zone: harborGate,
      bookedAt: getTime(-4, '08:47'),
      stay: getNights(-4),
      trucks: listRosterTrucks(6, 7, 20851),
      method: 'bank',
      outcome: 'debit_returned',
    },
    {
      zone: secureYard,
      bookedAt: getTime(-2, '09:12'),
      stay: getNights(4, 2),
      trucks: listRosterTrucks(3, 4, 20902),
      outcome: 'approved',
    },
    {
      zone: harborGate,
      bookedAt: subMinutes(now, 395),
      stay: getHours(-2, 3),
      trucks: listRosterTrucks(0, 2, 20934),
    },
    {
      zone: staging,
      bookedAt: subMinutes(now, 130),
      stay: getNights(2),
      trucks: listRosterTrucks(2, 8, 20940),
    },
    {
      zone: secureYard,
      bookedAt: subMinutes(now, 48),
      stay: getNights(6),
      trucks: listRosterTrucks(10, 12, 20957),
      power: 'reefer480V',
    },
  ];

  return [
    ...driverOrders.map((order) => ({ ...order, account: DRIVER })),
    ...dispatcherOrders.map((order) => ({ ...order, account: DISPATCHER })),
    // Fills the zone from now until tomorrow noon, which covers "tonight" at any hour.
    {
      account: arce,
      zone: cannery,
      bookedAt: getTime(-2, '16:40'),
      stay: { start: getHour(-3), end: getTime(1, '12:00') },
      trucks: [
        { plate: '9E88201', driverName: 'Beto Salcido' },
        { plate: '9E88207', driverName: 'Irma Lozano' },
        { plate: '9E88213', driverName: 'Nelson Amaya' },
        { plate: '9E88219', driverName: 'Paola Rentería' },
      ],
    },
    {
      account: boyd,
      zone: harborGate,
      bookedAt: subMinutes(now, 640),
      stay: getHours(-9, -1),
      outcome: 'overstay',
    },
    {
      account: gill,
      zone: reeferYard,
      bookedAt: subMinutes(now, 420),
      stay: getHours(-4, 10),
      power: 'reefer480V',
    },
    {
      account: tran,
      zone: harborGate,
      bookedAt: subMinutes(now, 95),
      stay: getHours(0, 9),
      outcome: 'not_arrived',
    },
    {
      account: gill,
      zone: secureYard,
      bookedAt: subMinutes(now, 205),
      stay: getNights(2),
      power: 'reefer480V',
    },
    {
      account: tran,
      zone: longStay,
      bookedAt: subMinutes(now, 22),
      stay: getNights(4, 2),
      recurrence: { freq: 'weekly', until: getDate(18) },
    },
  ];
}
