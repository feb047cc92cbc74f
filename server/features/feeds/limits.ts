import { MINUTE_MS } from '@/contract/rules/portTime';

export const MEGABYTE = 1024 * 1024;

export const MAX_REQUEST_BYTES = 10 * MEGABYTE;
export const MAX_REQUEST_ROWS = 200_000;
export const MAX_FILE_BYTES = 2048 * MEGABYTE;
export const MAX_FILE_ROWS = 10_000_000;
/** For kinds that the API serves as one list. */
export const MAX_LIST_ROWS = 10_000;
export const MAX_REJECTED_ROWS = 10_000;
export const MAX_REJECTIONS_IN_RESPONSE = 1000;

export const MAX_ROW_BYTES = MEGABYTE;
export const MAX_COLUMNS = 1000;
export const MAX_JSON_DEPTH = 32;
export const MAX_TERMINALS = 200;
export const MAX_SNAPSHOT_PIXELS = 16_000_000;

export const MAX_DELIVERIES_PER_MINUTE = 600;
export const MAX_CONCURRENT_DELIVERIES = 16;

/** How far a source's clock may run ahead before its readings count as being in the future. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
