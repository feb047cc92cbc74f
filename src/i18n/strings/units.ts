import { defineStrings } from '../defineStrings';

export const units = defineStrings({
  minutes: { en: '{{count}} min', es: '{{count}} min' },
  hours: { en: '{{count}} h', es: '{{count}} h' },
  days_one: { en: '{{count}} day', es: '{{count}} día' },
  days_other: { en: '{{count}} days', es: '{{count}} días' },
  justNow: { en: 'just now', es: 'ahora mismo' },
  ago: { en: '{{duration}} ago', es: 'hace {{duration}}' },
});
