import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default, because all times come from the injected clock. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Insertion order, for rows whose timestamps can be equal. */
export const sequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
