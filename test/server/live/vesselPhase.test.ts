import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '@/contract/rules/portTime';
import { getVesselPhase } from '@/server/features/vessels/phase';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 1000 };
const PHASE_ORDER = ['en_route', 'arriving', 'at_port', 'departing', null];

const toInstant = (hour) =>
  hour === undefined ? null : new Date(Date.parse('2027-06-01') + hour * HOUR_MS);

/** All times are hours from a common origin. */
function getPhase({ eta, etd, ata, atd, hasActualTimes = true }, nowHour = 0) {
  const call = {
    eta: toInstant(eta),
    etd: toInstant(etd),
    ata: toInstant(ata),
    atd: toInstant(atd),
    hasAtaField: hasActualTimes,
    hasAtdField: hasActualTimes,
  };
  return getVesselPhase(call, toInstant(nowHour));
}

test.each([
  [{ eta: 24.01 }, 'en_route'],
  [{}, 'en_route'],
  [{ eta: 24 }, 'arriving'],
  [{ eta: -30, etd: -2 }, 'arriving'],
  [{ eta: 30, ata: -1, etd: 12.01 }, 'at_port'],
  [{ ata: -1 }, 'at_port'],
  [{ ata: -1, etd: 12 }, 'departing'],
  [{ ata: -20, etd: -2 }, 'departing'],
  [{ ata: -20, etd: 5, atd: -1 }, null],
  [{ eta: -20, atd: -1 }, null],
])('with actual-time fields, %o is %s', (times, expected) => {
  expect(getPhase(times)).toBe(expected);
});

test.each([
  [{ eta: 1, etd: 5 }, 'arriving'],
  [{ eta: -1, etd: 30 }, 'at_port'],
  [{ etd: 30 }, 'at_port'],
  [{ eta: -1, etd: 5 }, 'departing'],
  [{ eta: -30, etd: -2 }, null],
])('with estimates only, %o is %s', (times, expected) => {
  expect(getPhase({ ...times, hasActualTimes: false })).toBe(expected);
});

const hourArbitrary = fc.integer({ min: -72, max: 72 });
const optionalHour = fc.option(hourArbitrary, { nil: undefined });

test('a phase never moves backward as time passes', () => {
  const callArbitrary = fc.record({
    eta: optionalHour,
    etd: optionalHour,
    ata: optionalHour,
    atd: optionalHour,
    hasActualTimes: fc.boolean(),
  });
  const property = fc.property(callArbitrary, hourArbitrary, fc.nat(72), (call, now, elapsed) => {
    const earlierIndex = PHASE_ORDER.indexOf(getPhase(call, now));
    expect(PHASE_ORDER.indexOf(getPhase(call, now + elapsed))).toBeGreaterThanOrEqual(earlierIndex);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('estimates never berth or remove a vessel whose feed has actual-time fields', () => {
  const property = fc.property(optionalHour, optionalHour, (eta, etd) => {
    expect(['en_route', 'arriving']).toContain(getPhase({ eta, etd }));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a feed of estimates gives the phases of a punctual vessel', () => {
  const property = fc.property(hourArbitrary, fc.nat(72), (eta, stayHours) => {
    const etd = eta + stayHours;
    const punctualPhase = getPhase({ eta, etd, ata: eta, atd: etd });
    expect(getPhase({ eta, etd, hasActualTimes: false })).toBe(punctualPhase);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
