const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The limits of a push and of a pull page. */
export const MAX_BATCH_ITEMS = 100;
export const MAX_BATCH_BYTES = 5 * BYTES_PER_MEGABYTE;

/**
 * A batch of one record may exceed `MAX_BATCH_BYTES`. JSON writes a control character as 6 bytes,
 * which makes the largest valid document 6.5 MB.
 */
export const MAX_SINGLE_ITEM_BYTES = 8 * BYTES_PER_MEGABYTE;

export const INACTIVE_ACCOUNT_RETENTION_MONTHS = 12;
