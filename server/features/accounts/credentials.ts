import type { EmailChange, PasswordChange } from '@/contract/account';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { isConstraintViolation } from '@/server/db/errors';
import { runTransaction } from '@/server/db/transaction';
import { ApiError, createValidationError } from '@/server/http/ApiError';
import { enqueueJobs } from '@/server/jobs/job';
import { redeemCode } from './codes';
import { emailChangedJob } from './emailChangedJob';
import { createEmailTakenError, createIncorrectCodeError } from './errors';
import { verifyPasswordAttempt, type Requester } from './limits';
import { hashPassword } from './passwords';
import { updateUser } from './queries';
import { endUserSessions, isSessionOpen, type Session } from './sessions';
import { UNIQUE_EMAIL_CONSTRAINT, type UserRow } from './tables';

async function assertCurrentPassword(
  context: ServerContext,
  { email, passwordHash }: UserRow,
  network: string,
  currentPassword: string | undefined,
): Promise<void> {
  if (!passwordHash || !email) return;
  if (currentPassword === undefined) throw createValidationError({ currentPassword: 'required' });
  if (!(await verifyPasswordAttempt(context, { email, network }, passwordHash, currentPassword))) {
    throw createValidationError({ currentPassword: 'incorrect_password' });
  }
}

/** Checks the session again under the row lock, so a change in flight cannot undo a reset. */
async function updateCredentials(
  tx: Transaction,
  { user, sessionId }: Session,
  fields: Pick<UserRow, 'email'> | Pick<UserRow, 'passwordHash'>,
): Promise<UserRow> {
  const updatedUser = await updateUser(tx, user.id, fields);
  if (await isSessionOpen(tx, sessionId)) return updatedUser;
  throw new ApiError('unauthenticated', 'The session has ended');
}

export async function changePassword(
  context: ServerContext,
  session: Session,
  { network }: Requester,
  { currentPassword, password }: PasswordChange,
): Promise<UserRow> {
  await assertCurrentPassword(context, session.user, network, currentPassword);
  const passwordHash = await hashPassword(password);
  return runTransaction(context.db, async (tx) => {
    const user = await updateCredentials(tx, session, { passwordHash });
    await endUserSessions(tx, user.id, session.sessionId);
    return user;
  });
}

export async function changeEmail(
  context: ServerContext,
  session: Session,
  requester: Requester,
  { email, code, currentPassword }: EmailChange,
): Promise<UserRow> {
  const { user } = session;
  // A retry after a lost reply finds the change made and the code used.
  if (email === user.email) return user;
  await assertCurrentPassword(context, user, requester.network, currentPassword);
  const updatedUser = await redeemCode(context, requester, code, async (tx) => {
    if (user.email) {
      await enqueueJobs(tx, emailChangedJob, [
        { previousEmail: user.email, language: user.language },
      ]);
    }
    return updateCredentials(tx, session, { email });
  }).catch((error: unknown) => {
    throw isConstraintViolation(error, UNIQUE_EMAIL_CONSTRAINT) ? createEmailTakenError() : error;
  });
  if (!updatedUser) throw createIncorrectCodeError();
  return updatedUser;
}
