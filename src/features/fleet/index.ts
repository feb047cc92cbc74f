export { FleetTruckPicker } from './picker/FleetTruckPicker';
export type { FleetTruck } from './picker/selection';
export { FleetRosterScreen } from './roster/FleetRosterScreen';
