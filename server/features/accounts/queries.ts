import { and, eq, isNull } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Queryable, Transaction } from '@/server/db/connection';
import { ApiError } from '@/server/http/ApiError';
import { users, type UserRow } from './tables';

export async function findUserByEmail(db: Queryable, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/** Keeps the user's password, role and address from changing until `tx` ends. */
export async function lockUserByEmail(
  tx: Transaction,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.email, email)).for('no key update');
  return user;
}

/** Throws a 401 when the account was deleted after the request was authorized. */
export async function updateUser(
  db: Queryable,
  userId: string,
  fields: PgUpdateSetSource<typeof users>,
): Promise<UserRow> {
  const [user] = await db
    .update(users)
    .set(fields)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .returning();
  if (!user) throw new ApiError('unauthenticated', 'The account has been deleted');
  return user;
}
