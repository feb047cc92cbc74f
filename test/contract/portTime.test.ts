import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { formatStay } from '@/contract/rules/format';
import {
  addCalendarDays,
  DAY_MS,
  getPortHourStart,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toPortDate,
  toPortTime,
} from '@/contract/rules/portTime';
import { planStays } from '@/contract/rules/series';
import { getBookingCutoff, validateStay } from '@/contract/rules/stay';

fc.configureGlobal({ seed: 2027, numRuns: 150 });

const LOS_ANGELES = 'America/Los_Angeles';

/** A time zone and a date on which its clocks change. Kolkata has a half-hour offset instead. */
const CLOCK_CHANGES = [
  [LOS_ANGELES, '2027-03-14'],
  [LOS_ANGELES, '2027-11-07'],
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/St_Johns', '2027-03-14'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Sydney', '2027-04-04'],
  ['Asia/Kolkata', '2027-06-01'],
];

const nearChangeArbitrary = fc
  .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -900, max: 900 }))
  .map(([[timeZone, date], minutes]) => ({
    timeZone,
    instant: new Date(Date.parse(date) + minutes * MINUTE_MS),
  }));

const referenceFormats = new Map(
  CLOCK_CHANGES.map(([timeZone]) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

/** `YYYY-MM-DD HH:mm`, without the code under test. */
const formatWallClock = (instant, timeZone) => referenceFormats.get(timeZone).format(instant);

function planSeries(timeZone, date, startTime, endTime, recurrence) {
  const start = toInstant(date, startTime, timeZone);
  const end = toInstant(endTime > startTime ? date : addCalendarDays(date, 1), endTime, timeZone);
  return planStays({ start, end, recurrence }, start, timeZone);
}

describe.each(['UTC', 'America/New_York', 'Pacific/Auckland'])(
  'in a process whose time zone is %s',
  (processTimeZone) => {
    beforeAll(() => {
      vi.stubEnv('TZ', processTimeZone);
      expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(processTimeZone);
    });
    afterAll(() => {
      vi.unstubAllEnvs();
    });

    test('the port date and time match the wall clock', () => {
      fc.assert(
        fc.property(nearChangeArbitrary, ({ instant, timeZone }) => {
          expect(`${toPortDate(instant, timeZone)} ${toPortTime(instant, timeZone)}`).toBe(
            formatWallClock(instant, timeZone),
          );
        }),
      );
    });

    test('a wall-clock time converts to its first occurrence', () => {
      fc.assert(
        fc.property(nearChangeArbitrary, ({ instant, timeZone }) => {
          const wallClock = formatWallClock(instant, timeZone);
          const hourEarlier = new Date(instant.getTime() - HOUR_MS);
          const [date, time] = wallClock.split(' ');

          expect(toInstant(date, time, timeZone)).toEqual(
            formatWallClock(hourEarlier, timeZone) === wallClock ? hourEarlier : instant,
          );
        }),
      );
    });

    test.each([
      ['a skipped time moves forward an hour', '2027-03-14', '02:30', '2027-03-14T10:30Z'],
      ['a repeated time means the first', '2027-11-07', '01:30', '2027-11-07T08:30Z'],
    ])('%s', (_name, date, time, expected) => {
      expect(toInstant(date, time, LOS_ANGELES)).toEqual(new Date(expected));
    });

    test('the current hour starts at the top of the port-clock hour', () => {
      fc.assert(
        fc.property(nearChangeArbitrary, ({ instant, timeZone }) => {
          const elapsedMinutes = Number(formatWallClock(instant, timeZone).slice(-2));

          expect(instant.getTime() - getPortHourStart(instant, timeZone).getTime()).toBe(
            elapsedMinutes * MINUTE_MS,
          );
        }),
      );
    });

    test('a stay is valid until exactly its booking cutoff', () => {
      fc.assert(
        fc.property(nearChangeArbitrary, ({ instant: start, timeZone }) => {
          const stay = { start, end: new Date(start.getTime() + DAY_MS) };
          const cutoff = getBookingCutoff(start, timeZone);

          expect(validateStay(stay, new Date(cutoff.getTime() - 1), timeZone)).toBeUndefined();
          expect(validateStay(stay, cutoff, timeZone)).toEqual({ start: 'start_in_past' });
        }),
      );
    });

    test('at 02:30 on 2 June in New York the port date is 1 June', () => {
      expect(toPortDate(new Date('2027-06-02T02:30-04:00'), LOS_ANGELES)).toBe('2027-06-01');
    });

    test('a stay is formatted in port time', () => {
      const stay = { start: '2027-03-14T07:00:00Z', end: '2027-03-14T11:00:00Z' };

      expect(formatStay(stay, { language: 'en', timeZone: LOS_ANGELES })).toBe(
        'Sat, Mar 13, 23:00 – Sun, Mar 14, 04:00',
      );
    });

    test('a series keeps its wall-clock times across a clock change, through its last date', () => {
      // No listed zone skips a time after 04:00.
      const timeArbitrary = fc
        .integer({ min: 4, max: 23 })
        .map((hour) => `${String(hour).padStart(2, '0')}:20`);
      const seriesArbitrary = fc.record({
        change: fc.constantFrom(...CLOCK_CHANGES),
        startTime: timeArbitrary,
        endTime: timeArbitrary,
        freq: fc.constantFrom('daily', 'weekly'),
        daysBefore: fc.nat(15),
        daysAfter: fc.nat(15),
      });
      fc.assert(
        fc.property(
          seriesArbitrary,
          ({ change: [timeZone, changeDate], startTime, endTime, freq, daysBefore, daysAfter }) => {
            const firstDate = addCalendarDays(changeDate, -daysBefore);
            const until = addCalendarDays(changeDate, daysAfter);
            const expected = [];
            for (
              let date = firstDate;
              date <= until;
              date = addCalendarDays(date, freq === 'daily' ? 1 : 7)
            ) {
              expected.push([
                `${date} ${startTime}`,
                `${addCalendarDays(date, endTime > startTime ? 0 : 1)} ${endTime}`,
              ]);
            }

            const { occurrences } = planSeries(timeZone, firstDate, startTime, endTime, {
              freq,
              until,
            });

            expect(
              occurrences.map(({ start, end }) => [
                formatWallClock(start, timeZone),
                formatWallClock(end, timeZone),
              ]),
            ).toEqual(expected);
          },
        ),
      );
    });

    test('a series is refused when a clock change shortens an occurrence below one hour', () => {
      const plan = planSeries(LOS_ANGELES, '2027-03-13', '01:30', '03:00', {
        freq: 'daily',
        until: '2027-03-15',
      });

      expect(plan.fieldErrors).toEqual({ end: 'stay_too_short' });
    });
  },
);
