import { defineStrings } from '../defineStrings';

export const lot = defineStrings({
  zone: { en: 'Zone', es: 'Zona' },
  reason: { en: 'Reason', es: 'Motivo' },
  reasonHint: {
    en: 'The customer will read this. {{length}}/{{maxLength}}',
    es: 'El cliente leerá esto. {{length}}/{{maxLength}}',
  },
  booking: {
    status: { en: 'Status', es: 'Estado' },
    reference: { en: 'Reference', es: 'Referencia' },
    series: { en: 'Series', es: 'Serie' },
    bookedBy: { en: 'Booked by', es: 'Reservada por' },
    call: { en: 'Call', es: 'Llamar' },
  },
  refund: {
    title: { en: 'Cancel and refund', es: 'Cancelar y reembolsar' },
    note: {
      en: "This cancels the stay of {{plate}}. It can't be undone.",
      es: 'Esto cancela la estancia de {{plate}}. No se puede deshacer.',
    },
    clearedDebt: { en: 'No longer owed', es: 'Deuda que se anula' },
    done: {
      en: 'Booking cancelled. Refund: {{amount}}.',
      es: 'Reserva cancelada. Reembolso: {{amount}}.',
    },
  },
  owed: {
    title: { en: 'Amounts owed', es: 'Saldos pendientes' },
    amount: { en: 'Owed', es: 'Saldo pendiente' },
    total: { en: 'Total owed', es: 'Total pendiente' },
    note: {
      en: 'Banks returned these debits. Customers can pay again in the app.',
      es: 'Los bancos devolvieron estos débitos. Los clientes pueden volver a pagar en la app.',
    },
    emptyTitle: { en: 'Nothing is owed', es: 'No hay saldos pendientes' },
    emptyDescription: {
      en: 'A booking shows here if a bank returns its debit.',
      es: 'Una reserva aparece aquí si el banco devuelve su débito.',
    },
  },
});
