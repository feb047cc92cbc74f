import fc from 'fast-check';
import { expect, test } from 'vitest';
import { phoneSchema, plateSchema } from '@/contract/primitives';

fc.configureGlobal({ seed: 2027, numRuns: 300 });

test('a plate ignores letter case and separators', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Z0-9]{2,8}$/),
      fc.constantFrom('', ' ', '-', '.', ' – '),
      fc.nat(8),
      (plate, separator, index) => {
        expect(
          plateSchema.parse(
            ` ${plate.slice(0, index).toLowerCase()}${separator}${plate.slice(index)} `,
          ),
        ).toBe(plate);
      },
    ),
  );
});

test('any text is refused or becomes 2 to 8 letters or digits', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      const result = plateSchema.safeParse(text);

      expect(!result.success || /^[A-Z0-9]{2,8}$/.test(result.data)).toBe(true);
    }),
  );
});

test.each(['', 'A', '123456789', 'AB_12', 'AÑ123', '--'])('the plate "%s" is refused', (text) => {
  expect(plateSchema.safeParse(text).success).toBe(false);
});

test('common spellings of a North American number give one E.164 number', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('310', '562', '604'),
      fc.stringMatching(/^[2-9]\d\d$/),
      fc.stringMatching(/^\d{4}$/),
      (area, exchange, line) => {
        const spellings = [
          `(${area}) ${exchange}-${line}`,
          `+1 (${area}) ${exchange}-${line}`,
          `${area}.${exchange}.${line}`,
          ` 1${area}${exchange}${line} `,
        ];

        for (const text of spellings)
          expect(phoneSchema.parse(text)).toBe(`+1${area}${exchange}${line}`);
      },
    ),
  );
});

test('a Mexican number keeps its country code', () => {
  expect(phoneSchema.parse('+52 664 555 0100')).toBe('+526645550100');
});

test.each(['', '+1', '555', 'call 310 555 0100', '+1 310 555 0100 0100'])(
  'the phone number "%s" is refused',
  (text) => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  },
);
