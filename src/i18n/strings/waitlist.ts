import { defineStrings } from '../defineStrings';

export const waitlist = defineStrings({
  title: { en: 'Waitlist', es: 'Lista de espera' },
  open: { en: 'Waiting for', es: 'En espera' },
  ended: { en: 'Recently ended', es: 'Finalizadas hace poco' },
  usage: { en: '{{used}} of {{max}} allowed', es: '{{used}} de {{max}} permitidas' },
  anyZone: { en: 'Any matching zone', es: 'Cualquier zona compatible' },
  explanation: {
    en: "When a space opens and it's your turn, we notify you and hold it for {{minutes}} minutes.",
    es: 'Cuando se libere un espacio y sea tu turno, te avisamos y lo apartamos {{minutes}} minutos.',
  },
  statuses: {
    waiting: { en: '#{{position}} in line', es: 'N.º {{position}} en la fila' },
    claimed: { en: 'Claimed', es: 'Aceptada' },
    expired: { en: 'Expired', es: 'Vencida' },
    left: { en: 'You left', es: 'Saliste' },
  },
  empty: {
    title: { en: "You're not waiting for a space", es: 'No estás esperando ningún espacio' },
    description: {
      en: "When a zone is full, join its waitlist and we'll tell you as soon as a space opens.",
      es: 'Si una zona está llena, únete a su lista de espera y te avisaremos cuando se libere un espacio.',
    },
  },
  offer: {
    held: { en: 'A space is held for you', es: 'Espacio apartado' },
    deadline: { en: 'Claim it by {{time}}', es: 'Hora límite: {{time}}' },
    remaining: { en: 'min left', es: 'min restantes' },
    claim: { en: 'Claim space', es: 'Tomar espacio' },
    claimed: { en: 'This offer is already claimed.', es: 'Ya aceptaste esta oferta.' },
    ended: { en: 'This offer has ended', es: 'Esta oferta terminó' },
    endedMessage: {
      en: 'The space is no longer held for you.',
      es: 'El espacio ya no está apartado para ti.',
    },
  },
  leave: {
    action: { en: 'Leave', es: 'Salir' },
    cancel: { en: 'Stay in line', es: 'Seguir en fila' },
    title: { en: 'Leave the waitlist?', es: '¿Salir de la lista de espera?' },
    waiting: { en: "You'll lose your place in line.", es: 'Perderás tu lugar en la fila.' },
    offered: {
      en: 'The space held for you goes to the next driver.',
      es: 'El espacio apartado pasará al siguiente conductor.',
    },
  },
  join: {
    title: { en: 'Join waitlist', es: 'Unirse a la lista de espera' },
    expiry: { en: 'In line until {{time}}', es: 'En fila hasta el {{time}}' },
    free: { en: 'Joining is free', es: 'Unirse es gratis' },
    joined: { en: "You're on the waitlist.", es: 'Ya estás en la lista de espera.' },
    manage: { en: 'Open your waitlist', es: 'Abrir tu lista de espera' },
    spaceOpened: { en: 'No need to wait', es: 'No hace falta esperar' },
    bookNow: { en: 'Book now', es: 'Reservar' },
    zoneMismatch: {
      en: "This zone doesn't take your equipment and power. Change them in the search and try again.",
      es: 'Esta zona no admite tu equipo y tu toma. Cámbialos en la búsqueda e inténtalo de nuevo.',
    },
  },
  autoBook: {
    label: { en: 'Book it for me', es: 'Reservar por mí' },
    description: {
      en: "Driving or asleep? We book and charge the space for you, so you don't miss it.",
      es: '¿Manejando o durmiendo? Reservamos y cobramos el espacio para que no lo pierdas.',
    },
    limit: { en: 'Price limit, with tax', es: 'Precio máximo, con impuesto' },
    limitOption_one: {
      en: '{{limit}} · covers {{count}} zone',
      es: '{{limit}} · cubre {{count}} zona',
    },
    limitOption_other: {
      en: '{{limit}} · covers {{count}} zones',
      es: '{{limit}} · cubre {{count}} zonas',
    },
    terms: {
      en: "You're never charged more than this. If the price is higher or the payment fails, you get the usual offer. A booking made after the zone's cancellation window closes can't be cancelled.",
      es: 'Nunca se te cobra más. Si el precio es mayor o el pago falla, recibes la oferta normal. Una reserva hecha después del plazo de cancelación de la zona no se puede cancelar.',
    },
    needsMethod: {
      en: 'This needs a saved card or bank account.',
      es: 'Necesitas una tarjeta o cuenta bancaria guardada.',
    },
    addMethod: { en: 'Add a payment method', es: 'Agregar un método de pago' },
    summary: {
      en: "We'll book it for {{plate}}, up to {{limit}}",
      es: 'Lo reservaremos para {{plate}}, hasta {{limit}}',
    },
  },
});
