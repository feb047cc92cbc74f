import type { Profile } from '@/contract/auth';
import type { StaffMember } from '@/contract/staffMembers';
import type { User } from '@/contract/users';
import type { UserRow } from './tables';

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    authId: row.authId,
    name: row.name,
    email: row.email ?? '',
    phone: row.phone,
    company: row.company,
    role: row.role,
    defaultPlate: row.defaultPlate,
    defaultEquipment: row.defaultEquipment,
    language: row.language,
    notifyPrefs: row.notifyPrefs,
    createdAt: row.createdAt.toISOString(),
  };
}

export function toProfile(row: UserRow): Profile {
  return { ...toUser(row), hasPassword: row.passwordHash !== null };
}

export function toStaffMember(row: UserRow): StaffMember {
  const { id, name, email } = toUser(row);
  return { id, name, email };
}
