import type { StorageContext } from '@/server/context';
import { addRateLimitPoints, enforceRateLimit, type RateLimit } from '@/server/http/rateLimits';
import { verifyPassword } from './passwords';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

// A "pair" is one e-mail address and one client network. Pair limits are checked first and are
// well below the limits per e-mail address, so a stranger's network cannot use up the owner's share.
const LIMITS = {
  requestsPerNetwork: { name: 'auth', points: 3000, durationSeconds: 10 * MINUTE },
  codesPerPairHour: { name: 'code_pair_hour', points: 10, durationSeconds: HOUR },
  codesPerPairDay: { name: 'code_pair_day', points: 20, durationSeconds: DAY },
  codesPerEmail: { name: 'code_email', points: 60, durationSeconds: DAY },
  codeGuessesPerPair: { name: 'code_guess_pair', points: 10, durationSeconds: HOUR },
  passwordsPerPair: { name: 'password_pair', points: 10, durationSeconds: 15 * MINUTE },
  passwordsPerEmail: { name: 'password_email', points: 100, durationSeconds: HOUR },
} satisfies Record<string, RateLimit>;

/** The e-mail address that a request names, and the client network that it came from. */
export interface Requester {
  email: string;
  network: string;
}

type Counter = [limit: RateLimit, subject: string];

function getPairSubject({ email, network }: Requester): string {
  return `${email} ${network}`;
}

export function limitAuthRequests(context: StorageContext, network: string): Promise<void> {
  return enforceRateLimit(context, LIMITS.requestsPerNetwork, network);
}

function getCodeCounters(requester: Requester): Counter[] {
  return [
    [LIMITS.codesPerPairHour, getPairSubject(requester)],
    [LIMITS.codesPerPairDay, getPairSubject(requester)],
    [LIMITS.codesPerEmail, requester.email],
  ];
}

export async function limitCodeRequests(context: StorageContext, requester: Requester) {
  for (const counter of getCodeCounters(requester)) await enforceRateLimit(context, ...counter);
}

/** Uncounts a code that was redeemed or could not be sent. */
export async function refundCodeRequest(context: StorageContext, requester: Requester) {
  for (const counter of getCodeCounters(requester)) {
    await addRateLimitPoints(context, ...counter, -1);
  }
}

export function limitCodeGuesses(context: StorageContext, requester: Requester): Promise<void> {
  return enforceRateLimit(context, LIMITS.codeGuessesPerPair, getPairSubject(requester));
}

async function refuseIfExhausted(context: StorageContext, counters: Counter[]): Promise<void> {
  for (const [limit, subject] of counters) {
    const points = await addRateLimitPoints(context, limit, subject, 0);
    if (points >= limit.points) await enforceRateLimit(context, limit, subject);
  }
}

/** Verifies `password` and counts only failures. Past a limit it throws a 429, right or wrong. */
export async function verifyPasswordAttempt(
  context: StorageContext,
  requester: Requester,
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  // The subjects include the hash, so a new password starts with no failures.
  const counters: Counter[] = [
    [LIMITS.passwordsPerPair, `${getPairSubject(requester)} ${passwordHash}`],
    [LIMITS.passwordsPerEmail, `${requester.email} ${passwordHash}`],
  ];
  // Counters are read after hashing. Read before it, a burst of guesses would all pass together.
  const isCorrect = await verifyPassword(passwordHash, password);
  if (isCorrect) await refuseIfExhausted(context, counters);
  else for (const counter of counters) await enforceRateLimit(context, ...counter);
  return isCorrect;
}
