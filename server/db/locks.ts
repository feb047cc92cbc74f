import type { Transaction } from './connection';

// Lock order: user, zone catalog, table rows, then ledgers by ascending zone id.
const LOCK_NAMESPACES = { user: 1, zoneCatalog: 2, zoneLedger: 3 };

async function acquireLock(tx: Transaction, namespace: number, key: string): Promise<void> {
  await tx.$client.query({
    name: 'acquire_lock',
    text: 'select pg_advisory_xact_lock($1, hashtext($2))',
    values: [namespace, key],
  });
}

/** Serializes changes to one user's bookings, payments, methods and waitlist entries. */
export function lockUser(tx: Transaction, userId: string): Promise<void> {
  return acquireLock(tx, LOCK_NAMESPACES.user, userId);
}

/** Keeps a waitlist entry from being added while a zone that could serve it is created or edited. */
export function lockZoneCatalog(tx: Transaction): Promise<void> {
  return acquireLock(tx, LOCK_NAMESPACES.zoneCatalog, '');
}

/** Serializes changes to one zone's capacity, offers and space numbers. */
export function lockZoneLedger(tx: Transaction, zoneId: string): Promise<void> {
  return acquireLock(tx, LOCK_NAMESPACES.zoneLedger, zoneId);
}
