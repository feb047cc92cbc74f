import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fromWallClockMs } from '@/contract/rules/portTime';
import { createInstantParser } from '@/server/features/feeds/parsing/instants';
import { parseNumber } from '@/server/features/feeds/parsing/numbers';
import { parseIdentifier, parseText } from '@/server/features/feeds/parsing/text';

function parseInstant(text, mapping = {}) {
  return createInstantParser({ timeZone: 'America/New_York', ...mapping })(
    text,
  ).instant.toISOString();
}

describe('instants', () => {
  test.each([
    '2026-08-17T17:00:00Z',
    '2026-08-17T17:00:00.000+00:00',
    '2026-08-17 22:30+0530',
    '2026-08-17 10:00:00-07',
    '2026-08-17 13:00',
    '2026/8/17 13:00:00',
    '08/17/26 13:00',
    '8/17/2026, 1:00:00 PM',
    '8/17/2026 1 p.m.',
    '8/17/2026 1300',
    '17.08.2026 13.00',
    '17-Aug-26 13:00',
    '17AUG2026 1300',
    'Monday, August 17th, 2026 at 1:00pm',
    'Mon, 17 Aug 2026 17:00:00 GMT',
    'Aug 17 2026 10:00 PDT',
    '20260817T170000Z',
    '202608171300',
    '46251.5416666667',
    '1786986000',
    '1786986000000',
  ])('%s is 17:00 UTC on 17 August', (text) => {
    expect(parseInstant(text)).toBe('2026-08-17T17:00:00.000Z');
  });

  test.each([
    ['8/17/2026 12:05 AM', '2026-08-17T04:05:00.000Z'],
    ['8/17/2026 12:05 PM', '2026-08-17T16:05:00.000Z'],
    ['8/17/2026 24:00', '2026-08-18T04:00:00.000Z'],
  ])('%s is %s', (text, expected) => {
    expect(parseInstant(text)).toBe(expected);
  });

  test.each([
    '2026-02-30 10:00',
    '2026-08-17 25:00',
    '2026-08-17 13:60',
    '2026-08-17 13:00 PM',
    '2026-08-17 13:00 CET',
    '13:00',
    '011W 08/21/26',
  ])('%s is refused', (text) => {
    expect(() => parseInstant(text)).toThrow('is not a date and time');
  });

  test('an ambiguous date names the flag that settles it', () => {
    expect(() => parseInstant('03/08/2026 09:30')).toThrow('--date-order');
  });

  test('the date order settles an ambiguous date', () => {
    expect(parseInstant('03/08/2026 09:30', { dateOrder: 'day-first' })).toBe(
      '2026-08-03T13:30:00.000Z',
    );
  });

  test('a date that contradicts the date order is refused', () => {
    expect(() => parseInstant('08/17/2026 09:30', { dateOrder: 'day-first' })).toThrow(
      'is not a day-first date',
    );
  });

  test('only a local time needs a time zone', () => {
    expect(parseInstant('2026-08-17T17:00Z', { timeZone: undefined })).toBe(
      '2026-08-17T17:00:00.000Z',
    );
    expect(() => parseInstant('2026-08-17 17:00', { timeZone: undefined })).toThrow('--time-zone');
  });

  test('cached offsets equal the exact conversion around clock changes', () => {
    const changeDays = fc.constantFrom(Date.UTC(2027, 2, 14), Date.UTC(2027, 10, 7));
    const property = fc.property(
      changeDays,
      fc.integer({ min: -200, max: 200 }),
      (dayMs, quarterCount) => {
        const wallClockMs = dayMs + quarterCount * 15 * 60_000;
        const text = new Date(wallClockMs).toISOString().slice(0, 16);
        expect(parseInstant(text)).toBe(
          fromWallClockMs(wallClockMs, 'America/New_York').toISOString(),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('numbers', () => {
  const range = { min: -200, max: 5000 };

  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['1.25E+01', 12.5],
    ['−2.5', -2.5],
    ['.5', 0.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234,5', 1234.5],
    ['-118,235', -118.235],
  ])('%s is %d', (text, expected) => {
    expect(parseNumber(text, range)).toBe(expected);
  });

  test.each(['NaN', 'Infinity', '#DIV/0!', 'about 12', '0x10', '1,2,3', '.'])(
    '%s is refused',
    (text) => {
      expect(() => parseNumber(text, range)).toThrow('is not a number');
    },
  );

  test('an ambiguous number names the flag that settles it', () => {
    expect(() => parseNumber('1,250', range)).toThrow('--decimal-mark');
  });

  test('the decimal mark settles an ambiguous number', () => {
    expect(parseNumber('1,250', range, 'point')).toBe(1250);
    expect(parseNumber('1,250', range, 'comma')).toBe(1.25);
  });
});

describe('text', () => {
  test('control characters, irregular spaces and decomposed accents are normalized', () => {
    expect(parseText(' \x1b[31mSa\u0303o\x1b[0m\u00a0\nPaulo\0', 80)).toBe('São Paulo');
  });

  test('text in another encoding is refused', () => {
    expect(() => parseText(Buffer.from('São', 'latin1').toString(), 80)).toThrow('UTF-8');
  });

  test.each([
    ['106.0', '106'],
    ['1.06E+02', '106'],
    ['013E', '013E'],
    ['0042', '0042'],
  ])('the identifier %s is %s', (text, expected) => {
    expect(parseIdentifier(text)).toBe(expected);
  });

  test('an identifier that a spreadsheet has rounded is refused', () => {
    expect(() => parseIdentifier('4.61634E+11')).toThrow('rounded by a spreadsheet');
  });
});
