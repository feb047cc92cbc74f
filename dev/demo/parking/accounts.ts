import type { EquipmentSize } from '@/contract/primitives';
import type { Role } from '@/contract/users';
import { getFirstRow } from '@/server/db/rows';
import { DEMO_LOGINS, type DemoLogin } from '../logins';

export type DemoAccount = Omit<DemoLogin, 'password'>;

function getLogin(role: Role): DemoAccount {
  return getFirstRow(DEMO_LOGINS.filter((login) => login.role === role));
}

export const DRIVER = getLogin('driver');
export const DISPATCHER = getLogin('dispatcher');
export const STAFF = getLogin('staff');

/** These have no password, and sign in with a code from the outbox. */
export const OTHER_ACCOUNTS = {
  gill: {
    role: 'driver',
    email: 'harjit.gill@drayside.example',
    name: 'Harjit Gill',
    phone: '+15595550116',
    company: 'Gill Cold Freight',
    defaultPlate: 'WP48213',
    defaultEquipment: 'reefer53',
  },
  tran: {
    role: 'driver',
    email: 'vinh.tran@drayside.example',
    name: 'Vinh Tran',
    phone: '+17145550163',
    company: 'VT Container Service',
    defaultPlate: '9F62074',
    defaultEquipment: 'chassis40',
  },
  boyd: {
    role: 'driver',
    email: 'curtis.boyd@drayside.example',
    name: 'Curtis Boyd',
    phone: '+19095550131',
    company: 'Boyd & Daughter Transport',
    defaultPlate: 'XP19556',
    defaultEquipment: 'chassis20',
  },
  arce: {
    role: 'dispatcher',
    email: 'noemi.arce@drayside.example',
    name: 'Noemí Arce',
    phone: '+13235550187',
    company: 'Tres Ríos Logistics',
  },
} satisfies Record<string, DemoAccount>;

export interface DemoTruck {
  plate: string;
  equipment: EquipmentSize;
  driverName: string;
}

/** The dispatcher's roster. */
export const ROSTER_TRUCKS: DemoTruck[] = [
  { plate: '9G41027', equipment: 'chassis40', driverName: 'Andrés Beltrán' },
  { plate: '9G41028', equipment: 'chassis40', driverName: 'Keisha Monroe' },
  { plate: '9G41033', equipment: 'chassis40', driverName: 'Sione Fonoti' },
  { plate: '9H20554', equipment: 'chassis45', driverName: 'Wilmer Portillo' },
  { plate: '9H20561', equipment: 'chassis20', driverName: 'Dara Sok' },
  { plate: '9H77310', equipment: 'chassis40', driverName: 'Yesenia Cruz' },
  { plate: '9J03482', equipment: 'chassis40', driverName: 'Aram Petrosyan' },
  { plate: '9J03495', equipment: 'chassis20', driverName: 'Lamar Whitfield' },
  { plate: '9J58116', equipment: 'chassis45', driverName: 'Óscar Menjívar' },
  { plate: '9K12640', equipment: 'bobtail', driverName: 'Joon Bae' },
  { plate: 'YP30871', equipment: 'reefer53', driverName: 'Rosa Villaseñor' },
  { plate: 'YP30874', equipment: 'reefer53', driverName: 'Tomasz Wrona' },
];
