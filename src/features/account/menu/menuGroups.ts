import type { ParseKeys } from 'i18next';
import type { Role } from '@/contract/users';
import type { IconName } from '@/src/components/common';
import type { StackParams } from '@/src/navigation/routes';

/** The screens that open without params. */
export type MenuScreenName = {
  [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
}[keyof StackParams];

interface MenuGroup {
  titleKey: ParseKeys;
  /** Limits the group to one role. */
  role?: Role;
  items: { screenName: MenuScreenName; icon: IconName; labelKey: ParseKeys }[];
}

// `satisfies` keeps the keys narrow: `t` is very slow to type-check against the union of all keys.
const MENU_GROUPS = [
  {
    titleKey: 'account.groups.lot',
    role: 'staff',
    items: [
      { screenName: 'Approvals', icon: 'checkmark-done-outline', labelKey: 'approvals.title' },
      { screenName: 'Gate', icon: 'enter-outline', labelKey: 'gate.title' },
      { screenName: 'StaffZones', icon: 'grid-outline', labelKey: 'staffZones.title' },
      { screenName: 'OwedBookings', icon: 'cash-outline', labelKey: 'lot.owed.title' },
    ],
  },
  {
    titleKey: 'account.groups.port',
    role: 'staff',
    items: [
      { screenName: 'StaffTerminals', icon: 'cube-outline', labelKey: 'staffTerminals.title' },
      { screenName: 'FeedHealth', icon: 'pulse-outline', labelKey: 'feeds.title' },
      { screenName: 'StaffMembers', icon: 'people-outline', labelKey: 'staff.members.title' },
      { screenName: 'StaffActions', icon: 'list-outline', labelKey: 'staff.log.title' },
    ],
  },
  {
    titleKey: 'account.groups.fleet',
    role: 'dispatcher',
    items: [
      { screenName: 'FleetRoster', icon: 'people-outline', labelKey: 'fleet.title' },
      {
        screenName: 'Statement',
        icon: 'document-text-outline',
        labelKey: 'payments.statement.title',
      },
    ],
  },
  {
    titleKey: 'account.groups.parking',
    items: [
      { screenName: 'Bookings', icon: 'calendar-outline', labelKey: 'bookings.title' },
      { screenName: 'Waitlist', icon: 'hourglass-outline', labelKey: 'waitlist.title' },
      { screenName: 'Inbox', icon: 'notifications-outline', labelKey: 'notices.title' },
    ],
  },
  {
    titleKey: 'account.groups.payments',
    items: [
      { screenName: 'PaymentMethods', icon: 'card-outline', labelKey: 'payments.methods.title' },
      { screenName: 'PaymentHistory', icon: 'receipt-outline', labelKey: 'payments.history.title' },
    ],
  },
] satisfies MenuGroup[];

export function listMenuGroups(role: Role) {
  return MENU_GROUPS.filter((group) => !group.role || group.role === role);
}
