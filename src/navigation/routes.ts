import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// Params are flat strings, so that every screen can be restored from its URL.

export type TabParams = {
  Terminals: undefined;
  Vessels: undefined;
  Traffic: undefined;
  Parking: undefined;
  Account: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // Sign-in
  /** `next` names the screen to open afterwards, and the other params are passed to it. */
  SignIn: { next?: string; [param: string]: unknown } | undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;

  // Live port
  TerminalDetail: { terminalId: string };
  /** Without `terminalId`, the camera is a traffic camera. */
  Camera: { cameraId: string; terminalId?: string };
  StaffTerminals: undefined;
  TerminalEditor: { terminalId: string } | undefined;
  TerminalNotice: { terminalId: string };
  FeedHealth: undefined;

  // Parking

  // Bookings

  // Waitlist and notices
  Inbox: undefined;

  // Account
  Profile: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Settings: undefined;
  DeleteAccount: undefined;

  // Payments

  // Fleet
  FleetRoster: undefined;

  // Staff
  StaffMembers: undefined;
  StaffActions: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
