import fc from 'fast-check';
import { resolveStay } from '@/src/features/parking/stay/resolveStay';
import {
  getStayPlan,
  toStay,
  toStayFields,
  validateStayFields,
} from '@/src/features/parking/stay/stayFields';
import { STAY_PRESETS } from '@/src/store/parkingSearchSlice';
import { parsePortTime, PORT_TIME_ZONE, STAY } from '@/test/support/parking';

const FIELDS = {
  kind: 'single',
  date: '2027-06-01',
  lastDate: '2027-06-01',
  startTime: '08:00',
  endTime: '11:00',
} as const;
const WEEKLY_STAY = { ...STAY, freq: 'weekly', until: '2027-06-22' } as const;

function parseTime(text) {
  return new Date(parsePortTime(`2027-${text}`));
}

function buildWindow(start, end) {
  return { start: parseTime(start).toISOString(), end: parseTime(end).toISOString() };
}

test.each([
  ['tonight', '06-01 12:00', '06-01 18:00', '06-02 06:00'],
  ['tonight', '06-01 21:07', '06-01 21:15', '06-02 06:00'],
  ['tonight', '06-02 04:00', '06-02 04:15', '06-02 06:00'],
  ['tonight', '06-02 05:00', '06-02 18:00', '06-03 06:00'],
  ['tomorrowNight', '06-01 21:07', '06-02 18:00', '06-03 06:00'],
  ['tomorrowNight', '06-02 01:00', '06-02 18:00', '06-03 06:00'],
  ['now', '06-01 12:20', '06-01 12:15', '06-01 15:15'],
] as const)('resolves %s at %s to %s – %s', (preset, now, start, end) => {
  expect(resolveStay(preset, parseTime(now), PORT_TIME_ZONE)).toEqual(buildWindow(start, end));
});

test('keeps a remembered stay through the hour in which it starts', () => {
  expect(resolveStay(STAY, parseTime('06-01 08:59'), PORT_TIME_ZONE)).toEqual(STAY);
});

test('shortens a remembered stay whose start has passed', () => {
  expect(resolveStay(STAY, parseTime('06-01 09:05'), PORT_TIME_ZONE)).toEqual(
    buildWindow('06-01 09:15', '06-01 11:00'),
  );
});

test('moves a remembered series to its next occurrence', () => {
  expect(resolveStay(WEEKLY_STAY, parseTime('06-02 12:00'), PORT_TIME_ZONE)).toEqual({
    ...WEEKLY_STAY,
    ...buildWindow('06-08 08:00', '06-08 11:00'),
  });
});

test('resolves every choice, at any time of the year, to a stay that the server accepts', () => {
  const choices = fc.constantFrom(...STAY_PRESETS, STAY, WEEKLY_STAY);
  const times = fc.date({
    min: parseTime('01-01 00:00'),
    max: parseTime('12-31 00:00'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(choices, times, (choice, now) => {
      const stay = resolveStay(choice, now, PORT_TIME_ZONE);
      expect(getStayPlan(stay, now, PORT_TIME_ZONE).fieldErrors).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['08:00', '06:30'])(
  'reads the end time %s after an 08:00 start as the next day',
  (endTime) => {
    expect(toStay({ ...FIELDS, endTime }, PORT_TIME_ZONE)).toEqual(
      buildWindow('06-01 08:00', `06-02 ${endTime}`),
    );
  },
);

test.each([
  ['single', buildWindow('06-01 18:00', '06-02 06:00')],
  ['single', buildWindow('03-13 23:00', '03-14 04:00')],
  ['range', buildWindow('06-01 08:00', '06-02 11:00')],
  ['range', buildWindow('06-01 18:00', '06-04 06:00')],
  ['weekly', WEEKLY_STAY],
])('reopens a %s stay in the editor unchanged', (kind, stay) => {
  const fields = toStayFields(stay, PORT_TIME_ZONE);

  expect(fields.kind).toBe(kind);
  expect(toStay(fields, PORT_TIME_ZONE)).toEqual(stay);
});

test.each([
  [{ startTime: '04:45' }, { startTime: 'start_in_past' }],
  [{ date: '2027-05-31' }, { date: 'start_in_past' }],
  [{ endTime: '08:45' }, { endTime: 'stay_too_short' }],
  [{ kind: 'range', lastDate: '2027-07-02' }, { lastDate: 'stay_too_long' }],
  [{ kind: 'range', lastDate: '2027-05-31' }, { lastDate: 'until_before_start' }],
  [{ kind: 'daily', lastDate: '2027-08-01' }, { lastDate: 'too_many_occurrences' }],
] as const)('reports %j as %j', (changes, expectedErrors) => {
  const now = parseTime('06-01 05:00');

  expect(validateStayFields({ ...FIELDS, ...changes }, now, PORT_TIME_ZONE)).toEqual(
    expectedErrors,
  );
});
