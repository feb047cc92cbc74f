import { defineStrings } from '../defineStrings';

export const checkout = defineStrings({
  title: { en: 'Checkout', es: 'Confirmar y pagar' },
  modes: {
    label: { en: 'Number of trucks', es: 'Número de camiones' },
    single: { en: 'One truck', es: 'Un camión' },
    fleet: { en: 'Several trucks', es: 'Varios camiones' },
  },
  reference: { en: 'Reference (optional)', es: 'Referencia (opcional)' },
  chooseSupported: {
    en: 'Choose one that this zone offers.',
    es: 'Elige una opción de esta zona.',
  },
  skippedDates: { en: 'Except {{dates}}', es: 'Excepto: {{dates}}' },
  cancellation: {
    until: {
      en: 'Free cancellation until {{deadline}}',
      es: 'Cancela gratis hasta el {{deadline}}',
    },
    series: {
      en: 'Cancel each stay free until {{cutoff}}: the first until {{deadline}}.',
      es: 'Cancela gratis cada estancia hasta {{cutoff}}: la primera, hasta el {{deadline}}.',
    },
    partlyClosed_one: {
      en: "The first stay can't be cancelled. Cancel each later one free until {{cutoff}}.",
      es: 'La primera estancia no se puede cancelar. Cancela gratis cada una de las demás hasta {{cutoff}}.',
    },
    partlyClosed_other: {
      en: "The first {{count}} stays can't be cancelled. Cancel each later one free until {{cutoff}}.",
      es: 'Las primeras {{count}} estancias no se pueden cancelar. Cancela gratis cada una de las demás hasta {{cutoff}}.',
    },
    atStart: { en: 'it starts', es: 'su inicio' },
    beforeStart: { en: '{{hours}} h before it starts', es: '{{hours}} h antes de su inicio' },
    closed: {
      instant: {
        en: "This booking can't be cancelled: its cancellation window has closed.",
        es: 'Esta reserva no se puede cancelar: el plazo de cancelación ya venció.',
      },
      approval: {
        en: "You can withdraw this request while it's pending. Once approved, it can't be cancelled.",
        es: 'Puedes retirar la solicitud mientras esté pendiente. Una vez aprobada, no se puede cancelar.',
      },
    },
  },
  price: {
    title: { en: 'Price', es: 'Precio' },
    hourly: { en: '{{rate}} × {{hours}} h', es: '{{rate}} × {{hours}} h' },
    cap_one: { en: 'Daily cap of {{cap}}', es: 'Tope diario de {{cap}}' },
    cap_other: { en: 'Cap of {{cap}} × {{count}} days', es: 'Tope de {{cap}} × {{count}} días' },
    truckCount: { en: '{{count}} trucks', es: '{{count}} camiones' },
    tax: { en: 'Tax ({{percent}}%)', es: 'Impuesto ({{percent}}%)' },
    total: { en: 'Total', es: 'Total' },
  },
  authorization: {
    title: { en: 'Nothing is charged yet', es: 'Aún no se cobra nada' },
    message: {
      en: 'The total is only authorized now, and charged if the port approves. A card hold lapses after about a week; approval then charges the same card anew.',
      es: 'Ahora solo se autoriza el total, y se cobra si el puerto aprueba. La retención en una tarjeta vence en una semana, aproximadamente; después, la aprobación hace un cargo nuevo a la misma tarjeta.',
    },
  },
  pay: { en: 'Pay {{total}}', es: 'Pagar {{total}}' },
  request: { en: 'Send request · {{total}}', es: 'Enviar solicitud · {{total}}' },
  confirm: { en: 'Confirm booking', es: 'Confirmar reserva' },
  sendRequest: { en: 'Send request', es: 'Enviar solicitud' },
  booked_one: { en: 'Your space is booked.', es: 'Tu espacio está reservado.' },
  booked_other: { en: '{{count}} stays are booked.', es: '{{count}} estancias reservadas.' },
  requested: { en: 'Your request was sent.', es: 'Tu solicitud fue enviada.' },
  taken: {
    title: {
      en: 'Space just taken — join waitlist?',
      es: 'Se acaba de ocupar el espacio. ¿Unirte a la lista de espera?',
    },
    message: {
      en: "You weren't charged. Get in line, and we'll tell you when a space opens.",
      es: 'No se te cobró. Haz fila y te avisaremos cuando se libere un espacio.',
    },
    fleet: {
      en: "Some spaces were just taken. You weren't charged.",
      es: 'Se acaban de ocupar algunos espacios. No se te cobró.',
    },
  },
  notCharged: { en: 'Nothing was booked or charged.', es: 'No se reservó ni se cobró nada.' },
  notNow: { en: 'Not now', es: 'Ahora no' },
  continueWithOthers_one: { en: 'Continue with 1 date', es: 'Seguir con 1 fecha' },
  continueWithOthers_other: {
    en: 'Continue with {{count}} dates',
    es: 'Seguir con {{count}} fechas',
  },
  useNextStart: { en: 'Use the next start time', es: 'Usar el próximo horario' },
  full: {
    en: 'This zone is now full for your stay.',
    es: 'Esta zona ya está llena para tu estancia.',
  },
  tooManyTrucks_one: {
    en: 'Only 1 space is free for this stay. Remove some trucks or change the times.',
    es: 'Solo hay 1 espacio libre para esta estancia. Quita camiones o cambia el horario.',
  },
  tooManyTrucks_other: {
    en: 'Only {{count}} spaces are free for this stay. Remove some trucks or change the times.',
    es: 'Solo hay {{count}} espacios libres para esta estancia. Quita camiones o cambia el horario.',
  },
});
