import type { Transaction } from './connection';
import { queueStatement } from './statementQueue';

// Lock order: user, zone catalog, table rows, then ledgers by ascending zone id.
const LOCK_NAMESPACES = { user: 1, zoneCatalog: 2, zoneLedger: 3 };

/** The SQL expression that takes a lock on the text `keySql` until the transaction ends. */
export function buildLockSql(namespace: keyof typeof LOCK_NAMESPACES, keySql: string): string {
  return `pg_advisory_xact_lock(${LOCK_NAMESPACES[namespace]}, hashtext(${keySql}))`;
}

/** Every later statement of `tx` runs with the lock held. */
function acquireLock(tx: Transaction, namespace: keyof typeof LOCK_NAMESPACES, key: string): void {
  queueStatement(tx, () =>
    tx.$client.query({
      name: `lock_${namespace}`,
      text: `select from ${buildLockSql(namespace, '$1')}`,
      values: [key],
    }),
  );
}

/** Serializes changes to one user's bookings, payments, methods and waitlist entries. */
export function lockUser(tx: Transaction, userId: string): void {
  acquireLock(tx, 'user', userId);
}

/** Keeps a waitlist entry from being added while a zone that could serve it is created or edited. */
export function lockZoneCatalog(tx: Transaction): void {
  acquireLock(tx, 'zoneCatalog', '');
}

/** Serializes changes to one zone's capacity, offers and space numbers. */
export function lockZoneLedger(tx: Transaction, zoneId: string): void {
  acquireLock(tx, 'zoneLedger', zoneId);
}
