import { defineStrings } from '../defineStrings';

export const vessels = defineStrings({
  search: { en: 'Search vessel or voyage', es: 'Buscar buque o viaje' },
  phaseLabel: { en: 'Vessel status', es: 'Estado del buque' },
  phase: {
    en_route: { en: 'En route', es: 'En ruta' },
    at_port: { en: 'At port', es: 'En puerto' },
    arriving: { en: 'Arriving', es: 'Por llegar' },
    departing: { en: 'Departing', es: 'Por salir' },
  },
  phaseDescription: {
    en_route: { en: 'More than 24 h away', es: 'A más de 24 h' },
    at_port: { en: 'At berth', es: 'En el muelle' },
    arriving: { en: 'Due within 24 h', es: 'Llegan en 24 h' },
    departing: { en: 'Leaving within 12 h', es: 'Salen en 12 h' },
  },
  emptyPhase: {
    en_route: { en: 'No vessels en route', es: 'No hay buques en ruta' },
    at_port: { en: 'No vessels at port', es: 'No hay buques en puerto' },
    arriving: { en: 'No vessels arriving', es: 'No hay buques por llegar' },
    departing: { en: 'No vessels departing', es: 'No hay buques por salir' },
  },
  noMatch: { en: 'No vessel matches “{{search}}”', es: 'Ningún buque coincide con “{{search}}”' },
  noSchedule: {
    en: "The port hasn't published a vessel schedule yet.",
    es: 'El puerto aún no ha publicado el programa de buques.',
  },
  allMatches: { en: 'Matches in all lists', es: 'En todas las listas' },
  tryOtherPhase: {
    en: 'Try another list, or search by name.',
    es: 'Prueba otra lista o busca por nombre.',
  },
  voyage: { en: 'Voyage {{voyage}}', es: 'Viaje {{voyage}}' },
  berth: { en: 'Berth {{berth}}', es: 'Muelle {{berth}}' },
  noBerth: { en: 'No berth yet', es: 'Muelle por asignar' },
  eta: { en: 'ETA', es: 'Llegada prevista' },
  etd: { en: 'ETD', es: 'Salida prevista' },
  arrived: { en: 'Arrived', es: 'Llegó' },
  overdue: { en: 'Overdue', es: 'Con retraso' },
});
