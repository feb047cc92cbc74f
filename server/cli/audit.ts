import { Command } from 'commander';
import { findAuditProblems } from '@/server/features/audit/audit';
import { runWithStorage } from './storage';

export const auditCommand = new Command('audit')
  .description('check bookings against the ledger, and payments against bookings and refunds')
  .action(() =>
    runWithStorage(async (context) => {
      const problems = await findAuditProblems(context);
      for (const problem of problems) console.log(problem);
      console.log(problems.length === 0 ? 'Audit clean.' : `Problems found: ${problems.length}.`);
      if (problems.length > 0) process.exitCode = 1;
    }),
  );
