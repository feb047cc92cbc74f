import { defineStrings } from '../defineStrings';

export const bookingChanges = defineStrings({
  cancel: {
    action: { en: 'Cancel booking', es: 'Cancelar reserva' },
    terms: { en: 'Full refund until {{deadline}}', es: 'Reembolso total hasta el {{deadline}}' },
    scope: { en: 'Which stays?', es: '¿Qué estancias?' },
    scopes: {
      one: { en: 'This one', es: 'Solo esta' },
      later: { en: 'This and later', es: 'Esta y las siguientes' },
      fleet: { en: 'All trucks', es: 'Todos los camiones' },
    },
    fleetStays_one: {
      en: 'and {{count}} more stay in this order, from this date on',
      es: 'y {{count}} estancia más de este pedido, desde esta fecha',
    },
    fleetStays_other: {
      en: 'and {{count}} more stays in this order, from this date on',
      es: 'y {{count}} estancias más de este pedido, desde esta fecha',
    },
    laterStays_one: { en: 'and {{count}} later stay', es: 'y {{count}} estancia posterior' },
    laterStays_other: { en: 'and {{count}} later stays', es: 'y {{count}} estancias posteriores' },
    deadline: { en: 'Cancel by', es: 'Fecha límite' },
    refund: { en: 'Refund', es: 'Reembolso' },
    refundNote: {
      en: 'The refund goes to the method you paid with.',
      es: 'El reembolso va al método con el que pagaste.',
    },
    deferredRefundNote: {
      en: 'The refund is sent once your bank debit settles.',
      es: 'El reembolso se envía cuando se liquide tu débito bancario.',
    },
    confirm_one: { en: 'Cancel this stay', es: 'Cancelar esta estancia' },
    confirm_other: { en: 'Cancel {{count}} stays', es: 'Cancelar {{count}} estancias' },
    done: { en: 'Your booking is cancelled.', es: 'Tu reserva quedó cancelada.' },
    doneWithRefund: {
      en: 'Cancelled. You get {{amount}} back.',
      es: 'Cancelada. Te devolvemos {{amount}}.',
    },
  },
  cancelClosed: {
    action: { en: 'Cancellation window closed', es: 'Plazo de cancelación vencido' },
    terms: { en: 'The deadline was {{deadline}}', es: 'El plazo terminó el {{deadline}}' },
  },
  withdraw: {
    action: { en: 'Withdraw request', es: 'Retirar solicitud' },
    terms: { en: 'Free until the port decides', es: 'Sin costo hasta que el puerto decida' },
    note: {
      en: "You aren't charged for a withdrawn stay, and its space is released.",
      es: 'No se te cobra una estancia retirada y su espacio queda libre.',
    },
    confirm_one: { en: 'Withdraw this stay', es: 'Retirar esta estancia' },
    confirm_other: { en: 'Withdraw {{count}} stays', es: 'Retirar {{count}} estancias' },
    done: { en: "Withdrawn. You weren't charged.", es: 'Retirada. No se te cobró.' },
  },
  plate: {
    title: { en: 'Change plate', es: 'Cambiar placa' },
    label: { en: 'New plate', es: 'Nueva placa' },
    hint: { en: 'Replaces {{plate}} on the pass.', es: 'Reemplaza {{plate}} en el pase.' },
    seriesHint: {
      en: 'Replaces {{plate}} for this stay only.',
      es: 'Reemplaza {{plate}} solo en esta estancia.',
    },
    changed: { en: 'The plate is now {{plate}}.', es: 'La placa ahora es {{plate}}.' },
  },
  leave: {
    title: { en: 'Leave early', es: 'Salir antes' },
    description: { en: 'Frees your space. No refund.', es: 'Libera tu espacio. Sin reembolso.' },
    confirmTitle: { en: 'End your stay now?', es: '¿Terminar tu estancia ahora?' },
    confirmMessage: {
      en: "Your space goes to the next truck, and the unused time isn't refunded.",
      es: 'Tu espacio pasa al siguiente camión y el tiempo sin usar no se reembolsa.',
    },
    confirm: { en: 'End stay', es: 'Terminar' },
    keep: { en: 'Keep space', es: 'Quedarme' },
    done: { en: 'Your stay has ended. Drive safely.', es: 'Tu estancia terminó. Buen viaje.' },
  },
});
