import { defineStrings } from '../defineStrings';

export const common = defineStrings({
  back: { en: 'Back', es: 'Atrás' },
  cancel: { en: 'Cancel', es: 'Cancelar' },
  close: { en: 'Close', es: 'Cerrar' },
  done: { en: 'Done', es: 'Listo' },
  ok: { en: 'OK', es: 'Aceptar' },
  remove: { en: 'Remove', es: 'Quitar' },
  retry: { en: 'Try again', es: 'Reintentar' },
  save: { en: 'Save', es: 'Guardar' },
  share: { en: 'Share', es: 'Compartir' },
  signIn: { en: 'Sign in', es: 'Iniciar sesión' },
  choose: { en: 'Choose', es: 'Elegir' },
  clearSearch: { en: 'Clear search', es: 'Borrar búsqueda' },
  findParking: { en: 'Find parking', es: 'Buscar espacio' },
  viewBooking: { en: 'View booking', es: 'Ver reserva' },
  appNotOpened: {
    en: 'No app on this phone could open that.',
    es: 'Ninguna app de este teléfono pudo abrirlo.',
  },
  showText: { en: 'Show characters', es: 'Mostrar caracteres' },
  hideText: { en: 'Hide characters', es: 'Ocultar caracteres' },
  loading: { en: 'Loading', es: 'Cargando' },
  noData: { en: 'No data', es: 'Sin datos' },
  deletedAccount: { en: 'Deleted account', es: 'Cuenta eliminada' },
  stale: { en: 'Stale', es: 'Desactualizado' },
  offline: { en: 'Offline', es: 'Sin conexión' },
  offlineUpdated: { en: 'Offline — updated {{time}}', es: 'Sin conexión — actualizado {{time}}' },
  refreshFailed: {
    en: "Couldn't refresh. This may be out of date.",
    es: 'No se pudo actualizar. Estos datos pueden no estar al día.',
  },
  portTimeNote: {
    en: 'Times are in port time ({{zone}}).',
    es: 'Horarios en hora del puerto ({{zone}}).',
  },
  discard: {
    title: { en: 'Discard changes?', es: '¿Descartar los cambios?' },
    message: { en: "What you entered won't be saved.", es: 'Lo que escribiste no se guardará.' },
    confirm: { en: 'Discard', es: 'Descartar' },
    cancel: { en: 'Keep editing', es: 'Seguir editando' },
  },
});
