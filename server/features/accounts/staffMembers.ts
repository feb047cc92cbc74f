import { and, eq, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '@/contract/primitives';
import type { StaffMember } from '@/contract/staffMembers';
import type { StorageContext } from '@/server/context';
import type { Queryable, Transaction } from '@/server/db/connection';
import { paginateByTime } from '@/server/db/pagination';
import { runTransaction } from '@/server/db/transaction';
import { ApiError, requireFound } from '@/server/http/ApiError';
import { notices } from '../notices/tables';
import { recordStaffAction } from '../staff-actions/recordStaffAction';
import { createAccountNotFoundError } from './errors';
import { hashPassword } from './passwords';
import { lockUserByEmail, updateUser } from './queries';
import { endUserSessions } from './sessions';
import { isStaffUser, users, type UserRow } from './tables';
import { toStaffMember } from './views';

/** `staffId` is null for an operator command. */
interface Actor {
  staffId: string | null;
  at: Date;
}

export async function listStaffMembers(
  db: Queryable,
  query: PageQuery,
): Promise<Page<StaffMember>> {
  const pagination = paginateByTime<UserRow>(query, {
    time: users.createdAt,
    id: users.id,
    direction: 'asc',
    getTime: (user) => user.createdAt,
  });
  const rows = await db
    .select()
    .from(users)
    .where(and(isStaffUser, pagination.where))
    .orderBy(...pagination.orderBy)
    .limit(pagination.limit);
  return pagination.toPage(rows, toStaffMember);
}

/** Keeps two staff members who leave at once from each counting on the other to stay. */
export function lockStaffMembers(tx: Transaction): Promise<UserRow[]> {
  return tx.select().from(users).where(isStaffUser).orderBy(users.id).for('no key update');
}

async function changeRole(
  tx: Transaction,
  actor: Actor,
  user: UserRow,
  roles: Pick<UserRow, 'role' | 'customerRole'>,
): Promise<void> {
  await updateUser(tx, user.id, roles);
  await endUserSessions(tx, user.id);
  await recordStaffAction(tx, {
    ...actor,
    action: roles.role === 'staff' ? 'staff_appointed' : 'staff_removed',
    subjectId: user.id,
    subjectLabel: user.name,
  });
}

/** Changes nothing for an account that is already staff. */
async function grantStaffRole(tx: Transaction, actor: Actor, email: string): Promise<StaffMember> {
  const user = await lockUserByEmail(tx, email);
  if (!user) throw createAccountNotFoundError();
  if (user.role !== 'staff') {
    await changeRole(tx, actor, user, { role: 'staff', customerRole: user.role });
  }
  return toStaffMember(user);
}

export function appointStaffMember(
  { db, clock }: StorageContext,
  staffId: string,
  email: string,
): Promise<StaffMember> {
  return runTransaction(db, (tx) => grantStaffRole(tx, { staffId, at: clock.now() }, email));
}

export function removeStaffMember(
  { db, clock }: StorageContext,
  staffId: string,
  memberId: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const members = await lockStaffMembers(tx);
    const member = requireFound(
      members.find(({ id }) => id === memberId),
      'Staff member',
    );
    if (members.length === 1) {
      throw new ApiError('last_staff_member', 'Appoint another staff member first');
    }
    const { customerRole } = member;
    await changeRole(tx, { staffId, at: clock.now() }, member, {
      role: customerRole,
      customerRole,
    });
    // Staff notices describe other people's bookings.
    const isStaffNotice = sql`starts_with(${notices.payload} ->> 'kind', 'staff_')`;
    await tx.delete(notices).where(and(eq(notices.userId, memberId), isStaffNotice));
  });
}

export interface StaffAccount {
  email: string;
  name: string;
  phone?: string;
  company?: string;
  password?: string;
}

/** Creates the account, or appoints an existing one and leaves its details and password as they are. */
export async function createStaffAccount(
  { db, clock }: StorageContext,
  { email, name, phone = '', company = '', password }: StaffAccount,
): Promise<{ isNewAccount: boolean }> {
  const passwordHash = password === undefined ? null : await hashPassword(password);
  return runTransaction(db, async (tx) => {
    const createdAt = clock.now();
    const insertedRows = await tx
      .insert(users)
      .values({ email, name, phone, company, passwordHash, role: 'driver', createdAt })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    await grantStaffRole(tx, { staffId: null, at: createdAt }, email);
    return { isNewAccount: insertedRows.length > 0 };
  });
}
