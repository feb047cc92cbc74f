import type { IconName } from '@/src/components/common';
import type { weather } from '@/src/i18n/strings';

interface WeatherCondition {
  key: keyof typeof weather.condition;
  pattern: RegExp;
  icon: IconName;
  nightIcon?: IconName;
}

// The most hazardous condition comes first, since a report can name several.
const CONDITIONS: WeatherCondition[] = [
  { key: 'thunderstorm', pattern: /thunder/i, icon: 'thunderstorm-outline' },
  { key: 'ice', pattern: /freezing|\bice\b|sleet|hail/i, icon: 'snow-outline' },
  { key: 'snow', pattern: /snow/i, icon: 'snow-outline' },
  { key: 'heavyRain', pattern: /heavy rain/i, icon: 'rainy-outline' },
  { key: 'rain', pattern: /rain|drizzle|shower/i, icon: 'rainy-outline' },
  { key: 'fog', pattern: /fog|mist/i, icon: 'reorder-four-outline' },
  { key: 'haze', pattern: /haze/i, icon: 'reorder-four-outline' },
  {
    key: 'partlyCloudy',
    pattern: /partly|few clouds/i,
    icon: 'partly-sunny-outline',
    nightIcon: 'cloudy-night-outline',
  },
  { key: 'cloudy', pattern: /cloudy|overcast/i, icon: 'cloudy-outline' },
  { key: 'clear', pattern: /clear|sunny|fair/i, icon: 'sunny-outline', nightIcon: 'moon-outline' },
];

/** Classifies a feed's English description, such as "Light Rain and Fog/Mist". */
export function findCondition(description: string | null): WeatherCondition | undefined {
  return CONDITIONS.find(({ pattern }) => pattern.test(description ?? ''));
}

/** `portTime` is `HH:mm`. */
export function getConditionIcon(
  condition: WeatherCondition | undefined,
  portTime: string,
): IconName {
  if (!condition) return 'thermometer-outline';
  const isNight = portTime < '06:00' || portTime >= '19:00';
  return isNight ? (condition.nightIcon ?? condition.icon) : condition.icon;
}
