import type { TimeWindow } from '@/contract/rules/portTime';
import type { Transaction } from '@/server/db/connection';

export interface ZoneWindow extends TimeWindow {
  zoneId: string;
}

export interface LedgerChange extends ZoneWindow {
  /** Positive to take spaces, negative to free them. */
  spaces: number;
}

/** A transaction and the capacity changes that it applies just before it commits. */
export interface CapacityScope {
  tx: Transaction;
  now: Date;
  ledgerChanges: LedgerChange[];
  /** Capacity that appeared without a ledger change: a new or larger zone, or an ended overstay. */
  freedWindows: ZoneWindow[];
}
