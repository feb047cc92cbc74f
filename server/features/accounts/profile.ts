import { sql } from 'drizzle-orm';
import type { ProfileChanges } from '@/contract/account';
import type { Queryable } from '@/server/db/connection';
import { createValidationError } from '@/server/http/ApiError';
import { updateUser } from './queries';
import { users, type UserRow } from './tables';

export async function updateProfile(
  db: Queryable,
  user: UserRow,
  { email, role, notifyPrefs = {}, ...fields }: ProfileChanges,
): Promise<UserRow> {
  if (role && role !== user.role) throw createValidationError({ role: 'read_only' });
  if (email && email !== user.email) throw createValidationError({ email: 'read_only' });
  return updateUser(db, user.id, {
    ...fields,
    // Merged in SQL, so that two toggles sent at once both apply.
    notifyPrefs: sql`${users.notifyPrefs} || ${JSON.stringify(notifyPrefs)}::jsonb`,
  });
}
