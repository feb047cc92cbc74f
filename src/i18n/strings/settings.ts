import { defineStrings } from '../defineStrings';

export const settings = defineStrings({
  title: { en: 'Settings', es: 'Ajustes' },
  guestSummary: { en: 'Language, units and theme', es: 'Idioma, unidades y tema' },
  summary: { en: 'Language, units, theme and notices', es: 'Idioma, unidades, tema y avisos' },
  language: { en: 'Language', es: 'Idioma' },
  units: {
    label: { en: 'Units', es: 'Unidades' },
    imperial: { en: '°F, miles', es: '°F, millas' },
    metric: { en: '°C, kilometers', es: '°C, kilómetros' },
  },
  theme: {
    label: { en: 'Theme', es: 'Tema' },
    system: { en: 'System', es: 'Sistema' },
    light: { en: 'Light', es: 'Claro' },
    dark: { en: 'Dark', es: 'Oscuro' },
  },
  notices: {
    title: { en: 'Push and e-mail notices', es: 'Notificaciones y correos' },
    inboxNote: {
      en: 'You can always read every notice in the app.',
      es: 'Siempre puedes leer todos los avisos en la app.',
    },
    waitlist: {
      label: { en: 'Waitlist offers', es: 'Ofertas de la lista de espera' },
      description: { en: 'When a space opens for you', es: 'Cuando se libera un espacio para ti' },
    },
    bookingStatus: {
      label: { en: 'Booking updates', es: 'Cambios en tus reservas' },
      description: {
        en: 'Confirmations, decisions and payments',
        es: 'Confirmaciones, decisiones y pagos',
      },
    },
    reminders: {
      label: { en: 'Reminders', es: 'Recordatorios' },
      description: {
        en: 'Before a stay starts and ends',
        es: 'Antes de que empiece y termine una estancia',
      },
    },
  },
  profile: {
    label: { en: 'Profile and default truck', es: 'Perfil y camión habitual' },
    description: {
      en: 'Plate, equipment, e-mail and password',
      es: 'Placa, equipo, correo y contraseña',
    },
  },
});
