import fc from 'fast-check';
import { formatCents } from '@/contract/rules/format';
import { getRectangleCorners } from '@/src/features/lot/zones/editor/outline';
import {
  degreesTextSchema,
  dollarsTextSchema,
  formatDollars,
} from '@/src/features/lot/zones/numberText';

test.each([
  ['5', 500],
  [' $ 5.5 ', 550],
  ['5,50', 550],
  ['.75', 75],
  ['1,200', 120_000],
  ['19.99 USD', 1999],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(dollarsTextSchema.parse(text)).toBe(expectedCents);
});

test.each(['1.200', '0,500', '-5', '5 50', '1e3', '$', '.'])('refuses %j as an amount', (text) => {
  expect(dollarsTextSchema.safeParse(text).error.issues[0].message).toBe('invalid_amount');
});

test('parses every amount that the app prints', () => {
  const property = fc.property(fc.nat(10_000_000), (cents) => {
    expect(dollarsTextSchema.parse(formatDollars(cents))).toBe(cents);
    expect(dollarsTextSchema.parse(formatCents(cents))).toBe(cents);
  });
  fc.assert(property, { seed: 1 });
});

test('parses degrees with a decimal comma and a typographic minus sign', () => {
  expect(degreesTextSchema.parse('−118,26°')).toBe(-118.26);
});

test('a square at latitude 60 spans twice as much longitude as latitude', () => {
  const [southWest, , northEast] = getRectangleCorners({ lat: 60, lon: 10 }, 1113.2, 1113.2);

  expect(northEast.lat - southWest.lat).toBeCloseTo(0.01, 6);
  expect(northEast.lon - southWest.lon).toBeCloseTo(0.02, 6);
});
