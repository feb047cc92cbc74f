import { defineStrings } from '../defineStrings';

export const updateTime = defineStrings({
  updated: { en: 'Updated {{time}}', es: 'Último dato: {{time}}' },
  captured: { en: 'Captured {{time}}', es: 'Captura: {{time}}' },
});
