import { defineStrings } from '../defineStrings';

export const approvals = defineStrings({
  title: { en: 'Approvals', es: 'Aprobaciones' },
  summary_one: { en: '{{count}} request is waiting.', es: '{{count}} solicitud pendiente.' },
  summary_other: {
    en: '{{count}} requests, soonest start first.',
    es: '{{count}} solicitudes, por orden de inicio.',
  },
  empty: {
    title: { en: 'No requests to review', es: 'No hay solicitudes por revisar' },
    description: {
      en: 'Requests for zones that need approval show here.',
      es: 'Aquí aparecen las solicitudes de zonas con aprobación.',
    },
  },
  startsIn: { en: 'Starts in {{duration}}', es: 'Empieza en {{duration}}' },
  trucks: { en: '{{count}} trucks', es: '{{count}} camiones' },
  stays_one: { en: '{{count}} stay', es: '{{count}} estancia' },
  stays_other: { en: '{{count}} stays', es: '{{count}} estancias' },
  plates_one: { en: 'Plate', es: 'Placa' },
  plates_other: { en: 'Plates', es: 'Placas' },
  needsMethod: { en: 'Charge failed', es: 'Falló el cobro' },
  approve: { en: 'Approve', es: 'Aprobar' },
  approved: { en: '{{orderNo}} approved.', es: '{{orderNo}} aprobada.' },
  reject: { en: 'Reject', es: 'Rechazar' },
  rejectRequest: { en: 'Reject request', es: 'Rechazar solicitud' },
  rejectNote_one: {
    en: 'The space is released and nothing is charged.',
    es: 'El espacio queda libre y no se cobra nada.',
  },
  rejectNote_other: {
    en: 'All {{count}} stays are rejected and nothing is charged.',
    es: 'Se rechazan las {{count}} estancias y no se cobra nada.',
  },
  rejected: { en: '{{orderNo}} rejected.', es: '{{orderNo}} rechazada.' },
  notApproved: { en: 'Not approved', es: 'No se aprobó' },
  chargeFailed: {
    title: { en: 'The charge failed', es: 'Falló el cobro' },
    message: {
      en: 'The request is still pending. We asked the customer for another payment method; approve it again once they give one.',
      es: 'La solicitud sigue pendiente. Pedimos al cliente otro método de pago; vuelve a aprobarla cuando lo indique.',
    },
  },
  alreadyDecided: {
    title: { en: 'No longer pending', es: 'Ya no está pendiente' },
    message: {
      en: 'A colleague decided this request first, the customer withdrew it, or it expired.',
      es: 'Otra persona la resolvió antes, el cliente la retiró o ya venció.',
    },
  },
  unknownOutcome: {
    title: { en: 'Not confirmed yet', es: 'Aún sin confirmar' },
    message: {
      en: 'If the charge went through, the request will leave this list. Approving it again never charges twice.',
      es: 'Si el cobro se completó, la solicitud saldrá de esta lista. Aprobarla otra vez nunca cobra dos veces.',
    },
  },
});
