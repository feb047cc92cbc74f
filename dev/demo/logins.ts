import type { EquipmentSize } from '@/contract/primitives';
import type { Role } from '@/contract/users';

export interface DemoLogin {
  role: Role;
  email: string;
  password: string;
  name: string;
  phone: string;
  company: string;
  defaultPlate?: string;
  defaultEquipment?: EquipmentSize;
}

const password = 'drayside-demo';

export const DEMO_LOGINS: DemoLogin[] = [
  {
    role: 'driver',
    email: 'driver@drayside.example',
    password,
    name: 'Marisol Quintero',
    phone: '+13105550142',
    company: 'Quintero Hauling',
    defaultPlate: '9KXR317',
    defaultEquipment: 'chassis40',
  },
  {
    role: 'dispatcher',
    email: 'dispatcher@drayside.example',
    password,
    name: 'Desmond Okafor',
    phone: '+15625550178',
    company: 'Breakwater Drayage',
  },
  {
    role: 'staff',
    email: 'staff@drayside.example',
    password,
    name: 'Leilani Park',
    phone: '+13105550109',
    company: 'Port of San Telmo',
  },
];
