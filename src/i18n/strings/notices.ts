import { defineStrings } from '../defineStrings';

export const notices = defineStrings({
  title: { en: 'Notices', es: 'Avisos' },
  unread: { en: 'New', es: 'Nuevo' },
  empty: {
    title: { en: 'No notices yet', es: 'Aún no hay avisos' },
    description: {
      en: 'Waitlist offers, booking updates and reminders will show here.',
      es: 'Aquí verás ofertas de la lista de espera, novedades de tus reservas y recordatorios.',
    },
  },
  pushDenied: {
    title: { en: 'Notifications are off', es: 'Las notificaciones están desactivadas' },
    message: {
      en: "This phone won't alert you when a space opens. Offers still show in your waitlist.",
      es: 'Este teléfono no te avisará cuando se libere un espacio. Las ofertas seguirán en tu lista de espera.',
    },
    action: { en: 'Open phone settings', es: 'Abrir ajustes del teléfono' },
  },
  pushPrompt: {
    message: {
      en: 'Get your space number and reminders without opening the app.',
      es: 'Recibe tu número de espacio y recordatorios sin abrir la app.',
    },
    action: { en: 'Turn on notifications', es: 'Activar notificaciones' },
  },
});
