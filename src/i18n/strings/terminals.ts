import { defineStrings } from '../defineStrings';

export const terminals = defineStrings({
  terminal: { en: 'Terminal', es: 'Terminal' },
  gateStatus: { en: 'Gate status', es: 'Estado de la entrada' },
  total: { en: 'Total time', es: 'Tiempo total' },
  wait: { en: 'Pre-gate wait', es: 'En la fila' },
  turn: { en: 'Turn time', es: 'En terminal' },
  opens: { en: 'Opens {{time}}', es: 'Abre {{time}}' },
  closes: { en: 'Closes {{time}}', es: 'Cierra {{time}}' },
  noOpening: { en: 'No opening scheduled', es: 'Sin apertura programada' },
  overrideUntil: {
    en: 'Status set by port staff until {{time}}',
    es: 'Estado fijado por el puerto hasta {{time}}',
  },
  directions: { en: 'Directions to the gate', es: 'Cómo llegar a la entrada' },
  status: {
    normal: { en: 'Normal', es: 'Normal' },
    busy: { en: 'Busy', es: 'Con demora' },
    severe: { en: 'Severe', es: 'Saturada' },
    closed: { en: 'Closed', es: 'Cerrada' },
    open: { en: 'Open', es: 'Abierta' },
  },
  empty: {
    title: { en: 'No terminals yet', es: 'Aún no hay terminales' },
    description: {
      en: 'Wait times appear here once the port adds its terminals.',
      es: 'Los tiempos de espera aparecerán cuando el puerto agregue sus terminales.',
    },
  },
  trend: {
    title: { en: 'Turn time, last 12 hours', es: 'Tiempo en terminal, últimas 12 horas' },
    range: { en: 'Low {{low}} · High {{high}}', es: 'Mínimo {{low}} · Máximo {{high}}' },
    empty: {
      en: 'No turn times were reported in the last 12 hours.',
      es: 'No se reportaron tiempos en las últimas 12 horas.',
    },
  },
  forecast: {
    title: { en: 'When to go', es: 'Cuándo ir' },
    best: { en: 'Best time: {{time}}', es: 'Mejor hora: {{time}}' },
    summary: {
      en: 'Usually {{typical}} in total, {{slow}} on a slow day.',
      es: 'Suele tomar {{typical}} en total; {{slow}} en un día lento.',
    },
    now: { en: 'Now', es: 'Ahora' },
    typical: { en: 'Typical', es: 'Habitual' },
    slowDay: { en: 'Slow day', es: 'Día lento' },
    unit: { en: 'Total minutes', es: 'Minutos en total' },
    showAll: { en: 'Show all {{count}} hours', es: 'Ver las {{count}} horas' },
    showFewer: { en: 'Show fewer hours', es: 'Ver menos horas' },
    method: {
      en: "Based on recent weeks, not today's line.",
      es: 'Según las últimas semanas, no la fila de hoy.',
    },
    tooLittleHistory: {
      en: 'Not enough history yet to suggest a time.',
      es: 'Aún no hay suficiente historial para sugerir una hora.',
    },
  },
  hours: {
    title: { en: 'Gate hours', es: 'Horario de entrada' },
    unknown: { en: 'No gate hours published', es: 'Sin horario publicado' },
  },
});
