import { and, eq, isNull, sql, type Placeholder } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Queryable, Transaction } from '@/server/db/connection';
import { lockUser } from '@/server/db/locks';
import { definePreparedQuery } from '@/server/db/preparedQuery';
import { createAccountDeletedError } from './errors';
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

function matchActiveUser(userId: string | Placeholder) {
  return and(eq(users.id, userId), isNull(users.deletedAt));
}

const selectActiveUser = definePreparedQuery('select_active_user', (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(matchActiveUser(sql.placeholder('userId'))),
);

/** `lockUser` for a request that adds to the account, which must not follow its deletion. */
export async function lockActiveUser(tx: Transaction, userId: string): Promise<void> {
  lockUser(tx, userId);
  const [user] = await selectActiveUser(tx).execute({ userId });
  if (!user) throw createAccountDeletedError();
}

/** Throws a 401 when the account was deleted after the request was authorized. */
export async function updateUser(
  db: Queryable,
  userId: string,
  fields: PgUpdateSetSource<typeof users>,
): Promise<UserRow> {
  const [user] = await db.update(users).set(fields).where(matchActiveUser(userId)).returning();
  if (!user) throw createAccountDeletedError();
  return user;
}
