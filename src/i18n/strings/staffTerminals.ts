import { defineStrings } from '../defineStrings';

export const staffTerminals = defineStrings({
  title: { en: 'Manage terminals', es: 'Administrar terminales' },
  empty: {
    en: 'Add a terminal so that its feed has somewhere to report.',
    es: 'Agrega una terminal para poder recibir sus datos.',
  },
  add: { en: 'Add terminal', es: 'Agregar terminal' },
  edit: { en: 'Edit', es: 'Editar' },
  editor: {
    newTitle: { en: 'New terminal', es: 'Nueva terminal' },
    editTitle: { en: 'Edit terminal', es: 'Editar terminal' },
    saved: { en: 'Terminal saved.', es: 'Terminal guardada.' },
    name: { en: 'Name', es: 'Nombre' },
    code: { en: 'Code (optional)', es: 'Código (opcional)' },
    codeHint: {
      en: 'Feeds can use it in place of the name.',
      es: 'Las fuentes de datos pueden usarlo en lugar del nombre.',
    },
    thresholds: { en: 'Status thresholds', es: 'Límites de estado' },
    thresholdsHint: {
      en: 'Minutes of pre-gate wait plus turn time.',
      es: 'Minutos en la fila más minutos en la terminal.',
    },
    busyAbove: { en: 'Busy above', es: 'Con demora tras' },
    severeAbove: { en: 'Severe above', es: 'Saturada tras' },
    position: { en: 'Gate position', es: 'Ubicación de la entrada' },
    coordinates: { en: 'Latitude, longitude (optional)', es: 'Latitud, longitud (opcional)' },
    coordinatesHint: {
      en: 'Tap the map or paste coordinates. Drivers get directions to this point.',
      es: 'Toca el mapa o pega las coordenadas. Los conductores llegarán a este punto.',
    },
  },
  shifts: {
    none: {
      en: 'With no shifts, the gate counts as always open.',
      es: 'Sin turnos, la entrada se considera siempre abierta.',
    },
    title: { en: 'Shift {{number}}', es: 'Turno {{number}}' },
    add: { en: 'Add shift', es: 'Agregar turno' },
    remove: { en: 'Remove shift {{number}}', es: 'Quitar turno {{number}}' },
    days: { en: 'Days', es: 'Días' },
    opens: { en: 'Opens', es: 'Abre' },
    closes: { en: 'Closes', es: 'Cierra' },
    nextDay: { en: 'The next day', es: 'Al día siguiente' },
  },
  notice: {
    title: { en: 'Terminal notice', es: 'Aviso de terminal' },
    post: { en: 'Post notice', es: 'Publicar aviso' },
    edit: { en: 'Edit notice', es: 'Editar aviso' },
    clear: { en: 'Clear notice', es: 'Quitar aviso' },
    posted: { en: 'Notice posted.', es: 'Aviso publicado.' },
    cleared: { en: 'Notice cleared.', es: 'Aviso quitado.' },
    text: { en: 'Message', es: 'Mensaje en inglés' },
    textEs: { en: 'Message in Spanish (optional)', es: 'Mensaje en español (opcional)' },
    status: { en: 'Status during gate hours', es: 'Estado durante el horario de entrada' },
    automatic: { en: 'Automatic', es: 'Automático' },
    expiryDate: { en: 'Expires on', es: 'Vence el' },
    expiryTime: { en: 'Expires at', es: 'Vence a las' },
  },
});
