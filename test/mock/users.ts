import { DAY_MS } from '@/contract/rules/portTime';
import type { TokenClaims, User } from '@/contract/users';
import { MOCK_NOW } from './clock';
import { createId } from './ids';

export const DRIVER: User = {
  id: createId(1),
  authId: createId(11),
  name: 'Ana Ruiz',
  email: 'ana@example.com',
  phone: '+13105550100',
  company: 'Ruiz Drayage',
  role: 'driver',
  defaultPlate: '8ABC123',
  defaultEquipment: 'chassis40',
  language: 'en',
  notifyPrefs: { waitlist: true, bookingStatus: true, reminders: true },
  createdAt: '2027-01-04T17:00:00.000Z',
};

export const DISPATCHER: User = {
  ...DRIVER,
  id: createId(2),
  authId: createId(12),
  name: 'Dana Cole',
  email: 'dana@example.com',
  role: 'dispatcher',
};

export const STAFF: User = {
  ...DRIVER,
  id: createId(3),
  authId: createId(13),
  name: 'Sam Ito',
  email: 'sam@example.com',
  role: 'staff',
};

/** An unsigned JWT that is valid for 30 days from `issuedAt`. */
export function createToken(user: User, issuedAt = MOCK_NOW): string {
  const iat = Date.parse(issuedAt) / 1000;
  const exp = iat + (30 * DAY_MS) / 1000;
  const claims: TokenClaims = { sub: user.authId, sid: createId(21), role: user.role, iat, exp };
  const parts = [{ alg: 'none' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${parts.join('.')}.`;
}
