import type { ComponentType } from 'react';
import type { Access } from '@/contract/endpoint';
import * as account from '@/src/features/account';
import * as auth from '@/src/features/auth';
import * as bookings from '@/src/features/bookings';
import * as cameras from '@/src/features/cameras';
import * as checkout from '@/src/features/checkout';
import * as feeds from '@/src/features/feeds';
import * as fleet from '@/src/features/fleet';
import * as lot from '@/src/features/lot';
import * as notices from '@/src/features/notices';
import * as parking from '@/src/features/parking';
import * as payments from '@/src/features/payments';
import * as staff from '@/src/features/staff';
import * as terminals from '@/src/features/terminals';
import * as waitlist from '@/src/features/waitlist';
import type { ScreenProps, StackParams } from '@/src/navigation/routes';

export type StackScreenName = Exclude<keyof StackParams, 'Tabs'>;

export type StackScreens = {
  [Name in StackScreenName]: {
    component: ComponentType<ScreenProps<Name>>;
    /** The screen's link, with `:name` params. Other params go in the query string. */
    path: string;
    access: Access;
  };
};

/** The screens that cover the tab bar. */
export const STACK_SCREENS: StackScreens = {
  // Sign-in
  SignIn: { component: auth.SignInScreen, path: 'sign-in', access: 'guest' },
  SignUp: { component: auth.SignUpScreen, path: 'sign-up', access: 'guest' },
  ResetPassword: { component: auth.ResetPasswordScreen, path: 'reset-password', access: 'guest' },

  // Live port
  TerminalDetail: {
    component: terminals.TerminalDetailScreen,
    path: 'terminals/:terminalId',
    access: 'guest',
  },
  Camera: { component: cameras.CameraScreen, path: 'cameras/:cameraId', access: 'guest' },
  StaffTerminals: {
    component: terminals.StaffTerminalsScreen,
    path: 'staff/terminals',
    access: 'staff',
  },
  TerminalEditor: {
    component: terminals.TerminalEditorScreen,
    path: 'staff/terminals/edit',
    access: 'staff',
  },
  TerminalNotice: {
    component: terminals.TerminalNoticeScreen,
    path: 'staff/terminals/:terminalId/notice',
    access: 'staff',
  },
  FeedHealth: { component: feeds.FeedHealthScreen, path: 'staff/feeds', access: 'staff' },

  // Parking
  ZoneDetail: { component: parking.ZoneDetailScreen, path: 'zones/:zoneId', access: 'guest' },
  Checkout: { component: checkout.CheckoutScreen, path: 'zones/:zoneId/checkout', access: 'user' },

  // Bookings
  Bookings: { component: bookings.BookingsScreen, path: 'bookings', access: 'user' },
  BookingDetail: {
    component: bookings.BookingDetailScreen,
    path: 'bookings/:bookingId',
    access: 'user',
  },
  ExtendBooking: {
    component: bookings.ExtendBookingScreen,
    path: 'bookings/:bookingId/extend',
    access: 'user',
  },
  AmountDue: {
    component: bookings.AmountDueScreen,
    path: 'bookings/:bookingId/pay',
    access: 'user',
  },

  // Waitlist and notices
  Waitlist: { component: waitlist.WaitlistScreen, path: 'waitlist', access: 'user' },
  JoinWaitlist: { component: waitlist.JoinWaitlistScreen, path: 'waitlist/join', access: 'user' },
  Inbox: { component: notices.InboxScreen, path: 'notices', access: 'user' },

  // Account
  Profile: { component: account.ProfileScreen, path: 'profile', access: 'user' },
  ChangeEmail: { component: account.ChangeEmailScreen, path: 'profile/email', access: 'user' },
  ChangePassword: {
    component: account.ChangePasswordScreen,
    path: 'profile/password',
    access: 'user',
  },
  Settings: { component: account.SettingsScreen, path: 'settings', access: 'guest' },
  DeleteAccount: { component: account.DeleteAccountScreen, path: 'delete-account', access: 'user' },

  // Payments
  PaymentMethods: {
    component: payments.PaymentMethodsScreen,
    path: 'payment-methods',
    access: 'user',
  },
  AddPaymentMethod: {
    component: payments.AddPaymentMethodScreen,
    path: 'payment-methods/new',
    access: 'user',
  },
  PaymentHistory: { component: payments.PaymentHistoryScreen, path: 'payments', access: 'user' },
  Receipt: { component: payments.ReceiptScreen, path: 'payments/:paymentId', access: 'user' },
  Statement: { component: payments.StatementScreen, path: 'statement', access: 'dispatcher' },

  // Fleet
  FleetRoster: { component: fleet.FleetRosterScreen, path: 'fleet', access: 'dispatcher' },

  // Lot
  Approvals: { component: lot.ApprovalsScreen, path: 'staff/approvals', access: 'staff' },
  Gate: { component: lot.GateScreen, path: 'staff/gate', access: 'staff' },
  StaffBooking: {
    component: lot.StaffBookingScreen,
    path: 'staff/bookings/:bookingId',
    access: 'staff',
  },
  OwedBookings: { component: lot.OwedBookingsScreen, path: 'staff/owed', access: 'staff' },
  StaffZones: { component: lot.StaffZonesScreen, path: 'staff/zones', access: 'staff' },
  ZoneEditor: { component: lot.ZoneEditorScreen, path: 'staff/zones/edit', access: 'staff' },
  StaffZone: { component: lot.StaffZoneScreen, path: 'staff/zones/:zoneId', access: 'staff' },
  ZoneClosure: {
    component: lot.ZoneClosureScreen,
    path: 'staff/zones/:zoneId/closure',
    access: 'staff',
  },

  // Staff
  StaffMembers: { component: staff.StaffMembersScreen, path: 'staff/members', access: 'staff' },
  StaffActions: { component: staff.StaffActionsScreen, path: 'staff/actions', access: 'staff' },
};
