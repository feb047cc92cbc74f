import { eq } from 'drizzle-orm';
import { DAY_MS } from '@/contract/rules/portTime';
import { toSearchText } from '@/contract/rules/searchText';
import type { StaffActionKind } from '@/contract/staffActions';
import {
  MAX_NOTICE_DAYS,
  type TerminalInput,
  type TerminalNoticeInput,
  type TerminalPatch,
} from '@/contract/terminals';
import type { StorageContext } from '@/server/context';
import type { Queryable, Transaction } from '@/server/db/connection';
import { isConstraintViolation } from '@/server/db/errors';
import { getFirstRow } from '@/server/db/rows';
import { runTransaction } from '@/server/db/transaction';
import { createValidationError, requireFound } from '@/server/http/ApiError';
import { recordStaffAction } from '../staff-actions/recordStaffAction';
import { terminals, type TerminalRow } from './tables';

export async function insertTerminal(db: Queryable, input: TerminalInput): Promise<TerminalRow> {
  const values = { ...input, searchName: toSearchText(input.name) };
  return getFirstRow(await db.insert(terminals).values(values).returning());
}

async function setColumns(
  tx: Transaction,
  terminalId: string,
  columns: Partial<TerminalRow>,
): Promise<TerminalRow> {
  // Setting the id keeps the statement valid when `columns` is empty.
  const [terminal] = await tx
    .update(terminals)
    .set({ ...columns, id: terminalId })
    .where(eq(terminals.id, terminalId))
    .returning();
  return requireFound(terminal, 'Terminal');
}

/** Runs `write`, validates the row that results and records the action, in one transaction. */
async function applyStaffChange(
  { db, clock }: StorageContext,
  staffId: string,
  action: StaffActionKind,
  write: (tx: Transaction) => Promise<TerminalRow>,
): Promise<TerminalRow> {
  try {
    return await runTransaction(db, async (tx) => {
      const terminal = await write(tx);
      if (terminal.severeAboveMin <= terminal.busyAboveMin) {
        throw createValidationError({ severeAboveMin: 'thresholds_out_of_order' });
      }
      await recordStaffAction(tx, {
        staffId,
        action,
        subjectId: terminal.id,
        subjectLabel: terminal.name,
        at: clock.now(),
      });
      return terminal;
    });
  } catch (error) {
    const takenField = ['name', 'code'].find((field) =>
      isConstraintViolation(error, `terminals_${field}_unique`),
    );
    throw takenField ? createValidationError({ [takenField]: 'terminal_exists' }) : error;
  }
}

export function createTerminal(context: StorageContext, staffId: string, input: TerminalInput) {
  return applyStaffChange(context, staffId, 'terminal_created', (tx) => insertTerminal(tx, input));
}

export function updateTerminal(
  context: StorageContext,
  staffId: string,
  terminalId: string,
  patch: TerminalPatch,
) {
  return applyStaffChange(context, staffId, 'terminal_updated', (tx) =>
    setColumns(tx, terminalId, { ...patch, searchName: patch.name && toSearchText(patch.name) }),
  );
}

/** Replaces the terminal's current notice, if it has one. */
export function postNotice(
  context: StorageContext,
  staffId: string,
  terminalId: string,
  notice: TerminalNoticeInput,
) {
  const durationMs = notice.expiresAt.getTime() - context.clock.now().getTime();
  if (durationMs <= 0 || durationMs > MAX_NOTICE_DAYS * DAY_MS) {
    throw createValidationError({ expiresAt: 'notice_expiry_out_of_range' });
  }
  return applyStaffChange(context, staffId, 'terminal_notice_posted', (tx) =>
    setColumns(tx, terminalId, {
      noticeText: notice.text,
      noticeTextEs: notice.textEs,
      noticeStatus: notice.status,
      noticeExpiresAt: notice.expiresAt,
    }),
  );
}

export function clearNotice(context: StorageContext, staffId: string, terminalId: string) {
  return applyStaffChange(context, staffId, 'terminal_notice_cleared', (tx) =>
    setColumns(tx, terminalId, {
      noticeText: '',
      noticeTextEs: '',
      noticeStatus: null,
      noticeExpiresAt: null,
    }),
  );
}
