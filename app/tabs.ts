import type { ComponentType } from 'react';
import type { IconName } from '@/src/components/common';
import * as account from '@/src/features/account';
import * as lot from '@/src/features/lot';
import * as parking from '@/src/features/parking';
import * as terminals from '@/src/features/terminals';
import * as traffic from '@/src/features/traffic';
import * as vessels from '@/src/features/vessels';
import type { TabParams } from '@/src/navigation/routes';

export type TabName = keyof TabParams;

interface TabDefinition {
  component: ComponentType;
  path: string;
  icon: IconName;
  selectedIcon: IconName;
  /** Renders a `CountBadge` over the icon. */
  Badge?: ComponentType;
}

export const TABS: Record<TabName, TabDefinition> = {
  Terminals: {
    component: terminals.TerminalsScreen,
    path: 'terminals',
    icon: 'cube-outline',
    selectedIcon: 'cube',
  },
  Vessels: {
    component: vessels.VesselsScreen,
    path: 'vessels',
    icon: 'boat-outline',
    selectedIcon: 'boat',
  },
  Traffic: {
    component: traffic.TrafficScreen,
    path: 'traffic',
    icon: 'map-outline',
    selectedIcon: 'map',
  },
  Parking: {
    component: parking.ParkingScreen,
    path: 'parking',
    icon: 'location-outline',
    selectedIcon: 'location',
  },
  Account: {
    component: account.AccountScreen,
    path: 'account',
    icon: 'person-circle-outline',
    selectedIcon: 'person-circle',
    Badge: lot.PendingApprovalBadge,
  },
};
