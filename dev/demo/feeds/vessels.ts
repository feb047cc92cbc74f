import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { getCyclicItem, getRandomBetween, listSteps } from './random';
import { DEMO_TERMINALS } from './terminals';

// The two lengths are coprime, so a name recurs only after every pairing has been used.
const FLEETS = ['Alder', 'Boreal', 'Cabo', 'Halcyon', 'Kestrel', 'Océano', 'Tradewind'];
const NAMES = [
  'Aurora',
  'Bahía',
  'Compass',
  'Dawn',
  'Estrella',
  'Fortune',
  'Horizon',
  'Jade',
  'Lantern',
  'Mariner',
  'Pioneer',
  'Solstice',
  'Voyager',
];

/** Short enough that some vessel is in each of the four phases at any time. */
const CALL_INTERVAL_MS = 6 * HOUR_MS;
const HALF_HOUR_MS = 30 * MINUTE_MS;
const BERTH_ASSIGNMENT_MS = 3 * DAY_MS;

function buildCall(slotMs: number, nowMs: number) {
  const callIndex = slotMs / CALL_INTERVAL_MS;
  const getOffsetMs = (min: number, max: number, unitMs: number, label: string) =>
    Math.round(getRandomBetween(min, max, callIndex, label)) * unitMs;
  const getActualTime = (estimateMs: number, label: string) => {
    const actualMs = estimateMs + getOffsetMs(-25, 50, MINUTE_MS, label);
    return actualMs <= nowMs ? new Date(actualMs) : null;
  };
  const terminal = getCyclicItem(DEMO_TERMINALS, callIndex);
  const etaMs = slotMs + getOffsetMs(-3, 3, HALF_HOUR_MS, 'eta');
  const etdMs = slotMs + getOffsetMs(100, 108, HALF_HOUR_MS, 'etd');
  const hasBerth = etaMs - nowMs < BERTH_ASSIGNMENT_MS;
  return {
    name: `${getCyclicItem(FLEETS, callIndex)} ${getCyclicItem(NAMES, callIndex * 5)}`,
    voyage: `${100 + ((callIndex * 37) % 800)}E`,
    terminal: terminal.code,
    berth: hasBerth ? getCyclicItem(terminal.berths, callIndex / DEMO_TERMINALS.length) : null,
    eta: new Date(etaMs),
    etd: new Date(etdMs),
    ata: getActualTime(etaMs, 'ata'),
    atd: getActualTime(etdMs, 'atd'),
  };
}

export function listVesselCalls(now: Date) {
  const nowMs = now.getTime();
  return listSteps(nowMs - 7 * DAY_MS, nowMs + 5 * DAY_MS, CALL_INTERVAL_MS).map((slotMs) =>
    buildCall(slotMs, nowMs),
  );
}
