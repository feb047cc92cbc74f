import { defineStrings } from '../defineStrings';

export const cameras = defineStrings({
  title: { en: 'Cameras', es: 'Cámaras' },
  unavailable: { en: 'Camera unavailable', es: 'Cámara no disponible' },
  snapshot: { en: 'Snapshot from {{name}}', es: 'Imagen de {{name}}' },
  fullScreen: { en: 'View full screen', es: 'Ver en pantalla completa' },
  previous: { en: 'Previous camera', es: 'Cámara anterior' },
  next: { en: 'Next camera', es: 'Cámara siguiente' },
  position: { en: '{{number}} of {{total}}', es: '{{number}} de {{total}}' },
  zoom: { en: 'Zoom in or out', es: 'Acercar o alejar' },
});
