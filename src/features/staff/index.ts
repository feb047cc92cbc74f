export { StaffActionsScreen } from './StaffActionsScreen';
export { StaffMembersScreen } from './StaffMembersScreen';
