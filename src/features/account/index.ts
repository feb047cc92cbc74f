export { DeleteAccountScreen } from './deletion/DeleteAccountScreen';
export { AccountScreen } from './menu/AccountScreen';
export { ChangeEmailScreen } from './profile/ChangeEmailScreen';
export { ChangePasswordScreen } from './profile/ChangePasswordScreen';
export { ProfileScreen } from './profile/ProfileScreen';
export { SettingsScreen } from './settings/SettingsScreen';
export { useProfileSync } from './useProfileSync';
