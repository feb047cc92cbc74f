import { listOpenWindows } from '@/contract/rules/gateHours';
import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeWindow } from '@/contract/rules/portTime';
import { getRandomBetween, listSteps } from './random';
import { getTypicalTimes, type DemoTerminal } from './terminals';

const ARRIVAL_INTERVAL_MS = 2 * MINUTE_MS;
const LONGEST_VISIT_MS = 5 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

/** The multiples of `stepMs` in `window` at which the gate is open. */
function listOpenInstants(
  { gateHours }: DemoTerminal,
  { start, end }: TimeWindow,
  stepMs: number,
  timeZone: string,
): Date[] {
  // Each call looks one week ahead.
  const openWindows = listSteps(start.getTime() - WEEK_MS, end.getTime(), WEEK_MS).flatMap(
    (weekStartMs) => listOpenWindows(gateHours, new Date(weekStartMs), timeZone),
  );
  return listSteps(start.getTime(), end.getTime(), stepMs)
    .filter((atMs) =>
      openWindows.some((open) => open.start.getTime() <= atMs && atMs < open.end.getTime()),
    )
    .map((atMs) => new Date(atMs));
}

export function listTerminalTimes(
  terminal: DemoTerminal,
  window: TimeWindow,
  stepMs: number,
  timeZone: string,
) {
  return listOpenInstants(terminal, window, stepMs, timeZone).map((observedAt) => ({
    terminal: terminal.code,
    observedAt,
    ...getTypicalTimes(terminal, observedAt, timeZone),
  }));
}

/** The visits that passed a gate during `window`, as known at its end. */
export function listGateVisits(terminal: DemoTerminal, window: TimeWindow, timeZone: string) {
  const entryWindow = { ...window, start: new Date(window.start.getTime() - LONGEST_VISIT_MS) };
  return listOpenInstants(terminal, entryWindow, ARRIVAL_INTERVAL_MS, timeZone)
    .map((slot) => {
      const id = `${terminal.code}-${slot.getTime() / ARRIVAL_INTERVAL_MS}`;
      const { pregateWaitMin, turnTimeMin } = getTypicalTimes(terminal, slot, timeZone);
      const gateInMs = slot.getTime() + getRandomBetween(0, ARRIVAL_INTERVAL_MS, id);
      const getDurationMs = (minutes: number, stage: string) =>
        minutes * MINUTE_MS * getRandomBetween(0.7, 1.35, id, stage);
      const gateOutAt = new Date(gateInMs + getDurationMs(turnTimeMin, 'turn'));
      return {
        terminal: terminal.code,
        id,
        joinedAt: new Date(gateInMs - getDurationMs(pregateWaitMin, 'wait')),
        gateInAt: new Date(gateInMs),
        gateOutAt: gateOutAt <= window.end ? gateOutAt : null,
      };
    })
    .filter(
      ({ gateInAt, gateOutAt }) => gateInAt <= window.end && (gateOutAt ?? gateInAt) > window.start,
    );
}
