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

const MENU_GROUPS: MenuGroup[] = [
  {
    titleKey: 'account.groups.port',
    role: 'staff',
    items: [
      { screenName: 'StaffMembers', icon: 'people-outline', labelKey: 'staff.members.title' },
      { screenName: 'StaffActions', icon: 'list-outline', labelKey: 'staff.log.title' },
    ],
  },
  {
    titleKey: 'account.groups.fleet',
    role: 'dispatcher',
    items: [{ screenName: 'FleetRoster', icon: 'people-outline', labelKey: 'fleet.title' }],
  },
  {
    titleKey: 'account.groups.parking',
    items: [{ screenName: 'Inbox', icon: 'notifications-outline', labelKey: 'notices.title' }],
  },
];

export function listMenuGroups(role: Role): MenuGroup[] {
  return MENU_GROUPS.filter((group) => !group.role || group.role === role);
}
