import { sql } from 'drizzle-orm';
import type { StorageContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { listLedgerChecks } from './ledgerChecks';
import { listMoneyChecks } from './moneyChecks';

const MAX_PROBLEMS_PER_CHECK = 100;

/** Each check is one statement and so reads one snapshot, which makes it safe on a live server. */
export function findAuditProblems({ db, clock }: StorageContext): Promise<string[]> {
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    await tx.execute(sql`set local statement_timeout = 0`);
    const problems: string[] = [];
    for (const check of [...listLedgerChecks(now), ...listMoneyChecks(now)]) {
      const { rows } = await tx.execute<{ problem: string }>(
        sql`${check} limit ${MAX_PROBLEMS_PER_CHECK}`,
      );
      problems.push(...rows.map(({ problem }) => problem));
    }
    return problems;
  });
}
