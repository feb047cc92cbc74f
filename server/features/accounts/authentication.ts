import type { AuthResult, PasswordResetInput, SignUpInput } from '@/contract/auth';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { runTransaction } from '@/server/db/transaction';
import { ApiError } from '@/server/http/ApiError';
import { redeemCode } from './codes';
import {
  createAccountNotFoundError,
  createEmailTakenError,
  createIncorrectCodeError,
} from './errors';
import { verifyPasswordAttempt, type Requester } from './limits';
import { hashPassword } from './passwords';
import { findUserByEmail, lockUserByEmail, updateUser } from './queries';
import { createSession, endUserSessions } from './sessions';
import { users, type UserRow } from './tables';
import { toProfile } from './views';

async function signInUser(
  context: ServerContext,
  tx: Transaction,
  user: UserRow,
): Promise<AuthResult> {
  return { token: await createSession({ ...context, db: tx }, user), user: toProfile(user) };
}

export async function signUp(
  context: ServerContext,
  requester: Requester,
  { code, password, ...profile }: SignUpInput,
): Promise<AuthResult> {
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const result = await redeemCode(context, requester, code, async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: context.clock.now() })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) throw createEmailTakenError();
    return signInUser(context, tx, user);
  });
  if (!result) throw createIncorrectCodeError();
  return result;
}

export async function signInWithPassword(
  context: ServerContext,
  requester: Requester,
  password: string,
): Promise<AuthResult> {
  const refusal = new ApiError('invalid_credentials', 'The e-mail address or password is wrong');
  const passwordHash = (await findUserByEmail(context.db, requester.email))?.passwordHash ?? null;
  if (!(await verifyPasswordAttempt(context, requester, passwordHash, password))) throw refusal;
  return runTransaction(context.db, async (tx) => {
    // A password change during verification ended all sessions, and this one must not outlive it.
    const user = await lockUserByEmail(tx, requester.email);
    if (user?.passwordHash !== passwordHash) throw refusal;
    return signInUser(context, tx, user);
  });
}

export async function signInWithCode(
  context: ServerContext,
  requester: Requester,
  code: string,
): Promise<AuthResult> {
  const result = await redeemCode(context, requester, code, async (tx) => {
    const user = await lockUserByEmail(tx, requester.email);
    if (!user) throw createAccountNotFoundError();
    return signInUser(context, tx, user);
  });
  if (result) return result;
  throw new ApiError('invalid_credentials', 'The code is wrong, used or expired', {
    fields: { code: 'incorrect_code' },
  });
}

export async function resetPassword(
  context: ServerContext,
  requester: Requester,
  { code, password }: PasswordResetInput,
): Promise<AuthResult> {
  const passwordHash = await hashPassword(password);
  const result = await redeemCode(context, requester, code, async (tx) => {
    const user = await lockUserByEmail(tx, requester.email);
    if (!user) throw createAccountNotFoundError();
    await endUserSessions(tx, user.id);
    return signInUser(context, tx, await updateUser(tx, user.id, { passwordHash }));
  });
  if (!result) throw createIncorrectCodeError();
  return result;
}
