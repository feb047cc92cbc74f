import { DatabaseError } from 'pg';

export function findDatabaseError(error: unknown): DatabaseError | undefined {
  if (error instanceof DatabaseError) return error;
  return error instanceof Error ? findDatabaseError(error.cause) : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return findDatabaseError(error)?.constraint === constraintName;
}

export function isDeadlock(error: unknown): boolean {
  return findDatabaseError(error)?.code === '40P01';
}

// SQLSTATE: connection exception, rollback, insufficient resources, intervention, lock timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|55P03)/;
// pg gives its own connection errors no code.
const CONNECTION_ERROR_PATTERN =
  /ECONN|EPIPE|ETIMEDOUT|Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Whether the database was unreachable or overloaded, so that a retry could succeed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if (error.cause) return isTransientError(error.cause);
  return CONNECTION_ERROR_PATTERN.test((error as NodeJS.ErrnoException).code ?? error.message);
}
