import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/contract/rules/portTime';
import {
  calculateExtensionPrice,
  calculateQuote,
  calculateStayPrice,
} from '@/contract/rules/price';

fc.configureGlobal({ seed: 2027, numRuns: 500 });

const RATES = { hourlyRateCents: 500, dailyCapCents: 3000, taxRatePercent: 10.25 };
const START = new Date('2027-06-01T15:00:00Z');
const buildWindow = (minutes) => ({
  start: START,
  end: new Date(START.getTime() + minutes * MINUTE_MS),
});

const minutesArbitrary = fc.integer({ min: 60, max: 30 * 24 * 60 });
const ratesArbitrary = fc.record({
  hourlyRateCents: fc.nat(100_000),
  dailyCapCents: fc.nat(1_000_000),
  taxRatePercent: fc.nat(300_000).map((ppm) => ppm / 10_000),
});

test.each([
  [60, 551],
  [61, 1103],
  [180, 1654],
  [360, 3308],
  [24 * 60, 3308],
  [24 * 60 + 1, 6615],
])('%i minutes cost %i cents', (minutes, totalCents) => {
  expect(calculateStayPrice(buildWindow(minutes), RATES).totalCents).toBe(totalCents);
});

test('the subtotal is the lower of the hourly price and the daily caps', () => {
  fc.assert(
    fc.property(minutesArbitrary, ratesArbitrary, (minutes, rates) => {
      const hourlyCents = Math.ceil(minutes / 60) * rates.hourlyRateCents;
      const cappedCents = Math.ceil(minutes / 1440) * rates.dailyCapCents;

      expect(calculateStayPrice(buildWindow(minutes), rates)).toMatchObject({
        subtotalCents: Math.min(hourlyCents, cappedCents),
        capApplied: cappedCents < hourlyCents,
      });
    }),
  );
});

test('tax equals exact decimal arithmetic, rounded half up', () => {
  fc.assert(
    fc.property(minutesArbitrary, ratesArbitrary, (minutes, rates) => {
      const { subtotalCents, taxCents } = calculateStayPrice(buildWindow(minutes), rates);
      const microcents =
        BigInt(subtotalCents) * BigInt(rates.taxRatePercent.toFixed(4).replace('.', ''));

      expect(BigInt(taxCents)).toBe((microcents + 500_000n) / 1_000_000n);
    }),
  );
});

test('a half cent that floating point would lose rounds up', () => {
  expect(calculateStayPrice(buildWindow(360), { ...RATES, taxRatePercent: 1.15 }).taxCents).toBe(
    35,
  );
});

test('a quote and its lines add up to the separately taxed stays', () => {
  const lengthsArbitrary = fc.array(minutesArbitrary, { minLength: 1, maxLength: 52 });
  fc.assert(
    fc.property(
      lengthsArbitrary,
      ratesArbitrary,
      fc.integer({ min: 1, max: 25 }),
      (lengths, rates, truckCount) => {
        const stays = lengths.map(buildWindow);
        const expectedCents =
          truckCount *
          stays.reduce((sum, stay) => sum + calculateStayPrice(stay, rates).totalCents, 0);

        const { totalCents, lines } = calculateQuote(stays, rates, truckCount);

        expect(totalCents).toBe(expectedCents);
        expect(lines.reduce((sum, line) => sum + line.totalCents * line.stayCount, 0)).toBe(
          expectedCents,
        );
      },
    ),
  );
});

test('a stay and its extension cost the same as the whole stay', () => {
  fc.assert(
    fc.property(minutesArbitrary, fc.nat(3000), ratesArbitrary, (minutes, addedMinutes, rates) => {
      const paid = calculateStayPrice(buildWindow(minutes), rates);
      const wholeStay = buildWindow(minutes + addedMinutes);

      const { totalCents } = calculateExtensionPrice(
        { ...rates, ...paid, start: START },
        wholeStay.end,
      );

      expect(totalCents).toBeGreaterThanOrEqual(0);
      expect(paid.totalCents + totalCents).toBe(calculateStayPrice(wholeStay, rates).totalCents);
    }),
  );
});
