import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, lte } from 'drizzle-orm';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/contract/auth';
import type { Language } from '@/contract/users';
import type { ServerContext, StorageContext } from '@/server/context';
import type { Transaction } from '@/server/db/connection';
import { runTransaction } from '@/server/db/transaction';
import { ApiError } from '@/server/http/ApiError';
import { renderCodeMail } from './accountMail';
import { limitCodeGuesses, limitCodeRequests, refundCodeRequest, type Requester } from './limits';
import { findUserByEmail } from './queries';
import { oneTimeCodes } from './tables';

const MAX_CODE_TRIES = 5;

type CodeContext = StorageContext & Pick<ServerContext, 'settings'>;

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
function computeKeyedHash({ settings }: CodeContext, ...parts: string[]): string {
  return createHmac('sha256', settings.JWT_SECRET)
    .update(JSON.stringify(['one_time_code', ...parts]))
    .digest('hex');
}

/** Makes `code` the only valid code for the requester's e-mail address. */
export async function storeCode(context: CodeContext, { email, network }: Requester, code: string) {
  const fields = {
    codeHash: computeKeyedHash(context, email, code),
    networkHash: computeKeyedHash(context, network),
    failedTries: 0,
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await context.db
    .insert(oneTimeCodes)
    .values({ emailHash: computeKeyedHash(context, email), ...fields })
    .onConflictDoUpdate({ target: oneTimeCodes.emailHash, set: fields });
}

/** Sends the mail within the request, because a job's payload would store the code. */
export async function sendCode(
  context: ServerContext,
  requester: Requester,
  guestLanguage: Language = 'en',
): Promise<void> {
  await limitCodeRequests(context, requester);
  const user = await findUserByEmail(context.db, requester.email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const content = renderCodeMail(user?.language ?? guestLanguage, code);
  try {
    await context.mail.sendMail({ to: requester.email, ...content });
  } catch (error) {
    context.logger.error({ error }, 'One-time code not sent');
    await refundCodeRequest(context, requester);
    throw new ApiError('code_not_sent', 'The mail server did not accept the message; retry later');
  }
  // Stored last: a failed send must neither void the previous code nor grant uncounted tries.
  await storeCode(context, requester, code);
}

/**
 * If `code` is valid, runs `work` and deletes the code in one transaction, so a code survives an
 * error in `work`. Otherwise counts a failed try and resolves with undefined.
 */
export async function redeemCode<Result extends object>(
  context: CodeContext,
  requester: Requester,
  code: string,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result | undefined> {
  const { db, clock } = context;
  const matchesEmail = eq(oneTimeCodes.emailHash, computeKeyedHash(context, requester.email));
  const matchesNetwork = eq(oneTimeCodes.networkHash, computeKeyedHash(context, requester.network));
  const codeHash = computeKeyedHash(context, requester.email, code);

  // A phone can change networks, so other networks may try too, but not often enough to use up
  // the tries of every code that the owner requests.
  const isRequestingNetwork =
    (await db.$count(oneTimeCodes, and(matchesEmail, matchesNetwork))) > 0;
  if (!isRequestingNetwork) await limitCodeGuesses(context, requester);

  const result = await runTransaction(db, async (tx) => {
    const [row] = await tx
      .select()
      .from(oneTimeCodes)
      .where(
        and(
          matchesEmail,
          gt(oneTimeCodes.expiresAt, clock.now()),
          lt(oneTimeCodes.failedTries, MAX_CODE_TRIES),
        ),
      )
      .for('update');
    if (!row) return undefined;
    if (timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(codeHash))) {
      await tx.delete(oneTimeCodes).where(matchesEmail);
      return work(tx);
    }
    await tx
      .update(oneTimeCodes)
      .set({ failedTries: row.failedTries + 1 })
      .where(matchesEmail);
    return undefined;
  });
  if (result) await refundCodeRequest(context, requester);
  return result;
}

export async function pruneCodes({ db, clock }: StorageContext): Promise<void> {
  await db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.now()));
}
