import { defineStrings } from '../defineStrings';

export const shell = defineStrings({
  tabs: {
    Terminals: { en: 'Terminals', es: 'Terminales' },
    Vessels: { en: 'Vessels', es: 'Buques' },
    Traffic: { en: 'Traffic', es: 'Tráfico' },
    Parking: { en: 'Parking', es: 'Estacionar' },
    Account: { en: 'Account', es: 'Cuenta' },
  },
  roleRequired: {
    dispatcher: {
      en: 'This screen is for dispatchers.',
      es: 'Esta pantalla es para despachadores.',
    },
    staff: {
      en: 'This screen is for port staff.',
      es: 'Esta pantalla es para el personal del puerto.',
    },
  },
  sessionExpired: {
    en: 'Your session ended. Sign in again.',
    es: 'Tu sesión terminó. Inicia sesión de nuevo.',
  },
  crash: {
    title: { en: 'Something went wrong', es: 'Algo salió mal' },
    description: {
      en: 'Your bookings and payments are not affected.',
      es: 'Tus reservas y pagos no se ven afectados.',
    },
  },
  pushChannel: { en: 'Bookings and waitlist', es: 'Reservas y lista de espera' },
});
