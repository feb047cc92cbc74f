import { defineStrings } from '../defineStrings';

export const zoneEditor = defineStrings({
  newTitle: { en: 'New zone', es: 'Nueva zona' },
  editTitle: { en: 'Edit zone', es: 'Editar zona' },
  saved: { en: 'Zone saved.', es: 'Zona guardada.' },
  hasErrors: { en: 'Some fields need fixing.', es: 'Hay campos por corregir.' },
  name: { en: 'Name', es: 'Nombre' },
  spaces: { en: 'Spaces', es: 'Espacios' },
  spacesNote: {
    en: "Every space takes all of the zone's sizes and power types. A lot with 20 reefer plugs and 200 plain spaces is two zones.",
    es: 'Cada espacio admite todos los equipos y tomas de la zona. Un patio con 20 tomas para refrigerados y 200 espacios sin toma son dos zonas.',
  },
  totalSpaces: { en: 'Number of spaces', es: 'Número de espacios' },
  powerHint: {
    en: "Include “No power” to take trucks that don't plug in.",
    es: 'Incluye “Sin toma” para admitir camiones que no se conectan.',
  },
  terms: { en: 'Price and booking', es: 'Precio y reservas' },
  termsNote: {
    en: 'Before tax. Existing bookings keep their price and deadline.',
    es: 'Antes de impuesto. Las reservas ya hechas conservan su precio y su plazo.',
  },
  hourlyRate: { en: 'Hourly rate ($)', es: 'Por hora ($)' },
  dailyCap: { en: 'Daily cap ($)', es: 'Tope diario ($)' },
  mode: { en: 'Booking mode', es: 'Tipo de reserva' },
  cancelWindow: { en: 'Cancellation window (hours)', es: 'Plazo de cancelación (horas)' },
  cancelWindowHint: {
    en: 'Drivers can cancel until this long before the start.',
    es: 'Se puede cancelar hasta este tiempo antes del inicio.',
  },
  driverInfo: { en: 'For drivers (optional)', es: 'Para conductores (opcional)' },
  amenities: { en: 'Amenities', es: 'Servicios' },
  rules: { en: 'Rules in English', es: 'Reglas en inglés' },
  rulesHint: { en: 'One rule per line.', es: 'Una regla por línea.' },
  rulesEs: { en: 'Rules in Spanish', es: 'Reglas en español' },
  rulesEsHint: {
    en: 'If empty, the English rules are shown.',
    es: 'Si queda vacío, se muestran las reglas en inglés.',
  },
  outline: {
    title: { en: 'Outline', es: 'Contorno' },
    hint: {
      en: 'Tap the map at each corner of the lot, in order.',
      es: 'Toca el mapa en cada esquina del patio, en orden.',
    },
    corner: { en: 'Corner {{number}}', es: 'Esquina {{number}}' },
    undo: { en: 'Remove last corner', es: 'Quitar la última esquina' },
    clear: { en: 'Remove all corners', es: 'Quitar todas las esquinas' },
    redraw: { en: 'Redraw outline', es: 'Volver a dibujar' },
    keep: { en: 'Keep the saved outline', es: 'Conservar el contorno' },
  },
  rectangle: {
    title: { en: 'Use coordinates', es: 'Usar coordenadas' },
    intro: {
      en: "Draws a rectangle around the lot's center.",
      es: 'Dibuja un rectángulo alrededor del centro del patio.',
    },
    lat: { en: 'Latitude', es: 'Latitud' },
    lon: { en: 'Longitude', es: 'Longitud' },
    example: { en: 'Such as {{value}}', es: 'Por ejemplo, {{value}}' },
    eastWest: { en: 'East–west ({{unit}})', es: 'Este–oeste ({{unit}})' },
    northSouth: { en: 'North–south ({{unit}})', es: 'Norte–sur ({{unit}})' },
    submit: { en: 'Draw rectangle', es: 'Dibujar rectángulo' },
  },
});
