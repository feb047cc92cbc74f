import { defineStrings } from '../defineStrings';

export const gate = defineStrings({
  title: { en: 'Gate', es: 'Caseta' },
  search: { en: 'Plate or order number', es: 'Placa o número de pedido' },
  allZones: { en: 'All zones', es: 'Todas las zonas' },
  otherBookings: { en: 'Other bookings', es: 'Otras reservas' },
  openApprovals: { en: 'Open approvals', es: 'Abrir aprobaciones' },
  lists: {
    expected: { en: 'Expected', es: 'Por llegar' },
    present: { en: 'Present', es: 'Dentro' },
    overstaying: { en: 'Overstaying', es: 'Excedidos' },
  },
  empty: {
    expected: {
      en: 'No trucks are expected in the next 12 hours',
      es: 'No se esperan camiones en las próximas 12 horas',
    },
    present: { en: 'No trucks are within their stay', es: 'No hay camiones dentro de su horario' },
    overstaying: { en: 'No trucks are overstaying', es: 'Ningún camión excede su tiempo' },
  },
  verdicts: {
    admit: { en: 'Let in', es: 'Puede entrar' },
    present: { en: 'Checked in', es: 'Está dentro' },
    overstaying: { en: 'Overstaying', es: 'Excedido' },
    unpaid: { en: 'Not paid', es: 'Sin pagar' },
    early: { en: 'Too early', es: 'Aún es pronto' },
    awaiting_approval: { en: 'Not approved', es: 'Sin aprobar' },
    ended: { en: 'Stay ended', es: 'Ya terminó' },
    not_booked: { en: 'No booking', es: 'Sin reserva' },
  },
  details: {
    admit: { en: 'The booking is valid.', es: 'La reserva es válida.' },
    present: { en: 'Arrived {{time}}', es: 'Entrada: {{time}}' },
    overstaying: { en: '{{duration}} past the end', es: '{{duration}} de más' },
    unpaid: {
      en: '{{amount}} is owed. The customer can pay in the app.',
      es: 'Debe {{amount}}. El cliente puede pagar en la app.',
    },
    early: { en: 'Check-in opens {{time}}', es: 'Entrada desde: {{time}}' },
    awaiting_approval: {
      en: 'The request is waiting for a decision.',
      es: 'La solicitud espera una respuesta.',
    },
    checkedOut: { en: 'Checked out {{time}}', es: 'Salida: {{time}}' },
    ended: { en: 'The truck needs a new booking.', es: 'El camión necesita otra reserva.' },
    cancelled: { en: 'The booking was cancelled.', es: 'La reserva se canceló.' },
    notApproved: { en: "The request wasn't approved.", es: 'La solicitud no se aprobó.' },
    noMatch: {
      en: 'Nothing matches {{search}}. Type the whole plate or order number.',
      es: 'Nada coincide con {{search}}. Escribe completa la placa o el pedido.',
    },
  },
  checkIn: {
    action: { en: 'Check in', es: 'Registrar entrada' },
    done: {
      en: '{{plate}} checked in. Space {{spaceNo}}.',
      es: '{{plate}} entró. Espacio {{spaceNo}}.',
    },
    failed: { en: "Couldn't check in", es: 'No se registró la entrada' },
  },
  checkOut: {
    action: { en: 'Check out', es: 'Registrar salida' },
    done: {
      en: '{{plate}} checked out. Space {{spaceNo}} is free.',
      es: '{{plate}} salió. El espacio {{spaceNo}} quedó libre.',
    },
    failed: { en: "Couldn't check out", es: 'No se registró la salida' },
    confirmTitle: { en: 'Check out {{plate}} early?', es: '¿Registrar ya la salida de {{plate}}?' },
    confirmMessage: {
      en: 'This ends the stay and frees its space, with no refund.',
      es: 'La estancia termina y su espacio queda libre, sin reembolso.',
    },
  },
});
