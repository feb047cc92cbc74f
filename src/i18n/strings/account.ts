import { defineStrings } from '../defineStrings';

export const account = defineStrings({
  guest: {
    title: { en: 'Sign in to book parking', es: 'Inicia sesión para reservar' },
    message: {
      en: 'Reserve a space, join a waitlist and keep your receipts. Port conditions are open to everyone.',
      es: 'Reserva un espacio, únete a una lista de espera y guarda tus recibos. El estado del puerto está abierto a todos.',
    },
  },
  groups: {
    lot: { en: 'Run the lot', es: 'Operar el estacionamiento' },
    port: { en: 'Run the port', es: 'Administrar el puerto' },
    fleet: { en: 'Fleet', es: 'Flota' },
    parking: { en: 'My parking', es: 'Mi estacionamiento' },
    payments: { en: 'Payments', es: 'Pagos' },
  },
  support: { en: 'Contact support', es: 'Contactar a soporte' },
  supportFallback: { en: 'Write to {{email}}.', es: 'Escribe a {{email}}.' },
  signOut: {
    label: { en: 'Sign out', es: 'Cerrar sesión' },
    title: { en: 'Sign out?', es: '¿Cerrar sesión?' },
    message: {
      en: 'Your bookings stay as they are. This phone stops showing them and getting your notices.',
      es: 'Tus reservas no cambian. Este teléfono dejará de mostrarlas y de recibir tus avisos.',
    },
  },
  profile: {
    title: { en: 'Profile', es: 'Perfil' },
    truck: { en: 'Default truck', es: 'Camión habitual' },
    truckHint: {
      en: 'Filled in for you when you search and book.',
      es: 'Se completa solo cuando buscas y reservas.',
    },
    noEquipment: { en: 'No default', es: 'Ninguno' },
    credentials: { en: 'Sign-in details', es: 'Datos de acceso' },
    saved: { en: 'Profile saved.', es: 'Perfil guardado.' },
  },
  email: {
    title: { en: 'Change e-mail', es: 'Cambiar correo' },
    message: {
      en: "You sign in and get receipts at {{email}}. We'll send a code to the new address to confirm it.",
      es: 'Inicias sesión y recibes tus recibos en {{email}}. Enviaremos un código al correo nuevo para confirmarlo.',
    },
    label: { en: 'New e-mail', es: 'Correo nuevo' },
    saved: { en: 'E-mail changed.', es: 'Correo cambiado.' },
  },
  password: {
    change: { en: 'Change password', es: 'Cambiar contraseña' },
    set: { en: 'Set a password', es: 'Crear una contraseña' },
    none: {
      en: 'For now you sign in with a code by e-mail.',
      es: 'Por ahora entras con un código por correo.',
    },
    current: { en: 'Current password', es: 'Contraseña actual' },
  },
  deletion: {
    title: { en: 'Delete account', es: 'Eliminar cuenta' },
    blockedTitle: { en: 'Do this first', es: 'Primero haz esto' },
    blockers: {
      liveBookingCount_one: { en: '{{count}} open booking', es: '{{count}} reserva vigente' },
      liveBookingCount_other: { en: '{{count}} open bookings', es: '{{count}} reservas vigentes' },
      pendingRequestCount_one: {
        en: '{{count}} pending request',
        es: '{{count}} solicitud pendiente',
      },
      pendingRequestCount_other: {
        en: '{{count}} pending requests',
        es: '{{count}} solicitudes pendientes',
      },
      owedCents: { en: '{{amount}} owed', es: 'Debes {{amount}}' },
      unsettledPaymentCount_one: {
        en: '{{count}} payment in progress',
        es: '{{count}} pago en proceso',
      },
      unsettledPaymentCount_other: {
        en: '{{count}} payments in progress',
        es: '{{count}} pagos en proceso',
      },
      unsettledRefundCount_one: {
        en: '{{count}} refund on its way',
        es: '{{count}} reembolso en camino',
      },
      unsettledRefundCount_other: {
        en: '{{count}} refunds on their way',
        es: '{{count}} reembolsos en camino',
      },
      isLastStaffMember: {
        en: 'You are the only staff member',
        es: 'Eres el único miembro del personal',
      },
    },
    remedies: {
      liveBookingCount: {
        en: 'Cancel, or wait until the stay ends and the truck has left.',
        es: 'Cancela, o espera a que termine la estancia y salga el camión.',
      },
      pendingRequestCount: { en: 'Withdraw each request.', es: 'Retira cada solicitud.' },
      owedCents: {
        en: 'Open the unpaid booking and pay it.',
        es: 'Abre la reserva sin pagar y págala.',
      },
      unsettledPaymentCount: {
        en: 'Wait for the bank. This can take a few business days.',
        es: 'Espera al banco. Puede tardar unos días hábiles.',
      },
      unsettledRefundCount: {
        en: 'Wait until the money has been sent back.',
        es: 'Espera a que se te devuelva el dinero.',
      },
      isLastStaffMember: {
        en: 'Appoint someone to take over.',
        es: 'Nombra a alguien que te reemplace.',
      },
    },
    erasedTitle: { en: 'What is erased', es: 'Qué se borra' },
    erased: {
      en: 'Your name and contact details, saved payment methods, waitlist entries, notices and fleet roster, and the plates, drivers and references on past bookings.',
      es: 'Tu nombre y datos de contacto, tus métodos de pago, tus lugares en la lista de espera, tus avisos y tu flota, y las placas, conductores y referencias de tus reservas pasadas.',
    },
    keptTitle: { en: 'What the port keeps', es: 'Qué conserva el puerto' },
    kept: {
      en: "Payment records without your name, and proof that you authorized any bank debit. Save the receipts you need now: you won't be able to open them later.",
      es: 'Los registros de pago, sin tu nombre, y la prueba de que autorizaste cada débito bancario. Guarda ahora los recibos que necesites: después no podrás abrirlos.',
    },
    submit: { en: 'Delete my account', es: 'Eliminar mi cuenta' },
    confirmTitle: { en: 'Delete your account?', es: '¿Eliminar tu cuenta?' },
    confirmMessage: { en: "This can't be undone.", es: 'Esto no se puede deshacer.' },
    confirm: { en: 'Delete', es: 'Eliminar' },
    done: { en: 'Your account was deleted.', es: 'Se eliminó tu cuenta.' },
  },
});
