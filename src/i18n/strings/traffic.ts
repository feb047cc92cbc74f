import { defineStrings } from '../defineStrings';

export const traffic = defineStrings({
  title: { en: 'Traffic & weather', es: 'Tráfico y clima' },
  map: { en: 'Traffic map', es: 'Mapa de tráfico' },
  cameraPin: { en: 'Camera: {{name}}', es: 'Cámara: {{name}}' },
  locationPin: { en: 'Your location', es: 'Tu ubicación' },
  centerOnLocation: { en: 'Center on my location', es: 'Centrar en mi ubicación' },
  centerOnPort: { en: 'Center on the port', es: 'Centrar en el puerto' },
  noLocation: {
    en: 'Location unavailable. Showing the port.',
    es: 'Ubicación no disponible. Se muestra el puerto.',
  },
  flow: {
    free: { en: 'Moving', es: 'Fluido' },
    slow: { en: 'Slow', es: 'Lento' },
    jammed: { en: 'Jammed', es: 'Muy lento' },
    unknown: { en: 'No data', es: 'Sin datos' },
  },
  roads: { en: 'Road speeds', es: 'Velocidades' },
  slowestRoads: {
    en: 'The {{shown}} slowest of {{total}} roads',
    es: 'Las {{shown}} vías más lentas de {{total}}',
  },
  empty: { en: 'No road speeds reported yet', es: 'Aún no hay datos de tráfico' },
});
