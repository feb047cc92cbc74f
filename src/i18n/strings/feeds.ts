import { defineStrings } from '../defineStrings';

export const feeds = defineStrings({
  title: { en: 'Feed health', es: 'Estado de las fuentes' },
  commandSource: { en: 'File imports', es: 'Archivos importados' },
  lastDelivery: { en: 'Last delivery', es: 'Última entrega' },
  never: { en: 'None yet', es: 'Ninguna aún' },
  accepted: { en: 'Rows accepted', es: 'Filas aceptadas' },
  rejected: { en: 'Rows rejected', es: 'Filas rechazadas' },
  lastError: { en: 'Last error, {{age}}', es: 'Último error, {{age}}' },
  kind: {
    vessels: { en: 'Vessel schedule', es: 'Programa de buques' },
    weather: { en: 'Weather', es: 'Clima' },
    traffic: { en: 'Road speeds', es: 'Velocidad en las vías' },
    cameras: { en: 'Camera list', es: 'Lista de cámaras' },
    'gate-visits': { en: 'Gate visits', es: 'Entradas y salidas' },
    'terminal-times': { en: 'Terminal times', es: 'Tiempos de terminal' },
    snapshots: { en: 'Camera snapshots', es: 'Imágenes de cámaras' },
  },
  status: {
    ok: { en: 'Healthy', es: 'Al día' },
    partial: { en: 'Partial', es: 'Parcial' },
    stale: { en: 'Overdue', es: 'Atrasada' },
    failing: { en: 'Failing', es: 'Con fallas' },
    waiting: { en: 'Waiting', es: 'En espera' },
  },
  empty: {
    title: { en: 'No feeds yet', es: 'Aún no hay fuentes' },
    description: {
      en: "Ask the server's operator to create a feed key or import a file.",
      es: 'Pide a quien opera el servidor que cree una clave o importe un archivo.',
    },
  },
});
