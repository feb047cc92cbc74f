import { WEEKDAYS } from '@/contract/rules/gateHours';
import type { GateShift } from '@/contract/terminals';
import { getCongestion, type Peak } from './congestion';

export interface DemoTerminal {
  name: string;
  code: string;
  lat: number;
  lon: number;
  gateHours: GateShift[];
  berths: string[];
  peaks: Peak[];
  /** Sends ready-made times in place of gate visits. */
  publishesTimes?: boolean;
}

const WORKDAYS = [1, 2, 3, 4, 5];

function listShifts(weekdays: readonly number[], opens: string, closes: string): GateShift[] {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

/** Invented terminals, on the piers of San Pedro Bay. */
export const DEMO_TERMINALS: DemoTerminal[] = [
  {
    name: 'Anchor Point Terminal',
    code: 'APT',
    lat: 33.727,
    lon: -118.2505,
    gateHours: listShifts(WEEKDAYS, '00:00', '00:00'),
    berths: ['A1', 'A2'],
    peaks: [
      [8.5, 2, 0.55],
      [14, 2.5, 0.4],
      [19, 1.5, 0.5],
    ],
  },
  {
    name: 'Breakwater Container',
    code: 'BWC',
    lat: 33.7385,
    lon: -118.2535,
    gateHours: listShifts(WEEKDAYS, '06:00', '03:00'),
    berths: ['B4', 'B5'],
    peaks: [
      [9, 2.2, 1],
      [14.5, 2.6, 1.25],
      [20, 1.5, 0.6],
    ],
  },
  {
    name: 'Cormorant Marine',
    code: 'CMT',
    lat: 33.7545,
    lon: -118.2855,
    gateHours: [...listShifts(WORKDAYS, '07:00', '17:00'), ...listShifts([6], '08:00', '14:00')],
    berths: ['C10', 'C12'],
    peaks: [
      [8, 1.5, 0.6],
      [13, 1.2, 0.35],
    ],
  },
  {
    name: 'Eastbank Intermodal',
    code: 'EBI',
    lat: 33.7405,
    lon: -118.195,
    gateHours: listShifts(WEEKDAYS, '00:00', '00:00'),
    berths: ['E22', 'E24'],
    peaks: [
      [7.5, 2, 0.3],
      [17.5, 2.5, 0.22],
    ],
  },
  {
    name: 'Kelp Island Terminal',
    code: 'KIT',
    lat: 33.756,
    lon: -118.2265,
    gateHours: [
      ...listShifts([...WORKDAYS, 6], '07:00', '17:00'),
      ...listShifts(WORKDAYS, '18:00', '03:00'),
    ],
    berths: ['K30', 'K32'],
    peaks: [
      [10, 2, 0.7],
      [15, 1.8, 0.5],
      [19, 1.5, 0.8],
    ],
  },
  {
    name: 'Pelican Wharf',
    code: 'PLW',
    lat: 33.7745,
    lon: -118.2135,
    gateHours: listShifts([...WORKDAYS, 6], '04:00', '13:00'),
    berths: ['P6', 'P7'],
    peaks: [[7, 2, 0.5]],
    publishesTimes: true,
  },
];

export const DEMO_NOTICE = {
  terminalCode: 'BWC',
  noticeText: 'Lanes 3 and 4 are closed for paving. Take empties to the north gate.',
  noticeTextEs: 'Carriles 3 y 4 cerrados por pavimentación. Lleve los vacíos a la puerta norte.',
};

export function getTypicalTimes({ peaks, code }: DemoTerminal, at: Date, timeZone: string) {
  const congestion = getCongestion(peaks, code, at, timeZone);
  return { pregateWaitMin: 3 + 48 * congestion, turnTimeMin: 24 + 44 * congestion };
}
