import { defineStrings } from '../defineStrings';

export const bookingAlerts = defineStrings({
  overstayTitle: { en: 'Your time is up', es: 'Se acabó tu tiempo' },
  overstay: {
    en: 'Your truck is still checked in, and others may be waiting for its space. Check out at the gate now.',
    es: 'Tu camión sigue dentro y otros pueden estar esperando su espacio. Registra ya tu salida en la caseta.',
  },
  owedTitle: { en: '{{amount}} is owed', es: 'Debes {{amount}}' },
  owed: {
    en: 'Your bank returned the debit for this stay.',
    es: 'Tu banco devolvió el débito de esta estancia.',
  },
  owedBeforeStart: {
    en: 'Your bank returned the debit. Pay before the stay starts, or it will be cancelled.',
    es: 'Tu banco devolvió el débito. Paga antes de que empiece la estancia o se cancelará.',
  },
  chargeFailedTitle: { en: "We couldn't charge you", es: 'No pudimos cobrarte' },
  chargeFailed: {
    en: 'Give another payment method so that the port can approve this request.',
    es: 'Indica otro método de pago para que el puerto pueda aprobar esta solicitud.',
  },
  rejectedTitle: { en: "The port's reason", es: 'Motivo del puerto' },
  endingSoon: { en: 'Your stay ends in {{duration}}.', es: 'Tu estancia termina en {{duration}}.' },
  pending: {
    en: 'The port is reviewing this request. You pay only if it is approved.',
    es: 'El puerto está revisando esta solicitud. Solo pagas si la aprueba.',
  },
  expired: {
    en: "This request wasn't approved before its start.",
    es: 'Esta solicitud no se aprobó antes de su inicio.',
  },
  extensionPending: {
    en: 'Your extension is waiting for approval. Requested end: {{end}}.',
    es: 'Tu extensión espera aprobación. Fin solicitado: {{end}}.',
  },
  isExtension: {
    en: 'This is a request to extend another booking.',
    es: 'Esta solicitud extiende otra reserva.',
  },
  viewRequest: { en: 'View request', es: 'Ver solicitud' },
});
