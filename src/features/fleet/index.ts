export { formatPhone } from '@/src/i18n/formatPhone';
export { FleetTruckPicker } from './picker/FleetTruckPicker';
export type { FleetTruck } from './picker/selection';
export { FleetRosterScreen } from './roster/FleetRosterScreen';
