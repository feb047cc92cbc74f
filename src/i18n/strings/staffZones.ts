import { defineStrings } from '../defineStrings';

export const staffZones = defineStrings({
  title: { en: 'Zones', es: 'Zonas' },
  add: { en: 'Add zone', es: 'Agregar zona' },
  spaces_one: { en: 'space', es: 'espacio' },
  spaces_other: { en: 'spaces', es: 'espacios' },
  retired: { en: 'Retired', es: 'Retirada' },
  retiredNote: {
    en: "Drivers can't find or book this zone.",
    es: 'Los conductores no pueden ver ni reservar esta zona.',
  },
  empty: {
    title: { en: 'No zones yet', es: 'Aún no hay zonas' },
    description: {
      en: 'Add a zone and drivers can book it at once.',
      es: 'Agrega una zona y los conductores podrán reservarla enseguida.',
    },
  },
  occupancy: {
    title: { en: 'Occupancy', es: 'Ocupación' },
    note: {
      en: 'The most spaces taken at once each day, requests and closures included.',
      es: 'Máximo de espacios ocupados a la vez cada día, con solicitudes y cierres.',
    },
    day: {
      en: '{{date}}: {{peakUse}} of {{totalSpaces}} taken',
      es: '{{date}}: {{peakUse}} de {{totalSpaces}} ocupados',
    },
  },
  closures: {
    title: { en: 'Closures', es: 'Cierres' },
    empty: { en: 'No closures are planned.', es: 'No hay cierres previstos.' },
    add: { en: 'Close spaces', es: 'Cerrar espacios' },
    spaces_one: { en: '{{count}} space closed', es: '{{count}} espacio cerrado' },
    spaces_other: { en: '{{count}} spaces closed', es: '{{count}} espacios cerrados' },
    lift: { en: 'Lift', es: 'Levantar' },
    liftTitle: { en: 'Lift this closure?', es: '¿Levantar este cierre?' },
    liftMessage: {
      en: 'Its spaces go to the waitlist first, then to anyone.',
      es: 'Sus espacios se ofrecen primero a la lista de espera y luego a todos.',
    },
    lifted: { en: 'Closure lifted.', es: 'Cierre levantado.' },
    intro: {
      en: 'Take spaces in {{name}} out of service for a period.',
      es: 'Deja fuera de servicio espacios de {{name}} por un periodo.',
    },
    spacesLabel: { en: 'Spaces to close', es: 'Espacios por cerrar' },
    spacesHint: { en: 'The zone has {{totalSpaces}}.', es: 'La zona tiene {{totalSpaces}}.' },
    reasonHint: { en: 'Only staff see this.', es: 'Solo lo ve el personal.' },
    saved: { en: 'Closure saved.', es: 'Cierre guardado.' },
  },
  retire: {
    action: { en: 'Retire zone', es: 'Retirar zona' },
    title: { en: 'Retire {{name}}?', es: '¿Retirar {{name}}?' },
    message: {
      en: 'Drivers will no longer find it, and its waitlist ends. You can reopen it later.',
      es: 'Los conductores ya no la verán y su lista de espera termina. Puedes reabrirla después.',
    },
    confirm: { en: 'Retire', es: 'Retirar' },
    done: { en: 'Zone retired.', es: 'Zona retirada.' },
  },
  reopen: {
    action: { en: 'Reopen zone', es: 'Reabrir zona' },
    title: { en: 'Reopen {{name}}?', es: '¿Reabrir {{name}}?' },
    message: {
      en: 'Drivers can book it again at once.',
      es: 'Los conductores podrán reservarla enseguida.',
    },
    confirm: { en: 'Reopen', es: 'Reabrir' },
    done: { en: 'Zone reopened.', es: 'Zona reabierta.' },
  },
  stranded: {
    title: { en: "This change wasn't made", es: 'No se hizo el cambio' },
    message_one: {
      en: '{{count}} booking could lose its space. Cancel it first, or make a smaller change.',
      es: '{{count}} reserva podría quedarse sin espacio. Cancélala primero o haz un cambio menor.',
    },
    message_other: {
      en: '{{count}} bookings could lose their space. Cancel some first, or make a smaller change.',
      es: '{{count}} reservas podrían quedarse sin espacio. Cancela algunas primero o haz un cambio menor.',
    },
    withoutBookings: {
      en: 'Closures, waitlist offers or checkouts in progress already take these spaces.',
      es: 'Ya hay cierres, ofertas de la lista de espera o pagos en curso que ocupan estos espacios.',
    },
    more: { en: 'and {{count}} more', es: 'y {{count}} más' },
  },
});
