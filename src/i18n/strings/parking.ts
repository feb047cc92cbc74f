import type { Amenity } from '@/contract/zones';
import { defineStrings, type Translation } from '../defineStrings';

export const parking = defineStrings({
  links: {
    Bookings: { en: 'Bookings', es: 'Reservas' },
    Waitlist: { en: 'Waitlist', es: 'En espera' },
  },
  booking: {
    active: { en: 'Parked until {{time}}', es: 'Estancia activa hasta: {{time}}' },
    next: { en: 'Next stay: {{time}}', es: 'Próxima estancia: {{time}}' },
    space: { en: 'Space {{spaceNo}} · {{zoneName}}', es: 'Espacio {{spaceNo}} · {{zoneName}}' },
  },
  stay: {
    title: { en: 'Dates and times', es: 'Fechas y horas' },
    arrive: { en: 'Arrive', es: 'Llegada' },
    depart: { en: 'Depart', es: 'Salida' },
    today: { en: 'Today', es: 'Hoy' },
    tomorrow: { en: 'Tomorrow', es: 'Mañana' },
    presetsLabel: { en: 'Quick choices', es: 'Opciones rápidas' },
    presets: {
      now: { en: 'Now', es: 'Ahora' },
      tonight: { en: 'Tonight', es: 'Esta noche' },
      tomorrowNight: { en: 'Tomorrow night', es: 'Mañana en la noche' },
    },
    kindsLabel: { en: 'Type of stay', es: 'Tipo de estancia' },
    kinds: {
      single: { en: 'One day', es: 'Un día' },
      range: { en: 'Date range', es: 'Varios días' },
      daily: { en: 'Daily', es: 'Diaria' },
      weekly: { en: 'Weekly', es: 'Semanal' },
    },
    date: { en: 'Date', es: 'Fecha' },
    startDate: { en: 'Start date', es: 'Fecha de inicio' },
    endDate: { en: 'End date', es: 'Fecha de fin' },
    until: { en: 'Repeat until', es: 'Repetir hasta' },
    startTime: { en: 'Start time', es: 'Hora de inicio' },
    endTime: { en: 'End time', es: 'Hora de fin' },
    nextDay: { en: 'Next day', es: 'Día siguiente' },
    length_one: { en: 'One stay of {{duration}}', es: 'Una estancia de {{duration}}' },
    length_other: {
      en: '{{count}} stays of {{duration}}',
      es: '{{count}} estancias de {{duration}}',
    },
    repeats: {
      daily: { en: 'Every day until {{date}}', es: 'Cada día hasta el {{date}}' },
      weekly: { en: 'Every week until {{date}}', es: 'Cada semana hasta el {{date}}' },
    },
    apply: { en: 'Apply', es: 'Aplicar' },
  },
  stayCount_one: { en: '{{count}} stay', es: '{{count}} estancia' },
  stayCount_other: { en: '{{count}} stays', es: '{{count}} estancias' },
  freeZoneCount_one: { en: '{{count}} zone with space', es: '{{count}} zona con espacio' },
  freeZoneCount_other: { en: '{{count}} zones with space', es: '{{count}} zonas con espacio' },
  views: {
    label: { en: 'Show results as', es: 'Ver resultados como' },
    list: { en: 'List', es: 'Lista' },
    map: { en: 'Map', es: 'Mapa' },
  },
  mapLabel: { en: 'Map of parking zones', es: 'Mapa de zonas de estacionamiento' },
  rates: { en: '{{hourly}}/h · {{daily}}/day', es: '{{hourly}}/h · {{daily}}/día' },
  distance: { en: '{{distance}} from the port', es: 'A {{distance}} del puerto' },
  withTax: { en: 'with tax', es: 'con impuesto' },
  modes: {
    instant: { en: 'Instant', es: 'Inmediata' },
    approval: { en: 'Needs approval', es: 'Con aprobación' },
  },
  availability: {
    free_one: { en: '{{count}} space free', es: '{{count}} libre' },
    free_other: { en: '{{count}} spaces free', es: '{{count}} libres' },
    partlyFull_one: { en: '{{count}} date full', es: '{{count}} fecha llena' },
    partlyFull_other: { en: '{{count}} dates full', es: '{{count}} fechas llenas' },
    full: { en: 'Full', es: 'Llena' },
    tooLate: { en: 'Too late to request', es: 'Tarde para solicitar' },
  },
  amenities: {
    restrooms: { en: 'Restrooms', es: 'Baños' },
    showers: { en: 'Showers', es: 'Duchas' },
    security: { en: 'Security', es: 'Vigilancia' },
    lighting: { en: 'Lighting', es: 'Alumbrado' },
    fenced: { en: 'Fenced', es: 'Cercado' },
    wifi: { en: 'Wi-Fi', es: 'Wifi' },
    food: { en: 'Food', es: 'Comida' },
    scale: { en: 'Truck scale', es: 'Báscula' },
  } satisfies Record<Amenity, Translation>,
  noSpaces: {
    title: { en: 'No spaces for these filters', es: 'No hay espacios con estos filtros' },
    noZone: {
      en: 'No zone takes this equipment and power: {{equipment}}, {{power}}. Change a filter, or wait in case the port adds one.',
      es: 'Ninguna zona admite este equipo y esta toma: {{equipment}}, {{power}}. Cambia un filtro o espera por si el puerto abre una.',
    },
    full: {
      en: 'Try other times, or get in line for the next space that opens.',
      es: 'Prueba otro horario o haz fila para el próximo espacio que se libere.',
    },
    partlyFull: {
      en: 'No zone is free on every date. Open a zone to book its other dates.',
      es: 'Ninguna zona está libre todas las fechas. Abre una para reservar las demás.',
    },
    tooLate: {
      en: 'Zones that need approval take requests only before the stay starts. Try a later start.',
      es: 'Las zonas con aprobación solo aceptan solicitudes antes del inicio. Prueba una hora posterior.',
    },
  },
  fullDates: { en: 'Full on {{dates}}', es: 'Sin espacio: {{dates}}' },
  otherDatesFree_one: { en: 'The other date has space.', es: 'La otra fecha tiene espacio.' },
  otherDatesFree_other: {
    en: 'The other {{count}} dates have space.',
    es: 'Las otras {{count}} fechas tienen espacio.',
  },
  otherDates: {
    instant_one: { en: 'Book the other date', es: 'Reservar la otra fecha' },
    instant_other: {
      en: 'Book the other {{count}} dates',
      es: 'Reservar las otras {{count}} fechas',
    },
    approval_one: { en: 'Request the other date', es: 'Solicitar la otra fecha' },
    approval_other: {
      en: 'Request the other {{count}} dates',
      es: 'Solicitar las otras {{count}} fechas',
    },
  },
  zone: {
    title: { en: 'Parking zone', es: 'Zona de estacionamiento' },
    mapLabel: { en: 'Map of {{name}}', es: 'Mapa de {{name}}' },
    amenities: { en: 'Amenities', es: 'Servicios' },
    noAmenities: {
      en: 'The port lists no amenities here.',
      es: 'El puerto no indica servicios aquí.',
    },
    rates: { en: 'Rates before tax', es: 'Tarifas antes de impuesto' },
    hourlyRate: { en: 'Per hour', es: 'Por hora' },
    dailyCap: { en: 'Daily cap', es: 'Tope diario' },
    cancellation: { en: 'Cancellation', es: 'Cancelación' },
    cancelUntilStart: {
      en: 'Cancel for a full refund until the stay starts.',
      es: 'Cancela con reembolso total hasta el inicio de la estancia.',
    },
    cancelWindow_one: {
      en: 'Cancel for a full refund until {{count}} hour before the stay starts.',
      es: 'Cancela con reembolso total hasta {{count}} hora antes del inicio.',
    },
    cancelWindow_other: {
      en: 'Cancel for a full refund until {{count}} hours before the stay starts.',
      es: 'Cancela con reembolso total hasta {{count}} horas antes del inicio.',
    },
    rules: { en: 'Rules', es: 'Reglas' },
    noRules: {
      en: 'The port lists no rules for this zone.',
      es: 'El puerto no indica reglas para esta zona.',
    },
    approval: {
      en: 'Port staff review each request. You pay only if they approve it.',
      es: 'El personal del puerto revisa cada solicitud. Solo pagas si la aprueba.',
    },
    full: {
      en: 'This zone is full for your stay. Change the times, or get in line for the next space.',
      es: 'Esta zona está llena para tu estancia. Cambia el horario o haz fila para el próximo espacio.',
    },
    tooLate: {
      en: 'This zone needs approval before a stay starts, and this start time has passed. Choose a later start.',
      es: 'Esta zona requiere aprobación antes del inicio, y esta hora ya pasó. Elige una hora posterior.',
    },
    action: {
      instant: { en: 'Book', es: 'Reservar' },
      approval: { en: 'Request', es: 'Solicitar' },
    },
  },
});
