import { HOUR_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { i18n } from '@/src/i18n';
import { createFormatter } from '@/src/i18n/createFormatter';

function getFormatter({
  language = 'en',
  timeZone = 'America/Los_Angeles',
  units = 'imperial',
} = {}) {
  return createFormatter(i18n.getFixedT(language), { language, timeZone }, units);
}

function setPhoneUtcOffset(hours) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-hours * 60);
}

test.each([
  [0, '0 min'],
  [90 * MINUTE_MS, '1 h 30 min'],
  [24 * HOUR_MS, '1 day'],
  [51 * HOUR_MS, '2 days 3 h'],
])('formats a duration of %i ms as %s', (durationMs, expected) => {
  expect(getFormatter().formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['imperial', ['73°F', '5 mph', '10 mi']],
  ['metric', ['23°C', '8 km/h', '16.1 km']],
])('formats weather in %s units', (units, expected) => {
  const { formatTemperature, formatSpeed, formatDistance } = getFormatter({ units });
  expect([formatTemperature(22.8), formatSpeed(7.56), formatDistance(16.09)]).toEqual(expected);
});

test('distinguishes a missing reading from zero', () => {
  const { formatMinutes } = getFormatter();
  expect([formatMinutes(null), formatMinutes(0)]).toEqual(['No data', '0 min']);
});

test('rounds an age down to its largest unit', () => {
  const { formatAge } = getFormatter({ language: 'es' });
  expect(formatAge('2027-06-01T09:10:00Z', new Date('2027-06-01T12:00:00Z'))).toBe('hace 2 h');
});

test("names the port's zone when the phone is in another", () => {
  setPhoneUtcOffset(-4);
  expect(getFormatter().formatZoneIfDifferent('2027-06-01T12:00:00Z')).toBe('Los Angeles, UTC−7');
});

test('names no zone when the phone is on port time', () => {
  setPhoneUtcOffset(-7);
  expect(getFormatter().formatZoneIfDifferent('2027-06-01T12:00:00Z')).toBeUndefined();
});
