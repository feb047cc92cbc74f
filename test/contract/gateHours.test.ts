import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatGateHours,
  getGateState,
  listOpenWindows,
  WEEKDAYS,
} from '@/contract/rules/gateHours';
import { MINUTE_MS, toWallClockMs } from '@/contract/rules/portTime';
import { buildShifts } from '@/test/support/liveData';

const TIME_ZONE = 'America/Los_Angeles';
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const DAY_MINUTES = 1440;
const WEEK_MINUTES = 7 * DAY_MINUTES;

function getStateAt(gateHours, instant) {
  const now = new Date(instant);
  return getGateState(listOpenWindows(gateHours, now, TIME_ZONE), now);
}

const toMinutes = (time) => Date.parse(`1970-01-01T${time}Z`) / MINUTE_MS;

/** A reference implementation on minutes of the week, with no dates. */
function isOpenOnWallClock(gateHours, now) {
  const mondayMs = Date.parse('2024-01-01');
  const weekMinute = (toWallClockMs(now, TIME_ZONE) - mondayMs) / MINUTE_MS;
  return gateHours.some(({ weekday, opens, closes }) => {
    const duration = (toMinutes(closes) - toMinutes(opens) + DAY_MINUTES) % DAY_MINUTES;
    const elapsed = (weekMinute - (weekday - 1) * DAY_MINUTES - toMinutes(opens)) % WEEK_MINUTES;
    return elapsed < (duration || DAY_MINUTES);
  });
}

const anyTime = fc
  .nat(47)
  .map((halfHours) => new Date(halfHours * 30 * MINUTE_MS).toISOString().slice(11, 16));
const unambiguousTime = anyTime.filter((time) => time < '01:00' || time >= '03:00');

function createGateHoursArbitrary(time) {
  const shift = fc.record({ weekday: fc.constantFrom(...WEEKDAYS), opens: time, closes: time });
  return fc.array(shift, { minLength: 1, maxLength: 6 });
}

// Two days around each clock change, and two ordinary days.
const instantArbitrary = fc
  .tuple(fc.constantFrom('2027-03-13T12:00Z', '2027-11-06T12:00Z', '2027-06-01'), fc.nat(192))
  .map(([start, quarters]) => new Date(Date.parse(start) + quarters * 15 * MINUTE_MS));

test('the gate is open exactly when the port clock is inside a shift', () => {
  const property = fc.property(
    createGateHoursArbitrary(unambiguousTime),
    instantArbitrary,
    (gateHours, now) => {
      expect(getStateAt(gateHours, now).isOpen).toBe(isOpenOnWallClock(gateHours, now));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the state changes at the announced instant and not before it', () => {
  const property = fc.property(
    createGateHoursArbitrary(anyTime),
    instantArbitrary,
    fc.nat(),
    (gateHours, now, offset) => {
      const { isOpen, opensAt, closesAt } = getStateAt(gateHours, now);
      const changeMs = (isOpen ? closesAt : opensAt).getTime();
      const intermediateMs = now.getTime() + (offset % (changeMs - now.getTime()));

      expect(getStateAt(gateHours, intermediateMs).isOpen).toBe(isOpen);
      expect(getStateAt(gateHours, changeMs - 1).isOpen).toBe(isOpen);
      expect(getStateAt(gateHours, changeMs).isOpen).toBe(!isOpen);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a gate with seven 24-hour shifts never announces a closing', () => {
  const property = fc.property(anyTime, instantArbitrary, (time, now) => {
    const state = getStateAt(buildShifts(WEEKDAYS, time, time), now);
    expect(state).toEqual({ isOpen: true, opensAt: null, closesAt: null });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['forward', '2027-03-14T04:00Z', '2027-03-14T11:00Z'],
  ['back', '2027-11-07T03:00Z', '2027-11-07T12:00Z'],
])('an overnight shift closes at 04:00 port time when clocks go %s', (_direction, now, closing) => {
  expect(getStateAt(buildShifts([6], '18:00', '04:00'), now).closesAt).toEqual(new Date(closing));
});

test('an opening time that the clocks skip moves forward an hour', () => {
  const state = getStateAt(buildShifts([7], '02:30', '09:00'), '2027-03-14T08:00Z');

  expect(state.opensAt).toEqual(new Date('2027-03-14T03:30-07:00'));
});

test('unknown hours count as always open', () => {
  expect(getStateAt(null, '2027-06-01')).toEqual({ isOpen: true, opensAt: null, closesAt: null });
});

test('a gate with no shifts is closed and has no next opening', () => {
  expect(getStateAt([], '2027-06-01')).toEqual({ isOpen: false, opensAt: null, closesAt: null });
});

test.each([
  ['en', 'Mon–Thu 07:00–17:00, 18:00–03:00; Fri 07:00–17:00; Sun 00:00–24:00'],
  ['es', 'Lun–Jue 07:00–17:00, 18:00–03:00; Vie 07:00–17:00; Dom 00:00–24:00'],
])('the %s summary groups consecutive days with equal shifts', (language, expected) => {
  const gateHours = [
    ...buildShifts([1, 2, 3, 4], '18:00', '03:00'),
    ...buildShifts([1, 2, 3, 4, 5], '07:00', '17:00'),
    ...buildShifts([7], '00:00', '00:00'),
  ];

  expect(formatGateHours(gateHours, language)).toBe(expected);
});
