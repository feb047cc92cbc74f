export { ApprovalsScreen } from './approvals/ApprovalsScreen';
export { PendingApprovalBadge, usePendingApprovalCount } from './approvals/pendingCount';
export { OwedBookingsScreen } from './bookings/OwedBookingsScreen';
export { StaffBookingScreen } from './bookings/StaffBookingScreen';
export { GateScreen } from './gate/GateScreen';
export { ZoneEditorScreen } from './zones/editor/ZoneEditorScreen';
export { StaffZoneScreen } from './zones/StaffZoneScreen';
export { StaffZonesScreen } from './zones/StaffZonesScreen';
export { ZoneClosureScreen } from './zones/ZoneClosureScreen';
