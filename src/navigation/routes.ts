import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BookingTab } from '@/contract/bookings';
import type { EquipmentSize, PowerType } from '@/contract/primitives';
import type { Recurrence } from '@/contract/rules/series';

// Params are flat strings, so that every screen can be restored from its URL.

export type TabParams = {
  Terminals: undefined;
  Vessels: undefined;
  Traffic: undefined;
  Parking: undefined;
  Account: undefined;
};

/** ISO 8601 instants. With `freq` and `until`, they are the first stay of a series. */
export type StayParams = { start: string; end: string } & Partial<Recurrence>;

type TruckParams = { equipment: EquipmentSize; power: PowerType; plate?: string };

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
  /** Shows the offer made to `waitlistEntryId`, and otherwise the stay of the current search. */
  ZoneDetail: { zoneId: string; waitlistEntryId?: string } & Partial<TruckParams>;
  /** `skipDates` is comma-separated. */
  Checkout: { zoneId: string; waitlistEntryId?: string; skipDates?: string } & StayParams &
    TruckParams;

  // Bookings
  Bookings: { tab?: BookingTab } | undefined;
  BookingDetail: { bookingId: string };
  ExtendBooking: { bookingId: string };
  AmountDue: { bookingId: string };

  // Waitlist and notices
  Waitlist: undefined;
  /** Without `zoneId`, the entry waits for any matching zone. */
  JoinWaitlist: { zoneId?: string; start: string; end: string } & TruckParams;
  Inbox: undefined;

  // Account
  Profile: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  Settings: undefined;
  DeleteAccount: undefined;

  // Payments
  PaymentMethods: undefined;
  AddPaymentMethod: undefined;
  PaymentHistory: undefined;
  Receipt: { paymentId: string };
  Statement: undefined;

  // Fleet
  FleetRoster: undefined;

  // Lot
  Approvals: undefined;
  Gate: undefined;
  StaffBooking: { bookingId: string };
  OwedBookings: undefined;
  StaffZones: undefined;
  StaffZone: { zoneId: string };
  ZoneEditor: { zoneId: string } | undefined;
  ZoneClosure: { zoneId: string };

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
