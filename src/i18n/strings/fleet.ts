import { defineStrings } from '../defineStrings';

export const fleet = defineStrings({
  title: { en: 'Fleet roster', es: 'Lista de la flota' },
  noMatches: { en: 'Nothing matches that search', es: 'Nada coincide con esa búsqueda' },
  saved: { en: '{{name}} saved.', es: 'Se guardó: {{name}}.' },
  remove: {
    action: { en: 'Remove from roster', es: 'Quitar de la lista' },
    title: { en: 'Remove {{name}}?', es: '¿Quitar a {{name}}?' },
    message: {
      en: 'Existing bookings stay as they are.',
      es: 'Las reservas existentes no cambian.',
    },
    done: { en: '{{name}} removed.', es: 'Se quitó: {{name}}.' },
  },
  trucks: {
    label: { en: 'Trucks', es: 'Camiones' },
    search: { en: 'Search plate or driver', es: 'Buscar placa o conductor' },
    add: { en: 'Add truck', es: 'Agregar camión' },
    edit: { en: 'Edit truck', es: 'Editar camión' },
    emptyTitle: { en: 'No trucks yet', es: 'Aún no hay camiones' },
    emptyDescription: {
      en: 'Add your trucks once, then book several in one checkout.',
      es: 'Agrega tus camiones una vez y reserva para varios en un solo pago.',
    },
    usualDriver: { en: 'Usual driver (optional)', es: 'Conductor habitual (opcional)' },
    usualDriverHint: {
      en: 'A new name is added to your drivers.',
      es: 'Un nombre nuevo se agrega a tus conductores.',
    },
    noDriver: { en: 'No usual driver', es: 'Sin conductor habitual' },
  },
  drivers: {
    label: { en: 'Drivers', es: 'Conductores' },
    search: { en: 'Search name or phone', es: 'Buscar nombre o teléfono' },
    add: { en: 'Add driver', es: 'Agregar conductor' },
    edit: { en: 'Edit driver', es: 'Editar conductor' },
    emptyTitle: { en: 'No drivers yet', es: 'Aún no hay conductores' },
    emptyDescription: {
      en: "Drivers don't need an account. Only you see this list.",
      es: 'Los conductores no necesitan cuenta. Solo tú ves esta lista.',
    },
    name: { en: 'Name', es: 'Nombre' },
    phone: { en: 'Phone (optional)', es: 'Teléfono (opcional)' },
    noPhone: { en: 'No phone', es: 'Sin teléfono' },
    call: { en: 'Call {{name}}', es: 'Llamar a {{name}}' },
  },
  picker: {
    count: { en: '{{count}} of up to {{max}}', es: '{{count}} de hasta {{max}}' },
    empty: {
      en: 'Choose the trucks to park. Each gets its own space and booking.',
      es: 'Elige los camiones. Cada uno tendrá su propio espacio y reserva.',
    },
    required: { en: 'Choose at least one truck.', es: 'Elige al menos un camión.' },
    choose: { en: 'Choose from roster', es: 'Elegir de la lista' },
    sheetTitle: { en: 'Choose trucks', es: 'Elegir camiones' },
    selectAll: { en: 'Select all', es: 'Elegir todos' },
    clear: { en: 'Clear', es: 'Quitar todos' },
    done: { en: 'Done ({{count}})', es: 'Listo ({{count}})' },
    limitReached: {
      en: 'One checkout takes up to {{max}} trucks. Book the rest in another.',
      es: 'Un pedido admite hasta {{max}} camiones. Reserva los demás en otro.',
    },
    moreTrucks: {
      en: '{{count}} more. Search to find a truck.',
      es: '{{count}} más. Busca para encontrar un camión.',
    },
    sizeNotTaken: {
      en: "This zone doesn't take this size.",
      es: 'Esta zona no admite este tamaño.',
    },
    overlap: {
      en: 'Already booked at this time, in order {{orderNo}}.',
      es: 'Ya tiene reserva en este horario, en el pedido {{orderNo}}.',
    },
    driver: { en: 'Driver', es: 'Conductor' },
    reference: { en: 'Load reference', es: 'Ref. de carga' },
    optional: { en: 'Optional', es: 'Opcional' },
    removeTruck: { en: 'Remove {{plate}}', es: 'Quitar {{plate}}' },
  },
});
