import { defineStrings } from '../defineStrings';

export const extension = defineStrings({
  currentEnd: { en: 'Current end', es: 'Fin actual' },
  newEnd: { en: 'New end', es: 'Nuevo fin' },
  choiceLabel: { en: 'How much longer?', es: '¿Cuánto tiempo más?' },
  custom: { en: 'Choose an end', es: 'Elegir el fin' },
  extraTime: { en: '{{duration}} more', es: '{{duration}} más' },
  priceNote: {
    en: 'The price of the whole stay, less what you paid. You keep your space.',
    es: 'Es el precio de toda la estancia menos lo que pagaste. Conservas tu espacio.',
  },
  freeNote: {
    en: 'What you paid already covers this time. You keep your space.',
    es: 'Lo que pagaste ya cubre este tiempo. Conservas tu espacio.',
  },
  fullTitle: { en: 'The zone is full then', es: 'La zona está llena a esa hora' },
  full: {
    en: 'Try a shorter extension, or book another zone.',
    es: 'Prueba una extensión más corta o reserva en otra zona.',
  },
  needsApproval: {
    en: 'The port approves extensions in this zone. Until it does, your stay ends as booked.',
    es: 'El puerto aprueba las extensiones en esta zona. Mientras tanto, tu estancia termina a la hora reservada.',
  },
  confirm: { en: 'Confirm extension', es: 'Confirmar extensión' },
  pay: { en: 'Pay {{amount}} and extend', es: 'Pagar {{amount}} y extender' },
  request: { en: 'Request extension', es: 'Solicitar extensión' },
  done: { en: 'Your stay is extended.', es: 'Tu estancia quedó extendida.' },
  requested: { en: 'Extension requested.', es: 'Extensión solicitada.' },
});
