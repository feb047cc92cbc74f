export { countFreeDates, getAvailability, type Availability } from './availability';
export { ParkingScreen } from './search/ParkingScreen';
export { resolveStay } from './stay/resolveStay';
export { toRecurrence } from './stay/stayFields';
export { StayPicker } from './stay/StayPicker';
export { StaySummary } from './stay/StaySummary';
export { useFullDatesText } from './useFullDatesText';
export { ZoneDetailScreen } from './zone/ZoneDetailScreen';
export { ModeBadge } from './ZoneBadges';
