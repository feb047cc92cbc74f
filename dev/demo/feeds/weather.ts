import { DAY_MS, MINUTE_MS } from '@/contract/rules/portTime';
import { getPortHour } from './congestion';
import { getRandomBetween, pickRandomItem } from './random';

const OBSERVATION_INTERVAL_MS = 5 * MINUTE_MS;

/** A coastal day, in the National Weather Service's format: gray mornings and a sea breeze later. */
export function buildWeatherObservation(now: Date, timeZone: string) {
  const timestamp = new Date(now.getTime() - (now.getTime() % OBSERVATION_INTERVAL_MS));
  const dayIndex = Math.floor(timestamp.getTime() / DAY_MS);
  const hour = getPortHour(timestamp, timeZone);
  const warmth = (1 + Math.cos(((hour - 15) * Math.PI) / 12)) / 2;
  const conditions =
    hour >= 4 && hour < 10
      ? ['Cloudy', 'Fog/Mist', 'Mostly Cloudy']
      : ['Clear', 'Mostly Clear', 'Partly Cloudy'];
  const condition = pickRandomItem(conditions, dayIndex);
  return {
    type: 'Feature',
    properties: {
      timestamp,
      textDescription: condition,
      temperature: {
        unitCode: 'wmoUnit:degC',
        value: getRandomBetween(11, 14, dayIndex) + 8 * warmth,
      },
      windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 4 + 16 * warmth },
      visibility: { unitCode: 'wmoUnit:m', value: condition === 'Fog/Mist' ? 3220 : 16_090 },
    },
  };
}
