import { defineStrings } from '../defineStrings';

export const payments = defineStrings({
  picker: {
    title: { en: 'Payment method', es: 'Método de pago' },
    newCard: { en: 'New card', es: 'Tarjeta nueva' },
    newBank: { en: 'New bank account (ACH)', es: 'Cuenta bancaria nueva (ACH)' },
    save: { en: 'Save this method', es: 'Guardar este método' },
    loadFailed: {
      en: "Couldn't load your saved methods.",
      es: 'No se pudieron cargar tus métodos guardados.',
    },
    keptForRequest: {
      en: 'The port keeps this method until it decides, and charges it only on approval.',
      es: 'El puerto conserva este método hasta decidir y solo cobra si aprueba.',
    },
  },
  card: {
    number: { en: 'Card number', es: 'Número de tarjeta' },
    expiry: { en: 'Expiry date', es: 'Vencimiento' },
    expiryFormat: { en: 'MM/YY', es: 'MM/AA' },
    cvc: { en: 'Security code', es: 'Código CVC' },
    holderName: { en: 'Name on card', es: 'Nombre en la tarjeta' },
  },
  bank: {
    routingNumber: { en: 'Routing number', es: 'Número de ruta' },
    routingHint: {
      en: '9 digits, at the bottom left of a check',
      es: '9 dígitos, abajo a la izquierda en un cheque',
    },
    accountNumber: { en: 'Account number', es: 'Número de cuenta' },
    holderName: { en: 'Name on account', es: 'Titular de la cuenta' },
    accountType: { en: 'Account type', es: 'Tipo de cuenta' },
    checking: { en: 'Checking', es: 'Cheques' },
    savings: { en: 'Savings', es: 'Ahorros' },
    holderType: { en: 'Account use', es: 'Uso de la cuenta' },
    personal: { en: 'Personal', es: 'Personal' },
    business: { en: 'Business', es: 'Empresa' },
    authorization: { en: 'ACH authorization', es: 'Autorización ACH' },
    consent: { en: 'I agree to this authorization', es: 'Acepto esta autorización' },
  },
  attempt: {
    confirming: { en: 'Confirming payment…', es: 'Confirmando el pago…' },
    confirmingOnline: {
      en: "No need to pay again. We'll tell you the result, even if you leave this screen.",
      es: 'No pagues de nuevo. Te diremos el resultado aunque salgas de esta pantalla.',
    },
    confirmingOffline: {
      en: "No need to pay again. We'll check as soon as your signal is back.",
      es: 'No pagues de nuevo. Lo revisaremos en cuanto vuelva la señal.',
    },
    declined: { en: 'Payment declined', es: 'Pago rechazado' },
    unreceived: {
      en: "The port hasn't received your payment. It's safe to try again.",
      es: 'El puerto no ha recibido tu pago. Puedes intentarlo de nuevo sin riesgo.',
    },
  },
  refusals: {
    authentication_required: {
      en: "This card needs 3-D Secure, which Drayside doesn't support. Use another method.",
      es: 'Esta tarjeta exige 3-D Secure, que Drayside no admite. Usa otro método.',
    },
    processor_error: {
      en: "This method couldn't be processed. Try again or use another.",
      es: 'No se pudo procesar este método. Inténtalo de nuevo o usa otro.',
    },
    hold_expired: {
      en: "The payment wasn't confirmed in time. Any amount taken will be refunded.",
      es: 'El pago no se confirmó a tiempo. Se reembolsará cualquier importe cobrado.',
    },
  },
  recovery: {
    failed: { en: "Your payment didn't go through", es: 'Tu pago no se completó' },
    paid: {
      title: { en: 'Your payment went through', es: 'Tu pago se completó' },
      message: {
        en: 'The port received your payment of {{amount}} for order {{orderNo}}.',
        es: 'El puerto recibió tu pago de {{amount}} del pedido {{orderNo}}.',
      },
    },
    requested: {
      title: { en: 'Your request was sent', es: 'Tu solicitud se envió' },
      message: {
        en: "You'll be charged {{amount}} for order {{orderNo}} only if the port approves it.",
        es: 'Solo se te cobrarán {{amount}} del pedido {{orderNo}} si el puerto lo aprueba.',
      },
    },
  },
  methods: {
    title: { en: 'Payment methods', es: 'Métodos de pago' },
    empty: { en: 'No saved methods yet', es: 'Aún no hay métodos guardados' },
    emptyHint: {
      en: 'Save a card or bank account to book without typing.',
      es: 'Guarda una tarjeta o cuenta bancaria para reservar sin escribir.',
    },
    add: { en: 'Add payment method', es: 'Agregar método de pago' },
    type: { en: 'Method type', es: 'Tipo de método' },
    card: { en: 'Card', es: 'Tarjeta' },
    ach: { en: 'Bank account', es: 'Cuenta bancaria' },
    storageNote: {
      en: 'Nothing is charged now. The payment processor stores the number; Drayside keeps only its last four digits.',
      es: 'No se cobra nada ahora. El procesador de pagos guarda el número; Drayside solo conserva los últimos cuatro dígitos.',
    },
    saved: { en: '{{name}} saved.', es: 'Se guardó {{name}}.' },
    default: { en: 'Default', es: 'Principal' },
    makeDefault: { en: 'Make default', es: 'Hacer principal' },
    defaultChanged: {
      en: '{{name}} is now your default.',
      es: '{{name}} es ahora tu método principal.',
    },
    removeTitle: { en: 'Remove {{name}}?', es: '¿Quitar {{name}}?' },
    removeMessage: {
      en: 'Refunds of earlier payments still go back to it.',
      es: 'Los reembolsos de pagos anteriores seguirán llegando a este método.',
    },
    removed: { en: '{{name}} removed.', es: 'Se quitó {{name}}.' },
    inUse: {
      title: { en: 'This method is still in use', es: 'Este método sigue en uso' },
      requests_one: {
        en: 'Withdraw request {{orderNos}} first, or wait for the decision.',
        es: 'Primero retira la solicitud {{orderNos}} o espera la decisión.',
      },
      requests_other: {
        en: 'Withdraw requests {{orderNos}} first, or wait for the decisions.',
        es: 'Primero retira las solicitudes {{orderNos}} o espera las decisiones.',
      },
      entries_one: {
        en: 'A “Book it for me” entry pays with it. Leave that waitlist first.',
        es: 'Una espera con «Reservar por mí» paga con él. Primero sal de esa lista.',
      },
      entries_other: {
        en: '{{count}} “Book it for me” entries pay with it. Leave those waitlists first.',
        es: '{{count}} esperas con «Reservar por mí» pagan con él. Primero sal de esas listas.',
      },
      viewRequests: { en: 'View requests', es: 'Ver solicitudes' },
      viewWaitlist: { en: 'View waitlist', es: 'Ver la lista' },
    },
  },
  history: {
    title: { en: 'Payment history', es: 'Historial de pagos' },
    empty: { en: 'No payments yet', es: 'Aún no hay pagos' },
    emptyHint: {
      en: 'Receipts for your parking will be here.',
      es: 'Aquí verás los recibos de tus reservas.',
    },
    refunded: { en: '{{amount}} refunded', es: '{{amount}} reembolsados' },
    refundDue: { en: '{{amount}} to be refunded', es: '{{amount}} por reembolsar' },
  },
  receipt: {
    noBooking: {
      en: 'This charge went through after we stopped holding the space. Nothing was booked with it, so all of it is refunded.',
      es: 'Este cargo se completó cuando el espacio ya no estaba apartado. No se reservó nada con él, así que se reembolsa completo.',
    },
    openPdf: { en: 'Open PDF', es: 'Abrir PDF' },
    stays_one: { en: 'Stay', es: 'Estancia' },
    stays_other: { en: '{{count}} stays', es: '{{count}} estancias' },
    showMore: { en: 'Show more ({{count}} left)', es: 'Mostrar más (faltan {{count}})' },
    moreStays: { en: '…and {{count}} more', es: '…y {{count}} más' },
  },
  statement: {
    title: { en: 'Monthly statement', es: 'Estado de cuenta' },
    month: { en: 'Month', es: 'Mes' },
    previousMonth: { en: 'Previous month', es: 'Mes anterior' },
    nextMonth: { en: 'Next month', es: 'Mes siguiente' },
    net: { en: 'Net total', es: 'Total neto' },
    charges: { en: 'Charges', es: 'Cargos' },
    refunds: { en: 'Refunds', es: 'Reembolsos' },
    returns: { en: 'Returned debits', es: 'Débitos devueltos' },
    empty: {
      en: 'No charges or refunds in {{month}}',
      es: 'No hay cargos ni reembolsos en {{month}}',
    },
    emptyHint: { en: 'Choose another month above.', es: 'Elige otro mes arriba.' },
    downloadCsv: { en: 'Download CSV', es: 'Descargar CSV' },
  },
});
