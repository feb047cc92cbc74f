import type { ComponentType } from 'react';
import type { Access } from '@/contract/endpoint';
import * as auth from '@/src/features/auth';
import * as fleet from '@/src/features/fleet';
import * as notices from '@/src/features/notices';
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

  // Parking

  // Bookings

  // Waitlist and notices
  Inbox: { component: notices.InboxScreen, path: 'notices', access: 'user' },

  // Account

  // Payments

  // Fleet
  FleetRoster: { component: fleet.FleetRosterScreen, path: 'fleet', access: 'dispatcher' },

  // Staff
};
